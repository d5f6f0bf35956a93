import { serveChat } from '../../dev/ai/chatServer';
import { standInAnswer } from '../../dev/ai/standIn';
import { startInbox } from '../../dev/inbox';
import type { Environment } from '../../server/src/settings';
import { startPostgres } from './postgres';
import { startServerProcess, type ServerProcess } from './serverProcess';
import { TEST_ENV } from './settings';

/** Real PostgreSQL, an inbox and the stand-in AI, shared by the processes that `addServer` starts. */
export const startCluster = async (nodeArguments?: string[]) => {
  /** Replace `beforeAnswer` to count, delay or hold the AI's answers. */
  const ai = { beforeAnswer: (): unknown => undefined };
  const postgres = await startPostgres();
  const inbox = await startInbox();
  const chat = await serveChat(TEST_ENV.AI_MODEL, async (request) => {
    await ai.beforeAnswer();
    return { content: JSON.stringify(standInAnswer(request)) };
  });
  const env = {
    ...TEST_ENV,
    DATABASE_URL: postgres.url,
    SMTP_URL: inbox.url,
    AI_BASE_URL: chat.baseUrl,
  };

  const servers: ServerProcess[] = [];
  const addServer = async (changes: Environment = {}) => {
    const server = await startServerProcess({ ...env, ...changes }, nodeArguments);
    servers.push(server);
    return server;
  };

  const stop = async () => {
    await Promise.all(servers.map((server) => server.stop()));
    await Promise.all([postgres.stop(), inbox.stop(), chat.stop()]);
  };
  return { postgres, inbox, ai, env, addServer, stop };
};

export type Cluster = Awaited<ReturnType<typeof startCluster>>;
