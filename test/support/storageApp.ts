import { randomUUID } from 'node:crypto';

import { vi } from 'vitest';

import type { Migration } from '../../app/src/helpers/storage';
import type { Files } from '../../app/src/services/files/Files';
import { StorageService } from '../../app/src/services/storage/StorageService';
import { RootStore } from '../../app/src/store/rootStore';
import formatOne from '../fixtures/storage/format-1.json';
import { createCannedApi } from './cannedApi';
import { MemoryDisk } from './storageDisk';
import { pickedFile } from './storageSamples';

export const FORMAT_ONE: Record<string, string> = formatOne;

export const wellUsedDisk = (changes: Record<string, string> = {}) =>
  new MemoryDisk({ ...FORMAT_ONE, ...changes });

/** A format 2 that exists only in tests. Applied twice, it would leave two marks. */
export const MARK_NOTES: Migration = { note: (note) => ({ ...note, text: `${note.text} [2]` }) };

type StartOptions = { secrets?: MemoryDisk; migrations?: Migration[] };

/** The app's real stores over a disk. To restart the app, build them again over the same disk. */
export const buildStores = (
  disk = new MemoryDisk(),
  { secrets = new MemoryDisk(), migrations }: StartOptions = {},
) => {
  const api = createCannedApi();
  const files = {
    share: vi.fn<Files['share']>(),
    pick: vi.fn<Files['pick']>(),
    removeLeftovers: vi.fn(),
  };
  const storage = new StorageService({
    keyValues: disk,
    secrets,
    secureId: randomUUID,
    migrations,
  });
  const stores = new RootStore({
    http: api.http,
    storage,
    files,
    billing: null,
    secureId: randomUUID,
    deviceLocale: 'en',
  });

  const choose = (file: string | Uint8Array) => {
    files.pick.mockResolvedValueOnce(pickedFile(file));
    return stores.data.chooseBackup();
  };

  return {
    api,
    disk,
    files,
    storage,
    stores,
    choose,
    /** Types a note and leaves the field. Tells whether it was saved. */
    writeNote: async (date: string, text: string) => {
      const day = stores.notes.day(date);
      await day.open();
      day.edit(text, 'week');
      return day.save();
    },
    readNote: async (date: string) => {
      const day = stores.notes.day(date);
      await day.open();
      return day.text;
    },
    exportText: async () => {
      await stores.data.exportBackup();
      return files.share.mock.lastCall[0].text;
    },
    /** Gives the plan that the person was shown. */
    restore: async (file: string | Uint8Array) => {
      const offer = await choose(file);
      await stores.data.restore(offer);
      return offer.plan;
    },
    /** All that a backup is meant to carry. */
    writing: async () => ({
      profile: stores.profile.current,
      notes: await storage.notes.readAll(),
      books: await storage.books.readAll(),
      reading: stores.reading.latest,
      dreamDraft: stores.dream.draft,
      bookDraft: stores.book.draft,
    }),
  };
};

export type StoredApp = ReturnType<typeof buildStores>;

export const startStores = async (disk?: MemoryDisk, options?: StartOptions) => {
  const app = buildStores(disk, options);
  await app.stores.open();
  return app;
};
