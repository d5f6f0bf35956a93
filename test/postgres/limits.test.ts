import { randomUUID } from 'node:crypto';

import { CODE_MAX_TRIES, DAY_MS, SECOND_MS } from '@sonaluna/domain';
import { beforeAll, beforeEach, expect, it, vi } from 'vitest';

import { QUOTAS } from '../../server/src/quotas/limits';
import { after } from '../../server/src/time';
import { anotherCode, freshEmail, sampleDream } from '../support/clients';
import { describeWithPostgres } from '../support/postgres';
import { clusterSuite, tally, type ClusterServer } from './clusterSuite';

describeWithPostgres('limits, with many calls at once on two processes', () => {
  const { cluster, addServer, sql } = clusterSuite();
  const aiCall = vi.fn();
  let servers: ClusterServer[];

  beforeAll(async () => {
    servers = await Promise.all([addServer(), addServer()]);
    cluster().ai.beforeAnswer = aiCall;
  });
  beforeEach(async () => {
    aiCall.mockClear();
    await sql('DELETE FROM quota_uses');
  });

  const atOnce = (count: number, call: (server: ClusterServer, i: number) => PromiseLike<never>) =>
    tally(Array.from({ length: count }, (_, i) => call(servers[i % 2], i)));

  it('reads one dream for each person', async () => {
    const people = await Promise.all([1, 2, 3].map(() => servers[0].premium({ profile: true })));
    const counts = await atOnce(60, (server, i) =>
      server.as(people[i % 3]).post('/dreams', sampleDream()),
    );

    expect(counts[200]).toBe(3);
    expect((counts.dream_in_progress ?? 0) + (counts.dream_cooldown ?? 0)).toBe(57);
    expect(aiCall).toHaveBeenCalledTimes(3);
  });

  it.each([
    ['guest', QUOTAS.firstChapters.limit],
    ['premium', QUOTAS.premiumChapters.limit],
  ])('writes a %s caller %i chapters', async (kind, limit) => {
    const person = await servers[0][kind]({ profile: true });
    const counts = await atOnce(50, (server) =>
      server.as(person).post('/books/chapter', { index: 1 }),
    );

    expect(counts).toEqual({ 200: limit, chapter_limit: 50 - limit });
    expect(aiCall).toHaveBeenCalledTimes(limit);
  });

  it('stops endless new device ids, whatever X-Forwarded-For says', async () => {
    const { limit } = QUOTAS.firstChaptersByClient;
    const counts = await atOnce(limit + 10, async (server, i) => {
      const guest = await server.guest({ profile: true });
      return guest.post('/books/chapter', { index: 1 }).set('X-Forwarded-For', `192.0.2.${i}`);
    });
    expect(counts).toEqual({ 200: limit, chapter_limit: 10 });
  });

  it('mails an address its number of codes', async () => {
    const { limit } = QUOTAS.codes;
    const email = freshEmail();
    const counts = await atOnce(30, async (server) =>
      (await server.guest()).post('/auth/code', { email }),
    );

    expect(counts).toEqual({ 204: limit, rate_limited: 30 - limit });
    expect(cluster().inbox.list(email)).toHaveLength(limit);
  });

  it('gives a client its number of sign-in requests', async () => {
    const { limit } = QUOTAS.signInsByClient;
    const counts = await atOnce(limit + 20, async (server) =>
      (await server.guest()).post('/auth/verify', { email: freshEmail(), code: '000000' }),
    );
    expect(counts).toEqual({ code_invalid: limit, rate_limited: 20 });
  });

  it('takes a code once, and checks only five guesses at one', async () => {
    const guest = await servers[0].guest();
    const email = freshEmail();
    const mailCode = async () => {
      await guest.post('/auth/code', { email }).expect(204);
      return servers[0].codeFor(email);
    };
    const try20Times = (code: string) =>
      atOnce(20, (server) => server.as(guest).post('/auth/verify', { email, code }));

    expect(await try20Times(await mailCode())).toEqual({ 200: 1, code_invalid: 19 });

    const code = await mailCode();
    await try20Times(anotherCode(code));
    expect(await sql('SELECT max(tries) FROM sign_in_codes')).toEqual([{ max: CODE_MAX_TRIES }]);
    expect(await try20Times(code)).toEqual({ code_invalid: 20 });
  });

  it("leaves a subscription with its newest event's account", async () => {
    const people = await Promise.all([1, 2, 3].map(() => servers[0].signedIn()));
    const [subscriptionId, now] = [randomUUID(), new Date()];
    const event = (n: number) => ({
      subscriptionId,
      eventId: `event ${n}`,
      userId: people[n % 3].user.id,
      occurredAt: after(now, n * SECOND_MS),
      premiumUntil: after(now, (40 - n) * DAY_MS).toISOString(),
    });

    expect(await atOnce(93, (server, i) => server.sendWebhook(event((i * 7) % 31)))).toEqual({
      204: 93,
    });
    const replies = await Promise.all(people.map((person) => person.get('/me')));
    expect(replies.map(({ body }) => body.premiumUntil)).toEqual([
      event(30).premiumUntil,
      null,
      null,
    ]);
  });

  it('deletes accounts cleanly while their dreams and webhooks arrive', async () => {
    await sql('DELETE FROM users');
    const people = await Promise.all(
      Array.from({ length: 15 }, () => servers[0].premium({ profile: true })),
    );
    const replies = await Promise.all(
      people.flatMap((person) => [
        person.post('/dreams', sampleDream()),
        servers[0].sendWebhook({ userId: person.user.id, subscriptionId: person.email }),
        servers[1].as(person).delete('/me'),
        servers[1].sendWebhook({ userId: person.user.id, subscriptionId: person.email }),
      ]),
    );

    expect(replies.filter(({ status }) => status >= 500)).toEqual([]);
    const owners =
      'SELECT user_id FROM subscriptions WHERE user_id IS NOT NULL UNION SELECT user_id FROM sealed_readings UNION SELECT id FROM users';
    expect(await sql(owners)).toEqual([]);
  });
});
