import { randomUUID } from 'node:crypto';

import { afterAll, describe, expect, it } from 'vitest';

import { apiClient, sampleProfile, type ApiClient } from '../../support/clients';
import { startTestServer } from '../../support/server';

const server = await startTestServer();
afterAll(server.stop);

const weekOf = (client: ApiClient, profileId = '') =>
  client.get('/week', { date: '2027-03-01' }).set('X-Profile-Id', profileId);

describe('the stored profile', () => {
  it("is a guest's own, in whichever case the device id is written", async () => {
    const { deviceId } = await server.guest({ profile: true });
    await weekOf(await server.guest({ deviceId: deviceId.toUpperCase() })).expect(200);

    const { body } = await weekOf(await server.guest()).expect(409);
    expect(body.error.code).toBe('profile_missing');
    expect(await server.dumpDatabase()).not.toContain(deviceId);
  });

  it.each(['', 'my-phone'])('needs a uuid from a guest, and not %j', async (deviceId) => {
    const guest = apiClient(server.url, { deviceId });
    const { body } = await guest.post('/chart', sampleProfile()).expect(400);
    expect(body.error.fields).toEqual(['X-Device-Id']);
  });

  it('moves to the account on sign-in, out of reach of the device id', async () => {
    const person = await server.signedIn({ profile: true });
    await weekOf(person).expect(200);
    await weekOf(await server.guest({ deviceId: person.deviceId })).expect(409);
  });

  it('stays with the account when a phone without one signs in', async () => {
    const profile = sampleProfile();
    const { email } = await server.signedIn({ profile });
    await weekOf(await server.signedIn({ email }), profile.id).expect(200);
  });

  it("is never another phone's, once a profile id is sent", async () => {
    const [mine, theirs] = [sampleProfile(), sampleProfile({ birthDate: '1962-02-05' })];
    const phone = await server.signedIn({ profile: mine });
    const tablet = await server.signedIn({ profile: theirs, email: phone.email });
    await weekOf(phone, mine.id).expect(409);
    await weekOf(tablet, theirs.id).expect(200);

    await phone.post('/chart', mine).expect(200);
    await weekOf(phone, mine.id.toUpperCase()).expect(200);
    await weekOf(tablet, theirs.id).expect(409);
    await weekOf(await server.guest({ profile: true }), randomUUID()).expect(409);
  });
});
