import { describe, expect, it } from 'vitest';

import { sampleProfile } from '../../support/clients';
import { serverForFile } from '../sky/testServer';

const server = await serverForFile();
const guest = await server.guest();

const post = (changes: object, client = guest) => client.post('/chart', sampleProfile(changes));

const REPEATED = { tz: 'America/New_York', birthDate: '2001-10-28', birthTime: '01:30' };
const SKIPPED = { tz: 'America/New_York', birthDate: '2001-04-01', birthTime: '02:30' };

describe('a clock change', () => {
  it('offers both readings of a time that happened twice', async () => {
    expect((await post(REPEATED).expect(422)).body.error).toMatchObject({
      code: 'time_ambiguous',
      reason: 'repeated',
      choices: [
        { utc: '2001-10-28T05:30:00Z', utcOffsetMinutes: -240 },
        { utc: '2001-10-28T06:30:00Z', utcOffsetMinutes: -300 },
      ],
    });
  });

  it('offers both sides of a time that never happened', async () => {
    expect((await post(SKIPPED).expect(422)).body.error).toMatchObject({
      code: 'time_ambiguous',
      reason: 'skipped',
      choices: [
        { utc: '2001-04-01T06:30:00Z', utcOffsetMinutes: -240 },
        { utc: '2001-04-01T07:30:00Z', utcOffsetMinutes: -300 },
      ],
    });
  });

  it('stores the profile only once the question is answered', async () => {
    const newcomer = await server.guest();
    const weekStatus = async () => (await newcomer.get('/week', { date: '2027-01-07' })).status;
    await post(REPEATED, newcomer).expect(422);
    expect(await weekStatus()).toBe(409);
    await post({ ...REPEATED, utcOffsetMinutes: -300 }, newcomer).expect(200);
    expect(await weekStatus()).toBe(200);
  });
});

describe('a corrected offset', () => {
  it.each([
    ['Asia/Urumqi', undefined, '1995-05-14T03:30:00Z'],
    ['Asia/Urumqi', null, '1995-05-14T03:30:00Z'],
    ['Asia/Urumqi', 480, '1995-05-14T01:30:00Z'],
    ['Europe/London', 0, '1995-05-14T09:30:00Z'],
    ['Africa/Monrovia', -44.5, '1995-05-14T10:14:30Z'],
  ])('in %s of %j minutes gives %s', async (tz, utcOffsetMinutes, utc) => {
    const { body } = await post({ birthDate: '1995-05-14', tz, utcOffsetMinutes }).expect(200);
    expect(body.utc).toBe(utc);
  });
});

describe('the range of births, at 11:00 UTC on 7 January 2027', () => {
  it.each([
    ['2027-01-08', 'Pacific/Kiritimati', 200],
    ['2027-01-09', 'Pacific/Kiritimati', 400],
    ['2027-01-07', 'Europe/London', 200],
    ['2027-01-08', 'Europe/London', 400],
    ['2027-01-07', 'Pacific/Pago_Pago', 200],
    ['2027-01-07', 'Etc/GMT+12', 400],
    ['1900-01-01', 'Pacific/Auckland', 200],
    ['1899-12-31', 'Europe/London', 400],
  ])('answers %s in %s with %i', async (birthDate, tz, status) => {
    expect((await post({ birthDate, birthTime: '00:00', tz })).status).toBe(status);
    expect((await post({ birthDate, timeUnknown: true, tz })).status).toBe(status);
  });
});

describe('bad details', () => {
  it.each([
    { birthDate: '1990-02-30' },
    { birthDate: '1900-02-29' },
    { birthDate: '2031-01-01' },
    { birthDate: '14.05.1990' },
    { birthDate: undefined },
    { birthTime: '24:00' },
    { birthTime: undefined },
    { lat: 91 },
    { lat: '51.5' },
    { lon: -180.5 },
    { tz: 'Europe/Atlantis' },
    { tz: 'constructor' },
    { tz: ['Europe/London'] },
    { tz: null },
    { houseSystem: 'koch' },
    { utcOffsetMinutes: 2000 },
    { birthDate: '2031-01-01', lat: 91 },
  ])('get 400 naming the fields of %j', async (changes) => {
    const { error } = (await post(changes).expect(400)).body;
    expect(error.code).toBe('invalid_request');
    expect(error.fields.toSorted()).toEqual(Object.keys(changes));
  });
});
