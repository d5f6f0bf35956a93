import type { DayCard, IsoDate } from '@sonaluna/domain';
import { useRef, useState } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import { Carousel, type CarouselRef } from 'react-native-reanimated-carousel';

import { Fill } from '../../../components';
import { SwipeArea } from '../../../components/transits/SwipeArea';
import { useDaySwipe } from '../../../helpers/hooks/week/useDaySwipe';
import { DayPage } from './DayPage';
import { DayTabs } from './DayTabs';

type WeekPagerProps = {
  days: DayCard[];
  index: number;
  today: IsoDate;
  onSelectDate: (date: IsoDate) => void;
};

const GLIDE = { type: 'timing', duration: 280 } as const;

export const WeekPager = ({ days, index, today, onSelectDate }: WeekPagerProps) => {
  const pager = useRef<CarouselRef>(null);
  const [firstIndex] = useState(index);
  // Not measured: a hidden tab measures as zero wide.
  const { width } = useWindowDimensions();
  const swipe = useDaySwipe(width);

  const select = (chosen: number) => {
    const day = days[chosen];
    if (day) onSelectDate(day.date);
    // Typing must not go on in a card that has left the screen.
    if (chosen !== index) Keyboard.dismiss();
  };

  const handleTab = (chosen: number) => {
    select(chosen);
    pager.current?.scrollTo({ index: chosen, animated: true });
  };

  return (
    <SwipeArea>
      <DayTabs days={days} index={index} today={today} onSelect={handleTab} />
      <Carousel
        ref={pager}
        data={days}
        loop={false}
        defaultIndex={firstIndex}
        animation={GLIDE}
        style={{ width, flex: 1 }}
        keyExtractor={(day) => day.date}
        {...swipe}
        onSnapToItem={select}
        renderItem={({ item, index: place }) => (
          // In a browser, `inert` keeps the Tab key out of the cards that are off the screen.
          <Fill {...{ inert: place !== index }}>
            <DayPage day={item} isToday={item.date === today} />
          </Fill>
        )}
      />
    </SwipeArea>
  );
};
