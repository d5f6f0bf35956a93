import type { AspectType } from './zodiac';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const EARLIEST_DATE = '1900-01-01';
export const LATEST_DATE = '2100-12-31';

export const NATAL_ORBS: Record<AspectType, number> = {
  conjunction: 8,
  sextile: 5,
  square: 7,
  trine: 7,
  opposition: 8,
};
export const WEEK_ORB = 2;
export const HIGHLIGHT_ORB = 1;

export const WEEK_DAYS = 7;
export const CALENDAR_MAX_DAYS = 366;

export const PLACE_RESULTS = 10;
export const PLACE_QUERY_MAX_CHARACTERS = 100;

export const DREAM_MIN_CHARACTERS = 20;
export const DREAM_MAX_CHARACTERS = 4000;
export const DREAM_MAX_HIDDEN_WORDS = 200;
export const DREAM_COOLDOWN_MS = DAY_MS;
export const AI_TIMEOUT_MS = 45 * SECOND_MS;
/** A server may be set to wait longer, and says how long in each reply. */
export const AI_TIMEOUT_HEADER = 'x-ai-timeout-ms';

export const FREE_FIRST_CHAPTERS = 3;
export const CHAPTER_WINDOW_MS = DAY_MS;
export const LIBRARY_MAX_BOOKS = 20;

export const NOTE_MAX_CHARACTERS = 2000;
export const BACKUP_MAX_BYTES = 50 * 1024 * 1024;

export const CODE_DIGITS = 6;
export const CODE_LIFETIME_MS = 10 * MINUTE_MS;
export const CODE_MAX_TRIES = 5;

export const PREMIUM_POLL_INTERVAL_MS = 3 * SECOND_MS;
export const PREMIUM_POLL_LIMIT_MS = MINUTE_MS;

/** How long the server keeps the profile of a guest who has stopped calling. */
export const GUEST_RETENTION_DAYS = 90;
