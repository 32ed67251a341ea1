import 'react-native-gesture-handler/jestSetup';

import AsyncStorage from '@react-native-async-storage/async-storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-glass-effect', () => ({ isLiquidGlassAvailable: () => false }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ measurementSystem: 'metric' }],
  useCalendars: () => [{ uses24hourClock: true }],
}));

// The preset keeps the real function, which needs the native renderer.
Object.assign(jest.requireMock('react-native/Libraries/ReactNative/RendererProxy'), {
  dispatchCommand: jest.fn(),
});

beforeEach(() => AsyncStorage.clear());
