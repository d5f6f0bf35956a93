import { PGlite } from '@electric-sql/pglite';
import { PGLiteSocketServer } from '@electric-sql/pglite-socket';

import { LOOPBACK } from './listen';

export type EmbeddedDatabase = { url: string; stop: () => Promise<void> };

// A pool may open its next connection before the last one has finished closing.
const OVERLAPPING_CONNECTIONS = 4;

/**
 * PostgreSQL in this process, behind a socket; in memory without `dataDir`.
 * It is a single session, so a pool on it must have a size of 1.
 */
export const startEmbeddedDatabase = async (dataDir?: string): Promise<EmbeddedDatabase> => {
  const db = await PGlite.create(dataDir);
  const socket = new PGLiteSocketServer({
    db,
    host: LOOPBACK,
    port: 0,
    maxConnections: OVERLAPPING_CONNECTIONS,
  });
  await socket.start();
  return {
    url: `postgres://postgres@${socket.getServerConn()}/postgres`,
    stop: async () => {
      await socket.stop();
      await db.close();
    },
  };
};
