import type { User } from '@sonaluna/domain';

import type { ChildStack } from '../../dev/stack/child';
import { apiClient, freshEmail } from './clients';

type Options = { email?: string; deviceId?: string; premium?: boolean };

/** Signs in on a local stack, with the code from its desk. */
export const signInOnStack = async (
  { url, desk }: Pick<ChildStack, 'url' | 'desk'>,
  { email = freshEmail(), deviceId, premium }: Options = {},
) => {
  const guest = apiClient(url, { deviceId });
  await guest.post('/auth/code', { email }).expect(204);
  const code = await desk.latestCode(email);
  const { token } = (await guest.post('/auth/verify', { email, code }).expect(200)).body;
  if (premium) await desk.setAccount({ email, premium });

  const client = apiClient(url, { deviceId: guest.deviceId, token });
  return { ...client, email, me: async () => (await client.get('/me').expect(200)).body as User };
};
