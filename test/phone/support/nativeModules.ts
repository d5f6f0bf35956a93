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
// The entry that Metro takes. Worklets made from the CommonJS build capture all of React Native.
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/src'));
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));
jest.mock('expo-network', () => require('./network'));
jest.mock('expo-secure-store', () => require('./keychain'));

// The canned API casts real charts, and Jest has no `import.meta` to find their time zones by.
jest.mock('../../../server/src/paths', () => ({
  dataFile: (name: string) => require.resolve(`../../../server/data/${name}`),
}));

configure({ asyncUtilTimeout: 15_000 });
