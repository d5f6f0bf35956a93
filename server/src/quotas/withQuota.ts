import { inTransaction, type Db } from '../db/query';
import type { ServerParts } from '../parts';
import { commitLease, releaseLease, takeLease } from './leases';
import type { Claim } from './limits';

/**
 * Runs `work` under a lease on the claims, holding no connection meanwhile, and spends them only
 * if it succeeds. `store` joins the transaction that spends them, so both happen or neither.
 * `resetAt` is when this use stops counting.
 */
export const withQuota = async <T>(
  parts: ServerParts,
  claims: Claim[],
  work: () => Promise<T>,
  store?: (db: Db, result: T, resetAt: Date) => Promise<unknown>,
): Promise<{ result: T; resetAt: Date }> => {
  const lease = await takeLease(parts, claims);
  try {
    const result = await work();
    return await inTransaction(parts.pool, async (db) => {
      const resetAt = await commitLease(parts, db, lease);
      await store?.(db, result, resetAt);
      return { result, resetAt };
    });
  } catch (error) {
    await releaseLease(parts, lease).catch((err: unknown) =>
      parts.log.warn({ err }, 'a lease is left to lapse'),
    );
    throw error;
  }
};
