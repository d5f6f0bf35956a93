import type { RecordKind, Records, StorageProblem } from '../../types/storage';
import type { Entry, Slot } from './contracts';
import type { Disk } from './Disk';
import { idOf, keyFor, type KeyKind } from './keys';
import type { RecordFormat } from './RecordFormat';
import { StorageError } from './StorageError';

type ById<K extends RecordKind> = [id: string, value: Records[K]][];

/** Typed records on a Disk. Calls run in the order made, and none replaces a value unseen. */
export class RecordKeeper {
  private lastTurn: Promise<unknown> = Promise.resolve();
  /** Keys known to hold nothing, or a record that opens. */
  private readonly replaceable = new Set<string>();
  private readonly newer = new Set<string>();

  constructor(
    private readonly disk: Disk,
    private readonly format: RecordFormat,
    private readonly report: (problem: StorageProblem) => void,
  ) {}

  slot<K extends RecordKind>(kind: K, id?: string): Slot<Records[K]> {
    const key = keyFor(kind, id);
    return {
      read: () =>
        this.inTurn(async () => {
          const raw = await this.disk.get(key);
          if (raw !== null) return this.open(kind, [key, raw]);
          this.replaceable.add(key);
          return null;
        }),
      write: async (value) => {
        // Encoded now, since the caller may change the value while it waits for its turn.
        const raw = this.format.encode(kind, value);
        await this.inTurn(() => this.guard(kind, [key]).then(() => this.disk.set(key, raw)));
      },
      remove: () => this.inTurn(() => this.guard(kind, [key]).then(() => this.disk.remove([key]))),
    };
  }

  ids(kind: RecordKind): Promise<string[]> {
    return this.inTurn(async () => (await this.disk.keys([kind])).map(idOf));
  }

  /** Whether the record, when it was read, turned out to be from a newer version of the app. */
  isNewer(kind: RecordKind, id: string): boolean {
    return this.newer.has(keyFor(kind, id));
  }

  readAll<K extends RecordKind>(kind: K): Promise<ById<K>> {
    return this.inTurn(async () => {
      const values: ById<K> = [];
      for (const entry of await this.disk.entries([kind])) {
        const value = await this.open(kind, entry);
        if (value) values.push([idOf(entry[0]), value]);
      }
      return values;
    });
  }

  async writeAll<K extends RecordKind>(kind: K, byId: ById<K>): Promise<void> {
    const entries = byId.map(([id, value]): Entry => [
      keyFor(kind, id),
      this.format.encode(kind, value),
    ]);
    const keys = entries.map(([key]) => key);
    await this.inTurn(() => this.guard(kind, keys).then(() => this.disk.setMany(entries)));
  }

  rawEntries(kinds: readonly KeyKind[]): Promise<Entry[]> {
    return this.inTurn(() => this.disk.entries(kinds));
  }

  /** Removes the keys of these kinds, or those `choose` picks of them, whatever they hold. */
  erase(kinds: readonly KeyKind[], choose = (keys: string[]) => keys): Promise<void> {
    return this.inTurn(async () => {
      const keys = choose(await this.disk.keys(kinds));
      keys.forEach((key) => this.newer.delete(key));
      await this.disk.remove(keys);
    });
  }

  private inTurn<T>(work: () => Promise<T>): Promise<T> {
    const turn = this.lastTurn.then(work, work);
    this.lastTurn = turn;
    return turn;
  }

  private async open<K extends RecordKind>(kind: K, entry: Entry): Promise<Records[K] | null> {
    const { state, value } = this.inspect(kind, entry);
    // If it cannot be moved now it stays where it is, and `guard` tries again before any write.
    if (state === 'damaged') await this.disk.setAside(...entry).catch(() => undefined);
    return value;
  }

  /** Rejects unless all of these keys can be written without losing anything. */
  private async guard(kind: RecordKind, keys: string[]): Promise<void> {
    const unseen = keys.filter((key) => !this.replaceable.has(key));
    for (const entry of await this.disk.getMany(unseen)) {
      const { state } = this.inspect(kind, entry);
      if (state === 'newer') throw new StorageError('newer');
      if (state === 'damaged') await this.disk.setAside(...entry);
    }
    unseen.forEach((key) => this.replaceable.add(key));
  }

  private inspect<K extends RecordKind>(kind: K, [key, raw]: Entry) {
    const decoded = this.format.decode(kind, raw);
    if (decoded.state === 'newer') this.newer.add(key);
    if (decoded.state === 'newer' || decoded.state === 'damaged') {
      this.replaceable.delete(key);
      this.report({ key, kind, cause: decoded.state });
    } else {
      this.replaceable.add(key);
    }
    return decoded;
  }
}
