import { observer } from 'mobx-react-lite';

import { useDreamForm } from '../../helpers/hooks/dreams/useDreamForm';
import { DreamsView } from './Dreams.view';

export const DreamsScreen = observer(() => <DreamsView {...useDreamForm()} />);
