import { afterAll, describe, expect, it, onTestFinished } from 'vitest';

import { createServer } from '../../../server/src/createServer';
import { listen } from '../../../server/src/http/listen';
import { apiClient } from '../../support/clients';
import { startTestServer } from '../../support/server';

const server = await startTestServer();
afterAll(server.stop);

const callerOfLimitedServer = async (trustProxy: number) => {
  const settings = { ...server.parts.settings, rateLimitPerMinute: 2, trustProxy };
  const { port, close } = await listen(createServer({ ...server.parts, settings }), settings);
  onTestFinished(close);
  return (forwardedFor: string, path = '/health') =>
    apiClient(`http://${settings.host}:${port}`).get(path).set('X-Forwarded-For', forwardedFor);
};

describe('the general rate limit', () => {
  it('covers every route, whatever X-Forwarded-For says', async () => {
    const callFrom = await callerOfLimitedServer(0);
    await callFrom('192.0.2.1').expect(200);
    await callFrom('192.0.2.2', '/nowhere').expect(404);

    const { body, headers } = await callFrom('192.0.2.3', '/billing/plans').expect(429);
    expect(body.error).toEqual({
      code: 'rate_limited',
      message: expect.any(String),
      retryAfterSeconds: Number(headers['retry-after']),
      resetAt: expect.stringMatching(/^\d{4}-.*Z$/),
    });
  });

  it('believes only what the configured proxy added', async () => {
    const callFrom = await callerOfLimitedServer(1);
    await callFrom('192.0.2.7, 198.51.100.1').expect(200);
    await callFrom('192.0.2.8, ::ffff:198.51.100.1').expect(200);
    await callFrom('192.0.2.9, 198.51.100.1').expect(429);
    await callFrom('198.51.100.2').expect(200);
    await callFrom('unknown').expect(200);
  });

  it('takes an IPv6 network for one client', async () => {
    const callFrom = await callerOfLimitedServer(1);
    await callFrom('2001:db8::1').expect(200);
    await callFrom('2001:db8::2').expect(200);
    await callFrom('2001:db8::3').expect(429);
    await callFrom('2001:db8:1::1').expect(200);
  });
});
