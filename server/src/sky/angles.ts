import { wrapDegrees } from '@sonaluna/domain';

const DEGREE = Math.PI / 180;

export const sin = (degrees: number): number => Math.sin(degrees * DEGREE);
export const cos = (degrees: number): number => Math.cos(degrees * DEGREE);
export const tan = (degrees: number): number => Math.tan(degrees * DEGREE);
export const asin = (ratio: number): number => Math.asin(ratio) / DEGREE;
export const atan2 = (y: number, x: number): number => wrapDegrees(Math.atan2(y, x) / DEGREE);

/** Whether a longitude is on the arc that runs up the zodiac from `first` to just before `last`. */
export const isOnArc = (longitude: number, first: number, last: number): boolean =>
  first <= last ? first <= longitude && longitude < last : first <= longitude || longitude < last;
