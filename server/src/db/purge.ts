import { MINUTE_MS } from '@sonaluna/domain';

import type { ServerParts } from '../parts';
import { query } from './query';

const PURGE_INTERVAL_MS = 5 * MINUTE_MS;
const BATCH_ROWS = 5000;

const EXPIRING_TABLES = [
  'sign_in_codes',
  'sessions',
  'guest_profiles',
  'quota_uses',
  'sealed_readings',
  'subscriptions',
];

/** Deletes every row past its `expires_at`. It waits for no lock, so all processes can run it. */
export const purgeExpired = async ({ pool, clock }: ServerParts): Promise<void> => {
  for (const table of EXPIRING_TABLES) {
    const deleteBatch = `
      DELETE FROM ${table} WHERE ctid = ANY (ARRAY(
        SELECT ctid FROM ${table} WHERE expires_at <= $1 LIMIT $2 FOR UPDATE SKIP LOCKED
      )) RETURNING 1`;
    let deleted;
    do deleted = await query(pool, deleteBatch, [clock(), BATCH_ROWS]);
    while (deleted.length === BATCH_ROWS);
  }
};

/** Purges now and at intervals, until the function it gives is called. */
export const keepPurging = (parts: ServerParts): (() => Promise<void>) => {
  const purge = () =>
    purgeExpired(parts).catch((err: unknown) => parts.log.warn({ err }, 'purge failed'));
  let latest = purge();
  const timer = setInterval(() => {
    latest = latest.then(purge);
  }, PURGE_INTERVAL_MS);
  return () => {
    clearInterval(timer);
    return latest;
  };
};
