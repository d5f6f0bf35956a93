import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';

import './datePickers';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-network', () => require('./network'));
jest.mock('expo-secure-store', () => require('./keychain'));

// The canned API casts real charts, and Jest has no `import.meta` to find their time zones by.
jest.mock('../../../server/src/paths', () => ({
  dataFile: (name: string) => require.resolve(`../../../server/data/${name}`),
}));

configure({ asyncUtilTimeout: 15_000 });
