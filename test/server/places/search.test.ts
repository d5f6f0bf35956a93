import { LOCALES, PLACE_RESULTS } from '@sonaluna/domain';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { searchPlaces } from '../../../server/src/places';
import reference from '../../reference/places.json';
import { isNear, modelLabelledQueries } from './queries';

const search = (query: string) => searchPlaces(query, 'en');
const SEEDED = { seed: 3, numRuns: 200 };

describe('place search', () => {
  it.each(reference)('finds $q ($kind) among the first $rank', ({ q, rank, ...wanted }) => {
    const nearby = search(q)
      .slice(0, rank)
      .filter((place) => isNear(place, wanted));
    expect(nearby.map(({ tz }) => tz)).toContain(wanted.tz);
  });

  it('finds every model-labelled query whose town is in the table', () => {
    const missed = modelLabelledQueries.filter(
      ({ q, rank, ...wanted }) =>
        !search(q)
          .slice(0, rank)
          .some((place) => isNear(place, wanted)),
    );
    expect(missed.map(({ q }) => q)).toEqual(['Вюнсдорф', '曹县']);
  });

  it.each([
    ['a town’s own name before a larger one’s former name', 'French Lick IN', 'French Lick'],
    ['one letter as the start of a name', '北', 'Beijing'],
    ['a final abbreviation as the start of a name', 'Sto', 'Stockholm'],
    ['a long name that is still being typed', 'San Jose de la Mon', 'San José de la Montaña'],
    ['the town in a street address', '123 Main St, Dayton, Ohio', 'Dayton'],
    ['the county of a village that the table lacks', '河南省信阳市固始县陈淋子镇大营村', 'Gushi'],
    ['the prefecture of a county that the table lacks', '曹县', 'Heze'],
    ['a name with brackets', 'Frankfurt (Oder)', 'Frankfurt (Oder)'],
    ['a Soviet republic as its country', 'Алма-Ата Казахская ССР', 'Almaty'],
    ['the town whatever country follows the comma', 'Рига, Россия', 'Riga'],
  ])('takes %s', (_rule, query, name) => {
    expect(search(query)[0]?.name).toBe(name);
  });

  it.each([
    ['Spring, Illinois', 'Illinois'],
    ['Washington, D.C.', 'District of Columbia'],
  ])('offers for %s only towns in %s', (query, named) => {
    expect(new Set(search(query).map(({ region }) => region))).toEqual(new Set([named]));
  });

  it('never reads one word as both the town and its region', () => {
    const names = search('New York, NY').map(({ name }) => name);
    expect(names[0]).toBe('New York City');
    expect(names).not.toContain('New Rochelle');
  });

  it.each([
    '',
    '  ',
    ', .',
    '%',
    '\0',
    '🌙',
    '12345',
    'zzzzqqq',
    'xyzzy',
    'not a real city',
    'qqqq, USA',
    "'; DROP TABLE users;--",
    '不存在的地方',
  ])('finds nothing for %j', (query) => expect(search(query)).toEqual([]));

  it('gives the same answer however a query is cased, spaced or encoded', () => {
    const toFullWidth = (sign: string) => String.fromCharCode(sign.charCodeAt(0) + 0xfee0);
    const retype = fc.constantFrom<(text: string) => string>(
      (text) => text.toUpperCase(),
      (text) => text.normalize('NFD'),
      (text) => text.replace(/[!-~]/g, toFullWidth),
      (text) => `\u200b ${text.replaceAll(' ', '\u00a0 ')}.\n`,
    );
    fc.assert(
      fc.property(fc.constantFrom(...modelLabelledQueries), retype, ({ q }, change) => {
        expect(search(change(q))).toEqual(search(q));
      }),
      SEEDED,
    );
  });

  it('answers any text with a short list that repeats no place', () => {
    const words = fc.array(fc.constantFrom('san', 'a', 'de', 'ma', ',', 'г.', '北京', '市'), {
      maxLength: 50,
      size: 'max',
    });
    const text = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.string(),
      words.map((list) => list.join(' ')),
    );
    fc.assert(
      fc.property(text, fc.constantFrom(...LOCALES), (query, locale) => {
        const lines = searchPlaces(query, locale).map((place) => JSON.stringify(place));
        expect(lines.length).toBeLessThanOrEqual(PLACE_RESULTS);
        expect(new Set(lines).size).toBe(lines.length);
      }),
      SEEDED,
    );
  });
});
