import { describe, expect, it, vi } from 'vitest';

import { SAMPLE_PROFILE } from '../../../dev/sampleProfile';
import { FORMAT_ONE, startStores, wellUsedDisk } from '../../support/storageApp';
import { MemoryDisk, SQLITE_FULL } from '../../support/storageDisk';
import { nthDate, sampleBook, sampleNote } from '../../support/storageSamples';

const DATE = '2027-01-08';
const WITHOUT_CACHES = Object.fromEntries(
  Object.entries(FORMAT_ONE).filter(([key]) => !/:(week|month)/.test(key)),
);

describe('when space runs out', () => {
  it.each([
    new Error(SQLITE_FULL),
    new Error('Failed to write value.Error Domain=NSCocoaErrorDomain Code=640'),
    new DOMException('Setting the value failed.', 'QuotaExceededError'),
  ])('the caches go and the note is saved: %s', async (error) => {
    const app = await startStores(wellUsedDisk());
    vi.spyOn(app.disk, 'setItem').mockRejectedValueOnce(error);

    expect(await app.writeNote(DATE, 'Worth more than a cache')).toBe(true);
    expect(app.disk.contents).toEqual({
      ...WITHOUT_CACHES,
      [`sonaluna:note:${DATE}`]: expect.stringContaining('Worth more'),
    });
  });

  it('a note and a book say they were not saved, stay, and save on a retry', async () => {
    const app = await startStores(wellUsedDisk());
    const { notes, library } = app.stores;
    app.disk.capacity = 0;

    await app.writeNote(DATE, 'Still here');
    expect(notes.day(DATE)).toMatchObject({ text: 'Still here', failure: 'full' });
    await expect(library.save(sampleBook(1))).rejects.toMatchObject({ failure: 'full' });
    expect(library.books).toHaveLength(2);
    expect(app.disk.contents).toEqual(WITHOUT_CACHES);

    app.disk.capacity = Infinity;
    expect(await notes.day(DATE).save()).toBe(true);
    expect(await library.save(sampleBook(1))).toBe('saved');
    expect(notes.day(DATE).failure).toBeNull();
    expect(await (await startStores(app.disk)).readNote(DATE)).toBe('Still here');
  });

  it('an export still works, and carries the note that could not be saved', async () => {
    const app = await startStores(wellUsedDisk());
    app.disk.capacity = 0;
    await app.writeNote(DATE, 'Rescue me');
    expect(await app.exportText()).toContain('Rescue me');
  });

  it('a first launch still opens', async () => {
    const disk = new MemoryDisk();
    disk.capacity = 0;
    expect((await startStores(disk)).storage.deviceId).toHaveLength(36);
  });
});

describe('the caches', () => {
  it('stay when a write fails for another reason', async () => {
    const app = await startStores(wellUsedDisk());
    void app.disk.strike('refused', 1);
    expect(await app.writeNote(DATE, 'Later')).toBe(false);
    expect(app.disk.contents).toEqual(FORMAT_ONE);
  });

  it('keep the 36 months nearest to the last one fetched', async () => {
    const { storage, disk } = await startStores();
    const months = Array.from({ length: 48 }, (_, at) => nthDate(at * 30.5 + 10).slice(0, 7));
    for (const month of months)
      await storage.calendarMonth(month).write({ profileId: SAMPLE_PROFILE.id, events: [] });

    const kept = [...disk.items.keys()].filter((key) => key.includes(':month:'));
    expect(kept).toEqual(months.slice(12).map((month) => `sonaluna:month:${month}`));
  });
});

describe('ten years of notes and twenty Russian books', () => {
  const fill = async () => {
    const { storage, stores, disk } = await startStores();
    await storage.notes.writeAll(
      Array.from({ length: 3650 }, (_, day) => sampleNote(nthDate(day), `День ${day}`)),
    );
    for (let number = 0; number < 20; number += 1)
      await stores.library.save(sampleBook(number, 'ж'.repeat(8000), { locale: 'ru' }));
    return new MemoryDisk(disk.contents);
  };

  it('all open after a restart, and no value comes near 2 MB', async () => {
    const { stores, disk, api } = await startStores(await fill());
    await Promise.all([stores.library.open(), stores.notes.list.open()]);

    expect(stores.library.books.map((book) => book.chapters[7].body.length)).toEqual(
      Array(20).fill(8000),
    );
    expect(stores.notes.search('день')).toHaveLength(3650);
    expect(Math.max(...[...disk.items.values()].map((raw) => Buffer.byteLength(raw)))).toBeLessThan(
      140_000,
    );
    expect(api.calls).toEqual([]);
  });

  it('cost start-up no more reads than an empty app, and a save one setItem', async () => {
    const empty = await startStores(new MemoryDisk((await startStores()).disk.contents));
    const app = await startStores(await fill());
    expect(app.disk.calls).toEqual(empty.disk.calls);
    expect(new Set(app.disk.calls)).toEqual(new Set(['getItem']));

    await app.readNote(DATE);
    app.disk.calls = [];
    await app.writeNote(DATE, 'One more');
    expect(app.disk.calls).toEqual(['setItem']);
  });

  it('are counted and weighed in bytes', async () => {
    const usage = await (await startStores(await fill())).storage.usage();
    const of = (name: string) => usage.find(({ group }) => group === name);
    expect([of('notes').count, of('books').count, of('dreams').count]).toEqual([3650, 20, 0]);
    expect(of('books').bytes / (20 * 8 * 8000 * 2)).toBeCloseTo(1, 1);
  });
});
