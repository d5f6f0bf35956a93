import type { RecordKind } from '../../types/storage';

/** How each kind of record changes from one format to the next. Kinds left out stay as they are. */
export type Migration = Partial<Record<RecordKind, (data: unknown) => unknown>>;

/** Item 0 leads from format 1 to 2, and so on. Only ever append: backups pass through them too. */
export const MIGRATIONS: readonly Migration[] = [];
