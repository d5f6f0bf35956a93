import { posix, sep } from 'node:path';

import { Client } from 'pg';
import Postgrator from 'postgrator';

import { MIGRATIONS_FOLDER } from '../paths';
import type { Settings } from '../settings';
import { DATABASE_PATIENCE_MS } from './pool';

const asGlob = (path: string) => path.replaceAll(sep, posix.sep).replace(/[*?()[\]{}]/g, '\\$&');

/**
 * Applies the pending migrations, all or none, and gives their versions. It has a connection of
 * its own, since a migration may outlast the pool's limit on a query.
 */
export const migrate = async ({ databaseUrl }: Settings): Promise<number[]> => {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: DATABASE_PATIENCE_MS,
  });
  const postgrator = new Postgrator({
    driver: 'pg',
    migrationPattern: `${asGlob(MIGRATIONS_FOLDER)}/*.sql`,
    newline: 'LF',
    execQuery: (sql) => client.query(sql),
    execSqlScript: async (sql) => void (await client.query(sql)),
  });
  try {
    await client.connect();
    // A process that starts at the same moment waits here, and then finds nothing to do.
    await client.query("BEGIN; SELECT pg_advisory_xact_lock(hashtext('sonaluna migrations'))");
    const applied = await postgrator.migrate();
    await client.query('COMMIT');
    return applied.map(({ version }) => version);
  } catch (cause) {
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new Error(`The database at DATABASE_URL is not usable: ${message || code}`, { cause });
  } finally {
    await client.end();
  }
};
