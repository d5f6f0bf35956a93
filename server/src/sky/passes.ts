import { arcBetween, type Body } from '@sonaluna/domain';

import { isOnArc } from './angles';
import { arcOf, endsInStation, timeAtLongitude, type Leg } from './legs';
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
    const [first, last] = arcOf(leg);
    for (const point of points) {
      if (isOnArc(point.longitude, first, last)) {
        passes.push({ transiting, point, time: timeAtLongitude(leg, point.longitude), orb: 0 });
      } else if (endsInStation(leg)) {
        const orb = arcBetween(leg.to.longitude, point.longitude) * Math.sign(leg.from.speed);
        if (orb > 0 && orb <= maxOrb) passes.push({ transiting, point, time: leg.to.time, orb });
      }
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

/** The body's unbroken stay within `maxOrb` of the point, however far either way it reaches. */
export const stayAround = ({ transiting, point, time }: Pass<Point>, maxOrb: number): Span => {
  const edge = (side: keyof Leg) => {
    const gapOf = (leg: Leg) => arcBetween(point.longitude, leg[side].longitude);
    let leg = legAt(transiting, time);
    while (Math.abs(gapOf(leg)) <= maxOrb) {
      leg = legAt(transiting, side === 'to' ? leg.to.time : leg.from.time - 1);
    }
    return timeAtLongitude(leg, point.longitude + Math.sign(gapOf(leg)) * maxOrb);
  };
  return { start: edge('from'), end: edge('to') };
};
