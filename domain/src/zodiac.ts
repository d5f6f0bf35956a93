export const BODIES = [
  'sun',
  'moon',
  'mercury',
  'venus',
  'mars',
  'jupiter',
  'saturn',
  'uranus',
  'neptune',
  'pluto',
] as const;
export type Body = (typeof BODIES)[number];

export type ChartPoint = Body | 'ascendant' | 'midheaven';

export const SIGNS = [
  'aries',
  'taurus',
  'gemini',
  'cancer',
  'leo',
  'virgo',
  'libra',
  'scorpio',
  'sagittarius',
  'capricorn',
  'aquarius',
  'pisces',
] as const;
export type Sign = (typeof SIGNS)[number];

export const ELEMENTS = ['fire', 'earth', 'air', 'water'] as const;
export type Element = (typeof ELEMENTS)[number];

export const MODES = ['cardinal', 'fixed', 'mutable'] as const;
export type Mode = (typeof MODES)[number];

export const HOUSES = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12] as const;
export type House = (typeof HOUSES)[number];

export const HOUSE_SYSTEMS = ['placidus', 'wholeSign', 'porphyry'] as const;
export type HouseSystem = (typeof HOUSE_SYSTEMS)[number];
export const DEFAULT_HOUSE_SYSTEM: HouseSystem = 'placidus';

export const ASPECT_TYPES = ['conjunction', 'sextile', 'square', 'trine', 'opposition'] as const;
export type AspectType = (typeof ASPECT_TYPES)[number];

export const ASPECT_ANGLES: Record<AspectType, number> = {
  conjunction: 0,
  sextile: 60,
  square: 90,
  trine: 120,
  opposition: 180,
};

export const ASPECT_TONES = {
  conjunction: 'joined',
  sextile: 'soft',
  square: 'hard',
  trine: 'soft',
  opposition: 'hard',
} as const satisfies Record<AspectType, string>;

export const SIGN_DEGREES = 30;

/** The item at `index` of a list that repeats without end, as signs, elements and houses do. */
export const cyclic = <T>(list: readonly T[], index: number): T =>
  list[((index % list.length) + list.length) % list.length] as T;

/** An angle in [0, 360). */
export const wrapDegrees = (angle: number): number => {
  const rest = angle % 360;
  return rest < 0 ? (rest + 360) % 360 : rest;
};

/** The shortest way from one longitude to another, in [-180, 180). */
export const arcBetween = (from: number, to: number): number => wrapDegrees(to - from + 180) - 180;

export const signAt = (longitude: number): Sign =>
  cyclic(SIGNS, Math.floor(longitude / SIGN_DEGREES));

export const elementOf = (sign: Sign): Element => cyclic(ELEMENTS, SIGNS.indexOf(sign));

export const modeOf = (sign: Sign): Mode => cyclic(MODES, SIGNS.indexOf(sign));

/** `13°08′`. Minutes are cut, not rounded, so the end of a sign never reads as 30° or 60′. */
export const formatArc = (degrees: number): string => {
  const whole = Math.floor(degrees);
  // The nudge keeps a value such as 13.1, stored as 13.0999…, at 6′.
  const minutes = Math.min(59, Math.floor((degrees - whole) * 60 + 1e-9));
  return `${whole}°${String(minutes).padStart(2, '0')}′`;
};

export const formatDegreeInSign = (longitude: number): string =>
  formatArc(wrapDegrees(longitude) % SIGN_DEGREES);
