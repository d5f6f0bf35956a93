import { createServer } from './createServer';
import { migrate } from './db/migrate';
import { keepPurging } from './db/purge';
import { listen, type Mount } from './http/listen';
import { createParts, type ServerParts } from './parts';
import { loadPlaces } from './places';
import { loadFilter } from './privacy';
import { readSettings, type Environment } from './settings';

export type RunningServer = {
  port: number;
  parts: ServerParts;
  /** Takes no more requests, and resolves once those under way have finished. */
  stop: () => Promise<void>;
};

/** Listens once every route is ready. */
export const startServer = async (env: Environment, mount?: Mount): Promise<RunningServer> => {
  const parts = createParts(readSettings(env));
  const { settings, log, pool } = parts;

  const migrations = await migrate(settings);
  loadPlaces();
  loadFilter();
  const { port, close } = await listen(createServer(parts), settings, mount);
  const stopPurging = keepPurging(parts);
  log.info({ host: settings.host, port, migrations }, 'listening');

  const stop = async () => {
    await Promise.all([close(), stopPurging()]);
    await pool.end();
    log.info('stopped');
  };
  return { port, parts, stop };
};
