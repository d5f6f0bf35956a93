import AsyncStorage from '@react-native-async-storage/async-storage';

import type { SecretStore } from './contracts';

/** A browser has no keychain. */
export const secretStore: SecretStore = AsyncStorage;
