import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { AppText, Disclaimer, Icon, Notice, Page, ScreenHeader, Touchable } from '../../components';
import { ChartExplorer } from '../../components/chart/ChartExplorer';
import { TOUCH_TARGET } from '../../constants/theme';
import type { NatalChartProps } from '../../helpers/hooks/chart/useNatalChart';
import { AboutChart } from './components/AboutChart';
import { Balance } from './components/Balance';
import { HouseSystems } from './components/HouseSystems';

export const ChartView = (props: NatalChartProps) => {
  const { t } = useTranslation();
  const { birth, chart, birthLine, onEditBirth } = props;

  return (
    <Page>
      <ScreenHeader title={t('tabs.chart')} isInTabs />
      <ChartExplorer
        chart={chart}
        header={
          <Summary aria-label={t('chart.editBirth', { birthLine })} onPress={onEditBirth}>
            <AppText variant="caption" tone="muted">
              {birthLine}
            </AppText>
            <Icon name="edit-2" size={13} tone="primary" />
          </Summary>
        }
        notice={
          <>
            {birth.timeUnknown && (
              <Notice
                icon="clock"
                text={t('chart.untimed.notice')}
                action={{ label: t('chart.untimed.addTime'), onPress: onEditBirth }}
              />
            )}
            {props.isPolar && <Notice icon="compass" text={t('chart.polar')} />}
          </>
        }
        footer={
          <>
            <Balance placements={chart.placements} />
            {chart.houses && <HouseSystems {...props} />}
            <AboutChart {...props} />
            <Disclaimer />
          </>
        }
      />
    </Page>
  );
};

const Summary = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 8px;
  min-height: ${TOUCH_TARGET}px;
  margin: -8px 4px -12px;
  padding: 8px 0;
`;
