import request from 'supertest';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { deskPage } from '../../../dev/desk/page';
import { startChildStack, type ChildStack } from '../../../dev/stack/child';
import { apiClient, sampleDream, sampleProfile } from '../../support/clients';
import { signInOnStack } from '../../support/stackAccount';

let stack: ChildStack;
const desk = () => request(stack.desk.url);
const setState = (state: object | string) => desk().post('/accounts/state').send(state);

beforeAll(async () => void (stack = await startChildStack()));
afterAll(() => stack.stop());

describe('GET /mail', () => {
  it("lists one person's mail, newest first, however the address is typed", async () => {
    const phone = apiClient(stack.url);
    await phone.post('/auth/code', { email: 'ana+moon@example.com' });
    await phone.post('/auth/code', { email: 'bo@example.com' });
    await phone.post('/auth/code', { email: 'ana+moon@example.com', locale: 'ru' });

    const letter = { to: 'ana+moon@example.com', text: expect.stringMatching(/\b\d{6}\b/) };
    expect((await desk().get('/mail?to=Ana+Moon@Example.com').expect(200)).body).toEqual([
      { ...letter, subject: expect.stringMatching(/код/i) },
      { ...letter, subject: expect.stringMatching(/code/i) },
    ]);
  });
});

describe('POST /accounts/state', () => {
  it('sets Premium and verification, each without touching the other', async () => {
    const { email, me } = await signInOnStack(stack);
    await setState({ email: ` ${email.toUpperCase()} `, premium: true }).expect(204);
    await setState({ email, verified: false }).expect(204);
    expect(await me()).toMatchObject({ isPremium: true, emailVerified: false });
    await setState({ email, premium: false }).expect(204);
    expect(await me()).toMatchObject({ isPremium: false, emailVerified: false });
  });

  it("gives back the day's dream", async () => {
    const { email, post } = await signInOnStack(stack, { premium: true });
    await post('/chart', sampleProfile()).expect(200);
    await post('/dreams', sampleDream()).expect(200);
    await post('/dreams', sampleDream()).expect(429);
    await setState({ email, resetLimits: true }).expect(204);
    await post('/dreams', sampleDream()).expect(200);
  });

  it('refuses an unknown account and bad input', async () => {
    await setState({ email: 'nobody@example.com', premium: true }).expect(404);
    await setState({ email: 'nobody@example.com', premium: 'yes' }).expect(400, /premium/);
    await setState('{"email":').expect(400, /invalid_request/);
    await desk()
      .post('/store/outcome')
      .send({ outcome: 'maybe' })
      .expect(400, /succeed, cancel/);
  });
});

describe('the test store', () => {
  it('grants Premium through the webhook, and moves it on a restore from the same phone', async () => {
    const [ana, bo] = [await signInOnStack(stack), await signInOnStack(stack)];
    const phone = request.agent(`${stack.url}/test-store`);
    const order = { userId: (await ana.me()).id, planId: 'premium.month' };

    await phone
      .post('/purchase')
      .send({ ...order, planId: 'gold' })
      .expect(400, /planId/);
    await phone.post('/purchase').send(order).expect({ result: 'purchased' });
    expect((await ana.me()).isPremium).toBe(true);

    const userId = (await bo.me()).id;
    await bo.post('/test-store/restore', { userId }).expect({ result: 'nothing' });
    await phone.post('/restore').send({ userId }).expect({ result: 'restored' });
    expect([(await ana.me()).isPremium, (await bo.me()).isPremium]).toEqual([false, true]);
  });
});

describe('the page', () => {
  it('answers its own origin and no other', async () => {
    await desk().get('/').set('Origin', stack.desk.url).expect(200, /Inbox/);
    await desk().get('/mail').set('Host', 'example.com').expect(403);
    for (const origin of ['https://example.com', stack.url, 'null']) {
      await desk().post('/store/deliver').set('Origin', origin).expect(403);
    }
  });

  it('shows mail and addresses as text', () => {
    const markup = '"><img src=x>';
    const page = deskPage(
      [{ to: markup, subject: markup, text: markup }],
      [{ email: markup, premium: false, verified: true }],
      { outcome: 'succeed', undelivered: 0 },
    );
    expect(page).toContain('<pre>&quot;&gt;&lt;img src=x&gt;</pre>');
    expect(page).not.toContain('<img');
  });
});
