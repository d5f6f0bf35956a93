import { randomUUID } from 'node:crypto';

import { DAY_MS, type BirthProfile, type User } from '@sonaluna/domain';
import request from 'supertest';

import { codeIn, type Mail } from '../../dev/inbox';
import { SAMPLE_PROFILE } from '../../dev/sampleProfile';
import { SIGNATURE_HEADER, signWebhook } from '../../server/src/billing/signature';
import { TEST_ENV } from './settings';

export const sampleProfile = (changes: Partial<BirthProfile> = {}): BirthProfile => ({
  ...SAMPLE_PROFILE,
  id: randomUUID(),
  ...changes,
});

export const sampleDream = () => ({
  text: 'I was walking through a flooded library, looking for a silver key.',
  feeling: 'calm',
  requestId: randomUUID(),
});

export const freshEmail = () => `${randomUUID()}@example.com`;

export const anotherCode = (code: string) => (code === '000000' ? '000001' : '000000');

/** `address` is sent as X-Forwarded-For. */
type Phone = { deviceId?: string; token?: string; address?: string };

/** Calls the API as one phone. Each method gives a supertest request. */
export const apiClient = (
  url: string,
  { deviceId = randomUUID(), token = '', address }: Phone = {},
) => {
  const headers = {
    ...(deviceId && { 'X-Device-Id': deviceId }),
    ...(token && { Authorization: `Bearer ${token}` }),
    ...(address && { 'X-Forwarded-For': address }),
  };
  return {
    deviceId,
    token,
    headers,
    get: (path: string, query = {}) => request(url).get(path).set(headers).query(query),
    post: (path: string, body?: object | string) =>
      request(url).post(path).set(headers).type('json').send(body),
    delete: (path: string) => request(url).delete(path).set(headers),
  };
};

export type ApiClient = ReturnType<typeof apiClient>;

/** `profile` is posted to /chart first; `true` stands for the sample one. */
type PersonOptions = Omit<Phone, 'token'> & { email?: string; profile?: BirthProfile | true };

/** Makes guests and accounts through the API alone. `mailTo` lists mail newest first. */
export const clientsFor = (
  url: string,
  mailTo: (email: string) => Mail[],
  now = () => new Date(),
) => {
  const codeFor = (email: string) => codeIn(mailTo(email)[0]);

  const sendWebhook = (event: object) => {
    const body = JSON.stringify({
      eventId: randomUUID(),
      subscriptionId: randomUUID(),
      occurredAt: now(),
      premiumUntil: new Date(now().getTime() + 30 * DAY_MS),
      ...event,
    });
    const signature = signWebhook(TEST_ENV.BILLING_WEBHOOK_SECRET, body);
    return apiClient(url, { deviceId: '' })
      .post('/billing/webhook', body)
      .set(SIGNATURE_HEADER, signature);
  };

  const guest = async ({ profile, ...phone }: PersonOptions = {}) => {
    const client = apiClient(url, phone);
    if (profile)
      await client.post('/chart', profile === true ? sampleProfile() : profile).expect(200);
    return client;
  };

  const signedIn = async ({ email = freshEmail(), ...options }: PersonOptions = {}) => {
    const phone = await guest(options);
    await phone.post('/auth/code', { email }).expect(204);
    const { body } = await phone.post('/auth/verify', { email, code: codeFor(email) }).expect(200);
    const client = apiClient(url, { deviceId: phone.deviceId, token: body.token });
    return { ...client, email, user: body.user as User };
  };

  /** Premium for 30 days. */
  const premium = async (options?: PersonOptions) => {
    const client = await signedIn(options);
    await sendWebhook({ userId: client.user.id }).expect(204);
    return client;
  };

  return { codeFor, sendWebhook, guest, signedIn, premium };
};
