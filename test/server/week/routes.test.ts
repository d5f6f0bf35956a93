import { LOCALES, wordingFor } from '@sonaluna/domain';
import { describe, expect, it } from 'vitest';

import { sampleProfile } from '../../support/clients';
import { serverForFile } from '../sky/testServer';

const server = await serverForFile();
const guest = await server.guest({ profile: true });

const weekOf = async (client, query = {}) =>
  (await client.get('/week', { date: '2027-12-29', ...query }).expect(200)).body;

describe('GET /week', () => {
  it('gives a guest seven dated cards from the day asked, across New Year', async () => {
    const cards = await weekOf(guest);
    const days = ['12-29', '12-30', '12-31', '01-01', '01-02', '01-03', '01-04'];
    expect(cards.map(({ date }) => date.slice(5))).toEqual(days);
    for (const { transits, prompts, explanation } of cards) {
      expect(Math.min(transits.length, prompts.length, explanation.length)).toBeGreaterThan(0);
    }
  });

  it.each(LOCALES)('words the same sky in %s', async (locale) => {
    const reworded = (await weekOf(guest)).map((card) => ({
      ...card,
      ...wordingFor(locale).dayWords(card),
    }));
    expect(await weekOf(guest, { locale })).toEqual(reworded);
  });

  it('marks transits to the Moon of an unknown birth time as approximate', async () => {
    const untimed = await server.guest({ profile: sampleProfile({ timeUnknown: true }) });
    const transits = (await weekOf(untimed)).flatMap((card) => card.transits);
    const lunar = transits.filter(({ natal }) => natal === 'moon');
    expect(lunar).not.toEqual([]);
    expect(transits.filter(({ approximate }) => approximate)).toEqual(lunar);
  });

  it('applies a corrected offset to the birth alone, not to the days', async () => {
    const sameInstant = sampleProfile({ birthTime: '18:30', utcOffsetMinutes: 600 });
    expect(await weekOf(await server.guest({ profile: sameInstant }))).toEqual(await weekOf(guest));
  });

  it('asks for the profile when it has none', async () => {
    const { body } = await (await server.guest()).get('/week', { date: '2027-01-07' }).expect(409);
    expect(body.error.code).toBe('profile_missing');
  });

  it.each([
    [{}, 'date'],
    [{ date: '2027-02-30' }, 'date'],
    [{ date: '2101-01-01' }, 'date'],
    [{ date: '2027-01-07', locale: 'de' }, 'locale'],
  ])('refuses %j, naming %s', async (query, field) => {
    const { error } = (await guest.get('/week', query).expect(400)).body;
    expect(error).toMatchObject({ code: 'invalid_request', fields: [field] });
  });
});
