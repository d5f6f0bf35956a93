import type { BirthProfile, User } from '@sonaluna/domain';

import { inTransaction, query, type Db } from '../db/query';
import type { ServerParts } from '../parts';
import { findUses } from '../quotas/uses';
import { secondsUntil } from '../time';
import { requireDevice, type Caller } from './caller';
import { discardCode } from './codes';
import { takeGuestProfile } from './guestProfiles';
import type { Account } from './sessions';

/** Without a `profile`, an existing account keeps its own. */
export const saveVerifiedUser = (
  { clock }: ServerParts,
  db: Db,
  email: string,
  profile?: BirthProfile,
) =>
  query(
    db,
    `INSERT INTO users (email, email_verified, birth_profile, created_at) VALUES ($1, true, $2, $3)
     ON CONFLICT (email) DO UPDATE
     SET email_verified = true, birth_profile = coalesce($2, users.birth_profile)`,
    [email, profile, clock()],
  );

/** The account as the API shows it. Its dream and chapter figures are read from the counters. */
export const describeUser = async (
  parts: ServerParts,
  account: Account,
  deviceId = account.deviceId,
): Promise<User> => {
  const { id, email, emailVerified, premiumUntil, isPremium } = account;
  const uses = await findUses(parts, parts.pool, [
    { quota: 'dreams', subject: email },
    { quota: 'firstChapters', subject: deviceId },
  ]);
  const spent = uses.filter(({ usedAt }) => usedAt);
  const dream = spent.find(({ quota }) => quota === 'dreams');
  return {
    id,
    email,
    emailVerified,
    premiumUntil: premiumUntil?.toISOString() ?? null,
    isPremium,
    lastDreamAt: dream?.usedAt?.toISOString() ?? null,
    nextDreamInSeconds: dream ? secondsUntil(dream.expiresAt, parts.clock()) : 0,
    chapter1Count: spent.filter(({ quota }) => quota === 'firstChapters').length,
    deviceId,
  };
};

/** Removes every row about the caller. Sessions, subscriptions and readings go with the user. */
export const forgetCaller = async (parts: ServerParts, caller: Caller): Promise<void> => {
  const deviceId = requireDevice(caller);
  const { user } = caller;
  await inTransaction(parts.pool, async (db) => {
    // In the order in which signing in locks these rows, so the two cannot deadlock.
    if (user) await discardCode(parts, db, user.email);
    await takeGuestProfile(parts, db, deviceId);
    if (user) await query(db, 'DELETE FROM users WHERE id = $1', [user.id]);
  });
};
