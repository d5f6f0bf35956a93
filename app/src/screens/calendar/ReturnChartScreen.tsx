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
import { dateInZone } from '../../helpers/utils/dates';
import type { RouteProps } from '../../navigation/types';
import { ReturnHeading } from './components/ReturnHeading';

export const ReturnChartScreen = observer(({ route }: RouteProps<'ReturnChart'>) => {
  const { t } = useTranslation();
  const { utc } = route.params;
  const { chart, failure, retry, birth, isOnline } = useReturnChart(utc);
  const header = birth && (
    <Occasion utc={utc} zone={birth.tz} place={splitPlaceName(birth.placeName).town} />
  );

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

const Occasion = ({ utc, zone, place }: { utc: string; zone: string; place: string }) => {
  const { t } = useTranslation();
  const { dates } = useLocale();
  const date = dateInZone(utc, zone);
  return (
    <NightCard>
      <ReturnHeading
        date={date}
        utc={utc}
        zone={zone}
        subtitle={t('calendar.chart.castFor', { date: dates.full(date), place })}
      />
    </NightCard>
  );
};
