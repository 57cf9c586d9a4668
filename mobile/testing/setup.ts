import { runInThisContext } from 'node:vm';
import 'react-native-gesture-handler/jestSetup';

// Expo's fetch is native code. Node's stands in for it, with the classes that it insists on.
const node = runInThisContext('globalThis');
for (const name of ['fetch', 'Request', 'Response', 'Headers', 'AbortController']) {
  Object.defineProperty(globalThis, name, { value: node[name], configurable: true, writable: true });
}

jest.mock('@/device/server-url', () => ({ serverUrl: require('./samples').samples.url }));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));
jest.mock('react-native-safe-area-context', () => {
  const mock = require('react-native-safe-area-context/jest/mock').default;
  return { ...mock, SafeAreaListener: require('react-native').View };
});
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));
jest.mock('@react-native-community/datetimepicker', () => ({ __esModule: true, default: () => null }));
jest.mock('expo-crypto', () => require('./expo-crypto'));
jest.mock('expo-secure-store', () => require('./expo-secure-store'));
jest.mock('expo-notifications', () => require('./expo-notifications'));
