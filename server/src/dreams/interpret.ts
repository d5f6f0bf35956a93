import { randomUUID } from 'node:crypto';

import {
  tidyText,
  type BirthProfile,
  type DreamInterpretation,
  type DreamRequest,
  type HiddenKind,
  type HiddenSpan,
} from '@sonaluna/domain';

import type { Caller } from '../accounts/caller';
import { requireProfile } from '../accounts/profiles';
import { generate } from '../ai/generate';
import { castNatalChart } from '../charts/natalChart';
import { ApiError } from '../http/errors';
import type { ServerParts } from '../parts';
import { filterDream } from '../privacy';
import { dreamClaims } from '../quotas/claims';
import { withQuota } from '../quotas/withQuota';
import { commissionReading } from './reading';
import type { Locker } from './seal';
import { speaksOfSelfHarm } from './support';

const countByKind = (hidden: HiddenSpan[]) => {
  const counts: Partial<Record<HiddenKind, number>> = {};
  for (const { kind } of hidden) counts[kind] = (counts[kind] ?? 0) + 1;
  return counts;
};

const interpret = async (
  parts: ServerParts,
  request: DreamRequest,
  profile: BirthProfile,
): Promise<DreamInterpretation> => {
  const { text, hidden } = filterDream(request);
  parts.log.info({ removed: countByKind(hidden) }, 'dream filtered');
  parts.log.debug({ text }, 'dream as the AI sees it');
  const toRead = { dream: tidyText(text), feeling: request.feeling, locale: request.locale };
  const chart = castNatalChart(profile, parts.clock());
  const reading = await generate(parts, commissionReading(toRead, chart));
  return {
    id: randomUUID(),
    createdAt: parts.clock().toISOString(),
    ...reading,
    needsSupport: reading.needsSupport || speaksOfSelfHarm(request.text),
    status: 'done',
  };
};

/** Spends the day's dream. The work goes on if the phone drops off, and ends up in the locker. */
export const interpretDaysDream = async (
  parts: ServerParts,
  caller: Caller,
  request: DreamRequest,
  locker?: Locker,
) => {
  const profile = await requireProfile(parts, caller);
  const work = () => interpret(parts, request, profile);
  try {
    return await withQuota(parts, dreamClaims(caller), work, locker?.put);
  } catch (error) {
    // An earlier copy of this request may have finished since the locker was last tried.
    const isCooldown = error instanceof ApiError && error.code === 'dream_cooldown';
    const kept = isCooldown && (await locker?.open());
    if (!kept) throw error;
    return kept;
  }
};
