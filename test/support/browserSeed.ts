import { randomUUID } from 'node:crypto';

import type { Locale } from '@sonaluna/domain';

import { StorageService } from '../../app/src/services/storage/StorageService';
import type { ChildStack } from '../../dev/stack/child';
import { settleIn, type SeedOptions } from './appData';
import { apiClient, sampleProfile } from './clients';
import { signInOnStack } from './stackAccount';
import { MemoryDisk } from './storageDisk';

/** The localStorage of such a person, whose chart and account are made on the real server. */
export const seededItems = async (
  stack: ChildStack,
  { as = 'newcomer', birth, seed, email, locale }: SeedOptions & { email: string; locale: Locale },
): Promise<Record<string, string>> => {
  if (as === 'newcomer' && !seed) return {};
  const disk = new MemoryDisk();
  const storage = new StorageService({ keyValues: disk, secrets: disk, secureId: randomUUID });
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
  return disk.contents;
};
