import type { Chart } from '@sonaluna/domain';
import { useCallback, useMemo, useRef, useState } from 'react';
import {
  useWindowDimensions,
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollView,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { GUTTER } from '../../../constants/theme';
import { subjectsOf, type Subject } from '../../wheel/subjects';

const LARGEST_WHEEL = 400;
const LOWEST_PEEK = 180;
// The header and the sheet each come this far into the empty space around the wheel.
const OVERLAP = 6;

/** Keeps the wheel in view above the sheet, and returns to the tapped row when the sheet closes. */
export const useChartExplorer = (chart: Chart) => {
  const { width, height } = useWindowDimensions();
  const animated = !useReducedMotion();
  const subjects = useMemo(() => subjectsOf(chart), [chart]);
  const [choice, setChoice] = useState<{ subject: Subject; chart: Chart } | null>(null);
  const [top, setTop] = useState(0);
  const scrollView = useRef<ScrollView>(null);
  const offsets = useRef<{ now: number; wheel: number; before?: number }>({ now: 0, wheel: 0 });

  const onChoose = useCallback(
    (subject: Subject | null) => {
      const { now, wheel, before = now } = offsets.current;
      offsets.current.before = subject ? before : undefined;
      scrollView.current?.scrollTo({ y: subject ? wheel : before, animated });
      setChoice(subject && { subject, chart });
    },
    [chart, animated],
  );

  const wheelSize = Math.min(width - 2 * GUTTER, LARGEST_WHEEL);

  return {
    subjects,
    // A sheet left open must not explain a chart that has since been replaced.
    chosen: choice?.chart === chart ? choice.subject : null,
    onChoose,
    wheelSize,
    peek: Math.max(height - top - wheelSize + OVERLAP, LOWEST_PEEK),
    onIntroLayout: ({ nativeEvent }: LayoutChangeEvent) => {
      offsets.current.wheel = nativeEvent.layout.height + OVERLAP;
    },
    scroller: {
      ref: scrollView,
      scrollEventThrottle: 50,
      onLayout: ({ nativeEvent }: LayoutChangeEvent) => setTop(nativeEvent.layout.y),
      onScroll: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
        offsets.current.now = nativeEvent.contentOffset.y;
      },
    },
  };
};
