import { expect, it } from 'vitest';

import { runLoad } from '../../bench/loadRun';
import { describeWithPostgres } from '../support/postgres';
import { clusterSuite } from './clusterSuite';

describeWithPostgres('under load', () => {
  const { cluster } = clusterSuite();

  it('answers mixed traffic while slow AI calls are pending', async () => {
    const processes = await runLoad(cluster(), { connections: 40, seconds: 4, slowAiCalls: 30 });

    for (const { replies, unanswered } of processes) {
      const refusals = replies.filter(({ status }) => status >= 400);
      const isWrongCode = ({ route, status }) => route === 'POST /auth/verify' && status === 401;
      expect(refusals.filter((reply) => !isWrongCode(reply))).toEqual([]);
      expect(replies.map(({ route }) => route)).toEqual(
        expect.arrayContaining(['GET /week', 'POST /dreams']),
      );
      expect(unanswered).toBe(0);
    }
  });
});
