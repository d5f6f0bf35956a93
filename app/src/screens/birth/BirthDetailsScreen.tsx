import { observer } from 'mobx-react-lite';

import { useBirthForm } from '../../helpers/hooks/birth/useBirthForm';
import { BirthDetailsView } from './BirthDetails.view';

export const BirthDetailsScreen = observer(() => <BirthDetailsView {...useBirthForm()} />);
