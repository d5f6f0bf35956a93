import { HOUSE_SYSTEMS } from '@sonaluna/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FailureNotice, ListCard, RadioRow, SectionHeading } from '../../../components';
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
          {HOUSE_SYSTEMS.map((system) => (
            <RadioRow
              key={system}
              title={t(`chart.systems.${system}.name`)}
              subtitle={t(`chart.systems.${system}.text`)}
              isChosen={system === birth.houseSystem}
              disabled={isRecasting}
              onPress={() => onChooseHouseSystem(system)}
            />
          ))}
        </ListCard>
      </View>
      <FailureNotice failure={failure} />
    </>
  );
};
