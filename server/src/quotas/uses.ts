import { query, type Db } from '../db/query';
import { keyedHash } from '../keyedHash';
import type { ServerParts } from '../parts';
import { QUOTAS, type Claim, type QuotaName } from './limits';

/** `usedAt` is null while the use is only leased. */
export type Use = { quota: QuotaName; usedAt: Date | null; expiresAt: Date };

export const countersFor = ({ settings }: ServerParts, claims: Claim[]): Buffer[] =>
  claims.map(({ quota, subject }) => keyedHash(settings, `quota ${quota}`, subject));

/** Every `quota_uses.counter` that can belong to these emails, device ids or client addresses. */
export const countersOfSubjects = (parts: ServerParts, subjects: string[]): Buffer[] =>
  countersFor(
    parts,
    (Object.keys(QUOTAS) as QuotaName[]).flatMap((quota) =>
      subjects.map((subject) => ({ quota, subject })),
    ),
  );

/** The uses that count against the claims now, oldest first and leases last. */
export const findUses = (parts: ServerParts, db: Db, claims: Claim[], now = parts.clock()) =>
  query<Use>(
    db,
    `SELECT quota, used_at AS "usedAt", expires_at AS "expiresAt"
     FROM unnest($1::text[], $2::bytea[]) AS claim (quota, counter) JOIN quota_uses USING (counter)
     WHERE expires_at > $3 ORDER BY used_at`,
    [claims.map(({ quota }) => quota), countersFor(parts, claims), now],
  );
