import type { IsoInstant, TimeAmbiguity } from './chart';

/** Every error the API gives, with its HTTP status. */
export const ERROR_STATUS = {
  invalid_request: 400,
  sign_in_required: 401,
  code_invalid: 401,
  signature_invalid: 401,
  premium_required: 402,
  email_unverified: 403,
  not_found: 404,
  profile_missing: 409,
  dream_in_progress: 409,
  too_large: 413,
  time_ambiguous: 422,
  rate_limited: 429,
  dream_cooldown: 429,
  chapter_limit: 429,
  internal: 500,
  mail_failed: 502,
  ai_failed: 502,
  unavailable: 503,
  ai_timeout: 504,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export type ErrorDetails = Partial<TimeAmbiguity> & {
  /** The names of the fields at fault. */
  fields?: string[];
  retryAfterSeconds?: number;
  resetAt?: IsoInstant;
};

export type ErrorReply = {
  error: ErrorDetails & { code: ErrorCode; message: string };
  status?: 'failed';
};
