import { cyclic, HOUSE_SYSTEMS, signAt, wrapDegrees } from '@sonaluna/domain';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { castChart } from '../../../server/src/sky/chart';
import { castHouses, houseOf } from '../../../server/src/sky/houses';
import { anyTime, seeded } from './cases';

const hundredths = (min: number, max: number) =>
  fc.integer({ min: min * 100, max: max * 100 }).map((value) => value / 100);

const anySite = fc.record({
  lat: fc.oneof(hundredths(-90, 90), hundredths(66, 67), hundredths(-67, -66)),
  lon: hundredths(-180, 180),
  houseSystem: fc.constantFrom(...HOUSE_SYSTEMS),
});

const anyChart = fc.tuple(anyTime(1900, 2100), anySite).map((moment) => castChart(...moment));

const widthsOf = (cusps: number[]) =>
  cusps.map((cusp, index) => wrapDegrees(cyclic(cusps, index + 1) - cusp));

describe('any chart, from pole to pole', () => {
  it('has twelve cusps that go once round the zodiac, in order', () => {
    const property = fc.property(anyChart, ({ houses }) => {
      const widths = widthsOf(houses);
      expect(widths.filter((width) => width > 0)).toHaveLength(12);
      expect(widths.reduce((sum, width) => sum + width)).toBeCloseTo(360, 6);
    });
    fc.assert(property, seeded(1000));
  });

  it('has each body inside its house', () => {
    const property = fc.property(anyChart, ({ houses, placements }) => {
      for (const { longitude, house } of placements) {
        const pastCusp = wrapDegrees(longitude - houses[house - 1]);
        expect(pastCusp).toBeLessThan(widthsOf(houses)[house - 1]);
      }
    });
    fc.assert(property, seeded(500));
  });

  it('starts its houses from the angles, or from the rising sign', () => {
    const property = fc.property(anyChart, ({ houses, houseSystem, ascendant, midheaven }) => {
      if (houseSystem === 'wholeSign') {
        expect(houses.filter((cusp) => cusp % 30 === 0)).toHaveLength(12);
        expect(signAt(houses[0])).toBe(signAt(ascendant));
      } else {
        expect([houses[0], houses[9]]).toEqual([ascendant, midheaven]);
      }
    });
    fc.assert(property, seeded(300));
  });
});

describe('houses', () => {
  const time = Date.parse('1990-05-14T08:30:00Z');
  const london = { lat: 51.50853, lon: -0.12574 };

  it('trisect each quadrant in Porphyry', () => {
    // Swiss Ephemeris gives an Ascendant of 115.991052° and a Midheaven of 359.129169°.
    const widths = widthsOf(castHouses(time, { ...london, houseSystem: 'porphyry' }).houses);
    const half = ['21.046', '21.046', '21.046', '38.954', '38.954', '38.954'];
    expect(widths.map((width) => width.toFixed(3))).toEqual([...half, ...half]);
  });

  it.each([
    [66.5, 'placidus', 'placidus'],
    [66.6, 'placidus', 'porphyry'],
    [-90, 'placidus', 'porphyry'],
    [90, 'wholeSign', 'wholeSign'],
  ])('at latitude %f answer %s with %s', (lat, houseSystem, used) => {
    expect(castHouses(time, { lat, lon: 0, houseSystem }).houseSystem).toBe(used);
  });

  it('own the cusp that opens them', () => {
    const { houses } = castHouses(time, { ...london, houseSystem: 'placidus' });
    expect(houses.map((cusp) => houseOf(cusp, houses))).toEqual(houses.map((_, at) => at + 1));
  });
});
