import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';

import { WHEEL_SIDE } from '../../../helpers/wheel/geometry';
import { highlightOf } from '../../../helpers/wheel/highlight';
import { layOutWheel, subjectAt } from '../../../helpers/wheel/layout';
import type { Subject, Subjects } from '../../../helpers/wheel/subjects';
import { AspectLines } from './AspectLines';
import { Axes } from './Axes';
import { BodyMarks } from './BodyMarks';
import { HouseRing } from './HouseRing';
import { ZodiacRing } from './ZodiacRing';

type WheelProps = {
  subjects: Subjects;
  size: number;
  chosen: Subject | null;
  /** Gets null for a tap that is near nothing. */
  onChoose: (subject: Subject | null) => void;
};

const VIEW_BOX = [-WHEEL_SIDE / 2, -WHEEL_SIDE / 2, WHEEL_SIDE, WHEEL_SIDE].join(' ');

/** One picture to a screen reader, which finds the same facts in the lists. */
export const Wheel = ({ subjects, size, chosen, onChoose }: WheelProps) => {
  const { t } = useTranslation();
  const layout = useMemo(() => layOutWheel(subjects), [subjects]);
  const layer = { layout, highlight: chosen && highlightOf(subjects, chosen) };

  const fromCentre = (offset: number) => (offset / size - 0.5) * WHEEL_SIDE;
  const tap = Gesture.Tap()
    .withTestId('wheel')
    .maxDistance(10)
    .runOnJS(true)
    .onStart(({ x, y }) => onChoose(subjectAt(layout, { x: fromCentre(x), y: fromCentre(y) })));

  return (
    <GestureDetector gesture={tap} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={t(layout.houses.length ? 'chart.wheel.label' : 'chart.wheel.untimedLabel')}
      >
        <Svg width={size} height={size} viewBox={VIEW_BOX} aria-hidden>
          <HouseRing {...layer} />
          <ZodiacRing {...layer} />
          <Axes {...layer} />
          <AspectLines {...layer} />
          <BodyMarks {...layer} />
        </Svg>
      </View>
    </GestureDetector>
  );
};
