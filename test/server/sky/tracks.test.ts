import { BODIES, DAY_MS } from '@sonaluna/domain';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { longitudeAt } from '../../../server/src/sky/ephemeris';
import { endsInStation, endsOf, legBetween } from '../../../server/src/sky/legs';
import { legsDuring, trackCache, trackedLongitude } from '../../../server/src/sky/tracks';
import { anyTime, ARCSECOND, degreesApart, seeded } from './cases';

const YEAR_2024 = { start: Date.UTC(2024, 0, 1), end: Date.UTC(2025, 0, 1) };

describe('sampled tracks', () => {
  it.each(BODIES)('follow the ephemeris within 2″ for %s', (body) => {
    const property = fc.property(anyTime(1900, 2100), (time) => {
      const error = degreesApart(trackedLongitude(body, time), longitudeAt(body, time));
      expect(error).toBeLessThan(2 * ARCSECOND);
    });
    fc.assert(property, seeded(100));
  });

  it('join without gap or overlap', () => {
    const legs = legsDuring('mercury', YEAR_2024);
    expect(legs.slice(1).map(({ from }) => from)).toEqual(legs.slice(0, -1).map(({ to }) => to));
  });

  it('turn on the days that Swiss Ephemeris gives for Mercury’s stations', () => {
    const stations = legsDuring('mercury', YEAR_2024).filter(endsInStation);
    const days = stations.map(({ to }) => new Date(to.time).toISOString().slice(5, 10));
    expect(days).toEqual(['01-02', '04-01', '04-25', '08-05', '08-28', '11-26', '12-15']);
  });

  it('do not take a sliver beside a station for a whole turn of the zodiac', () => {
    const station = { time: 0, longitude: 100, speed: 0 };
    const sample = { time: 9000, longitude: 100.000000001, speed: -1e-15 };
    expect(endsOf(legBetween(station, sample))).toEqual([100, 100.000000001]);
  });

  it('are cached up to a bound, and come back the same after eviction', () => {
    const before = legsDuring('mercury', YEAR_2024);
    const centuries = { start: Date.UTC(1900, 0, 1), end: Date.UTC(1900, 0, 1) + 73_000 * DAY_MS };
    legsDuring('saturn', centuries);
    legsDuring('neptune', centuries);
    const after = legsDuring('mercury', YEAR_2024);

    expect(trackCache.size).toBe(2000);
    expect(after[0]).not.toBe(before[0]);
    expect(after).toEqual(before);
  });
});
