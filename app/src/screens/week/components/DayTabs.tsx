import type { DayCard, IsoDate } from '@sonaluna/domain';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { AppText, Row, Touchable } from '../../../components';
import { DayNumber } from '../../../components/transits/DayNumber';
import { useLocale } from '../../../helpers/hooks/useLocale';

type DayTabsProps = {
  days: DayCard[];
  index: number;
  today: IsoDate;
  onSelect: (index: number) => void;
};

export const DayTabs = ({ days, index, today, onSelect }: DayTabsProps) => {
  const { t } = useTranslation();
  const { dates } = useLocale();

  return (
    <Strip $gap={0} role="tablist" aria-label={t('week.days')}>
      {days.map(({ date }, place) => (
        <Tab
          key={date}
          role="tab"
          aria-selected={place === index}
          accessibilityHint={dates.heading(date)}
          onPress={() => onSelect(place)}
        >
          <AppText
            variant="small"
            tone={place === index ? 'primary' : 'muted'}
            maxFontSizeMultiplier={1.2}
          >
            {dates.weekday(date)}
          </AppText>
          <DayNumber date={date} size={36} isToday={date === today} isSelected={place === index} />
        </Tab>
      ))}
    </Strip>
  );
};

const Strip = styled(Row)`
  margin: 2px 6px 6px;
`;

const Tab = styled(Touchable)`
  flex: 1;
  align-items: center;
  gap: 3px;
  padding: 2px 0;
`;
