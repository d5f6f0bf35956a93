import type { BirthProfile, Locale, NatalChart, User } from '@sonaluna/domain';

import type { StorageService } from '../../app/src/services/storage/StorageService';

/** A `newcomer` has a fresh install; the others have accepted the terms and cast a chart. */
export type Person = 'newcomer' | 'guest' | 'free' | 'premium';

export type SeedOptions = {
  as?: Person;
  /** Changes to the sample birth: London, 1990-05-14 09:30. */
  birth?: Partial<BirthProfile>;
  /** Stores more before the app opens, through the app's own storage. */
  seed?: (storage: StorageService, profile: BirthProfile) => Promise<unknown>;
};

type Settled = {
  profile: BirthProfile;
  chart: NatalChart;
  locale: Locale;
  session?: { token: string; user: User };
};

/** Leaves on the device what onboarding and signing in would have. */
export const settleIn = async (
  storage: StorageService,
  { profile, chart, locale, session }: Settled,
) => {
  await storage.settings.write({ locale, termsAcceptedAt: profile.termsAcceptedAt });
  await storage.profile.write({ profile, chart });
  if (!session) return;
  await storage.token.write(session.token);
  await storage.account.write(session.user);
};
