import { randomUUID } from 'node:crypto';

import { inTransaction, query, type Db } from '../db/query';
import { ApiError, retryAt } from '../http/errors';
import type { ServerParts } from '../parts';
import { after } from '../time';
import { QUOTAS, type Claim } from './limits';
import { countersFor, findUses, type Use } from './uses';

// The work usually ends long before its lease does, so a client should look again soon.
const BUSY_RETRY_SECONDS = 3;

/** `held` are the claims that are spent only if the work succeeds. */
type Lease = { id: string; held: Claim[] };

// Taken in one order everywhere, so that two transactions cannot wait for each other.
const lockCounters = (db: Db, counters: Buffer[]) =>
  query(db, 'SELECT pg_advisory_xact_lock(key) FROM unnest($1::bigint[]) AS key', [
    counters.map((counter) => String(counter.readBigInt64BE())).sort(),
  ]);

const refuseIfFull = ({ quota }: Claim, allUses: Use[], now: Date) => {
  const { limit, windowMs, refusal, refusalWhileBusy } = QUOTAS[quota];
  const uses = allUses.filter((use) => use.quota === quota);
  const nextToEnd = uses.at(-limit);
  if (!nextToEnd) return;
  throw refusalWhileBusy && !nextToEnd.usedAt
    ? new ApiError(refusalWhileBusy, { retryAfterSeconds: BUSY_RETRY_SECONDS })
    : new ApiError(refusal, retryAt(after(nextToEnd.usedAt ?? now, windowMs), now));
};

/** Takes one use of every claim, or of none and throws the refusal of the first that is full. */
export const takeLease = (parts: ServerParts, claims: Claim[]): Promise<Lease> =>
  inTransaction(parts.pool, async (db) => {
    const counters = countersFor(parts, claims);
    await lockCounters(db, counters);
    const now = parts.clock();
    // Deleting a lapsed lease keeps a holder whose clock is behind from committing it.
    const dropLapsed = 'DELETE FROM quota_uses WHERE counter = ANY ($1) AND expires_at <= $2';
    await query(db, dropLapsed, [counters, now]);

    const uses = await findUses(parts, db, claims, now);
    for (const claim of claims) refuseIfFull(claim, uses, now);

    const id = randomUUID();
    const quotas = claims.map(({ quota }) => QUOTAS[quota]);
    const { leaseMs } = parts.settings;
    await query(
      db,
      `INSERT INTO quota_uses (lease_id, counter, used_at, expires_at)
       SELECT $1, * FROM unnest($2::bytea[], $3::timestamptz[], $4::timestamptz[])`,
      [
        id,
        counters,
        quotas.map(({ countsTries }) => (countsTries ? now : null)),
        quotas.map(({ countsTries, windowMs }) => after(now, countsTries ? windowMs : leaseMs)),
      ],
    );
    return { id, held: claims.filter(({ quota }) => !QUOTAS[quota].countsTries) };
  });

/** Spends a lease that has not lapsed, and gives the instant at which its uses stop counting. */
export const commitLease = async (parts: ServerParts, db: Db, { id, held }: Lease) => {
  const counters = countersFor(parts, held);
  await lockCounters(db, counters);
  const now = parts.clock();
  const windows = held.map(({ quota }) => QUOTAS[quota].windowMs);
  const committed = await query(
    db,
    `UPDATE quota_uses SET used_at = $2, expires_at = held.until
     FROM unnest($3::bytea[], $4::timestamptz[]) AS held (counter, until)
     WHERE quota_uses.counter = held.counter AND lease_id = $1 AND expires_at > $2
     RETURNING 1`,
    [id, now, counters, windows.map((windowMs) => after(now, windowMs))],
  );
  if (committed.length < held.length) {
    throw new ApiError('unavailable', {}, { message: 'The work took too long. Try again.' });
  }
  return after(now, Math.max(0, ...windows));
};

export const releaseLease = (parts: ServerParts, { id, held }: Lease) =>
  query(
    parts.pool,
    'DELETE FROM quota_uses WHERE counter = ANY ($1) AND lease_id = $2 AND used_at IS NULL',
    [countersFor(parts, held), id],
  );
