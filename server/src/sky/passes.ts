import { arcBetween, type Body } from '@sonaluna/domain';

import { isOnArc } from './angles';
import { endsInStation, endsOf, timeAtLongitude } from './legs';
import { isDuring, type Span } from './time';
import { legAt, legsDuring, trackedLongitude } from './tracks';

type Point = { longitude: number };

/** A moment at which a body is nearest to a point. `orb` is 0 when it is exactly on it. */
export type Pass<P extends Point> = { transiting: Body; point: P; time: number; orb: number };

/** Each time in the span that the body is exactly on a point, or turns back within `maxOrb` of it. */
export const findPasses = <P extends Point>(
  transiting: Body,
  points: readonly P[],
  span: Span,
  maxOrb: number,
): Pass<P>[] => {
  const passes: Pass<P>[] = [];
  for (const leg of legsDuring(transiting, span)) {
    const [first, last] = endsOf(leg);
    for (const point of points) {
      if (!isOnArc(point.longitude, first, last)) continue;
      passes.push({ transiting, point, time: timeAtLongitude(leg, point.longitude), orb: 0 });
    }
    if (!endsInStation(leg)) continue;
    for (const point of points) {
      const orb = arcBetween(leg.to.longitude, point.longitude) * Math.sign(leg.from.speed);
      const isJustAhead = orb > 0 && orb <= maxOrb;
      if (isJustAhead) passes.push({ transiting, point, time: leg.to.time, orb });
    }
  }
  return passes.filter(({ time }) => isDuring(time, span));
};

/** The points that the body is within `maxOrb` of at one moment. */
export const pointsInOrb = <P extends Point>(
  transiting: Body,
  points: readonly P[],
  time: number,
  maxOrb: number,
): Pass<P>[] => {
  const longitude = trackedLongitude(transiting, time);
  const orbOf = (point: P) => Math.abs(arcBetween(point.longitude, longitude));
  return points
    .filter((point) => orbOf(point) <= maxOrb)
    .map((point) => ({ transiting, point, time, orb: orbOf(point) }));
};

const edgeOfStay = (
  { transiting, point, time }: Pass<Point>,
  maxOrb: number,
  side: 'from' | 'to',
) => {
  let leg = legAt(transiting, time);
  let gap = arcBetween(point.longitude, leg[side].longitude);
  while (Math.abs(gap) <= maxOrb) {
    leg = legAt(transiting, side === 'to' ? leg.to.time : leg.from.time - 1);
    gap = arcBetween(point.longitude, leg[side].longitude);
  }
  return timeAtLongitude(leg, point.longitude + Math.sign(gap) * maxOrb);
};

/** The body's unbroken stay within `maxOrb` of the point, however far either way it reaches. */
export const stayAround = (pass: Pass<Point>, maxOrb: number): Span => ({
  start: edgeOfStay(pass, maxOrb, 'from'),
  end: edgeOfStay(pass, maxOrb, 'to'),
});
