import {
  BOOK_CHAPTERS,
  CHAPTER_WINDOW_MS,
  DREAM_COOLDOWN_MS,
  FREE_FIRST_CHAPTERS,
  HOUR_MS,
  type ErrorCode,
} from '@sonaluna/domain';

type Quota = {
  /** Uses allowed in any span of `windowMs`. */
  limit: number;
  windowMs: number;
  refusal: ErrorCode;
  /** Given in place of `refusal` while the work that fills the quota may yet fail. */
  refusalWhileBusy?: ErrorCode;
  /** Spent by trying, where other quotas are spent only by success. */
  countsTries?: boolean;
};

const chapters = { windowMs: CHAPTER_WINDOW_MS, refusal: 'chapter_limit' } as const;
const hourly = { windowMs: HOUR_MS, refusal: 'rate_limited' } as const;
const hourlyTries = { ...hourly, countsTries: true };

// Limits by client address are wide, because a mobile network puts many people behind one.
const quotas = {
  dreams: {
    limit: 1,
    windowMs: DREAM_COOLDOWN_MS,
    refusal: 'dream_cooldown',
    refusalWhileBusy: 'dream_in_progress',
  },
  firstChapters: { ...chapters, limit: FREE_FIRST_CHAPTERS },
  firstChaptersByClient: { ...chapters, limit: 20 * FREE_FIRST_CHAPTERS },
  premiumChapters: { ...chapters, limit: 5 * BOOK_CHAPTERS },
  aiCalls: { ...hourlyTries, limit: 60 },
  aiCallsByClient: { ...hourlyTries, limit: 300 },
  codes: { ...hourly, limit: 5 },
  signInsByClient: { ...hourlyTries, limit: 100 },
} satisfies Record<string, Quota>;

export type QuotaName = keyof typeof quotas;

export const QUOTAS: Record<QuotaName, Quota> = quotas;

/** One quota, counted for one email address, device or client address. */
export type Claim = { quota: QuotaName; subject: string };
