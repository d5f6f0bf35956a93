export type StorageFailure = 'unreadable' | 'unwritable' | 'full' | 'tooLarge' | 'newer';

export class StorageError extends Error {
  constructor(
    readonly failure: StorageFailure,
    cause?: unknown,
  ) {
    super(`Storage failure: ${failure}`, { cause });
  }
}

export const storageFailureOf = (error: unknown): StorageFailure =>
  error instanceof StorageError ? error.failure : 'unwritable';
