import { HOUSE_SYSTEMS } from '@sonaluna/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { styled } from 'styled-components/native';

import {
  AppText,
  FailureNotice,
  Fill,
  Icon,
  ListCard,
  SectionHeading,
  Touchable,
} from '../../../components';
import type { NatalChartProps } from '../../../helpers/hooks/chart/useNatalChart';

export const HouseSystems = ({
  birth,
  isRecasting,
  failure,
  onChooseHouseSystem,
}: NatalChartProps) => {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeading>{t('chart.systems.title')}</SectionHeading>
      <View role="radiogroup" aria-label={t('chart.systems.title')} aria-busy={isRecasting}>
        <ListCard>
          {HOUSE_SYSTEMS.map((system) => {
            const isChosen = system === birth.houseSystem;
            return (
              <Option
                key={system}
                role="radio"
                aria-checked={isChosen}
                disabled={isRecasting}
                onPress={() => onChooseHouseSystem(system)}
              >
                <Icon
                  name={isChosen ? 'check-circle' : 'circle'}
                  tone={isChosen ? 'primary' : 'muted'}
                />
                <Fill>
                  <AppText variant="strong">{t(`chart.systems.${system}.name`)}</AppText>
                  <AppText variant="caption" tone="muted">
                    {t(`chart.systems.${system}.text`)}
                  </AppText>
                </Fill>
              </Option>
            );
          })}
        </ListCard>
      </View>
      <FailureNotice failure={failure} />
    </>
  );
};

const Option = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 12px;
  padding: 11px 0;
`;
