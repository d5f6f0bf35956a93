import { expect, it } from 'vitest';

import { createLog } from '../../server/src/log';

it('logs the kind and place of an error, and nothing that it quotes', () => {
  const lines: string[] = [];
  const cause = Object.assign(new TypeError('Key (email)=(ana@example.com)\n    at ana again'), {
    code: '23505',
    detail: 'ana@example.com already exists',
  });
  const err = new Error('ana@example.com was refused', { cause });

  createLog('info', { write: (line) => lines.push(line) }).error({ err }, 'failed');

  expect(lines.join()).not.toMatch(/ana@|ana again/);
  expect(JSON.parse(lines[0]).err).toMatchObject({
    type: 'Error',
    at: expect.arrayContaining([expect.stringContaining('log.test.ts')]),
    cause: { type: 'TypeError', code: '23505' },
  });
});
