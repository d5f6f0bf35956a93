import { DAY_MS, signAt } from '@sonaluna/domain';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { addDays } from '../../../server/src/places/zones';
import { longitudeAt } from '../../../server/src/sky/ephemeris';
import { trackCache } from '../../../server/src/sky/tracks';
import { sampleProfile } from '../../support/clients';
import {
  anyProfile,
  ARCSECOND,
  AWKWARD_ZONES,
  bornAt,
  degreesApart,
  intlDate,
  seeded,
} from '../sky/cases';
import { eventsIn, monthsOf, wholeYear } from './ranges';

const anyYear = fc.integer({ min: 1900, max: 2100 });

const returnTimes = (profile, year: number) =>
  eventsIn(profile, wholeYear(year))
    .filter(({ kind }) => kind === 'lunarReturn')
    .map(({ utc }) => Date.parse(utc));

describe('however a range is cut', () => {
  it('twelve months equal the year, whichever is asked first', () => {
    const property = fc.property(anyProfile, anyYear, (profile, year) => {
      const whole = eventsIn(profile, wholeYear(year));
      trackCache.clear();
      const backwards = monthsOf(year)
        .toReversed()
        .map((month) => eventsIn(profile, month));
      expect(backwards.toReversed().flat()).toEqual(whole);
    });
    fc.assert(property, seeded(25));
  });

  it.each(AWKWARD_ZONES)(
    'single days in %s equal the year, over New Year and clock changes',
    (tz) => {
      const profile = sampleProfile({ tz });
      const days = Array.from({ length: 366 }, (_, index) => addDays('2027-07-01', index));
      const whole = eventsIn(profile, { from: days[0], to: days[365] });
      const instants = whole.map(({ utc }) => utc);

      expect(days.flatMap((day) => eventsIn(profile, { from: day, to: day }))).toEqual(whole);
      expect(whole.map(({ date }) => date)).toEqual(instants.map(intlDate(tz)));
      expect(whole.filter(({ date }) => !days.includes(date))).toEqual([]);
      expect(instants).toEqual(instants.toSorted());
    },
  );

  // St John's went from 00:01 back to 23:01, and Havana from 01:00 back to 00:00.
  it.each([
    ['America/St_Johns', '2006-10-29T03:00Z', '2006-10-28'],
    ['America/Havana', '2006-10-29T04:30Z', '2006-10-29'],
  ])('an event in the repeated hour in %s comes with its own date', (tz, utc, date) => {
    // The Moon stands at its natal place at birth, so that instant is a return.
    const profile = bornAt(utc, { tz, utcOffsetMinutes: 0 });
    const found = ['2006-10-28', '2006-10-29'].flatMap((day) =>
      eventsIn(profile, { from: day, to: day })
        .filter(({ kind }) => kind === 'lunarReturn')
        .map((event) => ({ askedFor: day, dated: event.date })),
    );
    expect(found).toEqual([{ askedFor: date, dated: date }]);
  });
});

describe('lunar returns', () => {
  it('come 13 or 14 times a year, a sidereal month apart', () => {
    const property = fc.property(anyProfile, anyYear, (profile, year) => {
      const times = returnTimes(profile, year);
      expect([13, 14]).toContain(times.length);
      times
        .slice(1)
        .forEach((time, at) => expect((time - times[at]) / DAY_MS).toBeCloseTo(27.3, 0));
    });
    fc.assert(property, seeded(25));
  });

  it.each(['23:22', '23:23', '23:24', '23:25', '23:26'])(
    'are all found for a Moon within 2′ of 0° Aries (28 October 1925, %s)',
    (clock) => {
      const birth = Date.parse(`1925-10-28T${clock}Z`);
      const natalMoon = longitudeAt('moon', birth);
      const errors = returnTimes(bornAt(birth), 2026).map((time) =>
        degreesApart(longitudeAt('moon', time), natalMoon),
      );
      expect(degreesApart(natalMoon, 0)).toBeLessThan(120 * ARCSECOND);
      expect(errors).toHaveLength(13);
      expect(Math.max(...errors)).toBeLessThan(ARCSECOND);
    },
  );
});

describe('new and full moons', () => {
  const phases = eventsIn(bornAt(0), wholeYear(2024)).filter(({ sign }) => sign);

  it('alternate through the year, each in the Moon’s sign', () => {
    expect(phases).toHaveLength(25);
    phases.forEach(({ kind, sign, utc }, index) => {
      expect(kind).toBe(index % 2 ? 'fullMoon' : 'newMoon');
      expect(sign).toBe(signAt(longitudeAt('moon', Date.parse(utc))));
    });
  });

  // The eclipses of that spring, by Swiss Ephemeris.
  it.each([
    ['2024-03-25T07:00', 'fullMoon', 'libra'],
    ['2024-04-08T18:20', 'newMoon', 'aries'],
  ])('include %s', (minute, kind, sign) => {
    expect(phases.find(({ utc }) => utc.startsWith(minute))).toMatchObject({ kind, sign });
  });
});
