import type { Chart } from '@sonaluna/domain';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';

import { GUTTER } from '../../constants/theme';
import { useChartExplorer } from '../../helpers/hooks/chart/useChartExplorer';
import type { ChartKind } from '../../helpers/wheel/subjects';
import { Card, Column } from '../layouts/Boxes';
import { KeyPoints } from './KeyPoints';
import { ChartLists } from './lists/ChartLists';
import { SubjectSheet } from './sheet/SubjectSheet';
import { Legend } from './wheel/Legend';
import { Wheel } from './wheel/Wheel';

type ChartExplorerProps = {
  chart: Chart;
  kind?: ChartKind;
  header?: ReactNode;
  /** Under the wheel. */
  notice?: ReactNode;
  footer?: ReactNode;
};

/** A chart's wheel, lists and explanations. It scrolls, so it stands straight under a `ScreenHeader`. */
export const ChartExplorer = ({
  chart,
  kind = 'natal',
  header,
  notice,
  footer,
}: ChartExplorerProps) => {
  const { bottom } = useSafeAreaInsets();
  const { subjects, chosen, onChoose, wheelSize, peek, scroller, onIntroLayout } =
    useChartExplorer(chart);
  const shared = { subjects, onChoose };

  return (
    <>
      <ScrollView
        {...scroller}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{ gap: 12, paddingHorizontal: GUTTER, paddingBottom: bottom + 24 }}
      >
        <Column $gap={12} onLayout={onIntroLayout}>
          {header}
          <KeyPoints {...shared} />
        </Column>
        <WheelCard>
          <Wheel size={wheelSize} chosen={chosen} {...shared} />
          <Legend />
        </WheelCard>
        {notice}
        <ChartLists kind={kind} {...shared} />
        {footer}
      </ScrollView>
      {chosen && <SubjectSheet subject={chosen} kind={kind} peek={peek} {...shared} />}
    </>
  );
};

const WheelCard = styled(Card)`
  align-items: center;
  padding: 0;
`;
