import { randomUUID } from 'node:crypto';

import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Locale, User } from '@sonaluna/domain';
import { act, render, screen } from '@testing-library/react-native';
import { clearTimers } from 'mobx-react-lite';

import { secretStore } from '../../../app/src/helpers/storage/secretStore';
import { Root } from '../../../app/src/Root';
import { StorageService } from '../../../app/src/services/storage/StorageService';
import { RootStore, type AppParts } from '../../../app/src/store/rootStore';
import { castNatalChart } from '../../../server/src/charts/natalChart';
import { settleIn, type SeedOptions } from '../../support/appData';
import { createCannedApi, type CannedApi } from '../../support/cannedApi';
import { settle } from './actions';
import { keychain } from './keychain';
import { setConnected } from './network';

type AppOptions = SeedOptions & {
  locale?: Locale;
  user?: Partial<User>;
  isOffline?: boolean;
  /** Sets up the canned API before the app's first call. */
  prepareApi?: (api: CannedApi) => void;
  parts?: Partial<AppParts>;
};

afterAll(() => clearTimers());

const deviceStorage = () =>
  new StorageService({ keyValues: AsyncStorage, secrets: secretStore, secureId: randomUUID });

const mockBilling = (api: CannedApi) => ({
  getPlans: jest.fn(async (offered) => offered),
  purchase: jest.fn().mockImplementation(async () => {
    api.grantPremium();
    return 'purchased';
  }),
  restore: jest.fn().mockResolvedValue('nothing'),
});

const mockFiles = () => ({
  share: jest.fn().mockResolvedValue(undefined),
  pick: jest.fn().mockResolvedValue(null),
  removeLeftovers: jest.fn().mockResolvedValue(undefined),
});

const seedDevice = async (api: CannedApi, options: AppOptions) => {
  const { as = 'newcomer', locale = 'en', birth, user, seed } = options;
  await AsyncStorage.clear();
  keychain.clear();
  const storage = deviceStorage();
  await storage.open();

  const profile = (api.state.profile = { ...api.state.profile, ...birth });
  if (as === 'premium') api.grantPremium();
  Object.assign(api.state.user, user);
  if (as !== 'newcomer') {
    const session = as === 'guest' ? undefined : { token: randomUUID(), user: api.state.user };
    await settleIn(storage, {
      profile,
      chart: castNatalChart(profile, new Date()),
      locale,
      session,
    });
  }
  await seed?.(storage, profile);
  return storage;
};

/** Mounts the whole app on the canned API and waits for its first screen. Query it by `screen`. */
export const renderApp = async (options: AppOptions = {}) => {
  const api = createCannedApi();
  const billing = mockBilling(api);
  const files = mockFiles();
  const storage = await seedDevice(api, options);

  const setOffline = (isOffline: boolean) => {
    api.setReachable(!isOffline);
    setConnected(!isOffline);
  };

  const mount = async () => {
    const stores = new RootStore({
      http: api.http,
      storage: deviceStorage(),
      files,
      billing,
      secureId: randomUUID,
      deviceLocale: options.locale ?? 'en',
      ...options.parts,
    });
    render(<Root stores={stores} />);
    await screen.findAllByText(/\S/);
    await settle();
    return stores;
  };

  setOffline(options.isOffline ?? false);
  options.prepareApi?.(api);
  const app = {
    api,
    billing,
    files,
    /** Reads and writes the device behind the app's back. */
    storage,
    stores: await mount(),
    setOffline: (isOffline: boolean) => act(async () => setOffline(isOffline)),
    /** Starts the app again with nothing but what it stored. */
    restart: async () => {
      await act(async () => screen.unmount());
      app.stores = await mount();
    },
  };
  return app;
};
