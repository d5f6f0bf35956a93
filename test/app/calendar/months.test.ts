import { CALENDAR_MAX_DAYS } from '@sonaluna/domain';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import {
  addMonths,
  datesOf,
  isCovered,
  monthOf,
  weeksOf,
} from '../../../app/src/helpers/calendar/months';
import { daysBetween } from '../../../app/src/helpers/utils/dates';

const SEEDED = { seed: 6, numRuns: 200 };
const anyMonth = fc
  .integer({ min: 0, max: 201 * 12 - 1 })
  .map((index) => addMonths('1900-01', index));

it('lays out every day of a month once, under its weekday, with no empty week', () => {
  const property = fc.property(anyMonth, fc.constantFrom(0, 1), (month, firstWeekday) => {
    const weeks = weeksOf(month, firstWeekday);
    const [year, number] = month.split('-').map(Number);
    const length = new Date(Date.UTC(year, number, 0)).getUTCDate();

    expect(weeks.flat().filter((date) => monthOf(date) === month)).toEqual(
      Array.from({ length }, (_, day) => `${month}-${String(day + 1).padStart(2, '0')}`),
    );
    for (const week of weeks) {
      expect(week.map((date) => (new Date(date).getUTCDay() - firstWeekday + 7) % 7)).toEqual([
        0, 1, 2, 3, 4, 5, 6,
      ]);
      expect(week.map(monthOf)).toContain(month);
    }
  });
  fc.assert(property, SEEDED);
});

it('never asks for a year that the server would refuse', () => {
  const property = fc.property(anyMonth, (month) => {
    const { from, to } = datesOf(month, 12);
    expect(daysBetween(from, to)).toBeLessThan(CALENDAR_MAX_DAYS);
    expect(isCovered(monthOf(to))).toBe(true);
  });
  fc.assert(property, SEEDED);
  expect(datesOf('2027-03', 12)).toEqual({ from: '2027-03-01', to: '2028-02-29' });
  expect(datesOf('2100-11', 12)).toEqual({ from: '2100-11-01', to: '2100-12-31' });
});

it('covers 1900 to 2100', () => {
  expect(['1899-12', '1900-01', '2100-12', '2101-01'].map(isCovered)).toEqual([
    false,
    true,
    true,
    false,
  ]);
});
