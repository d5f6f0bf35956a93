import type { Locale } from '@sonaluna/domain';
import type { AxiosInstance } from 'axios';

import { ApiClient } from '../helpers/http';
import type { Slot } from '../helpers/storage';
import { AccountService } from '../services/account/AccountService';
import type { Billing } from '../services/billing/Billing';
import { PlanService } from '../services/billing/PlanService';
import { BookService } from '../services/books/BookService';
import { ChartService } from '../services/chart/ChartService';
import { DreamService } from '../services/dreams/DreamService';
import type { Files } from '../services/files/Files';
import type { StorageService } from '../services/storage/StorageService';
import { TransitService } from '../services/transits/TransitService';
import { AccountStore } from './mobx/AccountStore';
import { BookStore } from './mobx/BookStore';
import { CalendarStore } from './mobx/CalendarStore';
import { CooldownStore } from './mobx/CooldownStore';
import { DataStore } from './mobx/DataStore';
import { DeviceStore } from './mobx/DeviceStore';
import { DreamDraftStore } from './mobx/DreamDraftStore';
import { KeptValue } from './mobx/KeptValue';
import { LibraryStore } from './mobx/LibraryStore';
import { NotesStore } from './mobx/NotesStore';
import { OverlayStore } from './mobx/OverlayStore';
import { PremiumStore } from './mobx/PremiumStore';
import { ProfileStore } from './mobx/ProfileStore';
import { ReadingStore } from './mobx/ReadingStore';
import { SettingsStore } from './mobx/SettingsStore';
import { WeekStore } from './mobx/WeekStore';

export type AppParts = {
  http: AxiosInstance;
  storage: StorageService;
  files: Files;
  billing: Billing | null;
  secureId: () => string;
  deviceLocale: Locale;
};

export class RootStore {
  readonly device = new DeviceStore();
  readonly ui = new OverlayStore();
  readonly settings: SettingsStore;
  readonly profile: ProfileStore;
  readonly cooldown: CooldownStore;
  readonly account: AccountStore;
  readonly premium: PremiumStore;
  readonly dream: DreamDraftStore;
  readonly reading: ReadingStore;
  readonly book: BookStore;
  readonly library: LibraryStore;
  readonly week: WeekStore;
  readonly calendar: CalendarStore;
  readonly notes: NotesStore;
  readonly data: DataStore;

  private readonly storage: StorageService;
  private readonly keptValues: Pick<KeptValue<unknown>, 'load' | 'discardUnsaved'>[] = [];

  constructor({ http, storage, files, billing, secureId, deviceLocale }: AppParts) {
    const api = new ApiClient(http, {
      current: () => ({
        deviceId: storage.deviceId,
        token: this.account.token,
        profileId: this.profile.id,
      }),
      onTokenRejected: () => this.account.expire(),
      onAccessRefused: () => this.account.refresh(),
      onProfileMissing: () => this.profile.upload(),
    });
    const dreams = new DreamService(api);
    const transits = new TransitService(api);
    const reading = this.keep(storage.reading);
    const request = this.keep(storage.dreamRequest);

    const settings = new SettingsStore(this.keep(storage.settings), deviceLocale);
    const cooldown = new CooldownStore(this.keep(storage.cooldown));
    const dream = new DreamDraftStore(this.keep(storage.dreamDraft), dreams, settings);
    const profile = new ProfileStore({
      kept: this.keep(storage.profile),
      charts: new ChartService(api),
      settings,
      onReplaced: () => Promise.all([reading.set(null), request.set(null), storage.dropCaches()]),
    });
    const account = new AccountStore({
      token: this.keep(storage.token),
      lastKnown: this.keep(storage.account),
      accounts: new AccountService(api),
      cooldown,
      settings,
      onSignedIn: () => void this.reading.resume(),
      onSignedOut: () => request.set(null),
    });

    this.storage = storage;
    this.settings = settings;
    this.cooldown = cooldown;
    this.dream = dream;
    this.profile = profile;
    this.account = account;
    this.premium = new PremiumStore({ billing, plans: new PlanService(api), account, settings });
    this.reading = new ReadingStore({
      reading,
      request,
      dreams,
      dream,
      account,
      cooldown,
      profile,
      secureId,
    });
    this.book = new BookStore(this.keep(storage.bookDraft), {
      books: new BookService(api),
      profile,
      settings,
    });
    this.library = new LibraryStore(storage);
    this.week = new WeekStore({
      kept: this.keep(storage.week),
      transits,
      profile,
      settings,
      device: this.device,
    });
    this.calendar = new CalendarStore({
      storage,
      files,
      transits,
      profile,
      account,
      settings,
      device: this.device,
    });
    this.notes = new NotesStore(storage);
    this.data = new DataStore({
      storage,
      files,
      notes: this.notes,
      reload: () => this.load(),
      discardUnsaved: () => this.discardUnsaved(),
    });
  }

  /** Reads the device alone, so the app opens without a network. */
  async open(): Promise<void> {
    await this.storage.open();
    await this.load();
  }

  /** Catches up with what happened while the app was closed, asleep or offline. */
  async catchUp(): Promise<void> {
    this.device.checkDate();
    this.cooldown.resume();
    if (this.device.isOnline) await Promise.all([this.account.refresh(), this.reading.resume()]);
  }

  private async load(): Promise<void> {
    const stores = [...this.keptValues, this.library, this.calendar, this.notes, this.data];
    await Promise.all(stores.map((store) => store.load()));
  }

  private discardUnsaved(): void {
    this.book.stop();
    this.reading.withdraw();
    this.keptValues.forEach((kept) => kept.discardUnsaved());
  }

  private keep<T>(slot: Slot<T>): KeptValue<T> {
    const kept = new KeptValue(slot);
    this.keptValues.push(kept);
    return kept;
  }
}
