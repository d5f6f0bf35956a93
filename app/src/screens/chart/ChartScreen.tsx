import { observer } from 'mobx-react-lite';

import { useNatalChart } from '../../helpers/hooks/chart/useNatalChart';
import { ChartView } from './Chart.view';

export const ChartScreen = observer(() => {
  const natal = useNatalChart();
  return natal && <ChartView {...natal} />;
});
