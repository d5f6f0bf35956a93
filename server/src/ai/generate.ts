import { setTimeout as pause } from 'node:timers/promises';

import type { Logger } from 'pino';
import { ValidationError } from 'yup';

import { ApiError } from '../http/errors';
import { findFaults, type Fault, type Prose, type Reader } from './checks';
import { AiRefusal, type AiClient, type AiRequest } from './client';
import { toMessages, type Prompt } from './prompt';
import { findJson } from './replyFormat';

type AiParts = { ai: AiClient; log: Logger; settings: { aiTimeoutMs: number } };

/** One piece of writing to ask for. */
export type Commission<T> = Omit<AiRequest, 'messages'> & {
  prompt: Prompt;
  reader: Reader;
  /** Throws yup's `ValidationError` when the JSON has another shape. */
  read: (json: unknown) => T;
  proseOf: (value: T) => Prose;
};

const TRIES = 2;
const PAUSE_AFTER_ERROR_MS = 500;

const WRONG_SHAPE: Fault = {
  kind: 'shape',
  correction: 'Keep it short, and reply with one complete JSON object of the shape described.',
};

/** What a reply holds, as far as it can be read, and what is wrong with it. */
export const review = <T>(
  { read, proseOf, reader }: Commission<T>,
  { text, cutOff }: Awaited<ReturnType<AiClient['complete']>>,
): { value?: T; faults: Fault[] } => {
  if (cutOff) return { faults: [WRONG_SHAPE] };
  try {
    const value = read(findJson(text));
    return { value, faults: findFaults(proseOf(value), reader) };
  } catch (error) {
    if (ValidationError.isError(error)) return { faults: [WRONG_SHAPE] };
    throw error;
  }
};

/** A reply that passes every check, within one deadline for both tries; or 502 or 504. */
export const generate = async <T>(
  { ai, log, settings }: AiParts,
  commission: Commission<T>,
): Promise<T> => {
  const { prompt, format, maxTokens } = commission;
  const deadline = AbortSignal.timeout(settings.aiTimeoutMs);
  let corrections: string[] = [];
  for (let attempt = 1; attempt <= TRIES && !deadline.aborted; attempt++) {
    const about = { format: format.name, attempt };
    const reply = await ai
      .complete({ messages: toMessages(prompt, corrections), format, maxTokens }, deadline)
      .catch((err: unknown) => {
        const cause = err instanceof AiRefusal ? { status: err.status } : { err };
        log.warn({ ...about, ...cause }, deadline.aborted ? 'AI call timed out' : 'AI call failed');
      });
    if (!reply) {
      if (attempt < TRIES && !deadline.aborted) await pause(PAUSE_AFTER_ERROR_MS);
      continue;
    }
    const { value, faults } = review(commission, reply);
    if (value && faults.length === 0) return value;
    log.warn({ ...about, faults: faults.map(({ kind }) => kind) }, 'AI reply refused');
    corrections = faults.map(({ correction }) => correction);
  }
  throw new ApiError(deadline.aborted ? 'ai_timeout' : 'ai_failed');
};
