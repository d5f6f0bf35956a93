import type { IsoInstant } from './chart';

export type User = {
  id: string;
  email: string;
  emailVerified: boolean;
  premiumUntil: IsoInstant | null;
  /** By the server's clock, when it replied. */
  isPremium: boolean;
  lastDreamAt: IsoInstant | null;
  /** 0 when a dream can be read now. */
  nextDreamInSeconds: number;
  chapter1Count: number;
  deviceId: string;
};

export type Plan = { id: string; period: 'month' | 'year'; price: number; currency: string };
