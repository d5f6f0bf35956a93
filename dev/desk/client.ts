import { codeIn, type Mail } from '../inbox';
import type { StoreOutcome } from '../store/testStore';
import type { AccountState } from './accounts';

/** The desk's routes as functions, for tests and benchmarks. */
export const deskClient = (url: string) => {
  const post = async (path: string, body: object = {}) => {
    const reply = await fetch(url + path, { method: 'POST', body: JSON.stringify(body) });
    if (!reply.ok) throw new Error(`The desk refused ${path}: ${await reply.text()}`);
  };
  const mailTo = async (to: string) =>
    (await (await fetch(`${url}/mail?to=${encodeURIComponent(to)}`)).json()) as Mail[];

  return {
    url,
    mailTo,
    latestCode: async (email: string) => {
      const code = codeIn((await mailTo(email))[0]);
      if (!code) throw new Error(`No code has been mailed to ${email}.`);
      return code;
    },
    setAccount: (state: AccountState) => post('/accounts/state', state),
    setStoreOutcome: (outcome: StoreOutcome) => post('/store/outcome', { outcome }),
    deliverLatePurchases: () => post('/store/deliver'),
  };
};
