import { SECOND_MS, type IsoInstant } from '@sonaluna/domain';

/** Times are Unix milliseconds. A span holds its `start` and not its `end`. */
export type Span = { start: number; end: number };

export const isDuring = (time: number, { start, end }: Span): boolean =>
  start <= time && time < end;

export const overlaps = (one: Span, other: Span): boolean =>
  one.start < other.end && other.start < one.end;

export const toWholeSecond = (time: number): number => Math.round(time / SECOND_MS) * SECOND_MS;

export const toInstant = (time: number): IsoInstant =>
  `${new Date(time).toISOString().slice(0, 19)}Z`;
