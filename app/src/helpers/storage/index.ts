export type { KeyValueStore, SecretStore, Slot } from './contracts';
export { Disk } from './Disk';
export { CACHE_KINDS, idOf, isAsideOf, kindOf, type KeyKind } from './keys';
export { migrate } from './migrate';
export type { Migration } from './migrations';
export { byteLength, isTooLarge, RecordFormat } from './RecordFormat';
export { RecordKeeper } from './RecordKeeper';
export { StorageError, storageFailureOf, type StorageFailure } from './StorageError';
