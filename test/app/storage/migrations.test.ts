import { describe, expect, it } from 'vitest';

import { FORMAT_ONE, MARK_NOTES, startStores, wellUsedDisk } from '../../support/storageApp';
import { MemoryDisk } from '../../support/storageDisk';

const DATE = '2027-01-07';
const TEXT = 'Slow morning. I’d like more of these.';
const FORMAT_TWO = { migrations: [MARK_NOTES] };

const formatsOn = (disk: MemoryDisk) =>
  new Set([...disk.items.values()].map((raw) => JSON.parse(raw).format));

describe('a release with a later format', () => {
  it('rewrites every record once, and starts as fast as ever afterwards', async () => {
    const { disk } = await startStores(wellUsedDisk(), FORMAT_TWO);
    expect(formatsOn(disk)).toEqual(new Set([2]));

    const again = await startStores(new MemoryDisk(disk.contents), FORMAT_TWO);
    expect(await again.readNote(DATE)).toBe(`${TEXT} [2]`);
    expect(new Set(again.disk.calls)).toEqual(new Set(['getItem']));
  });

  it('takes a record through each step that it missed, in order', async () => {
    const quote = { note: (note) => ({ ...note, text: `«${note.text}»` }) };
    const app = await startStores(wellUsedDisk(), { migrations: [MARK_NOTES, quote] });
    expect(await app.readNote(DATE)).toBe(`«${TEXT} [2]»`);
  });

  it('opens older records although it cannot rewrite them', async () => {
    const disk = wellUsedDisk();
    disk.isUnwritable = true;
    const app = await startStores(disk, FORMAT_TWO);
    expect(await app.readNote(DATE)).toBe(`${TEXT} [2]`);
    expect(disk.contents).toEqual(FORMAT_ONE);
  });

  it('sets aside, unchanged, a record that a step throws on', async () => {
    const faulty = { reading: (reading) => reading.missing.field };
    const { storage } = await startStores(wellUsedDisk(), { migrations: [faulty] });
    expect(await storage.setAsideWriting()).toMatchObject([
      { raw: FORMAT_ONE['sonaluna:reading'] },
    ]);
  });

  it('restores a backup of the earlier format', async () => {
    const backup = await (await startStores(wellUsedDisk())).exportText();
    const app = await startStores(new MemoryDisk(), FORMAT_TWO);
    await app.restore(backup);
    expect(await app.readNote(DATE)).toBe(`${TEXT} [2]`);
  });

  it('finds everything again after the earlier release was run in between', async () => {
    const { disk } = await startStores(wellUsedDisk(), FORMAT_TWO);
    const migrated = disk.contents;
    const earlier = await startStores(disk);
    await Promise.all([earlier.stores.settings.acceptTerms(), earlier.writeNote(DATE, 'Over it')]);
    expect(disk.contents).toEqual(migrated);
  });
});
