import type { IsoDate, LunarReturn } from '@sonaluna/domain';
import type { TFunction } from 'i18next';

import { daysBetween } from '../utils/dates';

/** "Next lunar return in 9 days" */
export const describeNextReturn = (
  t: TFunction,
  { date, approximate }: LunarReturn,
  today: IsoDate,
): string => {
  const count = daysBetween(today, date);
  if (count === 0) return t(approximate ? 'calendar.next.aroundToday' : 'calendar.next.today');
  return t(approximate ? 'calendar.next.inAboutDays' : 'calendar.next.inDays', { count });
};
