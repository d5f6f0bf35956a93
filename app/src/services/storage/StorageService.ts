import {
  CACHE_KINDS,
  Disk,
  isAsideOf,
  migrate,
  RecordFormat,
  RecordKeeper,
  type KeyValueStore,
  type Migration,
  type SecretStore,
} from '../../helpers/storage';
import type { SetAsideRecord, StorageProblem } from '../../types/storage';
import { collection } from './collection';
import { monthSlot } from './monthSlot';
import { tokenSlot } from './tokenSlot';
import { measureUsage } from './usage';

type StorageParts = {
  keyValues: KeyValueStore;
  secrets: SecretStore;
  secureId: () => string;
  migrations?: readonly Migration[];
};

/** What the person wrote, or had written for them. */
const WRITING_KINDS = [
  'note',
  'dreamDraft',
  'dreamRequest',
  'reading',
  'book',
  'bookDraft',
] as const;

/** Everything Sonaluna keeps on the device. Call `open` first. */
export class StorageService {
  deviceId = '';

  readonly format;
  readonly token;
  readonly settings;
  readonly profile;
  readonly account;
  readonly dreamDraft;
  readonly dreamRequest;
  readonly reading;
  readonly cooldown;
  readonly bookDraft;
  readonly week;
  readonly lastExport;
  readonly notes;
  readonly books;

  private readonly disk;
  private readonly records;
  private readonly secureId;
  private readonly listeners: ((problem: StorageProblem) => void)[] = [];

  constructor({ keyValues, secrets, secureId, migrations }: StorageParts) {
    this.secureId = secureId;
    this.disk = new Disk(keyValues);
    this.format = new RecordFormat(migrations);
    this.records = new RecordKeeper(this.disk, this.format, (problem) =>
      this.listeners.forEach((listener) => listener(problem)),
    );
    this.token = tokenSlot(secrets, () => this.deviceId);
    this.settings = this.records.slot('settings');
    this.profile = this.records.slot('profile');
    this.account = this.records.slot('account');
    this.dreamDraft = this.records.slot('dreamDraft');
    this.dreamRequest = this.records.slot('dreamRequest');
    this.reading = this.records.slot('reading');
    this.cooldown = this.records.slot('cooldown');
    this.bookDraft = this.records.slot('bookDraft');
    this.week = this.records.slot('week');
    this.lastExport = this.records.slot('lastExport');
    this.notes = collection(this.records, 'note', 'date');
    this.books = collection(this.records, 'book', 'id');
  }

  /**
   * Rejects only on a failed read: a full phone must still open. Older records are upgraded as they
   * are read, a new id serves unsaved, and the next start tries both writes again.
   */
  async open(): Promise<void> {
    await migrate(this.disk, this.format).catch(() => undefined);
    const device = this.records.slot('device');
    const known = await device.read();
    this.deviceId = known?.id ?? (this.deviceId || this.secureId());
    if (!known) await device.write({ id: this.deviceId }).catch(() => undefined);
  }

  onProblem(listener: (problem: StorageProblem) => void): void {
    this.listeners.push(listener);
  }

  calendarMonth(month: string) {
    return monthSlot(this.records, month);
  }

  dropCaches(): Promise<void> {
    return this.records.erase(CACHE_KINDS);
  }

  /** Leaves the device id, the settings, the account and the profile. */
  clear(): Promise<void> {
    return this.records.erase([...WRITING_KINDS, ...CACHE_KINDS, 'aside', 'lastExport']);
  }

  usage() {
    return measureUsage(this.records);
  }

  /** The damaged records that may hold the person's words; none holds the device id. */
  async setAsideWriting(): Promise<SetAsideRecord[]> {
    return (await this.records.rawEntries(['aside'])).flatMap(([key, raw]) =>
      WRITING_KINDS.filter((kind) => isAsideOf(key, kind)).map((kind) => ({ key, kind, raw })),
    );
  }
}
