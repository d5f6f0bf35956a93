import {
  wordingFor,
  type CalendarEvent,
  type IsoDate,
  type IsoInstant,
  type LunarReturn,
} from '@sonaluna/domain';
import { observable, runInAction } from 'mobx';

import { toCalendarFile, type CalendarFileTexts } from '../../helpers/calendar/calendarFile';
import { isLunarReturn } from '../../helpers/calendar/events';
import {
  addMonths,
  datesOf,
  isCovered,
  monthOf,
  MONTHS_IN_YEAR,
  type IsoMonth,
} from '../../helpers/calendar/months';
import { addDays } from '../../helpers/utils/dates';
import type { Files } from '../../services/files/Files';
import type { StorageService } from '../../services/storage/StorageService';
import type { TransitService } from '../../services/transits/TransitService';
import type { AccountStore } from './AccountStore';
import type { DeviceStore } from './DeviceStore';
import type { ProfileStore } from './ProfileStore';
import type { SettingsStore } from './SettingsStore';

type CalendarParts = {
  storage: Pick<StorageService, 'calendarMonth'>;
  files: Pick<Files, 'share'>;
  transits: Pick<TransitService, 'fetchEvents' | 'fetchChartAt'>;
  profile: Pick<ProfileStore, 'id' | 'own'>;
  account: Pick<AccountStore, 'isPremium'>;
  settings: Pick<SettingsStore, 'locale'>;
  device: Pick<DeviceStore, 'today' | 'isOnline'>;
};

/** Without `events`, the device has no copy and the server has not given one yet. */
type OpenMonth = { profileId: string; events?: CalendarEvent[]; failure?: unknown };

const MOST_DAYS_BETWEEN_RETURNS = 28;

export class CalendarStore {
  private readonly months = observable.map<IsoMonth, OpenMonth>({}, { deep: false });

  /** The months being fetched, or fetched since the app opened. */
  private readonly requests = new Map<IsoMonth, { profileId: string }>();

  constructor(private readonly parts: CalendarParts) {}

  /** Forgets every month; each is read again when it is next opened. */
  load(): Promise<void> {
    this.requests.clear();
    runInAction(() => this.months.clear());
    return Promise.resolve();
  }

  /** Null until the device has been asked for its copy. */
  month(month: IsoMonth): OpenMonth | null {
    return this.parts.profile.own(this.months.get(month));
  }

  get nextReturn(): LunarReturn | undefined {
    const { today } = this.parts.device;
    const month = monthOf(today);
    if (!this.month(month)?.events) return undefined;
    return this.returnsIn(month, addMonths(month, 1)).find(({ date }) => date >= today);
  }

  /** The date of the return before this one or, where that month is missing, its earliest. */
  returnBefore(date: IsoDate): IsoDate {
    const month = monthOf(date);
    const earlier = this.returnsIn(addMonths(month, -1), month).filter((one) => one.date < date);
    return earlier.pop()?.date ?? addDays(date, -MOST_DAYS_BETWEEN_RETURNS);
  }

  /** Opens a month, its neighbours, and the two months in which the next return can fall. */
  async open(month: IsoMonth): Promise<void> {
    if (!this.parts.account.isPremium) return;
    const current = monthOf(this.parts.device.today);
    const wanted = [
      month,
      addMonths(month, 1),
      addMonths(month, -1),
      current,
      addMonths(current, 1),
    ];
    await Promise.all(wanted.filter(isCovered).map((one) => this.openOne(one)));
  }

  fetchReturnChart(utc: IsoInstant) {
    return this.parts.transits.fetchChartAt(utc);
  }

  async shareYear(firstMonth: IsoMonth, texts: CalendarFileTexts): Promise<void> {
    const { files, transits, profile, settings } = this.parts;
    const { id: profileId } = profile;
    const { locale } = settings;
    const events = await transits.fetchEvents({ ...datesOf(firstMonth, MONTHS_IN_YEAR), locale });
    if (!profileId || profileId !== profile.id) return;
    await files.share({
      name: `sonaluna-${firstMonth}.ics`,
      mimeType: 'text/calendar',
      text: toCalendarFile(events, {
        profileId,
        texts,
        wording: wordingFor(locale),
        now: new Date(),
      }),
    });
  }

  private returnsIn(...months: IsoMonth[]): LunarReturn[] {
    return months.flatMap((month) => this.month(month)?.events ?? []).filter(isLunarReturn);
  }

  /** Shows the stored copy at once, then checks it against the server's. */
  private async openOne(month: IsoMonth): Promise<void> {
    const { storage, transits, profile, settings, device } = this.parts;
    if (!profile.id || profile.own(this.requests.get(month))) return;

    const request = { profileId: profile.id };
    const isWanted = () => profile.own(this.requests.get(month)) === request;
    const show = (state: Omit<OpenMonth, 'profileId'>) => {
      if (isWanted()) runInAction(() => this.months.set(month, { ...request, ...state }));
    };
    const giveUp = () => isWanted() && this.requests.delete(month);
    this.requests.set(month, request);

    // A cache that cannot be read or written costs only another request.
    const slot = storage.calendarMonth(month);
    const known =
      this.month(month)?.events ?? profile.own(await slot.read().catch(() => null))?.events;
    show({ events: known });
    if (!device.isOnline) return void giveUp();

    try {
      const query = { ...datesOf(month), locale: settings.locale, ongoing: true };
      const events = await transits.fetchEvents(query);
      if (!isWanted() || JSON.stringify(events) === JSON.stringify(known)) return;
      show({ events });
      await slot.write({ ...request, events }).catch(() => undefined);
    } catch (failure) {
      show({ events: known, failure });
      giveUp();
    }
  }
}
