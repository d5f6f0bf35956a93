import { DAY_MS, MINUTE_MS, signAt, WEEK_ORB } from '@sonaluna/domain';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { addDays } from '../../../server/src/places/zones';
import { longitudeAt } from '../../../server/src/sky/ephemeris';
import { weekFrom } from '../../../server/src/week/dayCards';
import { orderForDay } from '../../../server/src/week/order';
import { sampleProfile } from '../../support/clients';
import { highlightsIn } from '../calendar/ranges';
import {
  anyProfile,
  anyTime,
  ARCSECOND,
  EVERY_ASPECT,
  intlDate,
  nameOf,
  orbMeter,
  seeded,
} from '../sky/cases';

const STEP_MS = 15 * MINUTE_MS;
const MOON_DEGREES_PER_HALF_STEP = 0.085;

const anyDate = anyTime(2020, 2040).map(intlDate('UTC'));

/** Every quarter of an hour from the day's first midnight to its last. */
const momentsOf = (date: string, tz: string) => {
  const dateOf = intlDate(tz);
  return Array.from(
    { length: 288 },
    (_, step) => Date.parse(date) - DAY_MS + step * STEP_MS,
  ).filter((time) => dateOf(time) === date || dateOf(time - 1) === date);
};

const expectSevenDifferentCards = (cards) => {
  const leads = cards.flatMap(({ transits }) => transits.slice(0, 1).map(nameOf));
  expect(leads).toEqual([...new Set(leads)]);
  expect(new Set(cards.map(({ explanation }) => explanation)).size).toBe(7);
};

describe('a day card', () => {
  it.each([
    ['Europe/London', '2027-03-25'],
    ['America/Santiago', '2027-04-01'],
    ['Pacific/Kiritimati', '2027-12-28'],
    ['Pacific/Pago_Pago', '2028-02-26'],
  ])('in %s from %s lists what a scan finds within 2°, at its smallest orb', (tz, first) => {
    const profile = sampleProfile({ tz });
    const orbAt = orbMeter(profile);
    for (const { date, transits, moonSign } of weekFrom(profile, first, 'en')) {
      const moments = momentsOf(date, tz);
      const smallestOrb = (aspect) => Math.min(...moments.map((time) => orbAt(aspect, time)));
      const scanned = EVERY_ASPECT.filter((aspect) => smallestOrb(aspect) <= WEEK_ORB);

      expect(transits.map(nameOf).sort()).toEqual(scanned.map(nameOf).sort());
      expect(moonSign).toBe(signAt(longitudeAt('moon', (moments[0] + moments.at(-1)) / 2)));
      for (const transit of transits) {
        const tolerance = transit.orb === 0 ? MOON_DEGREES_PER_HALF_STEP : 2 * ARCSECOND;
        expect(Math.abs(smallestOrb(transit) - transit.orb)).toBeLessThan(tolerance);
      }
    }
  });

  it('is exact on the same days as the calendar', () => {
    const property = fc.property(anyProfile, anyDate, (profile, from) => {
      const exactOnes = (transits) =>
        transits
          .filter(({ orb, transiting }) => orb === 0 && transiting !== 'moon')
          .map((transit) => `${transit.date} ${nameOf(transit)}`)
          .sort();
      const inWeek = weekFrom(profile, from, 'en').flatMap(({ date, transits }) =>
        transits.map((transit) => ({ ...transit, date })),
      );
      const inCalendar = highlightsIn(profile, { from, to: addDays(from, 6) });
      expect(exactOnes(inWeek)).toEqual(exactOnes(inCalendar));
    });
    fc.assert(property, seeded(100));
  });
});

describe('the order of a day’s transits', () => {
  const found = [
    ['pluto', 0.1, false],
    ['moon', 0, true],
    ['saturn', 0, true, { natal: 'moon', approximate: true }],
    ['venus', 1.5, false],
    ['mars', 0, true],
  ].map(([transiting, orb, peaks, rest]) => ({
    transit: { transiting, natal: 'sun', type: 'trine', orb, ...rest },
    peaks,
  }));
  const bodiesAfter = (earlierLeads) =>
    orderForDay(found, earlierLeads).map(({ transiting }) => transiting);

  it('puts what peaks today first, the background later and the approximate last', () => {
    expect(bodiesAfter([])).toEqual(['mars', 'moon', 'venus', 'pluto', 'saturn']);
  });

  it('passes over a transit that led an earlier day', () => {
    expect(bodiesAfter([found[4].transit])).toEqual(['moon', 'mars', 'venus', 'pluto', 'saturn']);
  });

  it('gives no two cards of a week the same lead or explanation', () => {
    const property = fc.property(anyProfile, fc.boolean(), anyDate, (born, timeUnknown, date) =>
      expectSevenDifferentCards(weekFrom({ ...born, timeUnknown }, date, 'en')),
    );
    fc.assert(property, seeded(500));
  });

  it('does so even for a chart with seven bodies in one sign', () => {
    const profile = sampleProfile({ birthDate: '1962-02-05', birthTime: '00:10' });
    for (let day = 0; day < 365; day++) {
      expectSevenDifferentCards(weekFrom(profile, addDays('2027-01-01', day), 'en'));
    }
  });
});
