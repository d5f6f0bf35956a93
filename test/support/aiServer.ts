import { afterAll, beforeEach } from 'vitest';

import { loadFilter } from '../../server/src/privacy';
import { startScriptedAi } from './scriptedAi';
import { startTestServer } from './server';

/** The real server and a scripted AI for one test file, with script and log fresh for each test. */
export const serverWithAi = async (env: Record<string, string> = {}) => {
  loadFilter();
  const ai = await startScriptedAi();
  const server = await startTestServer({ env: { AI_BASE_URL: ai.baseUrl, ...env } });
  beforeEach(() => {
    ai.play();
    server.logs.length = 0;
  });
  afterAll(async () => {
    ai.stop();
    await server.stop();
  });
  return { ai, server };
};
