import type { KeyValueStore } from '../../app/src/helpers/storage';

export const SQLITE_FULL = 'database or disk is full (code 13 SQLITE_FULL)';

/** `cutAfter` lands the write and loses power before the app hears of it. */
export const FAULTS = ['cutBefore', 'cutAfter', 'refused', 'full'] as const;
export type Fault = (typeof FAULTS)[number];

const NEVER = new Promise<never>(() => undefined);

/** AsyncStorage in memory. As on iOS, a call with several keys is no transaction. */
export class MemoryDisk implements KeyValueStore {
  readonly items: Map<string, string>;
  /** The names of the methods called, in order. */
  calls: string[] = [];
  /** One for each key that is set or removed. */
  writes = 0;
  /** In characters. */
  capacity = Infinity;
  isUnreadable = false;
  isUnwritable = false;
  /** How many turns the next call waits, so that calls can overtake one another. */
  delay = () => 0;

  private fault?: { kind: Fault; atWrite: number; onCut: () => void };
  private isOff = false;

  constructor(items: Record<string, string> = {}) {
    this.items = new Map(Object.entries(items));
  }

  get contents(): Record<string, string> {
    return Object.fromEntries(this.items);
  }

  get used(): number {
    return [...this.items.values()].reduce((sum, raw) => sum + raw.length, 0);
  }

  /** Resolves if and when the power goes. From then on no call answers. */
  strike(kind: Fault, atWrite: number): Promise<void> {
    return new Promise((onCut) => (this.fault = { kind, atWrite, onCut }));
  }

  getItem = (key: string) => this.read('getItem', () => this.items.get(key) ?? null);

  getAllKeys = () => this.read('getAllKeys', () => [...this.items.keys()]);

  multiGet = (keys: string[]) =>
    this.read('multiGet', () => keys.map((key) => [key, this.items.get(key) ?? null] as const));

  setItem = (key: string, raw: string) => this.write('setItem', [[key, raw]]);

  removeItem = (key: string) => this.write('removeItem', [[key]]);

  multiSet = (entries: [string, string][]) => this.write('multiSet', entries);

  multiRemove = (keys: string[]) =>
    this.write(
      'multiRemove',
      keys.map((key) => [key]),
    );

  private async enter(method: string) {
    this.calls.push(method);
    for (let turns = this.delay(); turns > 0; turns -= 1) await Promise.resolve();
    if (this.isOff) await NEVER;
  }

  private async read<T>(method: string, result: () => T): Promise<T> {
    await this.enter(method);
    if (this.isUnreadable) throw new Error('disk I/O error');
    return result();
  }

  private async write(method: string, changes: [key: string, raw?: string][]): Promise<void> {
    await this.enter(method);
    for (const [key, raw] of changes) {
      this.writes += 1;
      const fault = this.fault?.atWrite === this.writes ? this.fault.kind : undefined;
      if (fault === 'cutBefore') await this.powerOff();
      if (fault === 'refused' || this.isUnwritable) throw new Error('disk I/O error');
      if (fault === 'full' || !this.hasRoom(key, raw)) throw new Error(SQLITE_FULL);
      if (raw === undefined) this.items.delete(key);
      else this.items.set(key, raw);
      if (fault === 'cutAfter') await this.powerOff();
    }
  }

  private hasRoom(key: string, raw?: string) {
    if (raw === undefined || this.capacity === Infinity) return true;
    return this.used + raw.length - (this.items.get(key)?.length ?? 0) <= this.capacity;
  }

  private powerOff() {
    this.isOff = true;
    this.fault?.onCut();
    return NEVER;
  }
}
