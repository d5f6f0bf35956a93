import { randomUUID } from 'node:crypto';

import { CODE_LIFETIME_MS, DAY_MS, GUEST_RETENTION_DAYS } from '@sonaluna/domain';
import { afterAll, describe, expect, it } from 'vitest';

import { keepPurging, purgeExpired } from '../../../server/src/db/purge';
import { storeSealedReading } from '../../../server/src/quotas/sealedReadings';
import { after } from '../../../server/src/time';
import { freshEmail } from '../../support/clients';
import { startTestServer } from '../../support/server';

const server = await startTestServer();
afterAll(server.stop);

const tablesEmptiedAfter = async (ms: number) => {
  const before = await server.tablesWithRows();
  server.clock.advance(ms);
  await purgeExpired(server.parts);
  const left = await server.tablesWithRows();
  return before.filter((table) => !left.includes(table));
};

describe('purging', () => {
  it('removes each kind of row when its time is up, and never an account', async () => {
    const guest = await server.guest({ profile: true });
    const { user } = await server.signedIn();
    await guest.post('/auth/code', { email: freshEmail() }).expect(204);
    await server.sendWebhook({ userId: randomUUID() }).expect(204);
    await storeSealedReading(server.parts.pool, {
      userId: user.id,
      digest: Buffer.from('digest'),
      sealed: Buffer.from('sealed'),
      expiresAt: after(server.clock.now(), DAY_MS),
    });

    expect(await tablesEmptiedAfter(0)).toEqual([]);
    expect(await tablesEmptiedAfter(CODE_LIFETIME_MS)).toEqual(['sign_in_codes']);
    expect(await tablesEmptiedAfter(DAY_MS)).toEqual(['quota_uses', 'sealed_readings']);
    expect(await tablesEmptiedAfter(30 * DAY_MS)).toEqual(['subscriptions']);
    expect(await tablesEmptiedAfter(60 * DAY_MS)).toEqual(['guest_profiles', 'sessions']);
    expect(await server.tablesWithRows()).toEqual(['users']);
  });

  it("keeps a calling guest's profile, and an account's subscription", async () => {
    const guest = await server.guest({ profile: true });
    await server.premium();
    for (let visit = 0; visit < 3; visit++) {
      await tablesEmptiedAfter((GUEST_RETENTION_DAYS - 1) * DAY_MS);
      await guest.get('/week', { date: '2027-03-01' }).expect(200);
    }
    expect(await server.tablesWithRows()).toEqual(['guest_profiles', 'subscriptions', 'users']);
  });

  it('clears a backlog larger than one batch at start-up', async () => {
    await server.sql(
      `INSERT INTO quota_uses SELECT '', gen_random_uuid(), $1, $1 FROM generate_series(1, 12000)`,
      [server.clock.now()],
    );
    await keepPurging(server.parts)();
    expect(await server.tablesWithRows()).not.toContain('quota_uses');
  });
});
