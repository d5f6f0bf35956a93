import { once } from 'node:events';
import { connect } from 'node:net';
import { gzipSync } from 'node:zlib';

import { ERROR_STATUS, HOUR_MS } from '@sonaluna/domain';
import fc from 'fast-check';
import { afterAll, describe, expect, it } from 'vitest';

import { startStandInAi } from '../../../dev/ai/standIn';
import { SIGNATURE_HEADER, signWebhook } from '../../../server/src/billing/signature';
import { sampleDream, sampleProfile } from '../../support/clients';
import { startTestServer } from '../../support/server';

const ai = await startStandInAi();
const server = await startTestServer({ env: { AI_BASE_URL: ai.baseUrl, AI_MODEL: ai.model } });
const person = await server.premium({ profile: true });
afterAll(() => Promise.all([server.stop(), ai.stop()]));

const utc = '2027-03-01T12:00:00Z';
const locale = 'en';
const QUERIES = {
  '/places': { q: 'London', locale },
  '/week': { date: '2027-03-01', locale },
  '/calendar': { from: '2027-03-01', to: '2027-03-31', locale },
  '/calendar/chart': { utc },
  '/billing/plans': { locale },
};
const BODIES = {
  '/chart': sampleProfile({ utcOffsetMinutes: 60 }),
  '/dreams/preview': { text: sampleDream().text, hide: ['key'], locale },
  '/dreams': { ...sampleDream(), hide: ['key'], locale },
  '/books/chapter': { index: 1, locale },
  '/auth/code': { email: 'ana@example.com', locale },
  '/auth/verify': { email: 'ana@example.com', code: '123456' },
  '/billing/webhook': {
    eventId: 'e',
    subscriptionId: 's',
    userId: 'u',
    occurredAt: utc,
    premiumUntil: utc,
  },
};
const GET_PATHS = [...Object.keys(QUERIES), '/health', '/me'];
const POST_PATHS = [...Object.keys(BODIES), '/auth/sign-out'];

const call = async (path: string, body?: string | Buffer, headers = {}) => {
  const reply = await fetch(server.url + path, {
    method: body === undefined ? 'GET' : 'POST',
    body,
    headers: {
      ...person.headers,
      'Content-Type': 'application/json',
      [SIGNATURE_HEADER]: signWebhook(server.parts.settings.billingWebhookSecret, body ?? ''),
      ...headers,
    },
  });
  const { error } = JSON.parse((await reply.text()) || '{}');
  if (!reply.ok) expect(ERROR_STATUS[error.code]).toBe(reply.status);
  return { status: reply.status, ...error };
};

const refusalOf = (fields: unknown) => ({
  status: 400,
  code: 'invalid_request',
  message: expect.any(String),
  fields,
});

describe.each(POST_PATHS)('POST %s', (path) => {
  it('refuses a body that cannot be read', async () => {
    const unreadable = [
      ['{"email":'],
      ['null'],
      ['{"a":"\\u0000"}'],
      ['{"a":["\\ud83d"]}'],
      [`${'['.repeat(30_000)}${']'.repeat(30_000)}`],
      [`${'{"a":'.repeat(10_000)}1${'}'.repeat(10_000)}`],
      [Buffer.from('{"a":"\xe9"}', 'latin1')],
      ['{}', { 'Content-Encoding': 'gzip' }],
      ['{}', { 'Content-Type': 'application/json; charset=koi8-r' }],
    ];
    for (const [body, headers] of unreadable) {
      expect(await call(path, body, headers)).toEqual(refusalOf([expect.any(String)]));
    }
  });

  it('refuses a body over 64 KB, also when compressed', async () => {
    const body = JSON.stringify({ a: 'x'.repeat(64 * 1024) });
    expect((await call(path, body)).code).toBe('too_large');
    expect((await call(path, gzipSync(body), { 'Content-Encoding': 'gzip' })).code).toBe(
      'too_large',
    );
  });
});

describe.each(Object.entries(BODIES))('the fields of POST %s', (path, valid) => {
  const withField = (field: string, value: unknown) =>
    call(path, JSON.stringify({ ...valid, [field]: value }));

  it.each(Object.entries(valid))('name %s when it has the wrong type', async (field, right) => {
    const ofAnotherType = typeof right === 'string' ? 5 : '5';
    for (const value of [ofAnotherType, { toString: 1, valueOf: 1 }, [[right]], 'a\0', '\udc00']) {
      expect(await withField(field, value)).toEqual(refusalOf([field]));
    }
  });

  it('must come as a JSON object', async () => {
    expect(await call(path, '[]')).toEqual(refusalOf(['body']));
    const asForm = await call(path, 'a=1', { 'Content-Type': 'application/x-www-form-urlencoded' });
    expect(asForm.status).toBe(path === '/billing/webhook' ? 401 : 400);
  });

  it('never fail the server, whatever they hold', async () => {
    const field = fc.constantFrom(...Object.keys(valid), 'constructor', '__proto__');
    const value = fc.oneof(
      fc.jsonValue(),
      fc.string({ unit: 'binary' }),
      fc.double(),
      fc.constant(null),
    );
    const isHandled = fc.asyncProperty(field, value, async (name, anything) => {
      expect((await withField(name, anything)).status).toBeLessThan(500);
    });
    await fc.assert(isHandled, { seed: 3, numRuns: 60 });
    server.clock.advance(HOUR_MS);
  });
});

describe('a query', () => {
  it.each(GET_PATHS)('to %s is refused with NUL or broken escapes', async (path) => {
    expect(await call(`${path}?q=a%00`)).toEqual(refusalOf(['q']));
    expect(await call(`${path}?q=%ED%A0%BD`)).toEqual(refusalOf(['url']));
    expect(await call(`${path}%?q=a`)).toEqual(refusalOf(['url']));
  });

  it.each(Object.entries(QUERIES))(
    'to %s names a field that is doubled or too long',
    async (path, valid) => {
      for (const field of Object.keys(valid)) {
        const long = new URLSearchParams({ ...valid, [field]: '9'.repeat(5000) });
        expect(await call(`${path}?${new URLSearchParams(valid)}&${field}=1`)).toEqual(
          refusalOf([field]),
        );
        expect(await call(`${path}?${long}`)).toEqual(refusalOf([field]));
      }
    },
  );
});

describe('a request with unusable headers', () => {
  it.each([
    ['X-Device-Id: a\0b', 400, 'invalid_request'],
    ['Content-Length: many', 400, 'invalid_request'],
    ['Content-Length: 9000000000', 413, 'too_large'],
    [`Authorization: ${'x'.repeat(20_000)}`, 413, 'too_large'],
  ])('is answered in the usual shape (%#)', async (header, status, code) => {
    const { hostname, port } = new URL(server.url);
    const socket = connect(Number(port), hostname);
    socket.write(`GET /me HTTP/1.1\r\nHost: ${hostname}\r\n${header}\r\n\r\n`);
    const [head, body] = String(await once(socket, 'data')).split('\r\n\r\n');
    socket.destroy();

    expect(head).toContain(`HTTP/1.1 ${status}`);
    expect(JSON.parse(body).error.code).toBe(code);
  });
});
