import { NOTE_MAX_CHARACTERS } from '@sonaluna/domain';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { kindOf, RECORD_KINDS } from '../../../app/src/helpers/storage/keys';
import {
  buildStores,
  FORMAT_ONE,
  startStores,
  wellUsedDisk,
  type StoredApp,
} from '../../support/storageApp';
import { sampleNote } from '../../support/storageSamples';

const DATE = '2027-01-07';
const NOTE_KEY = `sonaluna:note:${DATE}`;

const openEverything = async ({ stores, storage }: StoredApp) => {
  await Promise.all([
    stores.notes.list.open(),
    stores.library.open(),
    stores.data.exportedAt.open(),
  ]);
  return Promise.all(['2026-12', '2027-01'].map((month) => storage.calendarMonth(month).read()));
};

describe('format 1', () => {
  it('has every kind of record in its fixture', () => {
    expect(new Set(Object.keys(FORMAT_ONE).map(kindOf))).toEqual(new Set(RECORD_KINDS));
  });

  it('opens whole', async () => {
    const app = await startStores(wellUsedDisk());
    const [, january] = await openEverything(app);
    const { data, profile, notes, library, reading, dream, book } = app.stores;

    expect(data.problems).toEqual([]);
    expect(FORMAT_ONE['sonaluna:device']).toContain(app.storage.deviceId);
    expect(profile.current.chart.placements[0]).toMatchObject({ body: 'sun', sign: 'taurus' });
    expect(notes.search('')).toHaveLength(20);
    expect(await app.readNote('2026-12-21')).toBe('Shortest day. Lit every candle we own 🕯️🌙');
    expect(
      library.books.map(({ chapters, birth }) => [chapters.length, birth.timeUnknown]),
    ).toEqual([
      [8, false],
      [8, true],
    ]);
    expect(reading.latest.interpretation.centralImage).toBe('A lantern on the stairs');
    expect(dream.draft.text).toMatch(/^A train with no driver/);
    expect(book.draft.chapters).toHaveLength(3);
    expect((await app.storage.week.read()).days).toHaveLength(7);
    expect(january.events).toContainEqual(
      expect.objectContaining({ kind: 'lunarReturn', date: DATE }),
    );
  });
});

describe('a damaged record', () => {
  it.each(Object.keys(FORMAT_ONE))(
    'at %s is set aside and reported, and the rest opens',
    async (key) => {
      const { [key]: whole, ...rest } = FORMAT_ONE;
      const cut = whole.slice(0, -9);
      const app = await startStores(wellUsedDisk({ [key]: cut }));
      await openEverything(app);

      expect(app.stores.data.problems).toEqual([{ key, kind: kindOf(key), cause: 'damaged' }]);
      expect(app.disk.contents).toMatchObject({
        ...rest,
        [`${key.replace(':', ':aside:')}:1`]: cut,
      });
    },
  );

  it.each([
    'null',
    '[]',
    '"words"',
    '{"format":1}',
    '{"format":0,"data":{}}',
    '{"format":1,"data":{"text":7}}',
  ])('holding %s survives a write that never read it', async (raw) => {
    const { storage } = await startStores(wellUsedDisk({ [NOTE_KEY]: raw }));
    await storage.notes.write(sampleNote(DATE, 'Again'));

    expect(await storage.setAsideWriting()).toMatchObject([{ kind: 'note', raw }]);
    expect((await storage.notes.read(DATE)).text).toBe('Again');
  });

  it('cannot pose as the note of another date', async () => {
    const app = await startStores(
      wellUsedDisk({ [NOTE_KEY]: FORMAT_ONE[NOTE_KEY].replace(DATE, '2027-01-05') }),
    );
    await app.stores.notes.list.open();
    expect(app.stores.notes.search('slow morning')).toMatchObject([{ date: DATE }]);
    expect(app.stores.notes.search('back at work')).toMatchObject([{ date: '2027-01-05' }]);
  });

  it('never replaces one that was set aside before it', async () => {
    const disk = wellUsedDisk();
    for (const raw of ['{first', '{second']) {
      disk.items.set(NOTE_KEY, raw);
      await (await startStores(disk)).readNote(DATE);
    }
    const setAside = await (await startStores(disk)).storage.setAsideWriting();
    expect(setAside.map(({ raw }) => raw)).toEqual(['{first', '{second']);
  });

  it('is not overwritten while there is no room to set it aside', async () => {
    const raw = `{${'word '.repeat(20_000)}`;
    const app = await startStores(wellUsedDisk({ [NOTE_KEY]: raw }));
    app.disk.capacity = app.disk.used;

    expect(await app.writeNote(DATE, 'Short')).toBe(false);
    expect(app.disk.items.get(NOTE_KEY)).toBe(raw);
  });

  it('is kept wherever a letter of it was changed, and never stops the app', async () => {
    const keys = Object.keys(FORMAT_ONE);
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...keys),
        fc.nat(),
        fc.constantFrom('', '"', '9', 'x', '}', '\0'),
        async (key, place, letter) => {
          const at = place % FORMAT_ONE[key].length;
          const raw = FORMAT_ONE[key].slice(0, at) + letter + FORMAT_ONE[key].slice(at + 1);
          const app = await startStores(wellUsedDisk({ [key]: raw }));
          await openEverything(app);
          expect([...app.disk.items.values()]).toContain(raw);
          expect(app.stores.notes.search('').length).toBeGreaterThanOrEqual(19);
        },
      ),
      { seed: 5, numRuns: 60 },
    );
  });
});

describe('a record from a newer version', () => {
  const NEWER = '{"format":2,"data":{"paragraphs":["From the future"]}}';

  it.each(Object.keys(FORMAT_ONE))('at %s is reported and left alone', async (key) => {
    const app = await startStores(wellUsedDisk({ [key]: NEWER }));
    await openEverything(app);

    expect(app.stores.data.problems).toEqual([{ key, kind: kindOf(key), cause: 'newer' }]);
    expect(app.disk.contents).toEqual({ ...FORMAT_ONE, [key]: NEWER });
  });

  it('cannot be edited, replaced or deleted', async () => {
    const app = await startStores(wellUsedDisk({ [NOTE_KEY]: NEWER }));
    await expect(app.storage.notes.write(sampleNote(DATE, 'Mine'))).rejects.toMatchObject({
      failure: 'newer',
    });
    await app.writeNote(DATE, 'Mine');

    expect(await app.stores.notes.day(DATE).remove()).toBe(false);
    expect(app.stores.notes.day(DATE).phase).toBe('newer');
    expect(app.disk.items.get(NOTE_KEY)).toBe(NEWER);
  });
});

describe('a failed read', () => {
  it('stops start-up without a write, and a retry opens everything', async () => {
    const { disk, stores } = buildStores(wellUsedDisk());
    disk.isUnreadable = true;
    await expect(stores.open()).rejects.toMatchObject({ failure: 'unreadable' });

    disk.isUnreadable = false;
    await stores.open();
    expect(stores.profile.birth.birthDate).toBe('1990-05-14');
    expect(disk.writes).toBe(0);
  });

  it('is not taken for an empty note, list, library or backup', async () => {
    const app = await startStores(wellUsedDisk());
    const { notes, library } = app.stores;
    app.disk.isUnreadable = true;
    await Promise.all([app.writeNote(DATE, 'Over it'), notes.list.open(), library.open()]);

    expect([notes.day(DATE).phase, notes.list.status, library.status]).toEqual([
      'unreadable',
      'failed',
      'failed',
    ]);
    await expect(app.exportText()).rejects.toMatchObject({ failure: 'unreadable' });
    expect(app.disk.writes).toBe(0);

    app.disk.isUnreadable = false;
    await library.open();
    expect(library.books).toHaveLength(2);
    expect(await app.readNote(DATE)).toMatch(/^Slow morning/);
  });
});

describe('writing', () => {
  it('lands in order however slow each write is', async () => {
    await fc.assert(
      fc.asyncProperty(fc.infiniteStream(fc.nat(40)), async (delays) => {
        const { disk, storage } = await startStores();
        disk.delay = () => delays.next().value;
        const write = (text: string) => storage.notes.write(sampleNote(DATE, text));
        await Promise.all([write('a'), write('ab'), storage.notes.remove(DATE), write('abc')]);
        expect((await storage.notes.read(DATE)).text).toBe('abc');
      }),
      { seed: 5, numRuns: 30 },
    );
  });

  it('refuses what could not be read back', async () => {
    const { storage, disk } = await startStores(wellUsedDisk());
    await expect(
      storage.notes.write(sampleNote('2027-02-30', 'No such day')),
    ).rejects.toMatchObject({ failure: 'unwritable' });
    await expect(
      storage.notes.write(sampleNote(DATE, '月'.repeat(200 * NOTE_MAX_CHARACTERS))),
    ).rejects.toMatchObject({ failure: 'tooLarge' });
    expect(disk.contents).toEqual(FORMAT_ONE);
  });
});
