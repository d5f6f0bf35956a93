import { startEmbeddedDatabase } from '../../dev/database';
import type { AiClient } from '../../server/src/ai/client';
import { createServer } from '../../server/src/createServer';
import { migrate } from '../../server/src/db/migrate';
import { listen } from '../../server/src/http/listen';
import { createLog } from '../../server/src/log';
import type { Mail } from '../../server/src/mail/mailer';
import { createParts, type ServerParts } from '../../server/src/parts';
import { readSettings, type Environment } from '../../server/src/settings';
import { clientsFor } from './clients';
import { TEST_ENV } from './settings';

/** A clock that stands still until it is moved. */
const settableClock = (start: string | Date) => {
  let time = new Date(start).getTime();
  return {
    now: () => new Date(time),
    set: (instant: string | Date) => void (time = new Date(instant).getTime()),
    advance: (ms: number) => void (time += ms),
  };
};

type Options = { env?: Environment; ai?: AiClient; now?: string | Date };

/** The real server in this process, on an empty embedded database. Start one for a test file. */
export const startTestServer = async ({ env, ai, now = new Date() }: Options = {}) => {
  const database = await startEmbeddedDatabase();
  const settings = readSettings({
    ...TEST_ENV,
    DATABASE_URL: database.url,
    DATABASE_POOL_SIZE: '1',
    ...env,
  });
  const clock = settableClock(now);
  const logs: Record<string, unknown>[] = [];
  const mail: Mail[] = [];
  const log = createLog(settings.logLevel, { write: (line) => logs.push(JSON.parse(line)) });
  const parts: ServerParts = {
    ...createParts(settings, log),
    ...(ai && { ai }),
    mailer: { send: async (sent) => mail.unshift(sent) },
    clock: clock.now,
  };

  await migrate(settings);
  const { port, close } = await listen(createServer(parts), settings);
  const url = `http://${settings.host}:${port}`;

  const sql = async (text: string, values?: unknown[]) =>
    (await parts.pool.query(text, values)).rows;

  const readTables = async () => {
    const tables = await sql(
      "SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'schemaversion' ORDER BY 1",
    );
    return Promise.all(
      tables.map(async ({ name }) => ({ name, rows: await sql(`TABLE ${name}`) })),
    );
  };

  const tablesWithRows = async () =>
    (await readTables()).filter(({ rows }) => rows.length > 0).map(({ name }) => name);

  /** Every row of every table as one text, with bytes read as UTF-8. */
  const dumpDatabase = async () =>
    (await readTables())
      .flatMap(({ rows }) => rows.flatMap(Object.values))
      .map((cell) => (Buffer.isBuffer(cell) ? String(cell) : JSON.stringify(cell)))
      .join('\n');

  const stop = async () => {
    await close();
    await parts.pool.end();
    await database.stop();
  };

  const clients = clientsFor(url, (email) => mail.filter(({ to }) => to === email), clock.now);
  return { url, parts, clock, logs, mail, sql, tablesWithRows, dumpDatabase, stop, ...clients };
};

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
