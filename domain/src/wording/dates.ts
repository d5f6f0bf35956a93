import type { IsoDate } from '../chart';
import { DAY_MS } from '../limits';
import { cyclic } from '../zodiac';

const WEEKDAYS = [
  'sunday',
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
] as const;
export type Weekday = (typeof WEEKDAYS)[number];

// A bare date parses as UTC midnight, so the device's zone plays no part in either.
export const dayNumber = (date: IsoDate): number => Date.parse(date) / DAY_MS;

export const weekdayOf = (date: IsoDate): Weekday => cyclic(WEEKDAYS, new Date(date).getUTCDay());
