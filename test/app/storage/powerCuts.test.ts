import fc from 'fast-check';
import uuid from 'react-native-uuid';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';

import type { Migration } from '../../../app/src/helpers/storage';
import { SAMPLE_PROFILE } from '../../../dev/sampleProfile';
import {
  buildStores,
  FORMAT_ONE,
  MARK_NOTES,
  startStores,
  wellUsedDisk,
  type StoredApp,
} from '../../support/storageApp';
import { FAULTS, MemoryDisk } from '../../support/storageDisk';
import { sampleBook, sampleNote } from '../../support/storageSamples';

const SEED = 5;
const DAMAGED = '{"format":1,"data":{"text":"Half a thou';
const WELL_USED = { ...FORMAT_ONE, 'sonaluna:note:2027-01-02': DAMAGED };
const [FIRST, SECOND] = fc.sample(fc.string({ unit: 'grapheme', minLength: 30 }), {
  seed: SEED,
  numRuns: 2,
});
const DELAYS = fc.sample(fc.nat(12), { seed: SEED, numRuns: 97 });
const SAVED_BOOK = Object.keys(FORMAT_ONE)
  .find((key) => key.includes(':book:'))
  .split(':')[2];

let backup: string;

/** `act` resolves, with anything but false, when the app has told the person that it worked. */
type Action = {
  act: (app: StoredApp) => Promise<unknown>;
  start?: Record<string, string>;
  migrations?: Migration[];
};

const ACTIONS: Record<string, Action> = {
  'saving a new note': { act: (app) => app.writeNote('2027-01-08', FIRST) },
  'changing a note': { act: (app) => app.writeNote('2027-01-07', SECOND) },
  'pasting too much into a note': { act: (app) => app.writeNote('2027-01-07', FIRST.repeat(100)) },
  'writing where a damaged note lies': { act: (app) => app.writeNote('2027-01-02', FIRST) },
  'deleting a note': { act: ({ stores }) => stores.notes.day('2027-01-07').remove() },
  'saving a dream draft': {
    act: ({ stores }) => stores.dream.kept.set({ text: FIRST, feeling: null, hide: [] }),
  },
  'saving a book': { act: ({ stores }) => stores.library.save(sampleBook(1, SECOND)) },
  'deleting a book': { act: ({ stores }) => stores.library.remove(SAVED_BOOK) },
  migrating: { act: async () => true, migrations: [MARK_NOTES] },
  restoring: {
    act: (app) => app.restore(backup),
    start: {
      'sonaluna:device': FORMAT_ONE['sonaluna:device'],
      'sonaluna:note:2027-01-06': DAMAGED,
      'sonaluna:note:2027-01-07': JSON.stringify({
        format: 1,
        data: sampleNote('2027-01-07', FIRST),
      }),
    },
  },
  'editing the profile': {
    act: ({ stores }) => stores.profile.saveBirth({ ...SAMPLE_PROFILE, birthTime: '21:30' }),
  },
  clearing: { act: ({ stores }) => stores.data.clear() },
};

const slowDisk = (contents: Record<string, string>) => {
  const disk = new MemoryDisk(contents);
  disk.delay = () => DELAYS[disk.calls.length % DELAYS.length];
  return disk;
};

const perform = async ({ act, migrations }: Action, disk: MemoryDisk) => {
  const app = buildStores(disk, { migrations });
  await app.stores.open();
  return act(app).then(
    (result) => result !== false,
    () => false,
  );
};

/** Each record as a restarted app shows it. */
const afterRestart = async ({ migrations }: Action, contents: Record<string, string>) => {
  const app = await startStores(new MemoryDisk(contents), { migrations });
  const { notes, books, ...singles } = await app.writing();
  const week = app.stores.profile.own(await app.storage.week.read());

  // What was made for the first chart never shows beside another.
  if (singles.profile?.profile.birthTime !== '09:30')
    expect([week, singles.reading]).toEqual([null, null]);
  return {
    ...singles,
    ...Object.fromEntries([
      ...notes.map((note) => [note.date, note]),
      ...books.map((book) => [book.id, book]),
    ]),
    deviceId: app.storage.deviceId,
    settings: await app.storage.settings.read(),
    setAside: Object.entries(app.disk.contents).filter(([key]) => key.includes(':aside:')),
  };
};

// With the clock and new ids held still, every run of an action writes the same records.
beforeAll(async () => {
  vi.useFakeTimers({ now: Date.parse('2027-01-08T09:00:00Z') });
  vi.spyOn(uuid, 'v4').mockReturnValue('0b9c2f4e-51d3-4c7a-8e66-3a1f0d2b7c55');
  backup = await (await startStores(wellUsedDisk())).exportText();
});

afterAll(() => vi.useRealTimers());

describe.each(Object.entries(ACTIONS))('%s', (_name, action) => {
  it.each(FAULTS)('loses nothing to "%s" at any write, and can be done again', async (fault) => {
    const start = action.start ?? WELL_USED;
    const undisturbed = slowDisk(start);
    expect(await perform(action, undisturbed)).toBe(true);
    expect(undisturbed.writes).toBeGreaterThan(0);
    const before = await afterRestart(action, start);
    const after = await afterRestart(action, undisturbed.contents);

    for (let write = 1; write <= undisturbed.writes; write += 1) {
      const disk = slowDisk(start);
      const isConfirmed = await Promise.race([disk.strike(fault, write), perform(action, disk)]);
      expect(disk.writes).toBeGreaterThanOrEqual(write);

      const found = await afterRestart(action, disk.contents);
      for (const name of Object.keys({ ...before, ...after, ...found })) {
        const allowed = isConfirmed ? [after[name]] : [before[name], after[name]];
        expect(allowed, `${name} after write ${write}`).toContainEqual(found[name]);
      }

      const repaired = slowDisk(disk.contents);
      expect(await perform(action, repaired)).toBe(true);
      expect(await afterRestart(action, repaired.contents)).toEqual(after);
    }
  });
});
