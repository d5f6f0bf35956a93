import {
  DEFAULT_HOUSE_SYSTEM,
  type BirthDetails,
  type BirthProfile,
  type HouseSystem,
} from '@sonaluna/domain';
import uuid from 'react-native-uuid';

import { RequestFailure } from '../../helpers/http';
import { isSameBirth } from '../../helpers/utils/sameBirth';
import type { ChartService } from '../../services/chart/ChartService';
import type { StoredProfile } from '../../types/storage';
import type { KeptValue } from './KeptValue';
import type { SettingsStore } from './SettingsStore';

const detailsOf = (birth: BirthDetails): BirthDetails => ({
  birthDate: birth.birthDate,
  birthTime: birth.timeUnknown ? undefined : birth.birthTime,
  timeUnknown: birth.timeUnknown,
  placeName: birth.placeName,
  lat: birth.lat,
  lon: birth.lon,
  tz: birth.tz,
  utcOffsetMinutes: birth.utcOffsetMinutes,
});

type ProfileParts = {
  kept: KeptValue<StoredProfile>;
  charts: Pick<ChartService, 'cast' | 'searchPlaces'>;
  settings: Pick<SettingsStore, 'locale' | 'termsAcceptedAt'>;
  /** Tidies away what was made for the old chart. */
  onReplaced: () => Promise<unknown>;
};

export class ProfileStore {
  /** A chart was cast since the app opened, so it is what the person wants to see first. */
  isJustCast = false;

  constructor(private readonly parts: ProfileParts) {}

  get current(): StoredProfile | null {
    return this.parts.kept.value;
  }

  get id(): string | undefined {
    return this.current?.profile.id;
  }

  get birth(): BirthDetails | null {
    return this.current && detailsOf(this.current.profile);
  }

  /** A cache or a reply, unless it was made for other birth details. */
  own<T extends { profileId: string }>(record: T | null | undefined): T | null {
    return record && record.profileId === this.id ? record : null;
  }

  searchPlaces(query: string) {
    return this.parts.charts.searchPlaces(query, this.parts.settings.locale);
  }

  async saveBirth(birth: BirthDetails): Promise<void> {
    const before = this.current?.profile;
    const id = before && isSameBirth(before, birth) ? before.id : uuid.v4();
    if (id === before?.id && birth.placeName === before.placeName) return;

    this.isJustCast = true;
    await this.recast({
      ...detailsOf(birth),
      id,
      houseSystem: before?.houseSystem ?? DEFAULT_HOUSE_SYSTEM,
    });
    // What a failed tidy-up leaves behind carries the old id, so it never shows.
    if (before && id !== before.id) await this.parts.onReplaced().catch(() => undefined);
  }

  async chooseHouseSystem(houseSystem: HouseSystem): Promise<void> {
    if (this.current) await this.recast({ ...this.current.profile, houseSystem });
  }

  /** Gives the server the copy that it has lost or never had. */
  async upload(): Promise<void> {
    if (this.current) await this.cast(this.current.profile);
  }

  private async recast(profile: Omit<BirthProfile, 'termsAcceptedAt'>): Promise<void> {
    const idBefore = this.id;
    const cast = await this.cast(profile);
    // A slow reply must not bring back birth details that were replaced meanwhile.
    if (this.id === idBefore) await this.parts.kept.commit(cast);
  }

  private async cast(details: Omit<BirthProfile, 'termsAcceptedAt'>): Promise<StoredProfile> {
    const { termsAcceptedAt } = this.parts.settings;
    if (!termsAcceptedAt) throw new RequestFailure('profile_missing');
    const profile = { ...details, termsAcceptedAt };
    return { profile, chart: await this.parts.charts.cast(profile) };
  }
}
