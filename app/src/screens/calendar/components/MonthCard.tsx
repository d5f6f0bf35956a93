import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { AppText, Card, Icon, IconButton, Row, Touchable } from '../../../components';
import { SwipeArea } from '../../../components/transits/SwipeArea';
import { TOUCH_TARGET } from '../../../constants/theme';
import { addMonths, isCovered, monthOf, type IsoMonth } from '../../../helpers/calendar/months';
import { useAnnouncement } from '../../../helpers/hooks/useAnnouncement';
import { useLocale } from '../../../helpers/hooks/useLocale';
import { Legend } from './Legend';
import { MonthGrid, type MonthGridProps } from './MonthGrid';
import { MonthPicker } from './MonthPicker';

type MonthCardProps = Omit<MonthGridProps, 'onTurn'> & { onSelectMonth: (month: IsoMonth) => void };

const ARROWS = [
  { months: -1, icon: 'chevron-left', name: 'calendar.previousMonth' },
  { months: 1, icon: 'chevron-right', name: 'calendar.nextMonth' },
] as const;

export const MonthCard = ({ onSelectMonth, ...grid }: MonthCardProps) => {
  const { t } = useTranslation();
  const { dates } = useLocale();
  const [isPicking, setIsPicking] = useState(false);
  const month = monthOf(grid.date);
  const title = dates.month(grid.date);
  useAnnouncement(title);
  const handleTurn = (months: number) => onSelectMonth(addMonths(month, months));

  return (
    <Frame>
      <Header $gap={0}>
        <Title
          aria-label={t('calendar.picker.open', { month: title })}
          onPress={() => setIsPicking(true)}
        >
          <AppText variant="heading" aria-live="polite">
            {title}
          </AppText>
          <Icon name="chevron-down" size={16} tone="muted" />
        </Title>
        {ARROWS.map(({ months, icon, name }) => (
          <IconButton
            key={name}
            icon={icon}
            tone="primary"
            label={t(name)}
            isDisabled={!isCovered(addMonths(month, months))}
            onPress={() => handleTurn(months)}
          />
        ))}
      </Header>
      <SwipeArea>
        <MonthGrid {...grid} onTurn={handleTurn} />
      </SwipeArea>
      <Legend />
      {isPicking && (
        <MonthPicker month={month} onSelect={onSelectMonth} onClose={() => setIsPicking(false)} />
      )}
    </Frame>
  );
};

const Frame = styled(Card)`
  padding: 4px 0 12px;
`;

const Header = styled(Row)`
  padding: 0 6px 0 18px;
`;

const Title = styled(Touchable)`
  flex: 1;
  flex-direction: row;
  align-items: center;
  gap: 4px;
  min-height: ${TOUCH_TARGET}px;
`;
