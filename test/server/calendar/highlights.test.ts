import { DAY_MS, isSlowBody } from '@sonaluna/domain';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { weightOf } from '../../../server/src/calendar/weight';
import { sampleProfile } from '../../support/clients';
import {
  anyProfile,
  ARCSECOND,
  EVERY_ASPECT,
  intlDate,
  nameOf,
  orbMeter,
  seeded,
} from '../sky/cases';
import { eventsIn, highlightsIn, monthsOf, wholeYear } from './ranges';

const TOLERANCE = 2 * ARCSECOND;

describe('a highlight', () => {
  it('has its orb at its instant, and stays within 1° for just its window', () => {
    const anyYear = fc.integer({ min: 1900, max: 2100 });
    const property = fc.property(anyProfile, anyYear, (profile, year) => {
      const orbAt = orbMeter(profile);
      for (const highlight of highlightsIn(profile, wholeYear(year))) {
        const { utc, window, orb } = highlight;
        const [from, peak, to] = [window.from, utc, window.to].map(Date.parse);
        const within = [1, 2, 3, 4, 5, 6, 7].map((step) => from + ((to - from) * step) / 8);

        expect(from < peak && peak < to).toBe(true);
        expect(Math.abs(orbAt(highlight, peak) - orb)).toBeLessThan(TOLERANCE);
        expect(Math.abs(orbAt(highlight, from) - 1)).toBeLessThan(TOLERANCE);
        expect(Math.abs(orbAt(highlight, to) - 1)).toBeLessThan(TOLERANCE);
        expect(Math.max(...within.map((time) => orbAt(highlight, time)))).toBeLessThan(1);
      }
    });
    fc.assert(property, seeded(10));
  });

  it('marks each day on which a daily scan finds a body closest, turning back included', () => {
    const profile = sampleProfile({ tz: 'UTC' });
    const orbAt = orbMeter(profile);
    const noons = Array.from({ length: 367 }, (_, day) => Date.UTC(2027, 0, day, 12));
    const aspects = EVERY_ASPECT.filter(({ transiting }) => transiting !== 'moon');
    const closest = aspects.flatMap((aspect) => {
      const orbs = noons.map((noon) => orbAt(aspect, noon));
      return noons
        .filter((_, at) => orbs[at] < orbs[at - 1] && orbs[at] < orbs[at + 1])
        .filter((noon) => [-1, 0, 1].some((side) => orbAt(aspect, noon + (side * DAY_MS) / 2) <= 1))
        .map((noon) => ({ name: nameOf(aspect), noon }));
    });
    const found = highlightsIn(profile, wholeYear(2027));
    const isFound = ({ name, noon }) =>
      found.some((one) => nameOf(one) === name && Math.abs(Date.parse(one.utc) - noon) < DAY_MS);

    expect(closest.filter((day) => !isFound(day))).toEqual([]);
    expect(found).toHaveLength(closest.length);
    expect(found.filter(({ orb }) => orb > 0)).not.toEqual([]);
  });
});

describe('ongoing', () => {
  it('adds just the highlights of other months whose window reaches into this one', () => {
    const property = fc.property(anyProfile, (profile) => {
      const dateOf = intlDate(profile.tz);
      const all = [2026, 2027, 2028].flatMap((year) => eventsIn(profile, wholeYear(year)));
      const dates = all.map(({ utc, window }) =>
        [window?.from ?? utc, window?.to ?? utc].map(dateOf),
      );
      for (const { from, to } of monthsOf(2027)) {
        const inEffect = all.filter((_, at) => dates[at][0] <= to && from <= dates[at][1]);
        expect(eventsIn(profile, { from, to, ongoing: true })).toEqual(inEffect);
      }
    });
    fc.assert(property, seeded(20));
  });

  it('reaches slow transits that are exact months away', () => {
    const monthsAway = fc
      .sample(anyProfile, seeded(20))
      .flatMap((profile) => highlightsIn(profile, { ...monthsOf(2027)[0], ongoing: true }))
      .filter(({ date }) => date < '2026-11-01' || date > '2027-03-31');
    expect(monthsAway).not.toEqual([]);
    expect(monthsAway.filter(({ transiting }) => !isSlowBody(transiting))).toEqual([]);
  });
});

describe('weight', () => {
  it.each([
    ['saturn', 'sextile', 'venus', 'major'],
    ['saturn', 'square', 'jupiter', 'major'],
    ['neptune', 'trine', 'pluto', 'passing'],
    ['sun', 'conjunction', 'sun', 'major'],
    ['venus', 'conjunction', 'mars', 'major'],
    ['mars', 'opposition', 'moon', 'major'],
    ['mars', 'opposition', 'venus', 'passing'],
    ['sun', 'square', 'moon', 'passing'],
    ['sun', 'conjunction', 'saturn', 'passing'],
    ['mercury', 'conjunction', 'sun', 'passing'],
  ])('of %s %s %s is %s', (transiting, type, natal, weight) => {
    expect(weightOf({ transiting, type, natal, orb: 0 })).toBe(weight);
  });

  it('gives anyone between 1 and 8 major days in an average month', () => {
    const nearYear = fc.integer({ min: 2025, max: 2035 });
    const property = fc.property(anyProfile, fc.boolean(), nearYear, (born, timeUnknown, year) => {
      const majorDays = highlightsIn({ ...born, timeUnknown }, wholeYear(year))
        .filter(({ weight }) => weight === 'major')
        .map(({ date }) => date);
      const perMonth = new Set(majorDays).size / 12;
      expect(perMonth).toBeGreaterThanOrEqual(1);
      expect(perMonth).toBeLessThanOrEqual(8);
    });
    fc.assert(property, seeded(200));
  });
});
