import { randomUUID } from 'node:crypto';

import { DAY_MS, MINUTE_MS } from '@sonaluna/domain';
import fc from 'fast-check';
import { afterAll, describe, expect, it } from 'vitest';

import { SIGNATURE_HEADER, signWebhook } from '../../../server/src/billing/signature';
import { after } from '../../../server/src/time';
import { apiClient, type ApiClient } from '../../support/clients';
import { startTestServer } from '../../support/server';

const server = await startTestServer();
const outsider = apiClient(server.url, { deviceId: '' });
afterAll(server.stop);

const fromNow = (ms: number) => after(server.clock.now(), ms).toISOString();
const me = async (client: ApiClient) => (await client.get('/me').expect(200)).body;
const send = (event: object) => server.sendWebhook(event).expect(204);

describe('plans', () => {
  it('are listed for anyone', async () => {
    const { body } = await outsider.get('/billing/plans', { locale: 'es' }).expect(200);
    expect(body).toEqual(server.parts.settings.plans);
    expect(body.map(({ period }) => period)).toEqual(['month', 'year']);
  });
});

describe('the signature', () => {
  it('is HMAC-SHA-256, as in test case 2 of RFC 4231', () => {
    expect(signWebhook('Jefe', 'what do ya want for nothing?')).toBe(
      'sha256=5bdcc146bf60754e6a042426089575c75a003f089d2739839dec58b964ec3843',
    );
  });

  it('must cover the very bytes that were sent', async () => {
    const person = await server.signedIn();
    const secret = server.parts.settings.billingWebhookSecret;
    const event = {
      eventId: 'événement',
      subscriptionId: randomUUID(),
      userId: person.user.id,
      occurredAt: fromNow(0),
      premiumUntil: fromNow(DAY_MS),
    };
    const body = JSON.stringify(event, null, 2);
    const post = (signature: string) =>
      outsider.post('/billing/webhook', body).set(SIGNATURE_HEADER, signature);

    await outsider.post('/billing/webhook', body).expect(401);
    await post('sha256=é').expect(401);
    await post(signWebhook('another secret', body)).expect(401);
    await post(signWebhook(secret, JSON.stringify(event))).expect(401);
    expect((await me(person)).isPremium).toBe(false);

    await post(signWebhook(secret, body)).expect(204);
    expect((await me(person)).isPremium).toBe(true);
  });
});

describe('a subscription', () => {
  it('gives Premium until it runs out', async () => {
    const person = await server.signedIn();
    const premiumUntil = fromNow(DAY_MS);
    await send({ userId: person.user.id.toUpperCase(), premiumUntil });
    expect(await me(person)).toMatchObject({ isPremium: true, premiumUntil });

    server.clock.set(premiumUntil);
    expect(await me(person)).toMatchObject({ isPremium: false, premiumUntil });
    await person.get('/calendar', { from: '2027-03-01', to: '2027-03-31' }).expect(402);
  });

  it("ends on a refund, and leaves the account's other one alone", async () => {
    const person = await server.signedIn();
    const yearly = { userId: person.user.id, subscriptionId: randomUUID() };
    await send({ userId: person.user.id, premiumUntil: fromNow(DAY_MS) });
    await send({ ...yearly, premiumUntil: fromNow(365 * DAY_MS) });
    await send({ ...yearly, premiumUntil: null, occurredAt: fromNow(1) });
    expect((await me(person)).premiumUntil).toBe(fromNow(DAY_MS));
  });

  it('can be restored after its account was deleted', async () => {
    const subscriptionId = randomUUID();
    const before = await server.signedIn();
    await send({ subscriptionId, userId: before.user.id });
    await before.delete('/me').expect(204);
    await send({ subscriptionId, userId: before.user.id, occurredAt: fromNow(1) });
    expect(await server.dumpDatabase()).not.toMatch(
      new RegExp(`${before.user.id}|${subscriptionId}`),
    );

    const person = await server.signedIn({ email: before.email });
    await send({ subscriptionId, userId: person.user.id, occurredAt: fromNow(2) });
    expect((await me(person)).isPremium).toBe(true);
  });

  it('ends as its newest event says, in any order and with any repeats', async () => {
    const people = [await server.signedIn(), await server.signedIn()];
    const event = fc.record({
      userId: fc.constantFrom(...people.map(({ user }) => user.id), randomUUID(), 'no one'),
      occurredAt: fc.nat(3).map((minutes) => fromNow(minutes * MINUTE_MS)),
      premiumUntil: fc.option(fc.nat(400).map((days) => fromNow(days * DAY_MS))),
    });
    const deliveries = fc
      .array(event, { minLength: 1, maxLength: 5 })
      .map((events) =>
        events.map((each, i) => ({ ...each, eventId: `e${i}`, subscriptionId: 's' })),
      )
      .chain((events) => fc.shuffledSubarray([...events, ...events], { minLength: events.length }));
    const order = ({ occurredAt, eventId }) => occurredAt + eventId;

    const newestWins = fc.asyncProperty(deliveries, async (events) => {
      await server.sql('DELETE FROM subscriptions');
      for (const each of events) await send(each);
      const newest = events.reduce((a, b) => (order(a) > order(b) ? a : b));
      for (const person of people) {
        const expected = person.user.id === newest.userId ? newest.premiumUntil : null;
        expect((await me(person)).premiumUntil).toBe(expected);
      }
    });
    await fc.assert(newestWins, { seed: 11, numRuns: 40 });
  });

  it('is not changed by a signed event that is incomplete', async () => {
    const event = { userId: 5, occurredAt: 'yesterday', premiumUntil: undefined };
    const { body } = await server.sendWebhook(event).expect(400);
    expect(body.error.fields.toSorted()).toEqual(['occurredAt', 'premiumUntil', 'userId']);
  });
});
