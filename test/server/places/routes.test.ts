import { PLACE_QUERY_MAX_CHARACTERS, PLACE_RESULTS } from '@sonaluna/domain';
import request from 'supertest';
import { afterAll, describe, expect, it } from 'vitest';

import { startTestServer } from '../../support/server';

const server = await startTestServer();
afterAll(() => server.stop());

const getPlaces = (query: object | string) => request(server.url).get('/places').query(query);

describe('GET /places', () => {
  it('answers anyone, in the language asked for', async () => {
    const { body } = await getPlaces({ q: 'Paris, Texas', locale: 'ru' }).expect(200);
    expect(body[0]).toEqual({
      name: 'Париж',
      region: 'Техас',
      country: 'Соединенные Штаты',
      lat: 33.6609,
      lon: -95.5555,
      tz: 'America/Chicago',
    });
  });

  it('gives a full list for one letter, in English by default', async () => {
    const { body } = await getPlaces({ q: 'м' }).expect(200);
    expect(body).toHaveLength(PLACE_RESULTS);
    expect(body).toContainEqual(expect.objectContaining({ name: 'Moscow', country: 'Russia' }));
  });

  it.each([{}, { q: '' }, { q: 'z'.repeat(PLACE_QUERY_MAX_CHARACTERS) }])(
    'gives an empty list for %j',
    (query) => getPlaces(query).expect(200, []),
  );

  it.each([
    ['q', { q: 'z'.repeat(PLACE_QUERY_MAX_CHARACTERS + 1) }],
    ['q', 'q=Paris&q=Rome'],
    ['locale', { q: 'Paris', locale: 'de' }],
  ])('refuses a bad %s', async (field, query) => {
    const { body } = await getPlaces(query).expect(400);
    expect(body.error).toMatchObject({ code: 'invalid_request', fields: [field] });
  });
});
