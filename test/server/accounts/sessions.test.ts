import { afterAll, describe, expect, it } from 'vitest';

import { SESSION_IDLE_MS } from '../../../server/src/accounts/sessions';
import { apiClient, sampleProfile } from '../../support/clients';
import { startTestServer } from '../../support/server';

const server = await startTestServer();
afterAll(server.stop);

describe('a token', () => {
  it('needs no device id beside it', async () => {
    const { token, user } = await server.signedIn();
    await apiClient(server.url, { token, deviceId: '' }).get('/me').expect(200, user);
  });

  it('cannot be replaced by the device id', async () => {
    const { deviceId } = await server.signedIn();
    const { body } = await apiClient(server.url, { deviceId }).get('/me').expect(401);
    expect(body.error.code).toBe('sign_in_required');
  });

  it('that is unknown is refused, and not taken for a guest', async () => {
    const stranger = apiClient(server.url, { token: 'unknown' });
    await stranger.post('/chart', sampleProfile()).expect(401);
    await stranger.post('/books/chapter', { index: 1 }).expect(401);
    await stranger.delete('/me').expect(401);
  });

  it('ends on sign-out, on that phone alone', async () => {
    const phone = await server.signedIn();
    const tablet = await server.signedIn({ email: phone.email });

    await phone.post('/auth/sign-out').expect(204);
    await phone.post('/auth/sign-out').expect(204);

    await phone.get('/me').expect(401);
    await tablet.get('/me').expect(200, { ...phone.user, deviceId: tablet.deviceId });
  });

  it('expires when unused, and lives on when used', async () => {
    const [used, unused] = [await server.signedIn(), await server.signedIn()];
    server.clock.advance(SESSION_IDLE_MS - 1);
    await used.get('/me').expect(200);
    server.clock.advance(1);

    await unused.get('/me').expect(401);
    await used.get('/me').expect(200);
  });
});
