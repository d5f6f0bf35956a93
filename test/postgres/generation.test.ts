import { FREE_FIRST_CHAPTERS } from '@sonaluna/domain';
import { beforeAll, beforeEach, expect, it, vi } from 'vitest';

import { sampleDream, type ApiClient } from '../support/clients';
import { describeWithPostgres } from '../support/postgres';
import { clusterSuite, tally, type ClusterServer } from './clusterSuite';

describeWithPostgres('50 submits at once, on two servers', () => {
  const { cluster, addServer, sql, holdAi } = clusterSuite();
  const aiCall = vi.fn();
  let servers: ClusterServer[];

  beforeAll(async () => void (servers = await Promise.all([addServer(), addServer()])));
  beforeEach(() => void (cluster().ai.beforeAnswer = aiCall.mockClear()));

  const submit50 = (person: ApiClient, path: string, body: () => object) =>
    Array.from({ length: 50 }, async (_, i) => servers[i % 2].as(person).post(path, body()));

  it('make one AI call and one reading of different dreams', async () => {
    const dreamer = await servers[0].premium({ profile: true });
    const counts = await tally(submit50(dreamer, '/dreams', sampleDream));

    expect(counts[200]).toBe(1);
    expect((counts.dream_in_progress ?? 0) + (counts.dream_cooldown ?? 0)).toBe(49);
    expect(aiCall).toHaveBeenCalledOnce();
    expect(await sql('TABLE sealed_readings')).toHaveLength(1);
  });

  it('of one request, repeated while it is in progress, all end with the same reading', async () => {
    const [dreamer, dream] = [await servers[0].premium({ profile: true }), sampleDream()];
    const collect = async (server: ClusterServer) => {
      const { body } = await server.as(dreamer).post('/dreams', dream);
      return body.error?.code === 'dream_in_progress' ? collect(server) : body;
    };
    const readings = await Promise.all(
      Array.from({ length: 50 }, (_, i) => collect(servers[i % 2])),
    );

    expect(readings.map(({ status }) => status)).toEqual(Array(50).fill('done'));
    expect(new Set(readings.map(({ id }) => id)).size).toBe(1);
    expect(aiCall).toHaveBeenCalledOnce();
  });

  it('hold no transaction or lock while the AI writes', async () => {
    const { asked, release } = holdAi();
    const dreamer = await servers[0].premium({ profile: true });
    let answered = 0;
    const replies = submit50(dreamer, '/dreams', sampleDream).map((reply) =>
      reply.finally(() => answered++),
    );
    await asked;
    await vi.waitFor(() => expect(answered).toBe(49), 30_000);

    expect(await sql("SELECT 1 FROM pg_stat_activity WHERE state LIKE 'idle in%'")).toEqual([]);
    expect(await sql("SELECT 1 FROM pg_locks WHERE locktype = 'advisory'")).toEqual([]);
    release();
    expect(await tally(replies)).toEqual({ 200: 1, dream_in_progress: 49 });
  });

  it('write exactly the first chapters that a device has left', async () => {
    const guest = await servers[0].guest({ profile: true });
    await guest.post('/books/chapter', { index: 1 }).expect(200);
    const left = FREE_FIRST_CHAPTERS - 1;

    const counts = await tally(submit50(guest, '/books/chapter', () => ({ index: 1 })));
    expect(counts).toEqual({ 200: left, chapter_limit: 50 - left });
    expect(aiCall).toHaveBeenCalledTimes(FREE_FIRST_CHAPTERS);
  });
});
