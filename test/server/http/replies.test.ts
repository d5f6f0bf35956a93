import { afterAll, describe, expect, it, vi } from 'vitest';

import { sampleProfile } from '../../support/clients';
import { startTestServer } from '../../support/server';

const server = await startTestServer({ env: { LOG_LEVEL: 'trace' } });
const guest = await server.guest();
afterAll(server.stop);

describe('replies', () => {
  it('carry the security headers and are never cached', async () => {
    const { headers } = await guest.get('/health').expect(200, { status: 'ok' });
    expect(headers).toMatchObject({
      'cache-control': 'no-store',
      'x-content-type-options': 'nosniff',
    });
    expect(headers).not.toHaveProperty('x-powered-by');
  });

  it('have the usual shape for an unknown route or method', async () => {
    const reply = { error: { code: 'not_found', message: 'There is no such route.' } };
    await guest.get('/nowhere').expect(404, reply);
    await guest.delete('/health').expect(404, reply);
  });

  it("tell neither the client nor the log what PostgreSQL's error quotes", async () => {
    await server.sql('ALTER TABLE guest_profiles ADD CONSTRAINT broken CHECK (false) NOT VALID');
    const reply = await guest.post('/chart', sampleProfile());
    await server.sql('ALTER TABLE guest_profiles DROP CONSTRAINT broken');

    expect(reply.body).toEqual({ error: { code: 'internal', message: 'The server failed.' } });
    expect(server.logs.find(({ err }) => err)).toMatchObject({ level: 50, err: { code: '23514' } });
    expect(JSON.stringify(server.logs)).not.toMatch(/Failing row|London|1990-05-14/);
  });
});

describe('the request log', () => {
  it('has the route and outcome, and nothing that the client wrote', async () => {
    const person = await server.signedIn();
    await person.get('/places', { q: 'Murmansk' }).expect(200);
    await person.get('/ana@example.com').expect(404);
    await person.post('/auth/code', '{"email": ana@example.com}').expect(400);
    await person.post('/chart', sampleProfile({ birthDate: 'Murmansk' })).expect(400);

    const last = { method: 'POST', route: '/chart', status: 400, error: 'invalid_request' };
    await vi.waitFor(() => expect(server.logs.at(-1)).toMatchObject(last));
    const log = JSON.stringify(server.logs);
    const secrets = ['Murmansk', '@example.com', person.token, person.deviceId, '127.0.0.1'];
    expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
  });
});
