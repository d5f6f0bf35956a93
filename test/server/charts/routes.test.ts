import { formatArc, formatDegreeInSign, wrapDegrees } from '@sonaluna/domain';
import { describe, expect, it } from 'vitest';

import { sampleProfile } from '../../support/clients';
import { degreesApart } from '../sky/cases';
import { NOW, serverForFile } from '../sky/testServer';

const guest = await (await serverForFile()).guest();

const SYDNEY = { lat: -33.86785, lon: 151.20732, tz: 'Australia/Sydney' };
const MURMANSK = { lat: 68.97917, lon: 33.09251, tz: 'Europe/Moscow' };

const chartOf = async (changes = {}) =>
  (await guest.post('/chart', sampleProfile(changes)).expect(200)).body;

const placed = (chart, name: string) => chart.placements.find(({ body }) => body === name);

describe('a chart with a birth time', () => {
  it('has ten bodies, twelve Placidus houses and the offset it used', async () => {
    const { id } = sampleProfile();
    const chart = await chartOf({ id, houseSystem: undefined });
    expect(chart).toMatchObject({
      profileId: id,
      computedAt: NOW,
      utc: '1990-05-14T08:30:00Z',
      utcOffsetMinutes: 60,
      houseSystem: 'placidus',
    });
    expect([chart.placements.length, chart.houses.length]).toEqual([10, 12]);
    expect(JSON.stringify(chart)).not.toMatch(/approximate|possibleSigns/);
  });

  it.each([
    ['wholeSign', 120],
    ['porphyry', 137.04],
    ['placidus', 132.01],
  ])('in %s opens the second house at %f°', async (houseSystem, cusp) => {
    const chart = await chartOf({ houseSystem });
    expect(chart).toMatchObject({ houseSystem, ascendant: expect.closeTo(115.99) });
    expect(chart.houses[1]).toBeCloseTo(cusp);
  });

  it.each([
    ['09:30', 88.4],
    ['21:30', 298.1],
  ])('rises in the east in Sydney at %s', async (birthTime, ascendant) => {
    const chart = await chartOf({ ...SYDNEY, birthTime });
    expect(degreesApart(chart.ascendant, ascendant)).toBeLessThan(0.3);
  });

  it('falls back on Porphyry in Murmansk, and says so', async () => {
    const { houseSystem, houses, ascendant, placements } = await chartOf(MURMANSK);
    const pastAscendant = houses.map((cusp) => wrapDegrees(cusp - ascendant));
    expect(houseSystem).toBe('porphyry');
    expect(degreesApart(ascendant, 130.5)).toBeLessThan(0.3);
    expect(houses.filter(Number.isFinite)).toHaveLength(12);
    expect(pastAscendant).toEqual(pastAscendant.toSorted((a, b) => a - b));
    expect(placements.filter(({ house }) => house >= 1 && house <= 12)).toHaveLength(10);
  });

  it('fills a house that spans 0° Aries', async () => {
    const chart = await chartOf({ birthDate: '1990-04-01', birthTime: '07:30' });
    expect(degreesApart(chart.houses[11], 337.7)).toBeLessThan(0.3);
    expect(degreesApart(chart.houses[0], 37.3)).toBeLessThan(0.3);
    expect([placed(chart, 'sun').house, placed(chart, 'mercury').house]).toEqual([12, 12]);
  });

  it('keeps the last minute of Pisces in Pisces, conjunct a body in Aries', async () => {
    const chart = await chartOf({ birthDate: '1990-03-20', birthTime: '21:12' });
    const { sign, degree, longitude } = placed(chart, 'sun');
    const pair = chart.aspects.filter(({ a, b }) => [a, b].sort().join() === 'mercury,sun');
    expect(sign).toBe('pisces');
    expect([formatArc(degree), formatDegreeInSign(longitude)]).toEqual(['29°59′', '29°59′']);
    expect(pair).toMatchObject([{ type: 'conjunction', orb: expect.closeTo(1.76) }]);
  });

  it('gives Earth-centred longitudes of date', async () => {
    const chart = await chartOf({ birthDate: '1950-06-15', birthTime: '12:00' });
    for (const [body, longitude] of Object.entries({ sun: 83.77, moon: 81.49, venus: 45.99 })) {
      expect(degreesApart(placed(chart, body).longitude, longitude)).toBeLessThan(0.02);
    }
  });

  it('finds seven bodies in Aquarius on 5 February 1962, closest aspect first', async () => {
    const { placements, aspects } = await chartOf({ birthDate: '1962-02-05', birthTime: '00:10' });
    const orbs = aspects.map(({ orb }) => orb);
    expect(placements.filter(({ sign }) => sign === 'aquarius')).toHaveLength(7);
    expect(aspects[0]).toMatchObject({ a: 'sun', b: 'moon', type: 'conjunction' });
    expect(orbs).toEqual(orbs.toSorted((a, b) => a - b));
  });
});

describe('a chart without a birth time', () => {
  const untimed = (changes = {}) =>
    chartOf({ timeUnknown: true, birthTime: undefined, ...changes });

  it.each([undefined, null, '', '09:30'])('uses noon when birthTime is %j', async (birthTime) => {
    expect((await untimed({ birthTime })).utc).toBe('1990-05-14T11:00:00Z');
  });

  it('has no house or angle anywhere', async () => {
    expect(JSON.stringify(await untimed())).not.toMatch(/house|ascendant|midheaven/i);
  });

  it('marks the Moon and its aspects, and nothing else, as approximate', async () => {
    const { placements, aspects } = await untimed();
    const lunar = aspects.filter(({ a, b }) => a === 'moon' || b === 'moon');
    expect(placements.filter(({ approximate }) => approximate)).toMatchObject([{ body: 'moon' }]);
    expect(lunar).not.toEqual([]);
    expect(aspects.filter(({ approximate }) => approximate)).toEqual(lunar);
  });

  // The Sun entered Aries on 20 March at 21:19 UTC, and the Moon Aquarius on 15 May at 17:30.
  it.each([
    ['1990-03-20', 'Europe/London', 'sun', ['pisces', 'aries']],
    ['1990-03-20', 'Asia/Tokyo', 'sun', undefined],
    ['1990-03-21', 'Asia/Tokyo', 'sun', ['pisces', 'aries']],
    ['1990-05-14', 'Europe/London', 'moon', undefined],
    ['1990-05-15', 'Europe/London', 'moon', ['capricorn', 'aquarius']],
  ])('on %s in %s gives the %s the possible signs %j', async (birthDate, tz, body, signs) => {
    expect(placed(await untimed({ birthDate, tz }), body).possibleSigns).toEqual(signs);
  });

  it.each([
    ['Africa/Khartoum', '2000-01-15'],
    ['Pacific/Apia', '2011-12-30'],
    ['Pacific/Kwajalein', '1969-09-30'],
  ])('asks nothing although noon in %s on %s is ambiguous', async (tz, birthDate) => {
    await guest.post('/chart', sampleProfile({ tz, birthDate, birthTime: '12:00' })).expect(422);
    expect((await untimed({ tz, birthDate })).placements).toHaveLength(10);
  });
});
