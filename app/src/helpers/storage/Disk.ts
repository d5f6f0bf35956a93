import type { Entry, KeyValueStore } from './contracts';
import { asideKeyFor, CACHE_KINDS, kindOf, type KeyKind } from './keys';
import { StorageError } from './StorageError';

// AsyncStorage's multiGet costs the square of its keys, and iOS rewrites its index on every call.
const BATCH_SIZE = 200;

// As SQLite, iOS and browsers say it.
const OUT_OF_SPACE = /SQLITE_FULL|disk is full|ENOSPC|no space|Code=640|quota/i;

const inBatches = <T>(items: readonly T[]): T[][] =>
  Array.from({ length: Math.ceil(items.length / BATCH_SIZE) }, (_, batch) =>
    items.slice(batch * BATCH_SIZE, (batch + 1) * BATCH_SIZE),
  );

const isOutOfSpace = (error: unknown) => OUT_OF_SPACE.test(String(error));

const failRead = (error: unknown): never => {
  throw new StorageError('unreadable', error);
};

const failWrite = (error: unknown): never => {
  throw new StorageError(isOutOfSpace(error) ? 'full' : 'unwritable', error);
};

/** Raw values by key. Rejects with a StorageError, and gives up the caches when space runs out. */
export class Disk {
  constructor(private readonly keyValues: KeyValueStore) {}

  async keys(kinds: readonly KeyKind[]): Promise<string[]> {
    const wanted = new Set<string | undefined>(kinds);
    const keys = await this.keyValues.getAllKeys().catch(failRead);
    return keys.filter((key) => wanted.has(kindOf(key))).sort();
  }

  get(key: string): Promise<string | null> {
    return this.keyValues.getItem(key).catch(failRead);
  }

  async getMany(keys: readonly string[]): Promise<Entry[]> {
    const entries: Entry[] = [];
    for (const batch of inBatches(keys)) {
      for (const [key, raw] of await this.keyValues.multiGet(batch).catch(failRead)) {
        if (typeof raw === 'string') entries.push([key, raw]);
      }
    }
    return entries;
  }

  async entries(kinds: readonly KeyKind[]): Promise<Entry[]> {
    return this.getMany(await this.keys(kinds));
  }

  set(key: string, raw: string): Promise<void> {
    return this.makingRoom(() => this.keyValues.setItem(key, raw));
  }

  /** No transaction: each value lands whole, but a failure may leave only some written. */
  async setMany(entries: readonly Entry[]): Promise<void> {
    for (const batch of inBatches(entries)) {
      await this.makingRoom(() => this.keyValues.multiSet(batch));
    }
  }

  async remove(keys: readonly string[]): Promise<void> {
    for (const batch of inBatches(keys)) await this.keyValues.multiRemove(batch).catch(failWrite);
  }

  /** Copies before it removes. A repeat after a cut finds its own copy and makes no second. */
  async setAside(key: string, raw: string, copy = 1): Promise<void> {
    const asideKey = asideKeyFor(key, copy);
    const held = await this.get(asideKey);
    if (held === null) await this.set(asideKey, raw);
    else if (held !== raw) return this.setAside(key, raw, copy + 1);
    await this.remove([key]);
  }

  private makingRoom(write: () => Promise<void>): Promise<void> {
    return write().catch(async (error: unknown) => {
      if (!isOutOfSpace(error)) failWrite(error);
      await this.keys(CACHE_KINDS)
        .then((caches) => this.remove(caches))
        .catch(() => failWrite(error));
      await write().catch(failWrite);
    });
  }
}
