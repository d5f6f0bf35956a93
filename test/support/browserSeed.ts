import { randomUUID } from 'node:crypto';

import type { Locale } from '@sonaluna/domain';

import { StorageService } from '../../app/src/services/storage/StorageService';
import type { ChildStack } from '../../dev/stack/child';
import { settleIn, type SeedOptions } from './appData';
import { apiClient, sampleProfile } from './clients';
import { signInOnStack } from './stackAccount';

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
    const premium = as === 'premium';
    const account =
      as === 'guest' ? undefined : await signInOnStack(stack, { email, deviceId, premium });
    const session = account && { token: account.token, user: await account.me() };
    await settleIn(storage, { profile, chart: cast.body, locale, session });
  }
  await seed?.(storage, profile);
  return Object.fromEntries(items);
};
