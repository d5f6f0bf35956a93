import { SECOND_MS } from '@sonaluna/domain';
import { Pool } from 'pg';
import type { Logger } from 'pino';

import type { Settings } from '../settings';

export const DATABASE_PATIENCE_MS = 10 * SECOND_MS;

export const createPool = (settings: Settings, log: Logger): Pool =>
  new Pool({
    connectionString: settings.databaseUrl,
    max: settings.databasePoolSize,
    min: 1,
    keepAlive: true,
    connectionTimeoutMillis: DATABASE_PATIENCE_MS,
    query_timeout: DATABASE_PATIENCE_MS,
  })
    .on('error', (err) => log.warn({ err }, 'database connection lost'))
    // A connection in use reports its loss to its query and also as an event, fatal if unheard.
    .on('connect', (client) => client.on('error', () => undefined));
