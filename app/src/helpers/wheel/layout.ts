import { arcBetween, wrapDegrees } from '@sonaluna/domain';

import { distance, projectFrom, RADII, type Point, type Projection } from './geometry';
import { spread } from './spread';
import { bodiesOf, type Subject, type Subjects } from './subjects';

/** The least distance, in degrees, from one label's centre to the next on its ring. */
const GAPS = { bodies: 13.5, houseNumbers: 10, angleLabels: 8 };
const POINTER_STEPS = 20;
// Half of a 44-point target on the narrowest phone.
const TAP_REACH = 28;

// Pointers turn as they descend, so they keep their order at every radius. Straight ones would
// cut through a crowd of glyphs, and through each other.
const pointerBetween = (at: Projection, longitude: number, shownAt: number): Point[] => [
  ...Array.from({ length: POINTER_STEPS + 1 }, (_, step) =>
    at(
      longitude + (arcBetween(longitude, shownAt) * step) / POINTER_STEPS,
      RADII.pointerStart + ((RADII.pointerBend - RADII.pointerStart) * step) / POINTER_STEPS,
    ),
  ),
  at(shownAt, RADII.pointerEnd),
];

const located = <T extends { longitude: number }>(subject: T) => ({
  subject,
  longitude: subject.longitude,
});

export const layOutWheel = (subjects: Subjects) => {
  const ascendant = subjects.angles.find(({ point }) => point === 'ascendant');
  const at = projectFrom(ascendant?.longitude ?? 0);
  const houseMiddles = subjects.houses.map((subject) => ({
    subject,
    longitude: wrapDegrees(subject.start + subject.width / 2),
  }));

  return {
    at,
    bodies: spread(subjects.bodies.map(located), GAPS.bodies).map(({ subject, shownAt }) => ({
      subject,
      centre: at(shownAt, RADII.bodies),
      pointer: pointerBetween(at, subject.longitude, shownAt),
    })),
    angles: spread(subjects.angles.map(located), GAPS.angleLabels).map(({ subject, shownAt }) => ({
      subject,
      centre: at(shownAt, RADII.angleLabel),
    })),
    houses: spread(houseMiddles, GAPS.houseNumbers).map(({ subject, shownAt }) => ({
      subject,
      centre: at(shownAt, RADII.houseNumbers),
    })),
    aspects: subjects.aspects.map((subject) => ({
      subject,
      ends: bodiesOf(subjects, subject).map(({ longitude }) => at(longitude, RADII.aspects)),
    })),
  };
};

export type WheelLayout = ReturnType<typeof layOutWheel>;

/** Glyphs stand closer than a finger is wide, so a tap goes to the nearest. */
export const subjectAt = ({ bodies, angles, houses }: WheelLayout, tap: Point): Subject | null =>
  [...bodies, ...angles, ...houses]
    .map(({ subject, centre }) => ({ subject, away: distance(centre, tap) }))
    .filter(({ away }) => away <= TAP_REACH)
    .sort((a, b) => a.away - b.away)[0]?.subject ?? null;
