import { describe, expect, it } from 'vitest';

import { startStores } from '../../support/storageApp';
import { sampleBook } from '../../support/storageSamples';

const libraryOf = async (count: number) => {
  const app = await startStores();
  await app.storage.books.writeAll(
    Array.from({ length: count }, (_, number) => sampleBook(number)),
  );
  return { ...app, library: app.stores.library };
};

describe('the library', () => {
  it('keeps a book once, marked as saved and with its birth details, newest first', async () => {
    const { library, storage } = await libraryOf(1);
    const book = sampleBook(7, 'Text', { state: 'complete' });
    await Promise.all([library.save(book), library.save(book)]);

    expect(library.books.map(({ id }) => id)).toEqual(['volume-7', 'volume-0']);
    expect(await storage.books.read(book.id)).toEqual({ ...book, state: 'saved' });
  });

  it('evicts nothing for a 21st book, and takes it once one is deleted', async () => {
    const { library, disk } = await libraryOf(20);
    const before = disk.contents;
    expect(await library.save(sampleBook(20))).toBe('libraryFull');
    expect(disk.contents).toEqual(before);

    await library.remove('volume-3');
    expect(await library.save(sampleBook(20))).toBe('saved');
    expect([library.isFull, library.has('volume-3')]).toEqual([true, false]);
  });

  it('gives the last place to one of two books saved at once', async () => {
    const { library } = await libraryOf(19);
    expect(await Promise.all([30, 31].map((number) => library.save(sampleBook(number))))).toEqual([
      'saved',
      'libraryFull',
    ]);
  });

  it('takes no book while it cannot be counted', async () => {
    const { library, disk } = await libraryOf(20);
    disk.isUnreadable = true;
    await expect(library.save(sampleBook(20))).rejects.toMatchObject({ failure: 'unreadable' });
  });

  it('still lists a book that could not be deleted', async () => {
    const { library, disk } = await libraryOf(1);
    await library.open();
    disk.isUnwritable = true;
    await expect(library.remove('volume-0')).rejects.toMatchObject({ failure: 'unwritable' });
    expect(library.has('volume-0')).toBe(true);
  });
});
