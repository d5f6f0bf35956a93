import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { useChartLabels } from '../../../helpers/hooks/chart/useChartLabels';
import { useIsCramped } from '../../../helpers/hooks/chart/useIsCramped';
import { useLocale } from '../../../helpers/hooks/useLocale';
import type { PointSubject } from '../../../helpers/wheel/subjects';
import { Touchable } from '../../buttons/Touchable';
import { Row } from '../../layouts/Boxes';
import { AppText } from '../../typography/AppText';
import { Icon } from '../../typography/Icon';
import { PointMedallion } from '../PointMedallion';

export const PlacementRow = ({ body, onPress }: { body: PointSubject; onPress: () => void }) => {
  const { t } = useTranslation();
  const { wording } = useLocale();
  const labels = useChartLabels();
  const isCramped = useIsCramped();
  const name = wording.pointName(body.point);
  const mark = body.retrograde && t('chart.retrograde.mark');
  const house = body.house && t('chart.houseColumn', { house: body.house });

  return (
    <Line
      aria-label={labels.spoken(body, [
        name,
        `${labels.signs(body)} ${labels.degree(body)}`,
        mark,
        house,
      ])}
      onPress={onPress}
    >
      <PointMedallion point={body.point} size={32} />
      <Cells $isOneLine={!isCramped}>
        <Name variant="strong">{name}</Name>
        <AppText variant="caption">
          {labels.signs(body)}{' '}
          <AppText variant="caption" tone="muted">
            {labels.degree(body)}
          </AppText>
        </AppText>
      </Cells>
      <Row $gap={4}>
        {mark && (
          <Tag>
            <AppText variant="small" tone="primary">
              {mark}
            </AppText>
          </Tag>
        )}
        {house && (
          <AppText variant="caption" tone="muted">
            {house}
          </AppText>
        )}
        <Icon name="chevron-right" size={18} tone="muted" />
      </Row>
    </Line>
  );
};

const Line = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  min-height: 48px;
  padding: 7px 0;
`;

const Cells = styled.View<{ $isOneLine: boolean }>`
  flex: 1;
  margin: 0 2px 0 10px;
  ${({ $isOneLine }) => $isOneLine && 'flex-direction: row; align-items: center;'}
`;

const Name = styled(AppText)`
  flex-shrink: 0;
  min-width: 76px;
  padding-right: 4px;
  font-size: 14px;
`;

const Tag = styled.View`
  margin-right: 2px;
  padding: 1px 5px;
  border-radius: 6px;
  background-color: ${({ theme }) => theme.colors.primaryTint};
`;
