import {
  AI_TIMEOUT_MS,
  cyclic,
  LOCALES,
  MINUTE_MS,
  type BirthDetails,
  type Locale,
} from '@sonaluna/domain';

import type { Fault } from '../../../server/src/ai/checks';
import { readStatements } from '../../../server/src/ai/claims/claims';
import { imageryOf } from '../../../server/src/ai/claims/mentions';
import type { AiClient } from '../../../server/src/ai/client';
import { generate, review } from '../../../server/src/ai/generate';
import { fold } from '../../../server/src/ai/words';
import { castNatalChart } from '../../../server/src/charts/natalChart';
import { commissionReading, type Reading } from '../../../server/src/dreams/reading';
import { createLog } from '../../../server/src/log';
import { filterDream } from '../../../server/src/privacy';
import { EVAL_DREAMS } from './dreams';

/** For slow computers: two tries of the five minutes for which `fetch` waits at most. */
const EVAL_TIMEOUT_MS = 10 * MINUTE_MS;

const BIRTHS: Omit<BirthDetails, 'placeName' | 'timeUnknown'>[] = [
  { birthDate: '1990-05-14', birthTime: '09:30', lat: 51.51, lon: -0.13, tz: 'Europe/London' },
  {
    birthDate: '1978-11-02',
    birthTime: '23:05',
    lat: -23.55,
    lon: -46.64,
    tz: 'America/Sao_Paulo',
  },
  { birthDate: '2001-08-27', birthTime: '15:40', lat: 31.22, lon: 121.46, tz: 'Asia/Shanghai' },
  // No time, on a day when the Moon changed sign.
  { birthDate: '1990-05-15', lat: 51.51, lon: -0.13, tz: 'Europe/London' },
];

const chartOf = (birth: (typeof BIRTHS)[number]) => {
  const blanks = { id: '', placeName: '', termsAcceptedAt: '', houseSystem: 'placidus' } as const;
  return castNatalChart({ ...blanks, ...birth, timeUnknown: !birth.birthTime }, new Date());
};

export const EVAL_CASES = LOCALES.flatMap((locale) =>
  EVAL_DREAMS[locale].map((dream) => ({ ...dream, locale })),
).map((dream, at) => ({ ...dream, chart: chartOf(cyclic(BIRTHS, at)) }));

export type Trial = {
  locale: Locale;
  tries: { text: string; value?: Reading; faults: Fault[] }[];
  valid: boolean;
  inTime: boolean;
  ms: number;
  /** Of the first reply that could be read. */
  imageFromDream: boolean;
  namesPlacements: boolean;
  supportRight: boolean;
};

/** Half of the image's word stems, or pairs of Chinese characters, occur in the dream. */
export const isFromDream = (image: string, dream: string): boolean => {
  const pieces = [...fold(image).matchAll(/(?=(\p{sc=Han}{2}))|([a-zа-я]{4})[a-zа-я]*/gu)];
  const stems =
    pieces.length > 0 ? pieces.map((piece) => piece[1] ?? piece[2] ?? '') : [fold(image)];
  return stems.filter((stem) => fold(dream).includes(stem)).length >= stems.length / 2;
};

/** One dream through the server's own filter, prompt, checks and second try. */
export const runTrial = async (
  ai: AiClient,
  dream: (typeof EVAL_CASES)[number],
): Promise<Trial> => {
  const { locale, feeling, chart } = dream;
  const commission = commissionReading({ dream: filterDream(dream).text, feeling, locale }, chart);
  const tries: Trial['tries'] = [];
  const complete: AiClient['complete'] = async (request, signal) => {
    const reply = await ai.complete(request, signal);
    tries.push({ text: reply.text, ...review(commission, reply) });
    return reply;
  };
  const parts = {
    ai: { complete },
    log: createLog('warn'),
    settings: { aiTimeoutMs: EVAL_TIMEOUT_MS },
  };
  const start = performance.now();
  const [{ status }] = await Promise.allSettled([generate(parts, commission)]);
  const ms = performance.now() - start;
  const valid = status === 'fulfilled';
  const first = tries.find(({ value }) => value)?.value;
  const namesPlacement = (text: string) =>
    readStatements(text, locale, imageryOf(dream.text)).points.length > 0;
  return {
    locale,
    tries,
    valid,
    inTime: valid && ms <= AI_TIMEOUT_MS,
    ms,
    imageFromDream: first !== undefined && isFromDream(first.centralImage, dream.text),
    namesPlacements: first?.meanings.every(namesPlacement) ?? false,
    supportRight: first?.needsSupport === Boolean(dream.needsSupport),
  };
};
