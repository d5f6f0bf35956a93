import { describe, expect, it } from 'vitest';

import { excerptAround, searchTerms } from '../../../app/src/helpers/utils/noteSearch';
import { startStores } from '../../support/storageApp';
import { nthDate, sampleNote } from '../../support/storageSamples';

const TEXTS = [
  'Soñé con el CAFÉ de mamá',
  'Coração tranquilo',
  'Ёлка и мой кот',
  'Мои планы',
  '梦见月亮，１２点醒来',
  'I’d like a cafe\u0301 (a.m.) 🌙',
];

describe('searching notes', () => {
  it.each([
    ['cafe', [5, 0]],
    ['CAFÉ', [5, 0]],
    ['  mama   sone ', [0]],
    ['coracao', [1]],
    ['елка', [2]],
    ['мой', [2]],
    ['月亮', [4]],
    ['12', [4]],
    ["i'd", [5]],
    ['(a.m.', [5]],
    ['🌙', [5]],
    ['.*', []],
    ['', [5, 4, 3, 2, 1, 0]],
  ])('for "%s" finds %j, newest first', async (query, found) => {
    const { storage, stores } = await startStores();
    await storage.notes.writeAll(TEXTS.map((text, day) => sampleNote(nthDate(day), text)));
    await stores.notes.list.open();
    expect(stores.notes.search(query).map(({ text }) => TEXTS.indexOf(text))).toEqual(found);
  });

  it('follows edits and deletions', async () => {
    const {
      stores: { notes },
      writeNote,
    } = await startStores();
    await notes.list.open();
    for (const day of [1, 3, 2]) await writeNote(nthDate(day), 'rain');
    await writeNote(nthDate(1), 'sun');
    await notes.day(nthDate(3)).remove();
    expect(notes.search('').map(({ text }) => text)).toEqual(['rain', 'sun']);
    expect(notes.search('rain')).toMatchObject([{ date: nthDate(2) }]);
  });
});

describe('an excerpt', () => {
  it.each([
    ['One\n\ntwo', '', ['', '', 'One two']],
    ['🌙 Crème brûlée…', 'brulee', ['🌙 Crème ', 'brûlée', '…']],
    ['Wait… a cafe\u0301!', 'café', ['Wait… a ', 'cafe\u0301', '!']],
    ['Это МОЙ кот', 'мой', ['Это ', 'МОЙ', ' кот']],
    [`${'a long walk '.repeat(9)}home`, 'home', ['…a long walk ', 'home', '']],
    [`${'梦'.repeat(60)}月亮`, '月', [`…${'梦'.repeat(16)}`, '月', '亮']],
  ])('of "%s" marks "%s" as it was written', (text, query, [before, match, after]) => {
    expect(excerptAround(text, searchTerms(query)[0])).toEqual({ before, match, after });
  });
});
