import { BACKUP_MAX_BYTES } from '@sonaluna/domain';
import fc from 'fast-check';
import { beforeAll, describe, expect, it, vi } from 'vitest';

import { FORMAT_ONE, startStores, wellUsedDisk } from '../../support/storageApp';

let backup: string;
let writing: unknown;

const edited = (change: (json) => unknown) => {
  const json = JSON.parse(backup);
  change(json);
  return JSON.stringify(json);
};

const sortKeys = (_key: string, value: unknown) =>
  value?.constructor === Object ? Object.fromEntries(Object.entries(value).sort()) : value;

const escapeLetter = (letter: string) => `\\u${letter.charCodeAt(0).toString(16).padStart(4, '0')}`;

beforeAll(async () => {
  const app = await startStores(wellUsedDisk());
  backup = await app.exportText();
  writing = await app.writing();
});

describe('a backup file', () => {
  it.each<[string, () => string]>([
    ['as it was exported', () => backup],
    ['with a byte-order mark', () => `\uFEFF${backup}`],
    ['with CRLF', () => `${backup}\n`.replaceAll('\n', '\r\n')],
    ['on one line', () => JSON.stringify(JSON.parse(backup))],
    ['with tabs and sorted keys', () => JSON.stringify(JSON.parse(backup), sortKeys, '\t')],
    ['with escapes for all but ASCII', () => backup.replace(/[\u0080-\uffff]/g, escapeLetter)],
  ])('restores on a new phone %s', async (_how, file) => {
    const app = await startStores();
    await app.restore(file());
    expect(await app.writing()).toEqual(writing);
  });

  it.each<[string, string, () => string | Uint8Array]>([
    ["another app's JSON", 'foreign', () => '{"format":1,"notes":[],"books":[]}'],
    ['null', 'foreign', () => 'null'],
    ['a list', 'foreign', () => '[1, 2]'],
    ['plain text', 'foreign', () => 'Dear diary'],
    ['a picture', 'notUtf8', () => Uint8Array.of(0x89, 0x50, 0x4e, 0x47)],
    ['a backup saved as UTF-16', 'notUtf8', () => Buffer.from(`\uFEFF${backup}`, 'utf16le')],
    ['a backup saved as Latin-1', 'notUtf8', () => Buffer.from(backup, 'latin1')],
    ['an empty file', 'cutOff', () => ''],
    ['a backup without its notes', 'cutOff', () => edited((json) => delete json.notes)],
    ['a later format', 'newerFile', () => '{"app":"sonaluna","format":2,"journal":[]}'],
  ])('that is %s is refused as %s, and changes nothing', async (_what, fault, file) => {
    const app = await startStores(wellUsedDisk());
    await expect(app.restore(file())).rejects.toMatchObject({ fault });
    expect(app.disk.contents).toEqual(FORMAT_ONE);
  });

  it('is refused as cut off wherever it was cut, inside an emoji too', async () => {
    const app = await startStores();
    const bytes = Buffer.from(backup);
    await fc.assert(
      fc.asyncProperty(fc.integer({ min: 22, max: bytes.length - 1 }), async (length) => {
        await expect(app.choose(bytes.subarray(0, length))).rejects.toMatchObject({
          fault: 'cutOff',
        });
      }),
      { seed: 5, examples: [[bytes.indexOf('🌙') + 2]] },
    );
  });

  it('over 50 MB is refused unread', async () => {
    const { files, stores } = await startStores();
    const bytes = vi.fn();
    files.pick.mockResolvedValue({ size: BACKUP_MAX_BYTES + 1, bytes });
    await expect(stores.data.chooseBackup()).rejects.toMatchObject({ fault: 'oversize' });
    expect(bytes).not.toHaveBeenCalled();
  });

  it('with damaged records restores the others, and counts the rest', async () => {
    const app = await startStores();
    const plan = await app.restore(
      edited(({ notes, books }) => {
        notes[0].date = '2026-02-30';
        notes[1].text = 'x'.repeat(2 ** 21);
        books[0].chapters = 'gone';
      }),
    );
    const { notes, books } = await app.writing();
    expect([plan.damaged, notes.length, books.length]).toEqual([3, 18, 1]);
  });

  it('with a note lengthened past the limit keeps all of it, as a draft', async () => {
    const app = await startStores();
    const text = 'x'.repeat(2500);
    await app.restore(edited(({ notes }) => (notes[0].text = text)));
    expect((await app.writing()).notes[0]).toMatchObject({ text: '', draft: text });
  });

  it('carries the words of a set-aside note, and its time is remembered', async () => {
    const app = await startStores(
      wellUsedDisk({ 'sonaluna:note:2027-01-07': '{"text":"Half a thou' }),
    );
    const { setAside, exportedAt } = JSON.parse(await app.exportText());
    expect(setAside).toMatchObject([{ kind: 'note', raw: '{"text":"Half a thou' }]);
    expect(await app.storage.lastExport.read()).toEqual({ at: exportedAt });
    expect(app.files.share.mock.lastCall[0].name).toMatch(
      /^sonaluna-backup-\d{4}-\d\d-\d\d\.json$/,
    );
  });
});
