import { observer } from 'mobx-react-lite';

import { usePaywall } from '../../helpers/hooks/account/usePaywall';
import type { RouteProps } from '../../navigation/types';
import { PaywallView } from './Paywall.view';

export const PaywallScreen = observer(({ route }: RouteProps<'Paywall'>) => (
  <PaywallView {...usePaywall(route.params.chapter)} />
));
