import { observer } from 'mobx-react-lite';

import { useSignIn } from '../../helpers/hooks/account/useSignIn';
import { SCREENS, type RouteProps } from '../../navigation/types';
import { SignInView } from './SignIn.view';

/** A right code both signs in and verifies the address, so one screen serves for both. */
export const SignInScreen = observer(({ route }: RouteProps<'SignIn' | 'VerifyEmail'>) => (
  <SignInView
    purpose={route.name === SCREENS.SignIn ? 'signIn' : 'verifyEmail'}
    {...useSignIn(route.params.chapter)}
  />
));
