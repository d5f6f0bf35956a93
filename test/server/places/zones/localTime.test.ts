import { DAY_MS, HOUR_MS, UTC_OFFSET_MINUTES } from '@sonaluna/domain';
import fc from 'fast-check';
import { DateTime } from 'luxon';
import { describe, expect, it } from 'vitest';

import {
  isKnownZone,
  readClock,
  spanOfDates,
  zoneNamed,
} from '../../../../server/src/places/zones';
import { readZoneHistories } from '../../../../server/src/places/zones/table';

const histories = [...readZoneHistories()];
const clockChanges = histories.flatMap(([name, { changes }]) =>
  changes.map((seconds) => ({ name, time: seconds * 1000 })),
);

describe('the zone table', () => {
  it('knows every zone that Node does, old names included', () => {
    const names = [...Intl.supportedValuesOf('timeZone'), 'UTC', 'Europe/Kiev', 'Europe/Kyiv'];
    expect(names.filter((name) => !isKnownZone(name))).toEqual([]);
  });

  it.each(['Mars/Olympus', '', 'constructor', '__proto__'])('does not know "%s"', (name) => {
    expect(isKnownZone(name)).toBe(false);
    expect(() => zoneNamed(name)).toThrow(RangeError);
  });

  it('has no two changes within two days, as readClock assumes', () => {
    const crowded = clockChanges.filter(({ name, time }, index) => {
      const next = clockChanges[index + 1];
      return next?.name === name && next.time - time <= 2 * DAY_MS;
    });
    expect(crowded).toEqual([]);
  });

  it('has only offsets that a person may send back as a choice', () => {
    const offsets = [...new Set(histories.flatMap(([, history]) => history.offsets))];
    expect(Math.min(...offsets) / 60).toBeGreaterThanOrEqual(UTC_OFFSET_MINUTES.min);
    expect(Math.max(...offsets) / 60).toBeLessThanOrEqual(UTC_OFFSET_MINUTES.max);
  });

  it('keeps summer time through 2100', () => {
    const noon = DateTime.fromISO('2100-07-01T12:00Z', { zone: zoneNamed('Europe/London') });
    expect(noon.toFormat('HH:mm ZZ')).toBe('13:00 +01:00');
  });
});

describe('readClock', () => {
  it('finds the instant behind any clock time near any change in any zone', () => {
    const nearChange = fc.tuple(
      fc.noBias(fc.nat(clockChanges.length - 1)),
      fc.noBias(fc.integer({ min: -7200, max: 7200 })),
    );
    const property = fc.property(nearChange, ([index, seconds]) => {
      const zone = zoneNamed(clockChanges[index].name);
      const time = clockChanges[index].time + seconds * 1000;
      const local = DateTime.fromMillis(time, { zone });
      const { reason, readings } = readClock(local.toISODate(), local.toFormat('HH:mm:ss'), zone);

      expect(readings.map((reading) => reading.time)).toContain(time);
      expect(reason).toBe(readings.length === 2 ? 'repeated' : undefined);
    });
    fc.assert(property, { seed: 1990, numRuns: 3000 });
  });

  it.each([
    ['2001-04-01', '01:59', undefined],
    ['2001-04-01', '02:00', 'skipped'],
    ['2001-04-01', '03:00', undefined],
    ['2001-10-28', '00:59', undefined],
    ['2001-10-28', '01:00', 'repeated'],
    ['2001-10-28', '02:00', undefined],
  ])('in New York on %s at %s finds %s', (date, clock, reason) => {
    expect(readClock(date, clock, zoneNamed('America/New_York')).reason).toBe(reason);
  });
});

describe('a day', () => {
  it.each([
    ['Europe/London', '2027-03-28', '2027-03-28T00:00Z', 23],
    ['Europe/London', '2027-10-31', '2027-10-30T23:00Z', 25],
    ['America/Sao_Paulo', '2015-10-18', '2015-10-18T03:00Z', 23],
    ['America/Sao_Paulo', '2017-02-18', '2017-02-18T02:00Z', 25],
    ['America/Havana', '2024-11-03', '2024-11-03T04:00Z', 25],
    ['Pacific/Apia', '2011-12-30', '2011-12-30T10:00Z', 0],
  ])('in %s on %s starts at %s and lasts %i hours', (tz, date, startsAt, hours) => {
    const start = Date.parse(startsAt);
    expect(spanOfDates(date, date, zoneNamed(tz))).toEqual({ start, end: start + hours * HOUR_MS });
  });
});
