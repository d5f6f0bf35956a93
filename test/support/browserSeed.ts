import { randomUUID } from 'node:crypto';

import type { Locale } from '@sonaluna/domain';

import { StorageService } from '../../app/src/services/storage/StorageService';
import type { ChildStack } from '../../dev/stack/child';
import { settleIn, type SeedOptions } from './appData';
import { apiClient, sampleProfile } from './clients';

const storageOver = (items: Map<string, string>) => {
  const keyValues = {
    getItem: async (key: string) => items.get(key) ?? null,
    setItem: async (key: string, raw: string) => void items.set(key, raw),
    removeItem: async (key: string) => void items.delete(key),
    getAllKeys: async () => [...items.keys()],
    multiGet: async (keys: string[]) => keys.map((key) => [key, items.get(key) ?? null] as const),
    multiSet: async (entries: [string, string][]) =>
      entries.forEach((entry) => items.set(...entry)),
    multiRemove: async (keys: string[]) => keys.forEach((key) => items.delete(key)),
  };
  return new StorageService({ keyValues, secrets: keyValues, secureId: randomUUID });
};

const signIn = async (
  { url, desk }: ChildStack,
  deviceId: string,
  email: string,
  premium: boolean,
) => {
  const phone = apiClient(url, { deviceId });
  await phone.post('/auth/code', { email }).expect(204);
  const code = await desk.latestCode(email);
  const { token } = (await phone.post('/auth/verify', { email, code }).expect(200)).body;
  if (premium) await desk.setAccount({ email, premium });
  return { token, user: (await apiClient(url, { deviceId, token }).get('/me').expect(200)).body };
};

/** The localStorage of such a person, whose chart and account are made on the real server. */
export const seededItems = async (
  stack: ChildStack,
  { as = 'newcomer', birth, seed, email, locale }: SeedOptions & { email: string; locale: Locale },
): Promise<Record<string, string>> => {
  if (as === 'newcomer' && !seed) return {};
  const items = new Map<string, string>();
  const storage = storageOver(items);
  const profile = sampleProfile(birth);
  await storage.open();

  if (as !== 'newcomer') {
    const { deviceId } = storage;
    const cast = await apiClient(stack.url, { deviceId }).post('/chart', profile).expect(200);
    const session =
      as === 'guest' ? undefined : await signIn(stack, deviceId, email, as === 'premium');
    await settleIn(storage, { profile, chart: cast.body, locale, session });
  }
  await seed?.(storage, profile);
  return Object.fromEntries(items);
};
