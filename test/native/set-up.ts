import { clearFileSystem } from './files';
import { removeDiskFiles } from './sqlite-stand-in';

// Stand-ins for the native modules that jest-expo does not simulate.
jest.mock('expo-sqlite', () => jest.requireActual('./sqlite-stand-in'));
jest.mock('expo-secure-store', () => jest.requireActual('./secure-store-stand-in'));
jest.mock('expo-image-manipulator', () => jest.requireActual('./image-manipulator-stand-in'));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.requireActual('react-native').View,
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('react-native-view-shot', () => ({ captureRef: async () => 'data:image/png;base64,' }));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'bare', expoConfig: { scheme: 'glazeday', version: '1.0.0' } },
}));
jest.mock('expo-crypto', () => {
  const { randomUUID, randomFillSync, webcrypto } = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
    digest: (algorithm, bytes) => webcrypto.subtle.digest(algorithm, bytes),
    getRandomValues: randomFillSync,
    randomUUID,
  };
});
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getPendingResultAsync: jest.fn(async () => null),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => {}),
}));
jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

// These modules need Metro.
jest.mock('@expo/metro-runtime', () => ({}));
jest.mock('../../phone/global.css', () => ({}));

beforeEach(() => {
  globalThis.fetch = jest.fn().mockRejectedValue(new TypeError('Network request failed'));
});

afterEach(() => {
  clearFileSystem();
  removeDiskFiles();
});
