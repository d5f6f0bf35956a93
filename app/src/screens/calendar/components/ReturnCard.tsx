import type { LunarReturn } from '@sonaluna/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { AppText, Column, NightSky } from '../../../components';
import { SnugLink, Toggle } from '../../../components/transits/Toggle';
import { RADIUS } from '../../../constants/theme';
import { useDestinations } from '../../../helpers/hooks/useDestinations';
import { useLocale } from '../../../helpers/hooks/useLocale';
import { useStores } from '../../../store/StoresContext';
import { ReturnHeading } from './ReturnHeading';

export const ReturnCard = ({ lunarReturn, zone }: { lunarReturn: LunarReturn; zone: string }) => {
  const { t } = useTranslation();
  const { wording } = useLocale();
  const { calendar } = useStores();
  const go = useDestinations();
  const [isExplained, setIsExplained] = useState(false);
  const { date, approximate } = lunarReturn;

  return (
    <Frame>
      <Sky isCard>
        <ReturnHeading
          lunarReturn={lunarReturn}
          zone={zone}
          subtitle={t(approximate ? 'calendar.approximate' : 'calendar.return.tagline')}
        >
          {!approximate && (
            <SnugLink
              icon="compass"
              tone="gold"
              label={t('calendar.return.chart')}
              onPress={() => go.returnChart(lunarReturn)}
            />
          )}
        </ReturnHeading>
      </Sky>
      <Reflection $gap={8}>
        <AppText variant="reading">{wording.lunarReturnPrompt(date)}</AppText>
        <Column $gap={16}>
          <SnugLink
            icon="edit-3"
            label={t('calendar.return.notes')}
            onPress={() => go.notes({ from: calendar.returnBefore(date), to: date })}
          />
          <Toggle
            label={t('calendar.return.explain')}
            isOpen={isExplained}
            onChange={setIsExplained}
          />
        </Column>
        {isExplained && <AppText>{wording.lunarReturnText}</AppText>}
      </Reflection>
    </Frame>
  );
};

const Frame = styled.View`
  margin-top: 2px;
  border-radius: ${RADIUS.field}px;
  background-color: ${({ theme }) => theme.colors.field};
`;

const Sky = styled(NightSky)`
  padding: 14px 12px 12px;
  border-radius: ${RADIUS.field}px;
  overflow: hidden;
`;

const Reflection = styled(Column)`
  padding: 12px 14px;
`;
