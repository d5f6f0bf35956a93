import {
  arcBetween,
  cyclic,
  HOUSES,
  SIGN_DEGREES,
  wrapDegrees,
  type Chart,
  type House,
  type HouseSystem,
} from '@sonaluna/domain';

import { asin, atan2, cos, isOnArc, sin, tan } from './angles';
import { earthAttitudeAt } from './ephemeris';
import { findRoot } from './roots';

const CUSP_TOLERANCE_DEGREES = 1e-7;

export type Site = { lat: number; lon: number; houseSystem: HouseSystem };

type HouseFrame = Required<Pick<Chart, 'houses' | 'houseSystem' | 'ascendant' | 'midheaven'>>;

/** `meridian` is the right ascension of the Midheaven: local sidereal time, in degrees. */
type Horizon = { meridian: number; obliquity: number; lat: number };

const longitudeOfRightAscension = (rightAscension: number, obliquity: number) =>
  atan2(sin(rightAscension), cos(rightAscension) * cos(obliquity));

const midheavenOf = ({ meridian, obliquity }: Horizon) =>
  longitudeOfRightAscension(meridian, obliquity);

const ascendantOf = (horizon: Horizon) => {
  const { meridian, obliquity, lat } = horizon;
  const point = atan2(cos(meridian), -(sin(meridian) * cos(obliquity) + tan(lat) * sin(obliquity)));
  // Inside the polar circles the formula gives the setting point for part of the day.
  return arcBetween(midheavenOf(horizon), point) < 0 ? wrapDegrees(point + 180) : point;
};

/** Twelve cusps from the six that run eastward from the Midheaven: houses 10, 11, 12, 1, 2, 3. */
const mirrorEasternCusps = (eastern: number[]) => {
  const fromTenth = [...eastern, ...eastern.map((cusp) => cusp + 180)].map(wrapDegrees);
  return HOUSES.map((house) => cyclic(fromTenth, house - 10));
};

/** The point `offset` degrees east of the meridian, plus a share of its ascensional difference. */
const placidusCusp = ({ meridian, obliquity, lat }: Horizon, offset: number, share: number) => {
  const excess = (east: number) =>
    east - offset - share * asin(tan(lat) * tan(obliquity) * sin(meridian + east));
  const east = findRoot(excess, 0, 180, CUSP_TOLERANCE_DEGREES);
  return longitudeOfRightAscension(meridian + east, obliquity);
};

type CuspRule = (ascendant: number, midheaven: number, horizon: Horizon) => number[];

const CUSP_RULES: Record<HouseSystem, CuspRule> = {
  placidus: (ascendant, midheaven, horizon) =>
    mirrorEasternCusps([
      midheaven,
      placidusCusp(horizon, 30, 1 / 3),
      placidusCusp(horizon, 60, 2 / 3),
      ascendant,
      placidusCusp(horizon, 120, 2 / 3),
      placidusCusp(horizon, 150, 1 / 3),
    ]),

  porphyry: (ascendant, midheaven) => {
    const above = wrapDegrees(ascendant - midheaven) / 3;
    const below = 60 - above;
    return mirrorEasternCusps([
      ...[0, 1, 2].map((step) => midheaven + step * above),
      ...[0, 1, 2].map((step) => ascendant + step * below),
    ]);
  },

  wholeSign: (ascendant) => {
    const risingSign = Math.floor(ascendant / SIGN_DEGREES);
    return HOUSES.map((house) => wrapDegrees((risingSign + house - 1) * SIGN_DEGREES));
  },
};

export const castHouses = (time: number, { lat, lon, houseSystem: asked }: Site): HouseFrame => {
  const { siderealTime, obliquity } = earthAttitudeAt(time);
  const horizon = { meridian: siderealTime + lon, obliquity, lat };
  const ascendant = ascendantOf(horizon);
  const midheaven = midheavenOf(horizon);
  // Placidus divides the time from rising to setting, and here part of the zodiac does neither.
  const isPolar = Math.abs(lat) >= 90 - obliquity;
  const houseSystem = asked === 'placidus' && isPolar ? 'porphyry' : asked;
  const houses = CUSP_RULES[houseSystem](ascendant, midheaven, horizon);
  return { houses, houseSystem, ascendant, midheaven };
};

export const houseOf = (longitude: number, cusps: readonly number[]): House =>
  cyclic(
    HOUSES,
    cusps.findIndex((cusp, index) => isOnArc(longitude, cusp, cyclic(cusps, index + 1))),
  );
