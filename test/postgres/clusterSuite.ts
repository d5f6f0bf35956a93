import { Client } from 'pg';
import { afterAll, beforeAll, onTestFinished } from 'vitest';

import type { Environment } from '../../server/src/settings';
import { apiClient, clientsFor, type ApiClient } from '../support/clients';
import { startCluster, type Cluster } from '../support/cluster';

/** Gives the enclosing suite an empty cluster of its own. */
export const clusterSuite = () => {
  let cluster: Cluster;
  beforeAll(async () => void (cluster = await startCluster()));
  afterAll(() => cluster?.stop());

  /** `as` is the same person, calling this process. */
  const addServer = async (env?: Environment) => {
    const server = await cluster.addServer(env);
    const as = (person: ApiClient) => apiClient(server.url, person);
    return { ...server, ...clientsFor(server.url, cluster.inbox.list), as };
  };

  const sql = async (text: string) => {
    const client = new Client(cluster.postgres.url);
    await client.connect();
    return (await client.query(text).finally(() => client.end())).rows;
  };

  /** Keeps the AI from answering until `release`. `asked` resolves at its first call. */
  const holdAi = () => {
    let release: () => void;
    const released = new Promise<void>((resolve) => (release = resolve));
    const asked = new Promise<void>((resolve) => {
      cluster.ai.beforeAnswer = () => {
        resolve();
        return released;
      };
    });
    onTestFinished(() => release());
    return { asked, release };
  };

  const letAMinutePass = () =>
    sql("UPDATE quota_uses SET expires_at = expires_at - interval '60 s'");

  return { cluster: () => cluster, addServer, sql, holdAi, letAMinutePass };
};

export type ClusterServer = Awaited<ReturnType<ReturnType<typeof clusterSuite>['addServer']>>;

/** How many of the replies had each error code or, lacking one, each status. */
export const tally = async (replies: PromiseLike<{ status: number; body }>[]) => {
  const counts: Record<string, number> = {};
  for (const { status, body } of await Promise.all(replies)) {
    const outcome = body.error?.code ?? status;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
};
