import { arcBetween, SECOND_MS, wrapDegrees } from '@sonaluna/domain';

import type { Motion } from './ephemeris';
import { findRoot } from './roots';
import { toWholeSecond } from './time';

/** A stretch of a body's track between two samples: `arc` degrees, all in one direction. */
export type Leg = { from: Motion; to: Motion; arc: number };

export const legBetween = (from: Motion, to: Motion): Leg => ({
  from,
  to,
  arc: arcBetween(from.longitude, to.longitude),
});

export const endsInStation = ({ to }: Leg): boolean => to.speed === 0;

/** In zodiac order. Within seconds of a station the speeds can disagree with the arc. */
export const endsOf = ({ from, to, arc }: Leg): [number, number] =>
  arc < 0 ? [to.longitude, from.longitude] : [from.longitude, to.longitude];

/** Cubic Hermite interpolation: the curve that meets both samples at their own speeds. */
const arcCoveredBy = ({ from, to, arc }: Leg, time: number) => {
  const duration = to.time - from.time;
  const done = (time - from.time) / duration;
  const left = 1 - done;
  const bend = duration * done * left * (from.speed * left - to.speed * done);
  return arc * done * done * (3 - 2 * done) + bend;
};

export const longitudeOn = (leg: Leg, time: number): number =>
  wrapDegrees(leg.from.longitude + arcCoveredBy(leg, time));

/** The second, within the leg, at which `gap` closes. */
export const timeOfZero = ({ from, to }: Leg, gap: (time: number) => number): number =>
  toWholeSecond(findRoot(gap, from.time, to.time, SECOND_MS));

export const timeAtLongitude = (leg: Leg, longitude: number): number => {
  const arc = arcBetween(leg.from.longitude, longitude);
  return timeOfZero(leg, (time) => arcCoveredBy(leg, time) - arc);
};
