import {
  arcBetween,
  ASPECT_ANGLES,
  ASPECT_TYPES,
  NATAL_ORBS,
  wrapDegrees,
  type Aspect,
  type AspectType,
  type Body,
  type Placement,
} from '@sonaluna/domain';

export type Position = Pick<Placement, 'body' | 'longitude' | 'approximate'>;

/** A longitude at which a transiting body makes an exact aspect to a natal one. */
export type AspectPoint = {
  longitude: number;
  natal: Body;
  type: AspectType;
  approximate: boolean;
};

const aspectBetween = (a: Position, b: Position): Aspect[] => {
  const separation = Math.abs(arcBetween(a.longitude, b.longitude));
  const orbOf = (type: AspectType) => Math.abs(separation - ASPECT_ANGLES[type]);
  const type = ASPECT_TYPES.find((candidate) => orbOf(candidate) <= NATAL_ORBS[candidate]);
  if (!type) return [];
  const approximate = a.approximate || b.approximate;
  return [{ a: a.body, b: b.body, type, orb: orbOf(type), ...(approximate && { approximate }) }];
};

/** The aspects within a chart, closest first. */
export const findAspects = (positions: readonly Position[]): Aspect[] =>
  positions
    .flatMap((a, index) => positions.slice(index + 1).flatMap((b) => aspectBetween(a, b)))
    .sort((one, other) => one.orb - other.orb);

/** A sextile, square or trine can be made from either side. */
const ASPECT_ARCS = ASPECT_TYPES.flatMap((type) => {
  const angle = ASPECT_ANGLES[type];
  return (angle % 180 === 0 ? [angle] : [angle, -angle]).map((arc) => ({ type, arc }));
});

export const aspectPointsOf = (natal: readonly Position[]): AspectPoint[] =>
  natal.flatMap(({ body, longitude, approximate = false }) =>
    ASPECT_ARCS.map(({ type, arc }) => ({
      longitude: wrapDegrees(longitude + arc),
      natal: body,
      type,
      approximate,
    })),
  );
