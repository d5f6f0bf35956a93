import { createServer } from 'node:net';

import { expect, it, onTestFinished } from 'vitest';

import { listen } from '../../../dev/listen';
import { sourceCommand, startChildStack } from '../../../dev/stack/child';
import { apiClient } from '../../support/clients';
import { signInOnStack } from '../../support/stackAccount';
import { tempFolder } from '../../support/tempFolder';

const inTemp = tempFolder();

it(
  'prints each code, stops on Ctrl-C, and remembers sessions and purchases',
  { timeout: 180_000 },
  async () => {
    const start = async () => {
      const stack = await startChildStack({ env: { DATA_DIR: inTemp('data') } });
      onTestFinished(async () => void (await stack.stop()));
      return stack;
    };

    const first = await start();
    const { email, token, ...phone } = await signInOnStack(first);
    const code = await first.desk.latestCode(email);
    const user = await phone.me();
    await first.desk.setStoreOutcome('late');
    await phone
      .post('/test-store/purchase', { planId: 'premium.year', userId: user.id })
      .expect(200);

    expect(await first.stop('SIGINT')).toBe(0);
    expect(first.log()).toContain(`Sign-in code for ${email}: ${code}`);

    const second = await start();
    const me = async () => (await apiClient(second.url, { token }).get('/me').expect(200)).body;
    expect(await me()).toMatchObject({ email, isPremium: false });
    await second.desk.deliverLatePurchases();
    expect(await me()).toMatchObject({ isPremium: true });
  },
);

it('says that a port is taken before it does anything slow', async () => {
  const holder = createServer();
  const port = await listen(holder);
  onTestFinished(() => void holder.close());
  await expect(startChildStack({ env: { PORT: String(port) } })).rejects.toThrow(
    `did not start:\nPort ${port} is in use.`,
  );
});

it('explains its settings when given an argument that it would otherwise ignore', async () => {
  const command = [...sourceCommand('sonaluna'), '--port', '8080'];
  await expect(startChildStack({ command })).rejects.toThrow('as in PORT=8080 sonaluna');
});
