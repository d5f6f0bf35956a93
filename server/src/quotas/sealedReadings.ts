import { query, type Db } from '../db/query';
import type { ServerParts } from '../parts';

type SealedReading = { userId: string; digest: Buffer; sealed: Buffer; expiresAt: Date };

/** Replaces the account's earlier reading. An account deleted meanwhile gets no row. */
export const storeSealedReading = (db: Db, { userId, digest, sealed, expiresAt }: SealedReading) =>
  query(
    db,
    `INSERT INTO sealed_readings (user_id, digest, sealed, expires_at)
     SELECT id, $2, $3, $4 FROM users WHERE id = $1 FOR KEY SHARE
     ON CONFLICT (user_id) DO UPDATE SET digest = $2, sealed = $3, expires_at = $4`,
    [userId, digest, sealed, expiresAt],
  );

export const findSealedReading = async (parts: ServerParts, userId: string, digest: Buffer) => {
  const [reading] = await query<Pick<SealedReading, 'sealed' | 'expiresAt'>>(
    parts.pool,
    `SELECT sealed, expires_at AS "expiresAt" FROM sealed_readings
     WHERE user_id = $1 AND digest = $2 AND expires_at > $3`,
    [userId, digest, parts.clock()],
  );
  return reading;
};
