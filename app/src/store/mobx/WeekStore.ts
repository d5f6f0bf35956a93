import type { DayCard, IsoDate } from '@sonaluna/domain';
import { action, makeObservable, observableRef } from 'mobx';

import type { TransitService } from '../../services/transits/TransitService';
import type { StoredWeek } from '../../types/storage';
import type { DeviceStore } from './DeviceStore';
import type { KeptValue } from './KeptValue';
import type { ProfileStore } from './ProfileStore';
import type { SettingsStore } from './SettingsStore';

type WeekParts = {
  kept: KeptValue<StoredWeek>;
  transits: Pick<TransitService, 'fetchWeek'>;
  profile: Pick<ProfileStore, 'id' | 'own'>;
  settings: Pick<SettingsStore, 'locale'>;
  device: Pick<DeviceStore, 'today' | 'isOnline'>;
};

export class WeekStore {
  failure: unknown = null;

  /** The request that is under way. */
  private request: { profileId: string; date: IsoDate } | null = null;

  constructor(private readonly parts: WeekParts) {
    makeObservable<this, 'setFailure'>(this, { failure: observableRef, setFailure: action });
  }

  /** The last week fetched, which after midnight or offline may begin before today. */
  get days(): DayCard[] | undefined {
    return this.parts.profile.own(this.parts.kept.value)?.days;
  }

  get isCurrent(): boolean {
    return this.days?.[0]?.date === this.parts.device.today;
  }

  async refresh(): Promise<void> {
    const { kept, transits, profile, settings, device } = this.parts;
    if (!profile.id || !device.isOnline || profile.own(this.request)?.date === device.today) return;

    const request = (this.request = { profileId: profile.id, date: device.today });
    const isWanted = () => profile.own(this.request) === request;
    this.setFailure(null);
    try {
      const days = await transits.fetchWeek(request.date, settings.locale);
      const isNews = JSON.stringify(days) !== JSON.stringify(this.days);
      if (isWanted() && isNews) await kept.set({ profileId: request.profileId, days });
    } catch (failure) {
      if (isWanted()) this.setFailure(failure);
    } finally {
      if (this.request === request) this.request = null;
    }
  }

  private setFailure(failure: unknown): void {
    this.failure = failure;
  }
}
