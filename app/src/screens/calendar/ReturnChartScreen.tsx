import type { BirthDetails, LunarReturn } from '@sonaluna/domain';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import {
  Disclaimer,
  FailureNotice,
  Loading,
  NightCard,
  OfflineNotice,
  Page,
  ScreenHeader,
  Scroller,
} from '../../components';
import { ChartExplorer } from '../../components/chart/ChartExplorer';
import { splitPlaceName } from '../../helpers/birth/birthForm';
import { useReturnChart } from '../../helpers/hooks/calendar/useReturnChart';
import { useLocale } from '../../helpers/hooks/useLocale';
import type { RouteProps } from '../../navigation/types';
import { ReturnHeading } from './components/ReturnHeading';

export const ReturnChartScreen = observer(({ route }: RouteProps<'ReturnChart'>) => {
  const { t } = useTranslation();
  const { lunarReturn } = route.params;
  const { chart, failure, retry, birth, isOnline } = useReturnChart(lunarReturn.utc);
  const header = birth && <Occasion lunarReturn={lunarReturn} birth={birth} />;

  return (
    <Page>
      <ScreenHeader title={t('calendar.chart.title')} />
      {chart ? (
        <ChartExplorer chart={chart} kind="lunarReturn" header={header} footer={<Disclaimer />} />
      ) : (
        <Scroller>
          {header}
          <FailureNotice failure={failure} onRetry={retry} />
          {!failure && (isOnline ? <Loading /> : <OfflineNotice />)}
        </Scroller>
      )}
    </Page>
  );
});

const Occasion = ({ lunarReturn, birth }: { lunarReturn: LunarReturn; birth: BirthDetails }) => {
  const { t } = useTranslation();
  const { dates } = useLocale();
  const place = splitPlaceName(birth.placeName).town;
  return (
    <NightCard>
      <ReturnHeading
        lunarReturn={lunarReturn}
        zone={birth.tz}
        subtitle={t('calendar.chart.castFor', { date: dates.full(lunarReturn.date), place })}
      />
    </NightCard>
  );
};
