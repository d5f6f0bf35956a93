import { SAMPLE_PROFILE } from '../../dev/sampleProfile';
import type { CannedApi, CannedRoute } from '../support/cannedApi';
import { startStores, type StoredApp } from '../support/storageApp';

const EMAIL = 'ana@example.com';

export const signIn = async ({ api, stores }: StoredApp) => {
  await stores.account.sendCode(EMAIL);
  await stores.account.signIn(EMAIL, api.state.code);
};

export const startSignedIn = async () => {
  const app = await startStores();
  await app.stores.settings.acceptTerms();
  await app.stores.profile.saveBirth(SAMPLE_PROFILE);
  await signIn(app);
  return app;
};

export const editBirth = ({ stores }: StoredApp) =>
  stores.profile.saveBirth({ ...SAMPLE_PROFILE, birthDate: '1985-11-02' });

/** Holds back the reply to the next call alone. It is made as the call arrives. */
export const holdNext = (api: CannedApi, route: CannedRoute) =>
  new Promise<{ release: () => void; fail: (error: Error) => void }>((onCall) =>
    api.answer(route, (input, usual) => {
      api.recover();
      const reply = structuredClone(usual(input));
      return new Promise((resolve, fail) => onCall({ release: () => resolve(reply), fail }));
    }),
  );
