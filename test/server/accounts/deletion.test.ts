import { randomUUID } from 'node:crypto';

import { DAY_MS, FREE_FIRST_CHAPTERS } from '@sonaluna/domain';
import { afterAll, describe, expect, it } from 'vitest';

import { purgeExpired } from '../../../server/src/db/purge';
import { sampleDream, sampleProfile } from '../../support/clients';
import { startTestServer } from '../../support/server';
import { startStandInAi } from '../../../dev/ai/standIn';

const ai = await startStandInAi();
const server = await startTestServer({ env: { AI_BASE_URL: ai.baseUrl, AI_MODEL: ai.model } });
afterAll(() => Promise.all([server.stop(), ai.stop()]));

describe('DELETE /me', () => {
  it('leaves only anonymous counters, and those for a day', async () => {
    const before = await server.dumpDatabase();
    const profile = sampleProfile();
    const phone = await server.premium({ profile });
    const tablet = await server.signedIn({ email: phone.email });
    await phone.post('/dreams', sampleDream()).expect(200);
    await phone.post('/auth/code', { email: phone.email }).expect(204);
    await server.guest({ deviceId: phone.deviceId, profile });

    await phone.delete('/me').expect(204);

    await phone.get('/me').expect(401);
    await tablet.get('/me').expect(401);
    const left = await server.dumpDatabase();
    const traces = [phone.email, phone.user.id, phone.deviceId, profile.birthDate, '127.0.0.1'];
    expect(traces.filter((trace) => left.includes(trace))).toEqual([]);
    expect(await server.tablesWithRows()).toEqual(['quota_uses']);

    server.clock.advance(DAY_MS);
    await purgeExpired(server.parts);
    expect(await server.dumpDatabase()).toBe(before);
  });

  it("removes a guest's profile and no one else's", async () => {
    const [mine, theirs] = [sampleProfile(), sampleProfile()];
    const guest = await server.guest({ profile: mine });
    await server.guest({ profile: theirs });

    await guest.delete('/me').expect(204);
    await guest.delete('/me').expect(204);

    const left = await server.dumpDatabase();
    expect(left).not.toContain(mine.id);
    expect(left).toContain(theirs.id);
  });

  it('gives no second dream to someone who signs up again', async () => {
    const first = await server.premium({ profile: true });
    await first.post('/dreams', sampleDream()).expect(200);
    await first.delete('/me').expect(204);

    const second = await server.premium({ profile: true, email: first.email });
    expect(second.user.id).not.toBe(first.user.id);
    expect(second.user).toMatchObject({
      lastDreamAt: server.clock.now().toISOString(),
      nextDreamInSeconds: 86_400,
    });
    const { body } = await second.post('/dreams', sampleDream()).expect(429);
    expect(body.error.code).toBe('dream_cooldown');
  });

  it('gives a device no more first chapters', async () => {
    const deviceId = randomUUID();
    const guest = await server.guest({ deviceId, profile: true });
    for (let i = 0; i < FREE_FIRST_CHAPTERS; i++) {
      await guest.post('/books/chapter', { index: 1 }).expect(200);
    }
    await guest.delete('/me').expect(204);

    const person = await server.signedIn({ deviceId, profile: true });
    expect(person.user.chapter1Count).toBe(FREE_FIRST_CHAPTERS);
    await person.post('/books/chapter', { index: 1 }).expect(429);
  });
});
