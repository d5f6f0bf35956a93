import { emailField, flagField } from '@sonaluna/domain';
import { object, type InferType } from 'yup';

import { query } from '../../server/src/db/query';
import type { ServerParts } from '../../server/src/parts';
import { countersOfSubjects } from '../../server/src/quotas/uses';
import { LOOPBACK } from '../listen';
import { newSubscription } from '../store/testStore';
import { eventFor, type SendEvent } from '../store/webhook';

const ACCOUNTS_SHOWN = 20;

export const accountStateSchema = object({
  email: emailField(),
  premium: flagField(),
  verified: flagField(),
  resetLimits: flagField(),
});

export type AccountState = InferType<typeof accountStateSchema>;

export type DeskAccount = { email: string; verified: boolean; premium: boolean };

export const newestAccounts = ({ pool, clock }: ServerParts): Promise<DeskAccount[]> =>
  query<DeskAccount>(
    pool,
    `SELECT email, email_verified AS verified,
            EXISTS (SELECT FROM subscriptions WHERE user_id = id AND premium_until > $1) AS premium
     FROM users ORDER BY created_at DESC LIMIT $2`,
    [clock(), ACCOUNTS_SHOWN],
  );

const resetLimitsOf = async (parts: ServerParts, id: string, email: string) => {
  const { pool } = parts;
  const devices = await query<{ id: string }>(
    pool,
    'SELECT device_id AS id FROM sessions WHERE user_id = $1',
    [id],
  );
  const subjects = [email, LOOPBACK, ...devices.map((device) => device.id)];
  await query(pool, 'DELETE FROM quota_uses WHERE counter = ANY($1)', [
    countersOfSubjects(parts, subjects),
  ]);
  await query(pool, 'DELETE FROM sealed_readings WHERE user_id = $1', [id]);
};

/** Gives false when there is no such account. */
export const setAccountState = async (
  parts: ServerParts,
  sendEvent: SendEvent,
  { email, premium, verified, resetLimits }: AccountState,
): Promise<boolean> => {
  const [user] = await query<{ id: string }>(
    parts.pool,
    'UPDATE users SET email_verified = coalesce($2, email_verified) WHERE email = $1 RETURNING id',
    [email, verified],
  );
  if (!user) return false;
  if (premium) await sendEvent(eventFor(newSubscription(user.id, 'year')));
  if (premium === false) {
    await query(parts.pool, 'DELETE FROM subscriptions WHERE user_id = $1', [user.id]);
  }
  if (resetLimits) await resetLimitsOf(parts, user.id, email);
  return true;
};
