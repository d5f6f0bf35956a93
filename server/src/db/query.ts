import { DatabaseError, type Pool, type PoolClient, type QueryResultRow } from 'pg';

import { ApiError } from '../http/errors';

/** The pool, or the one connection of a transaction. */
export type Db = Pool | PoolClient;

// SQLSTATE classes: connection lost, read-only standby, out of resources, shutting down.
const OUTAGE = /^(08|25006|53|57)/;

const reportOutage = (cause: unknown): never => {
  throw new ApiError('unavailable', {}, { cause });
};

/** Runs one statement and gives its rows. A database out of reach is 503 `unavailable`. */
export const query = async <Row extends QueryResultRow>(
  db: Db,
  sql: string,
  values: unknown[] = [],
): Promise<Row[]> => {
  try {
    return (await db.query<Row>(sql, values)).rows;
  } catch (error) {
    if (error instanceof DatabaseError && !OUTAGE.test(error.code ?? '')) throw error;
    return reportOutage(error);
  }
};

/** Inside `work` use only `db`: asking the pool for a second connection can starve it. */
export const inTransaction = async <T>(pool: Pool, work: (db: Db) => Promise<T>): Promise<T> => {
  const client = await pool.connect().catch(reportOutage);
  let isBroken = false;
  try {
    await query(client, 'BEGIN');
    const result = await work(client);
    await query(client, 'COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch(() => (isBroken = true));
    throw error;
  } finally {
    client.release(isBroken);
  }
};
