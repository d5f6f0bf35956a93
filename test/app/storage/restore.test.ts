import { LOCALES, tidyText } from '@sonaluna/domain';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { SAMPLE_PROFILE } from '../../../dev/sampleProfile';
import { FORMAT_ONE, startStores, wellUsedDisk, type StoredApp } from '../../support/storageApp';
import { sampleBook, sampleReading } from '../../support/storageSamples';

const DATE = '2027-02-01';
const WORDS = {
  en: 'A "quiet" night\\day 🌙',
  ru: 'Ёлка, снег и тихий дом 👩‍👩‍👧',
  zh: '梦见月亮落进𠮷水里 🏮',
  es: '¿Soñé con el océano? 🇪🇸',
  'pt-BR': 'Coração em paz,\r\nmanhã de verão 👍🏽',
};

const backupAfter = async (fill: (app: StoredApp) => Promise<unknown>) => {
  const app = await startStores();
  await fill(app);
  return app.exportText();
};

const wellUsedBackup = async () => (await startStores(wellUsedDisk())).exportText();

const newPhoneWith = async (birthTime: string) => {
  const app = await startStores();
  await app.stores.settings.acceptTerms();
  await app.stores.profile.saveBirth({ ...SAMPLE_PROFILE, birthTime });
  return app;
};

describe('export, clear, restore', () => {
  it.each(LOCALES)(
    'gives back the same notes, books and reading in %s, and nothing twice',
    async (locale) => {
      const app = await startStores(wellUsedDisk());
      await app.writeNote(DATE, WORDS[locale]);
      await app.stores.library.save(sampleBook(1, WORDS[locale], { locale }));
      await app.storage.reading.write(sampleReading(WORDS[locale], { locale }));
      await app.stores.open();
      const before = await app.writing();
      const backup = await app.exportText();

      await app.stores.data.clear();
      expect(await app.writing()).toMatchObject({
        notes: [],
        books: [],
        reading: null,
        bookDraft: null,
      });
      await app.restore(backup);
      expect(await app.writing()).toEqual(before);
      expect([app.stores.notes.day(DATE).text, app.stores.library.books.length]).toEqual([
        WORDS[locale],
        3,
      ]);

      app.disk.writes = 0;
      expect(await app.restore(backup)).toMatchObject({ addsNothing: true, passedOver: [] });
      expect(app.disk.writes).toBe(0);
    },
  );
});

describe('clearing', () => {
  it('leaves only the device id, settings, account, countdown, profile and keys of others', async () => {
    const app = await startStores(
      wellUsedDisk({ 'sonaluna:aside:reading:1': '{', other: 'theirs' }),
    );
    await app.stores.data.clear();

    const kept = ['device', 'settings', 'account', 'cooldown', 'profile'].map(
      (kind) => `sonaluna:${kind}`,
    );
    expect(app.disk.contents).toEqual({
      ...Object.fromEntries(kept.map((key) => [key, FORMAT_ONE[key]])),
      other: 'theirs',
    });
    expect(app.files.removeLeftovers).toHaveBeenCalledOnce();
  });

  it('is not undone by a note that was waiting, or on its way, to be saved', async () => {
    const app = await startStores();
    const { notes, data } = app.stores;
    await app.readNote(DATE);
    notes.day(DATE).edit('On its way');
    void notes.flush();
    notes.day(DATE).edit('Waiting');
    await data.clear();
    await notes.flush();
    expect([await app.storage.notes.ids(), notes.day(DATE).text, notes.hasNote(DATE)]).toEqual([
      [],
      '',
      false,
    ]);
  });
});

describe('restoring beside what a phone holds', () => {
  it.each([
    ['Here', 'There', 'Here\n\nThere'],
    ['no', 'nothing much', 'no\n\nnothing much'],
    ['One\nTwo', 'One', 'One\nTwo'],
    ['One', 'One\nTwo', 'One\nTwo'],
    ['Café\nopen ', 'Cafe\u0301\r\nopen', 'Café\nopen '],
  ])('makes of the notes %j and %j the note %j', async (ours, theirs, merged) => {
    const app = await startStores();
    await app.writeNote(DATE, ours);
    await app.restore(await backupAfter((other) => other.writeNote(DATE, theirs)));
    expect(await app.readNote(DATE)).toBe(merged);
  });

  it('keeps both texts of a date, however long, and adds nothing the second time', async () => {
    const text = fc
      .tuple(fc.string({ unit: 'grapheme', minLength: 1 }), fc.integer({ min: 1, max: 400 }))
      .map(([part, times]) => part.repeat(times));
    await fc.assert(
      fc.asyncProperty(text, text, async (ours, theirs) => {
        const backup = await backupAfter((other) => other.writeNote(DATE, theirs));
        const app = await startStores();
        await app.writeNote(DATE, ours);
        await app.restore(backup);
        for (const kept of [ours, theirs])
          expect(tidyText(await app.readNote(DATE))).toContain(tidyText(kept));
        expect((await app.restore(backup)).addsNothing).toBe(true);
      }),
      { seed: 5, numRuns: 60 },
    );
  });

  it('adds the newest books that fit, counts the others, and adds them once there is room', async () => {
    const backup = await backupAfter(({ storage }) =>
      storage.books.writeAll([31, 32, 33].map((number) => sampleBook(number))),
    );
    const app = await startStores();
    await app.storage.books.writeAll(Array.from({ length: 18 }, (_, number) => sampleBook(number)));

    expect(await app.restore(backup)).toMatchObject({
      booksWithoutRoom: 1,
      additions: { books: [{ id: 'volume-33' }, { id: 'volume-32' }] },
    });
    expect(await app.storage.books.ids()).toHaveLength(20);
    await app.stores.library.remove('volume-0');
    expect(await app.restore(backup)).toMatchObject({
      booksWithoutRoom: 0,
      additions: { books: [{ id: 'volume-31' }] },
    });
  });

  it('shows the reading when the same birth was typed in first', async () => {
    const app = await newPhoneWith('09:30');
    const { id } = app.stores.profile;
    expect((await app.restore(await wellUsedBackup())).passedOver).toEqual([]);
    expect(app.stores.reading.latest).toMatchObject({ profileId: id, feeling: 'calm' });
  });

  it("keeps the phone's own chart and draft, and says what stays in the file", async () => {
    const app = await newPhoneWith('21:30');
    app.stores.dream.write('A dream of my own');
    const plan = await app.restore(await wellUsedBackup());

    expect(plan.passedOver).toEqual(['profile', 'reading', 'dreamDraft']);
    expect(await app.writing()).toMatchObject({
      profile: { profile: { birthTime: '21:30' } },
      reading: null,
      dreamDraft: { text: 'A dream of my own' },
      notes: { length: 20 },
    });
  });

  it('writes nothing before the person agrees', async () => {
    const app = await startStores();
    app.disk.writes = 0;
    expect((await app.choose(await wellUsedBackup())).plan.additions.notes).toHaveLength(20);
    expect(app.disk.writes).toBe(0);
  });

  it('names a full phone as the cause, also while a note waits to be saved', async () => {
    const app = await startStores();
    app.disk.capacity = 0;
    await expect(app.restore(await wellUsedBackup())).rejects.toMatchObject({ failure: 'full' });
    await app.writeNote(DATE, 'Waiting');
    await expect(app.restore(await wellUsedBackup())).rejects.toMatchObject({ failure: 'full' });
  });
});
