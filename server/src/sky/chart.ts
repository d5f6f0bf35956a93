import {
  BODIES,
  SIGN_DEGREES,
  signAt,
  type Body,
  type Chart,
  type Placement,
} from '@sonaluna/domain';

import { findAspects } from './aspects';
import { longitudeAt, motionAt } from './ephemeris';
import { castHouses, houseOf, type Site } from './houses';
import { toInstant, type Span } from './time';

/** In half a day the Moon moves up to 8°, and no other body much more than 1°. */
export const needsBirthTime = (body: Body): boolean => body === 'moon';

const placementAt = (body: Body, time: number): Placement => {
  const { longitude, speed } = motionAt(body, time);
  const degree = longitude % SIGN_DEGREES;
  return { body, longitude, sign: signAt(longitude), degree, retrograde: speed < 0 };
};

export const castChart = (time: number, site: Site): Chart => {
  const frame = castHouses(time, site);
  const placements = BODIES.map((body) => {
    const placement = placementAt(body, time);
    return { ...placement, house: houseOf(placement.longitude, frame.houses) };
  });
  return { utc: toInstant(time), placements, aspects: findAspects(placements), ...frame };
};

/** The chart of a moment known only to lie within `day`: cast for `time`, with no houses. */
export const castUntimedChart = (time: number, day: Span): Chart => {
  const placements = BODIES.map((body): Placement => {
    const first = signAt(longitudeAt(body, day.start));
    const last = signAt(longitudeAt(body, day.end));
    return {
      ...placementAt(body, time),
      ...(first !== last && { possibleSigns: [first, last] }),
      ...(needsBirthTime(body) && { approximate: true }),
    };
  });
  return { utc: toInstant(time), placements, aspects: findAspects(placements) };
};
