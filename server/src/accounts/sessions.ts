import { randomBytes } from 'node:crypto';

import { DAY_MS, type BirthProfile } from '@sonaluna/domain';

import { query, type Db } from '../db/query';
import { ApiError } from '../http/errors';
import { keyedHash } from '../keyedHash';
import type { ServerParts } from '../parts';
import { after, renewedExpiry } from '../time';

/** A token ends after this long without use. */
export const SESSION_IDLE_MS = 90 * DAY_MS;

export type Account = {
  id: string;
  email: string;
  emailVerified: boolean;
  premiumUntil: Date | null;
  isPremium: boolean;
  /** The device that signed in. */
  deviceId: string;
  profile: BirthProfile | null;
};

const hashToken = ({ settings }: ServerParts, token: string) => keyedHash(settings, 'token', token);

export const openSession = async (parts: ServerParts, db: Db, email: string, deviceId: string) => {
  const token = randomBytes(32).toString('base64url');
  await query(
    db,
    `INSERT INTO sessions (token_hash, user_id, device_id, expires_at)
     SELECT $1, id, $3, $4 FROM users WHERE email = $2`,
    [hashToken(parts, token), email, deviceId, after(parts.clock(), SESSION_IDLE_MS)],
  );
  return token;
};

/** The account that a token stands for, or 401. */
export const resumeSession = async (parts: ServerParts, token: string): Promise<Account> => {
  const now = parts.clock();
  const tokenHash = hashToken(parts, token);
  const [row] = await query<Omit<Account, 'isPremium'> & { expiresAt: Date }>(
    parts.pool,
    `SELECT id, email, email_verified AS "emailVerified", birth_profile AS profile,
            device_id AS "deviceId", expires_at AS "expiresAt",
            (SELECT max(premium_until) FROM subscriptions WHERE user_id = users.id) AS "premiumUntil"
     FROM sessions JOIN users ON id = user_id
     WHERE token_hash = $1 AND expires_at > $2`,
    [tokenHash, now],
  );
  if (!row) throw new ApiError('sign_in_required');

  const { expiresAt, ...account } = row;
  const renewed = renewedExpiry(expiresAt, now, SESSION_IDLE_MS);
  if (renewed) {
    const renew = 'UPDATE sessions SET expires_at = $2 WHERE token_hash = $1';
    await query(parts.pool, renew, [tokenHash, renewed]);
  }
  return { ...account, isPremium: account.premiumUntil !== null && account.premiumUntil > now };
};

export const endSession = async (parts: ServerParts, token: string): Promise<void> => {
  await query(parts.pool, 'DELETE FROM sessions WHERE token_hash = $1', [hashToken(parts, token)]);
};
