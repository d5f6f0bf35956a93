import { readdirSync } from 'node:fs';

import { expect, it } from 'vitest';

import { migrate } from '../../server/src/db/migrate';
import { MIGRATIONS_FOLDER } from '../../server/src/paths';
import { readSettings } from '../../server/src/settings';
import { sampleDream } from '../support/clients';
import { describeWithPostgres } from '../support/postgres';
import { waitForLine } from '../support/processOutput';
import { clusterSuite, type ClusterServer } from './clusterSuite';

const ALL_MIGRATIONS = readdirSync(MIGRATIONS_FOLDER).map((name) => parseInt(name));

const beginToStop = async (server: ClusterServer) => {
  const stopping = waitForLine(server.child.stdout, /"stopping"/);
  const exitCode = server.stop('SIGTERM');
  await stopping;
  return { exitCode };
};

describeWithPostgres('starting and stopping', () => {
  const { cluster, addServer, sql, holdAi, letAMinutePass } = clusterSuite();
  const addTwoServers = () => Promise.all([addServer(), addServer()]);

  it('migrates once when two processes start together on an empty database', async () => {
    const servers = await addTwoServers();

    expect(servers.flatMap(({ migrations }) => migrations)).toEqual(ALL_MIGRATIONS);
    for (const server of servers) {
      await (await server.guest()).get('/health').expect(200);
      expect(await server.stop('SIGINT')).toBe(0);
    }
  });

  it('migrates once when ten start in the same instant', async () => {
    await sql('DROP SCHEMA public CASCADE; CREATE SCHEMA public');
    const settings = readSettings(cluster().env);
    const applied = await Promise.all(Array.from({ length: 10 }, () => migrate(settings)));
    expect(applied.flat()).toEqual(ALL_MIGRATIONS);
  });

  it('finishes a generation before obeying SIGTERM', async () => {
    const server = await addServer();
    const person = await server.premium({ profile: true });
    const ai = holdAi();
    const reply = Promise.resolve(person.post('/dreams', sampleDream()));
    await ai.asked;

    const { exitCode } = await beginToStop(server);
    ai.release();

    expect((await reply).body.status).toBe('done');
    expect(await exitCode).toBe(0);
  });

  it('stores the reading on SIGTERM even for a phone that has lost its signal', async () => {
    const [leaving, staying] = await addTwoServers();
    const person = await leaving.premium({ profile: true });
    const dream = sampleDream();
    const ai = holdAi();
    const lost = person.post('/dreams', dream).end(() => undefined);
    await ai.asked;
    const abandoned = waitForLine(leaving.child.stdout, /request abandoned/);
    lost.abort();
    await abandoned;

    const { exitCode } = await beginToStop(leaving);
    ai.release();
    expect(await exitCode).toBe(0);

    await staying.as(person).post('/dreams', sampleDream()).expect(429);
    await staying.as(person).post('/dreams', dream).expect(200);
    await staying.stop();
  });

  it('frees the quota by itself after SIGKILL', async () => {
    const [killed, staying] = await addTwoServers();
    const person = await killed.premium({ profile: true });
    const dream = sampleDream();
    const ai = holdAi();
    const cutOff = person.post('/dreams', dream).catch(({ code }) => code);
    await ai.asked;
    await killed.stop('SIGKILL');
    ai.release();
    expect(await cutOff).toBe('ECONNRESET');

    const { body } = await staying.as(person).post('/dreams', dream).expect(409);
    expect(body.error).toMatchObject({ code: 'dream_in_progress', retryAfterSeconds: 3 });
    await letAMinutePass();
    await staying.as(person).post('/dreams', dream).expect(200);
  });
});
