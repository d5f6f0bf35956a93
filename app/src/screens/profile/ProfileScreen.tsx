import { observer } from 'mobx-react-lite';

import { useProfileActions } from '../../helpers/hooks/account/useProfileActions';
import { ProfileView } from './Profile.view';

export const ProfileScreen = observer(() => <ProfileView {...useProfileActions()} />);
