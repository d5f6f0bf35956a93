import { LOCALES, wordingFor } from '@sonaluna/domain';
import { describe, expect, it } from 'vitest';

import { sampleProfile } from '../../support/clients';
import { ARCSECOND, degreesApart } from '../sky/cases';
import { serverForFile } from '../sky/testServer';
import { monthsOf, wholeYear } from './ranges';

const server = await serverForFile();
const member = await server.premium({ profile: true });
const untimed = await server.premium({ profile: sampleProfile({ timeUnknown: true }) });

const MARCH = { from: '2027-03-01', to: '2027-03-31' };
const MOMENT = { utc: '2027-03-03T10:00:00Z' };

const eventsOf = async (query: object, client = member) =>
  (await client.get('/calendar', query).expect(200)).body;

const isReturn = ({ kind }) => kind === 'lunarReturn';

describe('GET /calendar', () => {
  it('has 14 lunar returns in 2027, two in March and two in December, paged backwards', async () => {
    const dates = [];
    for (const month of monthsOf(2027).toReversed()) {
      dates.unshift((await eventsOf(month)).filter(isReturn).map(({ date }) => date));
    }
    expect(dates.flat()).toHaveLength(14);
    expect(dates[2]).toEqual(['2027-03-03', '2027-03-30']);
    expect(dates[11]).toEqual(['2027-12-01', '2027-12-28']);
  });

  it('gives events dated outside the range only when asked for the ongoing ones', async () => {
    const isInMarch = ({ date }) => date.startsWith('2027-03');
    const plain = await eventsOf(MARCH);
    const ongoing = await eventsOf({ ...MARCH, ongoing: true });
    expect(ongoing.filter(isInMarch)).toEqual(plain);
    expect(ongoing.length).toBeGreaterThan(plain.length);
    expect(await eventsOf({ ...MARCH, ongoing: false })).toEqual(plain);
  });

  it.each(LOCALES)('labels every kind of event in %s', async (locale) => {
    const wording = wordingFor(locale);
    const events = await eventsOf({ ...MARCH, locale });
    const { highlight, lunarReturn, newMoon, fullMoon } = Object.fromEntries(
      events.map((event) => [event.kind, event]),
    );
    expect(highlight.label).toBe(wording.transitTitle(highlight));
    expect(lunarReturn.label).toBe(wording.lunarReturnTitle);
    expect(newMoon.label).toBe(wording.moonPhaseTitle('newMoon', 'pisces'));
    expect(fullMoon.label).toBe(wording.moonPhaseTitle('fullMoon', 'libra'));
  });

  it('marks what rests on the Moon of an unknown time as approximate, never major', async () => {
    const events = await eventsOf(wholeYear(2027), untimed);
    const lunar = events.filter((event) => isReturn(event) || event.natal === 'moon');
    expect(lunar.length).toBeGreaterThan(30);
    expect(events.filter(({ approximate }) => approximate)).toEqual(lunar);
    expect(lunar.filter(({ weight }) => weight === 'major')).toEqual([]);
    expect(JSON.stringify(await eventsOf(wholeYear(2027)))).not.toContain('approximate');
  });

  it.each([1900, 2028, 2100])('serves the whole of %i', async (year) => {
    const months = (await eventsOf(wholeYear(year))).map(({ date }) => date.slice(0, 7));
    expect([...new Set(months)]).toEqual(monthsOf(year).map(({ from }) => from.slice(0, 7)));
  });

  it.each([
    [{ from: '2027-03-02', to: '2027-03-01' }, ['to']],
    [{ from: '2027-01-01', to: '2028-01-02' }, ['to']],
    [{ from: '1899-12-31', to: '1900-01-31' }, ['from']],
    [{ from: '2100-12-01', to: '2101-01-01' }, ['to']],
    [{ from: '2027-02-30', to: '2027-03-31' }, ['from']],
    [{ from: 'March', to: '2027-03-31' }, ['from']],
    [{ from: ['2027-03-01', '2027-03-02'], to: '2027-03-31' }, ['from']],
    [{}, ['from', 'to']],
    [{ ...MARCH, locale: 'de' }, ['locale']],
    [{ ...MARCH, ongoing: 'perhaps' }, ['ongoing']],
  ])('refuses %j, naming %j', async (query, fields) => {
    const { error } = (await member.get('/calendar', query).expect(400)).body;
    expect([error.code, error.fields.toSorted()]).toEqual(['invalid_request', fields]);
  });
});

describe('GET /calendar/chart', () => {
  it('puts the Moon of a return on the natal Moon, and stores nothing', async () => {
    const before = await eventsOf(MARCH);
    const { utc } = before.find(isReturn);
    const { body: chart } = await member.get('/calendar/chart', { utc }).expect(200);
    expect(chart.utc).toBe(utc);
    // The natal Moon by Swiss Ephemeris.
    expect(degreesApart(chart.placements[1].longitude, 283.140774)).toBeLessThan(5 * ARCSECOND);
    expect(await eventsOf(MARCH)).toEqual(before);
  });

  it('is cast for the birthplace, in the profile’s house system', async () => {
    const person = await server.premium();
    const profile = sampleProfile({ lat: -33.87, lon: 151.21, houseSystem: 'wholeSign' });
    const { body: natal } = await person.post('/chart', profile).expect(200);
    const { body: chart } = await person.get('/calendar/chart', { utc: natal.utc }).expect(200);
    expect(chart.houses).toHaveLength(12);
    expect(natal).toMatchObject(chart);
  });

  it('has no houses for someone without a birth time', async () => {
    const { text } = await untimed.get('/calendar/chart', MOMENT).expect(200);
    expect(text).not.toMatch(/house|ascendant|midheaven/i);
  });

  it.each([undefined, '2027-03-03', '2027-03-03T10:00', '2027-02-30T10:00Z', '9999-01-01T00:00Z'])(
    'refuses utc=%s',
    async (utc) => {
      const { body } = await member.get('/calendar/chart', { utc }).expect(400);
      expect(body.error.fields).toEqual(['utc']);
    },
  );
});

describe.each([
  ['/calendar', MARCH],
  ['/calendar/chart', MOMENT],
])('access to %s', (path, query) => {
  it.each(['guest', 'signedIn'])('is refused with 402 to a %s person', async (standing) => {
    const person = await server[standing]({ profile: true });
    expect((await person.get(path, query).expect(402)).body.error.code).toBe('premium_required');
  });

  it('needs the caller’s own profile', async () => {
    const { body } = await member.get(path, query).set('X-Profile-Id', sampleProfile().id);
    expect(body.error.code).toBe('profile_missing');
  });
});
