import { ERROR_STATUS, type ErrorCode, type ErrorDetails, type ErrorReply } from '@sonaluna/domain';

import { secondsUntil } from '../time';

// For developers. The app shows its own translation of the code.
const MESSAGES: Record<ErrorCode, string> = {
  invalid_request: 'The request is not valid.',
  sign_in_required: 'Sign in first.',
  code_invalid: 'The code is wrong or has expired.',
  signature_invalid: 'The signature does not match the body.',
  premium_required: 'This needs Premium.',
  email_unverified: 'Verify the email address first.',
  not_found: 'There is no such route.',
  profile_missing: 'Post the birth profile to /chart first.',
  dream_in_progress: 'A dream is being read for this account.',
  too_large: 'The request is too large.',
  time_ambiguous: 'The clocks changed at that time. Choose a UTC offset.',
  rate_limited: 'Too many requests.',
  dream_cooldown: "The day's dream has been read.",
  chapter_limit: "The day's chapters have been written.",
  internal: 'The server failed.',
  mail_failed: 'The mail could not be sent.',
  ai_failed: 'The AI gave no usable answer.',
  unavailable: 'The service is unavailable. Try again shortly.',
  ai_timeout: 'The AI took too long.',
};

/** Throw it anywhere under a route, and the client gets it as the reply. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly details: ErrorDetails = {},
    options: ErrorOptions & { message?: string } = {},
  ) {
    super(options.message ?? MESSAGES[code], options);
  }

  get status(): number {
    return ERROR_STATUS[this.code];
  }

  get reply(): ErrorReply {
    const { code, message, details } = this;
    const error = { code, message, ...details };
    return code === 'ai_failed' || code === 'ai_timeout' ? { error, status: 'failed' } : { error };
  }
}

export const invalidRequest = (fields: string[], message: string): ApiError =>
  new ApiError('invalid_request', { fields }, { message });

/** The details that every 429 carries. */
export const retryAt = (resetAt: Date, now: Date): ErrorDetails => ({
  retryAfterSeconds: Math.max(1, secondsUntil(resetAt, now)),
  resetAt: resetAt.toISOString(),
});
