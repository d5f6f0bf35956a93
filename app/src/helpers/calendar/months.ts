import { EARLIEST_DATE, LATEST_DATE, WEEK_DAYS, type IsoDate } from '@sonaluna/domain';
import moment from 'moment';

import { addDays } from '../utils/dates';

/** `YYYY-MM` */
export type IsoMonth = string;

export const MONTHS_IN_YEAR = 12;

export const monthOf = (date: IsoDate): IsoMonth => date.slice(0, 7);

export const yearOf = (month: IsoMonth): string => month.slice(0, 4);

export const dayOf = (date: IsoDate): number => Number(date.slice(8));

export const firstDateOf = (month: IsoMonth): IsoDate => `${month}-01`;

export const addMonths = (month: IsoMonth, months: number): IsoMonth =>
  moment.utc(firstDateOf(month)).add(months, 'months').format('YYYY-MM');

/** The nearest month that the ephemeris covers. */
export const nearestCovered = (month: IsoMonth): IsoMonth => {
  if (month < monthOf(EARLIEST_DATE)) return monthOf(EARLIEST_DATE);
  return month > monthOf(LATEST_DATE) ? monthOf(LATEST_DATE) : month;
};

export const isCovered = (month: IsoMonth): boolean => nearestCovered(month) === month;

/** The first and last date of `count` months, as far as they are covered. */
export const datesOf = (first: IsoMonth, count = 1) => {
  const last = nearestCovered(addMonths(first, count - 1));
  return { from: firstDateOf(first), to: addDays(firstDateOf(addMonths(last, 1)), -1) };
};

/** The whole weeks that a month touches. `firstWeekday` is 0 for Sunday. */
export const weeksOf = (month: IsoMonth, firstWeekday: number): IsoDate[][] => {
  const first = moment.utc(firstDateOf(month));
  const daysBefore = (first.day() - firstWeekday + WEEK_DAYS) % WEEK_DAYS;
  const length = Math.ceil((daysBefore + first.daysInMonth()) / WEEK_DAYS);
  return Array.from({ length }, (_week, week) =>
    Array.from({ length: WEEK_DAYS }, (_day, day) =>
      addDays(firstDateOf(month), week * WEEK_DAYS + day - daysBefore),
    ),
  );
};
