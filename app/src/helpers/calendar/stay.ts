import { DAY_MS, type Highlight, type IsoDate } from '@sonaluna/domain';

import { daysBetween } from '../utils/dates';

/** A highlight's stay within orb, seen from a date. Shares run from 0 at its start to 1 at its end. */
export const stayOf = ({ window, windowDates, utc, date: peakDate }: Highlight, date: IsoDate) => {
  const length = Date.parse(window.to) - Date.parse(window.from);
  const peakShare = (Date.parse(utc) - Date.parse(window.from)) / length;
  const reached = peakShare + (daysBetween(peakDate, date) * DAY_MS) / length;
  return {
    ...windowDates,
    days: Math.max(1, Math.round(length / DAY_MS)),
    peakShare,
    passedShare: Math.min(1, Math.max(0, reached)),
  };
};
