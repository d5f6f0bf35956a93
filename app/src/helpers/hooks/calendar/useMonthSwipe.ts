import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { yieldToScrolling } from '../../calendar/swipe';

const TURNING_DISTANCE = 56;
const FADING_DISTANCE = 320;
// How far ahead a flick is counted as having travelled.
const FLICK_SECONDS = 0.1;

/** The grid follows the finger; let go far enough, the next month glides in from the other side. */
export const useMonthSwipe = (onTurn: (months: number) => void) => {
  const shift = useSharedValue(0);

  const gesture = Gesture.Pan()
    .onUpdate(({ translationX }) => shift.set(translationX))
    .onEnd(({ translationX, velocityX }, isFinished) => {
      const reach = translationX + velocityX * FLICK_SECONDS;
      if (isFinished && Math.abs(reach) > TURNING_DISTANCE) {
        const months = -Math.sign(reach);
        scheduleOnRN(onTurn, months);
        shift.set(months * FADING_DISTANCE);
      }
      shift.set(withTiming(0, { duration: 200 }));
    });
  yieldToScrolling(gesture);

  const style = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - Math.abs(shift.get()) / FADING_DISTANCE),
    transform: [{ translateX: shift.get() }],
  }));

  return { gesture, style };
};
