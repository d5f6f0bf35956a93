import { describe, expect, it } from 'vitest';

import { deltaT } from '../../../server/src/sky/deltaT';

const inYear = (year: number) => deltaT((year - 2000) * 365.25);

describe('ΔT', () => {
  // From Swiss Ephemeris 2.10.03; the last two are its forecasts.
  it.each([
    [1900, -2.0, 1],
    [1960, 33.2, 1],
    [2012, 66.6, 1],
    [2024, 69.1, 1],
    [2050, 74.6, 10],
    [2100, 93.2, 10],
  ])('in %i is %f s, give or take %i', (year, seconds, tolerance) => {
    expect(Math.abs(inYear(year) - seconds)).toBeLessThan(tolerance);
  });

  it.each([2005, 2010, 2024])('has no jump in %i', (year) => {
    expect(Math.abs(inYear(year + 1e-6) - inYear(year - 1e-6))).toBeLessThan(0.02);
  });
});
