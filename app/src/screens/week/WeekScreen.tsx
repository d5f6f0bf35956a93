import { observer } from 'mobx-react-lite';

import { useWeek } from '../../helpers/hooks/week/useWeek';
import { WeekView } from './Week.view';

export const WeekScreen = observer(() => <WeekView {...useWeek()} />);
