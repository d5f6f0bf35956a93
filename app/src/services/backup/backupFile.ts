import { BACKUP_MAX_BYTES, type Book } from '@sonaluna/domain';

import { isTooLarge, type RecordFormat } from '../../helpers/storage';
import { deviceDate } from '../../helpers/utils/dates';
import type {
  DreamDraft,
  RecordKind,
  SetAsideRecord,
  StoredNote,
  StoredProfile,
  StoredReading,
} from '../../types/storage';
import type { PickedFile, TextFile } from '../files/Files';

export type Backup = {
  profile: StoredProfile | null;
  notes: StoredNote[];
  reading: StoredReading | null;
  dreamDraft: DreamDraft | null;
  books: Book[];
  bookDraft: Book | null;
};

/** `damaged` counts the records in the file that could not be opened. */
export type OpenedBackup = Backup & { damaged: number };

type BackupFault = 'foreign' | 'cutOff' | 'notUtf8' | 'newerFile' | 'oversize';

export class BackupError extends Error {
  constructor(readonly fault: BackupFault) {
    super(`Backup refused: ${fault}`);
  }
}

const APP = 'sonaluna';
const SIGNATURE = new RegExp(`"app"\\s*:\\s*"${APP}"`);

export const toBackupFile = (
  backup: Backup,
  setAside: SetAsideRecord[],
  format: RecordFormat,
  now: Date,
): TextFile => ({
  name: `${APP}-backup-${deviceDate(now.getTime())}.json`,
  mimeType: 'application/json',
  text: JSON.stringify(
    { app: APP, format: format.version, exportedAt: now.toISOString(), ...backup, setAside },
    null,
    2,
  ),
});

const decodeText = (bytes: Uint8Array): string => {
  try {
    // As a stream, a file cut inside a letter reads as cut off and not as another encoding.
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes, { stream: true });
  } catch {
    throw new BackupError('notUtf8');
  }
};

const parseJson = (text: string) => {
  try {
    return Object(JSON.parse(text.trim())) as Record<string, unknown>;
  } catch {
    throw new BackupError(SIGNATURE.test(text) || !text ? 'cutOff' : 'foreign');
  }
};

/** Rejects with a BackupError that names what is wrong with the file. */
export const openBackupFile = async (
  file: PickedFile,
  format: RecordFormat,
): Promise<OpenedBackup> => {
  if (file.size > BACKUP_MAX_BYTES) throw new BackupError('oversize');
  const json = parseJson(decodeText(await file.bytes()));
  const { app, format: version, notes, books } = json;
  if (app !== APP) throw new BackupError('foreign');
  if (typeof version !== 'number') throw new BackupError('cutOff');
  if (version > format.version) throw new BackupError('newerFile');
  if (!Array.isArray(notes) || !Array.isArray(books)) throw new BackupError('cutOff');

  let damaged = 0;
  const open = <K extends RecordKind>(kind: K, data: unknown) => {
    if (data === null || data === undefined) return null;
    const { value } = format.upgrade(kind, version, data);
    if (value && !isTooLarge(value)) return value;
    damaged += 1;
    return null;
  };
  const backup: Backup = {
    profile: open('profile', json.profile),
    notes: notes.flatMap((note) => open('note', note) ?? []),
    reading: open('reading', json.reading),
    dreamDraft: open('dreamDraft', json.dreamDraft),
    books: books.flatMap((book) => open('book', book) ?? []),
    bookDraft: open('bookDraft', json.bookDraft),
  };
  return { ...backup, damaged };
};
