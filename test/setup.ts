import '@shopify/flash-list/jestSetup';
import '../src/i18n';

import AsyncStorage from '@react-native-async-storage/async-storage';
import {configure} from '@testing-library/react-native';
import {format} from 'node:util';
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

// In fake time, so that it does not depend on the machine's load.
configure({asyncUtilTimeout: 10_000});

const consoleMessages: string[] = [];

function recordConsoleMessage(...values: unknown[]) {
  consoleMessages.push(format(...values));
}

beforeEach(async () => {
  // A real timer would fire outside `act` whenever a test runs slowly.
  jest.useFakeTimers();
  jest.spyOn(console, 'error').mockImplementation(recordConsoleMessage);
  jest.spyOn(console, 'warn').mockImplementation(recordConsoleMessage);
  installFakeAppState();
  // Stops the looping animations, which would keep timers running.
  jest
    .spyOn(AccessibilityInfo, 'isReduceMotionEnabled')
    .mockResolvedValue(true);
  await AsyncStorage.clear();
});

// A test that expects an error or a warning replaces the console method's implementation.
afterEach(() => {
  expect(consoleMessages.splice(0)).toEqual([]);
});
