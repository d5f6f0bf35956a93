import { randomUUID } from 'node:crypto';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@sonaluna/domain';
import fc from 'fast-check';
import { afterAll, describe, expect, it } from 'vitest';

import { inTransaction } from '../../../server/src/db/query';
import { commitLease, releaseLease, takeLease } from '../../../server/src/quotas/leases';
import { QUOTAS, type Claim, type QuotaName } from '../../../server/src/quotas/limits';
import { findSealedReading, storeSealedReading } from '../../../server/src/quotas/sealedReadings';
import { countersOfSubjects } from '../../../server/src/quotas/uses';
import { withQuota } from '../../../server/src/quotas/withQuota';
import { after } from '../../../server/src/time';
import { startTestServer } from '../../support/server';

const server = await startTestServer();
const { parts, clock } = server;
afterAll(server.stop);

const claimsOn = (...quotas: QuotaName[]): Claim[] =>
  quotas.map((quota) => ({ quota, subject: randomUUID() }));

const succeed = async () => 'done';
const fail = () => Promise.reject(Object.assign(new Error(), { code: 'failed' }));

const outcomeOf = (claims: Claim[], work = succeed, store?: () => Promise<unknown>) =>
  withQuota(parts, claims, work, store).then(
    ({ result }) => result,
    ({ code }) => code,
  );

const commit = (lease) => inTransaction(parts.pool, (db) => commitLease(parts, db, lease));

describe('a quota', () => {
  it('allows exactly its limit in any window, and failures cost nothing', async () => {
    const steps = fc.array(fc.record({ hours: fc.nat(9), works: fc.boolean() }), {
      minLength: 15,
      maxLength: 25,
    });
    const followsTheRule = fc.asyncProperty(steps, async (tries) => {
      const claims = claimsOn('firstChapters');
      let ends: Date[] = [];
      for (const { hours, works } of tries) {
        clock.advance(hours * HOUR_MS);
        ends = ends.filter((end) => end > clock.now());
        const attempt = withQuota(parts, claims, works ? succeed : fail);
        if (ends.length === 3) {
          const details = { resetAt: ends[0].toISOString() };
          await expect(attempt).rejects.toMatchObject({ code: 'chapter_limit', details });
        } else if (works) {
          ends.push(after(clock.now(), DAY_MS));
          await expect(attempt).resolves.toEqual({ result: 'done', resetAt: ends.at(-1) });
        } else await expect(attempt).rejects.toMatchObject({ code: 'failed' });
      }
    });
    await fc.assert(followsTheRule, { seed: 7, numRuns: 10 });
  });

  it('tells work in progress from a quota used up, holding no connection meanwhile', async () => {
    const claims = claimsOn('dreams');
    expect(await outcomeOf(claims, () => outcomeOf(claims))).toBe('dream_in_progress');
    expect(await outcomeOf(claims)).toBe('dream_cooldown');
  });

  it('counts failed AI calls, and takes nothing when any claim is refused', async () => {
    const [dreams, aiCalls] = claimsOn('dreams', 'aiCalls');
    const [usedUp] = claimsOn('dreams');
    await outcomeOf([usedUp]);
    expect(await outcomeOf([usedUp, aiCalls])).toBe('dream_cooldown');

    for (let i = 0; i < QUOTAS.aiCalls.limit; i++) {
      expect(await outcomeOf([dreams, aiCalls], fail)).toBe('failed');
    }
    expect(await outcomeOf([dreams, aiCalls])).toBe('rate_limited');
    expect(await outcomeOf([dreams])).toBe('done');
  });

  it('is not spent when storing the result fails', async () => {
    const claims = claimsOn('dreams');
    expect(await outcomeOf(claims, succeed, fail)).toBe('failed');
    expect(await outcomeOf(claims)).toBe('done');
  });

  it("can be reset for one subject, through its counters' hashes", async () => {
    const [mine, theirs] = claimsOn('dreams', 'dreams');
    await Promise.all([outcomeOf([mine]), outcomeOf([theirs])]);
    const counters = countersOfSubjects(parts, [mine.subject]);
    await server.sql('DELETE FROM quota_uses WHERE counter = ANY ($1)', [counters]);

    expect([await outcomeOf([mine]), await outcomeOf([theirs])]).toEqual([
      'done',
      'dream_cooldown',
    ]);
  });
});

describe('a lease', () => {
  it('lapses after 60 s, and then cannot be committed', async () => {
    const claims = claimsOn('dreams');
    const lease = await takeLease(parts, claims);
    clock.advance(MINUTE_MS - 1);
    expect(await outcomeOf(claims)).toBe('dream_in_progress');
    clock.advance(1);

    await expect(commit(lease)).rejects.toMatchObject({ code: 'unavailable' });
    expect(await outcomeOf(claims)).toBe('done');
  });

  it('is safe from its last holder, even one whose clock is behind', async () => {
    const claims = claimsOn('dreams');
    const lapsed = await takeLease(parts, claims);
    clock.advance(MINUTE_MS);
    const current = await takeLease(parts, claims);
    clock.advance(-5000);

    await expect(commit(lapsed)).rejects.toMatchObject({ code: 'unavailable' });
    await releaseLease(parts, lapsed);
    expect(await commit(current)).toEqual(after(clock.now(), DAY_MS));
  });
});

describe('a sealed reading', () => {
  const [digest, sealed] = [Buffer.from('digest'), Buffer.from('sealed')];
  const readFor = (userId: string) =>
    withQuota(parts, claimsOn('dreams'), succeed, (db, _result, expiresAt) =>
      storeSealedReading(db, { userId, digest, sealed, expiresAt }),
    );

  it('is found by its owner and digest until the cooldown ends', async () => {
    const { user } = await server.signedIn();
    const { resetAt } = await readFor(user.id);

    expect(await findSealedReading(parts, user.id, digest)).toEqual({ sealed, expiresAt: resetAt });
    expect(await findSealedReading(parts, user.id, sealed)).toBeUndefined();
    expect(await findSealedReading(parts, randomUUID(), digest)).toBeUndefined();
    clock.set(resetAt);
    expect(await findSealedReading(parts, user.id, digest)).toBeUndefined();
  });

  it('is not kept for an account that was deleted meanwhile', async () => {
    const userId = randomUUID();
    await readFor(userId);
    expect(await findSealedReading(parts, userId, digest)).toBeUndefined();
  });
});
