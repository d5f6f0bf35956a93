import { DAY_MS, HOUR_MS } from '@sonaluna/domain';
import { describe, expect, it, vi } from 'vitest';

import { serverWithAi } from '../../support/aiServer';
import { sampleDream } from '../../support/clients';
import { held } from '../../support/scriptedAi';

const { ai, server } = await serverWithAi();

const newDreamer = () => server.premium({ profile: true });
const aiIsCalled = () => vi.waitFor(() => expect(ai.calls).toHaveLength(1), 20_000);

describe.each(['/dreams', '/dreams/preview'])('%s', (path) => {
  it('gives guests and free users 402', async () => {
    for (const person of [await server.guest(), await server.signedIn({ profile: true })]) {
      const { body } = await person.post(path, sampleDream()).expect(402);
      expect(body.error.code).toBe('premium_required');
    }
    expect(ai.calls).toEqual([]);
  });

  it.each([
    ['19 characters inside spaces', `  ${'a'.repeat(19)}  `, 400],
    ['20 characters', 'a'.repeat(20), 200],
    ['4,000 emoji', '🌙'.repeat(4000), 200],
    ['4,001 characters', 'a'.repeat(4001), 400],
  ])('given %s', async (_, text, status) => {
    await (await newDreamer()).post(path, { ...sampleDream(), text }).expect(status);
  });
});

it.each([{ feeling: 'rage' }, { locale: 'de' }, { requestId: '1' }, { hide: 'key' }])(
  'names the field in %j',
  async (change) => {
    const { body } = await (await newDreamer()).post('/dreams', { ...sampleDream(), ...change });
    expect(body.error).toMatchObject({ code: 'invalid_request', fields: Object.keys(change) });
  },
);

it('asks for the profile when it has none', async () => {
  const { body } = await (await server.premium()).post('/dreams', sampleDream()).expect(409);
  expect(body.error.code).toBe('profile_missing');
});

it('reads one dream in 24 hours, with or without a request id', async () => {
  const dreamer = await newDreamer();
  const dream = { ...sampleDream(), requestId: undefined };
  const first = await dreamer.post('/dreams', dream).expect(200);
  server.clock.advance(DAY_MS - HOUR_MS);
  const { body } = await dreamer.post('/dreams', dream).expect(429).expect('Retry-After', '3600');
  expect(body.error).toMatchObject({
    code: 'dream_cooldown',
    retryAfterSeconds: 3600,
    resetAt: first.body.nextAt,
  });
  server.clock.advance(HOUR_MS);
  await dreamer.post('/dreams', sampleDream()).expect(200);
  expect(ai.calls).toHaveLength(2);
});

describe('a repeated request id', () => {
  it('gets the same reading with no AI call, until the cooldown ends', async () => {
    const [dreamer, dream] = [await newDreamer(), sampleDream()];
    const { body } = await dreamer.post('/dreams', dream).expect(200);
    server.clock.advance(DAY_MS - HOUR_MS);
    const repeat = await dreamer.post('/dreams', {
      ...dream,
      requestId: dream.requestId.toUpperCase(),
    });
    expect(repeat.body).toEqual({ ...body, nextInSeconds: 3600 });
    expect(ai.calls).toHaveLength(1);
    server.clock.advance(HOUR_MS);
    expect((await dreamer.post('/dreams', dream).expect(200)).body.id).not.toBe(body.id);
  });

  it('gets it after Premium has lapsed', async () => {
    const [dreamer, dream] = [await server.signedIn({ profile: true }), sampleDream()];
    const premiumUntil = new Date(server.clock.now().getTime() + HOUR_MS);
    await server.sendWebhook({ userId: dreamer.user.id, premiumUntil });
    const { body } = await dreamer.post('/dreams', dream).expect(200);
    server.clock.advance(2 * HOUR_MS);
    expect((await dreamer.post('/dreams', dream)).body.id).toBe(body.id);
    await dreamer.post('/dreams', sampleDream()).expect(402);
  });

  it('opens nothing for another account', async () => {
    const dream = sampleDream();
    await (await newDreamer()).post('/dreams', dream).expect(200);
    await (await server.signedIn({ profile: true })).post('/dreams', dream).expect(402);
  });

  it('collects the reading that was finished after the phone dropped off', async () => {
    const [dreamer, dream, slow] = [await newDreamer(), sampleDream(), held()];
    ai.play(slow.step);
    const dropped = dreamer.post('/dreams', dream);
    dropped.end(() => undefined);
    await aiIsCalled();
    dropped.abort();

    const { body } = await dreamer.post('/dreams', dream).expect(409);
    expect(body.error).toMatchObject({
      code: 'dream_in_progress',
      retryAfterSeconds: expect.any(Number),
    });
    slow.release();
    await vi.waitFor(() => dreamer.post('/dreams', dream).expect(200), 20_000);
    expect(ai.calls).toHaveLength(1);
  });
});
