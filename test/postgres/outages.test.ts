import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

import { expect, it, onTestFinished } from 'vitest';

import { listen } from '../../dev/listen';
import { QUOTAS } from '../../server/src/quotas/limits';
import { freshEmail, sampleDream, sampleProfile } from '../support/clients';
import { describeWithPostgres } from '../support/postgres';
import { clusterSuite, tally } from './clusterSuite';

/** A way to one of the cluster's services that drops every connection while `isDown`. */
const breakableLinkTo = async (serviceUrl: string) => {
  const { hostname, port } = new URL(serviceUrl);
  const relay = createServer((socket) => {
    if (link.isDown) socket.resetAndDestroy();
    else pipeline(socket, connect(Number(port), hostname), socket, () => undefined);
  });
  const link = { url: serviceUrl.replace(`:${port}`, `:${await listen(relay)}`), isDown: true };
  onTestFinished(() => void relay.close());
  return link;
};

describeWithPostgres('outages', () => {
  const { cluster, addServer, holdAi, letAMinutePass } = clusterSuite();

  it('answers 503 while PostgreSQL is down, and then recovers by itself', async () => {
    const servers = await Promise.all([addServer(), addServer()]);
    const person = await servers[0].premium({ profile: true });
    const callBoth = () =>
      servers.flatMap((server) => [
        server.as(person).get('/health'),
        server.as(person).get('/me'),
        server.as(person).post('/chart', sampleProfile()),
        server.as(person).post('/auth/code', { email: freshEmail() }),
        server.sendWebhook({ userId: person.user.id }),
      ]);
    const ai = holdAi();
    const dream = tally([person.post('/dreams', sampleDream())]);
    await ai.asked;

    const caughtMidway = tally([...callBoth(), ...callBoth(), ...callBoth()]);
    await cluster().postgres.down();
    ai.release();

    expect(['200', '204', 'unavailable']).toEqual(
      expect.arrayContaining(Object.keys(await caughtMidway)),
    );
    expect(await dream).toEqual({ unavailable: 1 });
    expect(await tally(callBoth())).toEqual({ unavailable: 10 });
    await person.get('/places', { q: 'London' }).expect(200);

    await cluster().postgres.up();
    expect(await tally(callBoth())).toEqual({ 200: 6, 204: 4 });
    await letAMinutePass();
    await person.post('/dreams', sampleDream()).expect(200);
  });

  it('answers mail_failed while SMTP is down, at no cost to the address', async () => {
    const link = await breakableLinkTo(cluster().env.SMTP_URL);
    const server = await addServer({ SMTP_URL: link.url });
    const [guest, email] = [await server.guest(), freshEmail()];
    for (let i = 0; i <= QUOTAS.codes.limit; i++) {
      const { body } = await guest.post('/auth/code', { email }).expect(502);
      expect(body.error.code).toBe('mail_failed');
    }

    link.isDown = false;
    expect((await server.signedIn({ email })).user.email).toBe(email);
  });

  it('answers ai_failed while the AI is down, at no cost to the quota', async () => {
    const link = await breakableLinkTo(cluster().env.AI_BASE_URL);
    const server = await addServer({ AI_BASE_URL: link.url });
    const person = await server.premium({ profile: true });
    const { body } = await person.post('/dreams', sampleDream()).expect(502);
    expect(body).toMatchObject({ error: { code: 'ai_failed' }, status: 'failed' });

    link.isDown = false;
    await person.post('/dreams', sampleDream()).expect(200);
  });
});
