import { BODIES, WEEK_ORB, type Transit, type TransitAspect } from '@sonaluna/domain';

import type { AspectPoint } from './aspects';
import { findPasses, pointsInOrb, type Pass } from './passes';
import type { Span } from './time';

/** A transit `peaks` on the day when it is exact or turns back; on others it builds or fades. */
export type DayTransit = { transit: Transit; peaks: boolean };

export const toTransit = ({ transiting, point, orb }: Pass<AspectPoint>): Transit => {
  const transit = { transiting, natal: point.natal, type: point.type, orb };
  return point.approximate ? { ...transit, approximate: true } : transit;
};

export const isSameAspect = (one: TransitAspect, other: TransitAspect): boolean =>
  one.transiting === other.transiting && one.natal === other.natal && one.type === other.type;

/** Every transit that comes within the week's orb during the day, with its smallest orb that day. */
export const findDayTransits = (points: readonly AspectPoint[], day: Span): DayTransit[] =>
  BODIES.flatMap((body) => {
    const peaks = findPasses(body, points, day, WEEK_ORB);
    const atEnds = [day.start, day.end].flatMap((time) =>
      pointsInOrb(body, points, time, WEEK_ORB),
    );
    return [...peaks, ...atEnds]
      .sort((one, other) => one.orb - other.orb)
      .filter((pass, _, passes) => passes.find(({ point }) => point === pass.point) === pass)
      .map((pass) => ({ transit: toTransit(pass), peaks: peaks.includes(pass) }));
  });
