import type { RecordKind } from '../../types/storage';
import { RECORD_CHECKS } from './schemas/records';

export type KeyKind = RecordKind | 'aside';

const PREFIX = 'sonaluna:';

/** What the server can give again. */
export const CACHE_KINDS = ['week', 'month'] as const;

export const RECORD_KINDS = Object.keys(RECORD_CHECKS) as RecordKind[];

export const keyFor = (kind: KeyKind, id?: string): string =>
  id === undefined ? `${PREFIX}${kind}` : `${PREFIX}${kind}:${id}`;

export const kindOf = (key: string): string | undefined =>
  key.startsWith(PREFIX) ? key.split(':')[1] : undefined;

export const idOf = (key: string): string => key.split(':').slice(2).join(':');

/** `sonaluna:note:2027-01-07` goes to `sonaluna:aside:note:2027-01-07:1`. */
export const asideKeyFor = (key: string, copy: number): string =>
  keyFor('aside', `${key.slice(PREFIX.length)}:${copy}`);

export const isAsideOf = (key: string, kind: RecordKind): boolean =>
  key.startsWith(keyFor('aside', `${kind}:`));
