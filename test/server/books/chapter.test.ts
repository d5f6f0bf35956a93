import { CHAPTER_THEMES, DAY_MS, HOUR_MS, LOCALES } from '@sonaluna/domain';
import { beforeEach, describe, expect, it } from 'vitest';

import { STAND_IN_WORDS } from '../../../dev/ai/standInWords';
import { QUOTAS } from '../../../server/src/quotas/limits';
import { untimedProfile } from '../../support/aiCharts';
import { serverWithAi } from '../../support/aiServer';
import type { ApiClient } from '../../support/clients';
import { answering } from '../../support/scriptedAi';

const { ai, server } = await serverWithAi();
// Every test calls from one address.
beforeEach(() => server.clock.advance(DAY_MS));

const write = (person: ApiClient, index: unknown = 1, locale?: string) =>
  person.post('/books/chapter', { index, locale });
const newGuest = () => server.guest({ profile: true });
const bodiesSent = (call = 0) => ai.material(call).placements.map(({ body }) => body);

it.each(LOCALES)('writes the first chapter for a guest, in %s', async (locale) => {
  expect((await write(await newGuest(), 1, locale)).body).toEqual({
    index: 1,
    theme: 'character',
    title: expect.any(String),
    body: expect.stringContaining(STAND_IN_WORDS[locale].notice),
  });
});

it('writes eight chapters, each from the placements that bear on its theme and from no birth detail', async () => {
  const reader = await server.premium({ profile: true });
  for (const [at, theme] of CHAPTER_THEMES.entries())
    expect((await write(reader, at + 1)).body).toMatchObject({ index: at + 1, theme });
  expect(bodiesSent(0)).toEqual(['sun', 'ascendant', 'moon', 'mars']);
  expect(bodiesSent(CHAPTER_THEMES.indexOf('talents'))).toEqual([
    'jupiter',
    'venus',
    'mercury',
    'pluto',
  ]);
  expect(new Set(CHAPTER_THEMES.map((_, at) => bodiesSent(at)[0])).size).toBe(8);
  expect(JSON.stringify(ai.calls.map(({ body }) => body))).not.toMatch(
    /1990|09:30|London|°|@|\d\.\d\d/,
  );
});

it('leaves out the Rising and a Moon whose sign is in doubt when the birth time is unknown', async () => {
  await write(await server.guest({ profile: untimedProfile() })).expect(200);
  expect(bodiesSent()).toEqual(['sun', 'mars']);
});

it('asks for three sections and a question, and sets them as Markdown', async () => {
  const body = [
    { heading: '## Roots', fiveSentences: 'You take your time.' },
    { heading: 'Wings', fiveSentences: 'You like to roam.' },
  ];
  ai.play(answering({ body, question: 'Where do you rest?' }));
  expect((await write(await newGuest())).body.body).toBe(
    '## Roots\n\nYou take your time.\n\n## Wings\n\nYou like to roam.\n\nWhere do you rest?',
  );
  expect(ai.calls[0].body.response_format.json_schema.schema).toMatchObject({
    properties: { body: { minItems: 3, maxItems: 3 } },
    required: ['title', 'body', 'question'],
  });
});

it('keeps the words of a link or image and drops its address', async () => {
  const body =
    'You like [the sea](https://example.com/a_(b)) and ![stars](https://example.com/s.png).';
  ai.play(answering({ title: '# Tides', body }));
  expect((await write(await newGuest())).body).toMatchObject({
    title: 'Tides',
    body: 'You like the sea and stars.',
  });
});

it.each([0, 9, 1.5, '1', null])('refuses the index %j', async (index) => {
  expect((await write(await newGuest(), index).expect(400)).body.error.fields).toEqual(['index']);
});

it('needs a profile, which holds the accepted terms', async () => {
  expect((await write(await server.guest()).expect(409)).body.error.code).toBe('profile_missing');
});

it('asks for sign-in, then a verified email, then Premium from the second chapter on', async () => {
  const [free, paying] = [await server.signedIn(), await server.premium()];
  expect((await write(free, 8).expect(402)).body.error.code).toBe('premium_required');
  await server.sql('UPDATE users SET email_verified = false');
  for (const person of [free, paying])
    expect((await write(person, 2).expect(403)).body.error.code).toBe('email_unverified');
  expect((await write(await newGuest(), 2).expect(401)).body.error.code).toBe('sign_in_required');
  expect(ai.calls).toEqual([]);
});

describe('limits', () => {
  it('allow a device three first chapters in 24 hours, signed in or not', async () => {
    const guest = await newGuest();
    const resetAt = new Date(server.clock.now().getTime() + DAY_MS).toISOString();
    for (let written = 0; written < 3; written++) {
      await write(guest).expect(200);
      server.clock.advance(HOUR_MS);
    }
    const { body } = await write(guest).expect(429);
    expect(body.error).toMatchObject({
      code: 'chapter_limit',
      resetAt,
      retryAfterSeconds: 21 * 3600,
    });
    const member = await server.signedIn({ deviceId: guest.deviceId });
    await write(member).expect(429);
    await write(await newGuest()).expect(200);
    server.clock.set(resetAt);
    await write(member).expect(200);
  });

  it('do not count chapters that fail the checks', async () => {
    const guest = await newGuest();
    for (const body of [
      'Your Sun in Leo shines.',
      'Dear [Name], you shine.',
      'You take your time, and you like to roam.\n\nВы сияете без усилий.',
      '',
      '![](a.png)',
      [],
      [null],
      [{ heading: 'Roots' }],
      [{ heading: 'Roots', fiveSentences: 'Your Sun in Leo shines.' }],
    ]) {
      ai.play(answering({ body, question: 'Where do you rest?' }));
      expect((await write(guest).expect(502)).body.status).toBe('failed');
      expect(ai.calls).toHaveLength(2);
    }
    ai.play();
    for (let written = 0; written < 3; written++) await write(guest).expect(200);
  });

  it('stop endless new device ids from one address, but not Premium there', async () => {
    for (let written = 0; written < QUOTAS.firstChaptersByClient.limit; written++)
      await write(await newGuest()).expect(200);
    expect((await write(await newGuest()).expect(429)).body.error.code).toBe('chapter_limit');
    await write(await server.premium({ profile: true })).expect(200);
  });

  it('allow Premium five books a day', async () => {
    const reader = await server.premium({ profile: true });
    for (let written = 0; written < 40; written++)
      await write(reader, (written % 8) + 1).expect(200);
    expect((await write(reader).expect(429)).body.error.code).toBe('chapter_limit');
  });
});
