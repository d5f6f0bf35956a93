import { once } from 'node:events';
import { createServer } from 'node:net';
import { text } from 'node:stream/consumers';

import { describe, expect, it, onTestFinished } from 'vitest';

import { listen, LOOPBACK } from '../../dev/listen';
import { spawnServer } from '../support/serverProcess';
import { TEST_ENV } from '../support/settings';

const failToStart = async (env: Record<string, string>) => {
  const child = spawnServer(env);
  const [complaint, [exitCode]] = await Promise.all([text(child.stderr), once(child, 'exit')]);
  expect(exitCode).toBe(1);
  return complaint;
};

describe('the production server', () => {
  it('names the settings it lacks, with no stack trace', async () => {
    const complaint = await failToStart({});
    expect(complaint.match(/ is missing/g)).toHaveLength(7);
    expect(complaint).not.toMatch(/^\s+at /m);
  });

  it('says when its database is out of reach, and keeps the password to itself', async () => {
    const hangsUp = createServer((socket) => socket.destroy());
    onTestFinished(() => void hangsUp.close());
    const DATABASE_URL = `postgres://ana:hunter2@${LOOPBACK}:${await listen(hangsUp)}/sonaluna`;

    const complaint = await failToStart({ ...TEST_ENV, DATABASE_URL });
    expect(complaint).toContain('DATABASE_URL');
    expect(complaint).not.toContain('hunter2');
  });
});
