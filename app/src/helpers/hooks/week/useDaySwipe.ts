import { useCallback, useState } from 'react';
import type { CarouselPanGesture } from 'react-native-reanimated-carousel';
import { scheduleOnRN } from 'react-native-worklets';

import { yieldToScrolling } from '../../calendar/swipe';

/** Carousel props that turn one card on a flick, and also on a slow drag past the middle. */
export const useDaySwipe = (width: number) => {
  const [isPastHalf, setIsPastHalf] = useState(false);

  const onConfigurePanGesture = useCallback(
    (pan: CarouselPanGesture) => {
      yieldToScrolling(pan);
      pan.config.touchAction = 'pan-y';
      pan.onUpdate(({ translationX }) => {
        'worklet';
        scheduleOnRN(setIsPastHalf, Math.abs(translationX) > width / 2);
      });
    },
    [width],
  );

  // In `page` mode a finger that has come to rest sends the card back, however far it went.
  return {
    onConfigurePanGesture,
    snapMode: isPastHalf ? 'nearest' : 'page',
    snapMomentum: 0,
  } as const;
};
