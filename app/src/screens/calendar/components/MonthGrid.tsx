import type { CalendarEvent, IsoDate } from '@sonaluna/domain';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { styled } from 'styled-components/native';

import { AppText, Column, Fill, Row } from '../../../components';
import { monthOf } from '../../../helpers/calendar/months';
import { useMonthCells } from '../../../helpers/hooks/calendar/useMonthCells';
import { useMonthSwipe } from '../../../helpers/hooks/calendar/useMonthSwipe';
import { DayCell } from './DayCell';

export type MonthGridProps = {
  date: IsoDate;
  today: IsoDate;
  events: CalendarEvent[] | undefined;
  noteDates: ReadonlySet<IsoDate>;
  onSelectDate: (date: IsoDate) => void;
  onTurn: (months: number) => void;
};

export const MonthGrid = ({
  date,
  today,
  events,
  noteDates,
  onSelectDate,
  onTurn,
}: MonthGridProps) => {
  const { weekdays, weeks } = useMonthCells(monthOf(date), events);
  const swipe = useMonthSwipe(onTurn);

  // Keyed by place, so that the next month reuses the views of this one.
  return (
    <GestureDetector gesture={swipe.gesture} touchAction="pan-y">
      <Frame $gap={6} collapsable={false}>
        <Row $gap={0} aria-hidden>
          {weekdays.map((name) => (
            <Fill key={name} $isCentered>
              <AppText variant="small" tone="muted" maxFontSizeMultiplier={1.2}>
                {name}
              </AppText>
            </Fill>
          ))}
        </Row>
        <Animated.View style={swipe.style}>
          {weeks.map((week, row) => (
            <Row key={row} $gap={0}>
              {week.map((cell, column) =>
                cell ? (
                  <DayCell
                    key={column}
                    {...cell}
                    hasNote={noteDates.has(cell.date)}
                    isToday={cell.date === today}
                    isSelected={cell.date === date}
                    onSelect={onSelectDate}
                  />
                ) : (
                  <Fill key={column} />
                ),
              )}
            </Row>
          ))}
        </Animated.View>
      </Frame>
    </GestureDetector>
  );
};

const Frame = styled(Column)`
  padding: 0 6px;
  overflow: hidden;
`;
