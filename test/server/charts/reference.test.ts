import { BODIES, signAt, wrapDegrees } from '@sonaluna/domain';
import { describe, expect, it } from 'vitest';

import birthTimes from '../../reference/birth-times.json';
import charts from '../../reference/charts.json';
import { sampleProfile } from '../../support/clients';
import { ARCSECOND, bornAt, degreesApart } from '../sky/cases';
import { serverForFile } from '../sky/testServer';

const guest = await (await serverForFile()).guest();

const BODY_ARCSECONDS = { sun: 5, moon: 10 };

const expectWithin = (arcseconds: number, found: number, expected: number, what: string) =>
  expect(degreesApart(found, expected) / ARCSECOND, what).toBeLessThan(arcseconds);

const houseAmong = (cusps: number[], longitude: number) => {
  const pastCusp = cusps.map((cusp) => wrapDegrees(longitude - cusp));
  return pastCusp.indexOf(Math.min(...pastCusp)) + 1;
};

describe('POST /chart against Swiss Ephemeris', () => {
  it.each([...new Set(charts.map(({ kind }) => kind))])('agrees on the %s charts', async (kind) => {
    for (const truth of charts.filter((chart) => chart.kind === kind)) {
      const { utc, lat, lon, cusps } = truth;
      const { body: chart } = await guest.post('/chart', bornAt(utc, { lat, lon })).expect(200);

      expect(chart.houseSystem).toBe(cusps ? 'placidus' : 'porphyry');
      expectWithin(10, chart.ascendant, truth.ascendant, `Ascendant, ${utc}`);
      expectWithin(10, chart.midheaven, truth.midheaven, `Midheaven, ${utc}`);
      cusps?.forEach((cusp, index) => expectWithin(10, chart.houses[index], cusp, `cusp, ${utc}`));

      expect(chart.placements.map(({ body }) => body)).toEqual(BODIES);
      for (const placement of chart.placements) {
        const { longitude, speed } = truth.bodies[placement.body];
        const what = `${placement.body}, ${utc}`;
        expectWithin(BODY_ARCSECONDS[placement.body] ?? 30, placement.longitude, longitude, what);
        expect(placement, what).toMatchObject({
          sign: signAt(longitude),
          degree: expect.closeTo(longitude % 30, 1),
          retrograde: speed < 0,
          ...(cusps && { house: houseAmong(cusps, longitude) }),
        });
      }
    }
  });
});

describe('POST /chart against tzdata with backzone', () => {
  const post = ({ date, time, tz, lat, lon }, changes = {}) =>
    guest.post(
      '/chart',
      sampleProfile({ birthDate: date, birthTime: time, tz, lat, lon, ...changes }),
    );

  it.each(birthTimes.filter(({ utc }) => utc))('reads $place, $date $time', async (birth) => {
    const { body } = await post(birth).expect(200);
    const offsetMs = Date.parse(`${birth.date}T${birth.time}Z`) - Date.parse(birth.utc);
    expect(body.utc).toBe(birth.utc);
    expect(body.utcOffsetMinutes).toBeCloseTo(offsetMs / 60_000, 9);
  });

  it.each(birthTimes.filter(({ utc }) => !utc))('asks about $place, $date $time', async (birth) => {
    const { error } = (await post(birth).expect(422)).body;
    const instants = birth.utcCandidates ?? [expect.any(String), expect.any(String)];
    expect(error).toMatchObject({ code: 'time_ambiguous', reason: birth.kind });
    expect(error.choices.map(({ utc }) => utc)).toEqual(instants);

    for (const choice of error.choices) {
      const { body } = await post(birth, { utcOffsetMinutes: choice.utcOffsetMinutes }).expect(200);
      expect(body).toMatchObject(choice);
    }
  });
});
