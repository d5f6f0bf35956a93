import { randomUUID } from 'node:crypto';

import type { Locale } from '@sonaluna/domain';

import { inTransaction } from '../db/query';
import { ApiError } from '../http/errors';
import { signInMail } from '../mail/signInMail';
import type { ServerParts } from '../parts';
import { codeClaims, signInClaims } from '../quotas/claims';
import { takeLease } from '../quotas/leases';
import { withQuota } from '../quotas/withQuota';
import type { Client } from './caller';
import { drawCode, redeemCode, storeCode } from './codes';
import { takeGuestProfile } from './guestProfiles';
import { openSession } from './sessions';
import { saveVerifiedUser } from './users';

/** The code is stored once the mail has gone, so a failed send leaves an earlier one working. */
export const mailCode = async (
  parts: ServerParts,
  client: Client,
  { email, locale }: { email: string; locale: Locale },
): Promise<void> => {
  const code = drawCode();
  const send = () =>
    parts.mailer.send(signInMail(email, code, locale)).catch((cause: unknown) => {
      throw new ApiError('mail_failed', {}, { cause });
    });
  await withQuota(parts, codeClaims(client, email), send, (db) =>
    storeCode(parts, db, email, code),
  );
};

/** A right code makes or verifies the account, moves the device's profile to it and gives a token. */
export const exchangeCode = async (
  parts: ServerParts,
  client: Client,
  { email, code }: { email: string; code: string },
): Promise<string> => {
  const { deviceId = randomUUID() } = client;
  await takeLease(parts, signInClaims(client));
  const token = await inTransaction(parts.pool, async (db) => {
    // Throwing here would roll the wrong try back.
    if (!(await redeemCode(parts, db, email, code))) return undefined;
    await saveVerifiedUser(parts, db, email, await takeGuestProfile(parts, db, deviceId));
    return openSession(parts, db, email, deviceId);
  });
  if (!token) throw new ApiError('code_invalid');
  return token;
};
