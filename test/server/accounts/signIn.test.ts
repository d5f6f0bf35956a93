import { CODE_LIFETIME_MS, CODE_MAX_TRIES, DAY_MS, HOUR_MS, MINUTE_MS } from '@sonaluna/domain';
import { afterAll, beforeEach, describe, expect, it, vi } from 'vitest';

import { drawCode } from '../../../server/src/accounts/codes';
import { QUOTAS } from '../../../server/src/quotas/limits';
import { anotherCode, apiClient, freshEmail } from '../../support/clients';
import { startTestServer } from '../../support/server';

const server = await startTestServer();
const phone = await server.guest();
beforeEach(() => server.clock.advance(DAY_MS));
afterAll(server.stop);

const askForCode = async (email = freshEmail()) => {
  await phone.post('/auth/code', { email }).expect(204);
  return { email, code: server.codeFor(email) };
};

const verify = (attempt: object) => phone.post('/auth/verify', attempt);

describe('signing in', () => {
  it('makes a verified account, and finds it again', async () => {
    const attempt = await askForCode();
    const { body } = await verify(attempt).expect(200);

    expect(body.user).toEqual({
      id: expect.any(String),
      email: attempt.email,
      emailVerified: true,
      premiumUntil: null,
      isPremium: false,
      lastDreamAt: null,
      nextDreamInSeconds: 0,
      chapter1Count: 0,
      deviceId: phone.deviceId,
    });
    await server.sql('UPDATE users SET email_verified = false');
    const again = await server.signedIn({ email: attempt.email });
    expect(again.user).toMatchObject({ id: body.user.id, emailVerified: true });
  });

  it('mails the code in the chosen language', async () => {
    await phone.post('/auth/code', { email: freshEmail(), locale: 'ru' }).expect(204);
    expect(server.mail[0].subject).toContain('код');
  });

  it.each([
    ['spaced', (code: string) => ` ${code.slice(0, 3)} ${code.slice(3)}\n`],
    ['hyphenated', (code: string) => `${code.slice(0, 3)}-${code.slice(3)}`],
    ['full-width', (code: string) => code.replace(/\d/g, (d) => '０１２３４５６７８９'[+d])],
  ])('takes an untidy address and a %s code', async (_name, retype) => {
    await phone.post('/auth/code', { email: ' Ana@Example.com ' }).expect(204);
    const code = retype(server.codeFor('ana@example.com'));
    const { body } = await verify({ email: 'ANA@example.com', code }).expect(200);
    expect(body.user.email).toBe('ana@example.com');
  });

  it.each([
    'ana',
    'ana@example',
    'a@example.com, b@example.com',
    'a@example.com\nBcc: b@example.com',
  ])('sends nothing to %j', async (email) => {
    const sent = server.mail.length;
    const { body } = await phone.post('/auth/code', { email }).expect(400);
    expect(body.error.fields).toEqual(['email']);
    expect(server.mail).toHaveLength(sent);
  });

  it('works with a stale token and with no device id', async () => {
    const client = apiClient(server.url, { deviceId: '', token: 'stale' });
    const { body } = await client.post('/auth/verify', await askForCode()).expect(200);
    expect(body.user.deviceId).toHaveLength(36);
  });

  it('keeps neither codes nor tokens, nor the address of someone who only asked', async () => {
    const { token } = await server.signedIn();
    const { email, code } = await askForCode();
    const kept = `${await server.dumpDatabase()}${JSON.stringify(server.logs)}`;
    for (const secret of [token, email, code]) expect(kept).not.toContain(secret);
  });
});

describe('a code', () => {
  it('is six digits, any of which may lead', () => {
    const codes = Array.from({ length: 2000 }, drawCode);
    expect(codes.filter((code) => !/^\d{6}$/.test(code))).toEqual([]);
    expect(new Set(codes.map((code) => code[0])).size).toBe(10);
  });

  it('is good once, and for its own address', async () => {
    const attempt = await askForCode();
    await verify({ ...attempt, email: freshEmail() }).expect(401);
    await verify(attempt).expect(200);
    expect((await verify(attempt).expect(401)).body.error.code).toBe('code_invalid');
  });

  it('lasts ten minutes', async () => {
    const [early, late] = [await askForCode(), await askForCode()];
    server.clock.advance(CODE_LIFETIME_MS - 1);
    await verify(early).expect(200);
    server.clock.advance(1);
    await verify(late).expect(401);
  });

  it.each([
    [CODE_MAX_TRIES - 1, 200],
    [CODE_MAX_TRIES, 401],
  ])('after %i wrong tries gets %i, and a new one works', async (tries, status) => {
    const { email, code } = await askForCode();
    for (let i = 0; i < tries; i++) await verify({ email, code: anotherCode(code) }).expect(401);
    await verify({ email, code }).expect(status);
    await verify(await askForCode(email)).expect(200);
  });

  it('is replaced by the next one sent, but not by one that failed to go', async () => {
    const first = await askForCode();
    const second = await askForCode(first.email);
    vi.spyOn(server.parts.mailer, 'send').mockRejectedValueOnce(new Error(`550 ${first.email}`));
    const { body } = await phone.post('/auth/code', first).expect(502);

    expect(body.error.code).toBe('mail_failed');
    expect(JSON.stringify(server.logs)).not.toContain(first.email);
    await verify(first).expect(401);
    await verify(second).expect(200);
  });
});

describe('limits on signing in', () => {
  it('counts codes by address, and says when the next is due', async () => {
    const email = freshEmail();
    const resetAt = new Date(server.clock.now().getTime() + HOUR_MS).toISOString();
    for (let i = 0; i < QUOTAS.codes.limit; i++) await askForCode(email);
    server.clock.advance(59 * MINUTE_MS);

    const { body } = await phone
      .post('/auth/code', { email })
      .expect(429)
      .expect('Retry-After', '60');
    expect(body.error).toMatchObject({ code: 'rate_limited', retryAfterSeconds: 60, resetAt });
    await askForCode();
    server.clock.set(resetAt);
    await askForCode(email);
  });

  it('counts sends and guesses by client, whatever the address', async () => {
    for (let i = 0; i < QUOTAS.signInsByClient.limit / 2; i++) {
      await askForCode();
      await verify({ email: freshEmail(), code: '000000' }).expect(401);
    }
    await phone.post('/auth/code', { email: freshEmail() }).expect(429);
    await verify({ email: freshEmail(), code: '000000' }).expect(429);
  });
});
