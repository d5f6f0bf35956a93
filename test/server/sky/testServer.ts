import { afterAll } from 'vitest';

import { startTestServer } from '../../support/server';

export const NOW = '2027-01-07T11:00:00.000Z';

/** A server for the calling test file, with room for a whole reference set in one minute. */
export const serverForFile = async () => {
  const server = await startTestServer({ now: NOW, env: { RATE_LIMIT_PER_MINUTE: '10000' } });
  afterAll(server.stop);
  return server;
};
