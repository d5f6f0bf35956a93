import { randomInt, randomUUID } from 'node:crypto';

import {
  CHAPTER_THEMES,
  DAY_MS,
  DREAM_COOLDOWN_MS,
  SECOND_MS,
  type BirthProfile,
  type Chapter,
  type DreamPreviewReply,
  type DreamPreviewRequest,
  type DreamReply,
  type Place,
  type Plan,
  type User,
} from '@sonaluna/domain';

import { SAMPLE_PROFILE } from '../../dev/sampleProfile';
import { calendarEvents } from '../../server/src/calendar/events';
import { castMomentChart } from '../../server/src/calendar/momentChart';
import { birthTimeAmbiguity } from '../../server/src/charts/birthTime';
import { castNatalChart } from '../../server/src/charts/natalChart';
import { ApiError } from '../../server/src/http/errors';
import { weekFrom } from '../../server/src/week/dayCards';

const PLACES: Place[] = [
  ['London', 'England', 'United Kingdom', 51.5085, -0.1257, 'Europe/London'],
  ['New York City', 'New York', 'United States', 40.7143, -74.006, 'America/New_York'],
  ['Portland', 'Oregon', 'United States', 45.5235, -122.6762, 'America/Los_Angeles'],
  ['Portland', 'Maine', 'United States', 43.6574, -70.2589, 'America/New_York'],
].map(
  ([name, region, country, lat, lon, tz]) => ({ name, region, country, lat, lon, tz }) as Place,
);

const PLANS: Plan[] = [
  { id: 'premium.month', period: 'month', price: 6.99, currency: 'USD' },
  { id: 'premium.year', period: 'year', price: 39.99, currency: 'USD' },
];

export const CANNED_READING = {
  centralImage: 'A lantern on the stairs',
  meanings: ['The lantern may stand for what steadies you.', 'The stairs may mark a slow change.'],
  linkedBodies: ['sun', 'moon'],
  questions: ['What does the light show?', 'Where would the stairs lead?'],
} satisfies Partial<DreamReply>;

const fromNow = (ms: number) => new Date(Date.now() + ms).toISOString();

/** What the canned server knows. A test may change any of it. */
export const cannedState = () => ({
  profile: SAMPLE_PROFILE,
  /** The last code "mailed". */
  code: '',
  user: {
    id: randomUUID(),
    email: 'ana@example.com',
    emailVerified: true,
    premiumUntil: null,
    isPremium: false,
    lastDreamAt: null,
    nextDreamInSeconds: 0,
    chapter1Count: 0,
    deviceId: randomUUID(),
  } as User,
});

export const premiumForAMonth = () => ({ isPremium: true, premiumUntil: fromNow(30 * DAY_MS) });

/** Hides email addresses and the chosen words, and no names. */
const preview = ({ text, hide = [] }: DreamPreviewRequest) => {
  const reply = { hidden: [], words: [], needsSupport: false } as unknown as DreamPreviewReply;
  reply.text = text.replace(/[\w.]+@[\w.]+\w|\p{L}+/gu, (word, start: number) => {
    const end = start + word.length;
    const kind = word.includes('@') ? 'email' : hide.includes(word) && 'chosen';
    if (kind) reply.hidden.push({ start, end, kind, placeholder: `[${kind}]` });
    else reply.words.push([start, end]);
    return kind ? `[${kind}]` : word;
  });
  return reply;
};

const reading = (): DreamReply => ({
  ...CANNED_READING,
  id: randomUUID(),
  createdAt: fromNow(0),
  status: 'done',
  needsSupport: false,
  nextAt: fromNow(DREAM_COOLDOWN_MS),
  nextInSeconds: DREAM_COOLDOWN_MS / SECOND_MS,
});

const chapter = ({ index }: { index: number }): Chapter => ({
  index,
  theme: CHAPTER_THEMES[index - 1],
  title: `Canned title ${index}`,
  body: `The canned text of chapter ${index}.`,
});

/** Each route's answer to its body or query. The sky is real; access is never checked. */
export const cannedRoutes = (state: ReturnType<typeof cannedState>) => ({
  'GET /health': () => ({ status: 'ok' }),
  'GET /places': ({ q }) =>
    PLACES.filter(({ name }) => name.toLowerCase().startsWith(q.toLowerCase())),
  'POST /chart': (profile: BirthProfile) => {
    const ambiguity = birthTimeAmbiguity(profile);
    if (ambiguity) throw new ApiError('time_ambiguous', ambiguity);
    state.profile = profile;
    return castNatalChart(profile, new Date());
  },
  'GET /week': ({ date, locale }) => weekFrom(state.profile, date, locale),
  'GET /calendar': (query) => calendarEvents(state.profile, query),
  'GET /calendar/chart': ({ utc }) => castMomentChart(state.profile, utc),
  'POST /dreams/preview': preview,
  'POST /dreams': () => {
    const reply = reading();
    Object.assign(state.user, {
      lastDreamAt: reply.createdAt,
      nextDreamInSeconds: reply.nextInSeconds,
    });
    return reply;
  },
  'POST /books/chapter': chapter,
  'POST /auth/code': () => void (state.code = String(randomInt(100_000, 1_000_000))),
  'POST /auth/verify': ({ email, code }) => {
    if (code !== state.code) throw new ApiError('code_invalid');
    return { token: randomUUID(), user: Object.assign(state.user, { email, emailVerified: true }) };
  },
  'POST /auth/sign-out': () => undefined,
  'GET /me': () => state.user,
  'DELETE /me': () => undefined,
  'GET /billing/plans': () => PLANS,
  'POST /billing/webhook': () => void Object.assign(state.user, premiumForAMonth()),
});
