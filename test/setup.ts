import '@shopify/flash-list/jestSetup';
import '../src/i18n';

import AsyncStorage from '@react-native-async-storage/async-storage';
import {configure} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';

import {installFakeAppState} from './appState';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual(
    '@react-native-async-storage/async-storage/jest/async-storage-mock',
  ),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The package's own mock returns no random bytes and empty digests.
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    getRandomBytes: (length: number) =>
      Uint8Array.from(crypto.randomBytes(length)),
    getRandomValues: (array: Uint8Array) => crypto.randomFillSync(array),
    digestStringAsync: async (
      algorithm: string,
      text: string,
      {encoding}: {encoding: string},
    ) => crypto.createHash(algorithm).update(text).digest(encoding),
  };
});

jest.mock('expo-localization', () => ({
  getLocales: () => [{languageTag: 'en-GB'}],
  getCalendars: () => [{uses24hourClock: false}],
}));

// React Navigation sets this component's state from a timer that no test can await.
const printError = console.error;
console.error = (...values: unknown[]) => {
  const [format, componentName] = values;
  if (!(
    String(format).includes('not wrapped in act') &&
    componentName === 'BottomTabView'
  )) {
    printError(...values);
  }
};

// The default of one second is too short on a loaded machine.
configure({asyncUtilTimeout: 10_000});

beforeEach(async () => {
  installFakeAppState();
  // Stops the looping animations, which would keep timers running.
  jest
    .spyOn(AccessibilityInfo, 'isReduceMotionEnabled')
    .mockResolvedValue(true);
  await AsyncStorage.clear();
});
