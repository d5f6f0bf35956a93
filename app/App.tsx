import AsyncStorage from '@react-native-async-storage/async-storage';
import { matchLocale } from '@sonaluna/domain';
import axios from 'axios';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { billing } from 'sonaluna-billing';

import { API_ADDRESS } from './src/constants/links';
import { secretStore } from './src/helpers/storage/secretStore';
import { Root } from './src/Root';
import { deviceFiles } from './src/services/files/deviceFiles';
import { StorageService } from './src/services/storage/StorageService';
import { RootStore } from './src/store/rootStore';

void preventAutoHideAsync();

const stores = new RootStore({
  http: axios.create({ baseURL: API_ADDRESS }),
  storage: new StorageService({
    keyValues: AsyncStorage,
    secrets: secretStore,
    secureId: randomUUID,
  }),
  files: deviceFiles,
  billing,
  secureId: randomUUID,
  deviceLocale: matchLocale(getLocales().map(({ languageTag }) => languageTag)),
});

export const App = () => <Root stores={stores} />;
