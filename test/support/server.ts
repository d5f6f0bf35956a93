import { startEmbeddedDatabase } from '../../dev/database';
import type { AiClient } from '../../server/src/ai/client';
import { createServer } from '../../server/src/createServer';
import { migrate } from '../../server/src/db/migrate';
import { listen } from '../../server/src/http/listen';
import { createLog } from '../../server/src/log';
import type { Mail } from '../../server/src/mail/mailer';
import { createParts, type ServerParts } from '../../server/src/parts';
import { readSettings, type Environment } from '../../server/src/settings';
import { clientsFor, TEST_SECRETS } from './clients';

/** Complete settings. Nothing can listen on port 0, so an address left as it is reaches no one. */
export const TEST_ENV = {
  ...TEST_SECRETS,
  PORT: '0',
  DATABASE_URL: 'postgres://127.0.0.1:0/sonaluna',
  SMTP_URL: 'smtp://127.0.0.1:0',
  MAIL_FROM: 'Sonaluna <hello@example.com>',
  AI_BASE_URL: 'http://127.0.0.1:0/v1',
  AI_MODEL: 'test',
  RATE_LIMIT_PER_MINUTE: '10000000',
};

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

  /** Every row of every table as one text, with bytes read as UTF-8. */
  const dumpDatabase = async () => {
    const tables = await sql("SELECT tablename FROM pg_tables WHERE schemaname = 'public'");
    const rows = await Promise.all(tables.map(({ tablename }) => sql(`TABLE ${tablename}`)));
    const cells = rows.flat().flatMap(Object.values);
    return cells
      .map((cell) => (Buffer.isBuffer(cell) ? String(cell) : JSON.stringify(cell)))
      .join('\n');
  };

  const stop = async () => {
    await close();
    await parts.pool.end();
    await database.stop();
  };

  const clients = clientsFor(url, (email) => mail.filter(({ to }) => to === email), clock.now);
  return { url, parts, clock, logs, mail, sql, dumpDatabase, stop, ...clients };
};

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
