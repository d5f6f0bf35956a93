import type { RecordKind, Records } from '../../types/storage';
import { MIGRATIONS, type Migration } from './migrations';
import { RECORD_CHECKS } from './schemas/records';
import { StorageError } from './StorageError';

// Android writes a row over 2 MB and then cannot read it back.
const RECORD_MAX_BYTES = 1024 * 1024;

type Decoded<T> =
  { state: 'current' | 'older'; value: T } | { state: 'damaged' | 'newer'; value: null };

const DAMAGED = { state: 'damaged', value: null } as const;

export const byteLength = (text: string): number => new TextEncoder().encode(text).length;

export const isTooLarge = (data: object): boolean =>
  byteLength(JSON.stringify(data)) > RECORD_MAX_BYTES;

/** Turns records into `{ "format": 1, "data": … }` and back, from this format or any earlier. */
export class RecordFormat {
  readonly version: number;

  constructor(private readonly migrations: readonly Migration[] = MIGRATIONS) {
    this.version = migrations.length + 1;
  }

  /** Refuses what could not be read back, so that a confirmed save always opens. */
  encode<K extends RecordKind>(kind: K, data: Records[K]): string {
    if (!RECORD_CHECKS[kind](data)) throw new StorageError('unwritable', `Invalid ${kind}`);
    if (isTooLarge(data)) throw new StorageError('tooLarge');
    return JSON.stringify({ format: this.version, data });
  }

  decode<K extends RecordKind>(kind: K, raw: string): Decoded<Records[K]> {
    try {
      const { format, data } = JSON.parse(raw) as { format: number; data: unknown };
      return this.upgrade(kind, format, data);
    } catch {
      return DAMAGED;
    }
  }

  upgrade<K extends RecordKind>(kind: K, format: number, data: unknown): Decoded<Records[K]> {
    if (!Number.isInteger(format) || format < 1) return DAMAGED;
    if (format > this.version) return { state: 'newer', value: null };
    try {
      const value = this.migrations
        .slice(format - 1)
        .reduce((older, migration) => migration[kind]?.(older) ?? older, data);
      if (!RECORD_CHECKS[kind](value)) return DAMAGED;
      return { state: format === this.version ? 'current' : 'older', value };
    } catch {
      return DAMAGED;
    }
  }
}
