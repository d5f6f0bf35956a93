import { arcBetween, SECOND_MS, wrapDegrees } from '@sonaluna/domain';

import type { Motion } from './ephemeris';
import { findRoot } from './roots';
import { toWholeSecond } from './time';

/** A short stretch of a body's track, between two samples, on which it keeps one direction. */
export type Leg = { from: Motion; to: Motion };

export const endsInStation = ({ to }: Leg): boolean => to.speed === 0;

/** The ends of the arc that the leg covers, in zodiac order. */
export const arcOf = ({ from, to }: Leg): [number, number] =>
  arcBetween(from.longitude, to.longitude) < 0
    ? [to.longitude, from.longitude]
    : [from.longitude, to.longitude];

/** Cubic Hermite interpolation: the curve that meets both samples at their own speeds. */
export const longitudeOn = ({ from, to }: Leg, time: number): number => {
  const duration = to.time - from.time;
  const done = (time - from.time) / duration;
  const left = 1 - done;
  const advance = arcBetween(from.longitude, to.longitude) * done * done * (3 - 2 * done);
  const bend = duration * done * left * (from.speed * left - to.speed * done);
  return wrapDegrees(from.longitude + advance + bend);
};

/** The second, within the leg, at which `gap` closes. */
export const timeOfZero = ({ from, to }: Leg, gap: (time: number) => number): number =>
  toWholeSecond(findRoot(gap, from.time, to.time, SECOND_MS));

export const timeAtLongitude = (leg: Leg, longitude: number): number =>
  timeOfZero(leg, (time) => arcBetween(longitude, longitudeOn(leg, time)));
