import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

import type { DreamInterpretation } from '@sonaluna/domain';

import type { Db } from '../db/query';
import { keyedHash } from '../keyedHash';
import type { ServerParts } from '../parts';
import { findSealedReading, storeSealedReading } from '../quotas/sealedReadings';

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

const seal = (reading: DreamInterpretation, key: Buffer) => {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(CIPHER, key, nonce);
  const content = [cipher.update(JSON.stringify(reading)), cipher.final()];
  return Buffer.concat([nonce, ...content, cipher.getAuthTag()]);
};

const unseal = (sealed: Buffer, key: Buffer) => {
  const decipher = createDecipheriv(CIPHER, key, sealed.subarray(0, NONCE_BYTES));
  decipher.setAuthTag(sealed.subarray(-TAG_BYTES));
  const content = [decipher.update(sealed.subarray(NONCE_BYTES, -TAG_BYTES)), decipher.final()];
  return JSON.parse(Buffer.concat(content).toString()) as DreamInterpretation;
};

/** Where one request's reading waits. Its key comes from the request's id, which is not stored. */
export const lockerFor = (parts: ServerParts, userId: string, requestId: string) => {
  const derive = (purpose: string) => keyedHash(parts.settings, purpose, `${userId} ${requestId}`);
  const [key, digest] = [derive('reading key'), derive('reading digest')];
  return {
    put: (db: Db, reading: DreamInterpretation, expiresAt: Date) =>
      storeSealedReading(db, { userId, digest, sealed: seal(reading, key), expiresAt }),
    open: async () => {
      const row = await findSealedReading(parts, userId, digest);
      return row && { result: unseal(row.sealed, key), resetAt: row.expiresAt };
    },
  };
};

export type Locker = ReturnType<typeof lockerFor>;
