import {getApps} from '@react-native-firebase/app';
import {
  type Crashlytics,
  getCrashlytics,
  recordError,
} from '@react-native-firebase/crashlytics';

import {createNativeCrashReporter} from './crashReporter';

jest.mock('@react-native-firebase/app', () => ({
  getApps: jest.fn(() => [{name: '[DEFAULT]'}]),
}));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

const defaultHandler = ErrorUtils.getGlobalHandler();

beforeEach(jest.clearAllMocks);
afterEach(() => ErrorUtils.setGlobalHandler(defaultHandler));

function getRecordedError(error: unknown) {
  createNativeCrashReporter().recordError(error, 'render');
  return jest.mocked(recordError).mock.calls[0][1];
}

test('never calls Crashlytics without a Firebase configuration', () => {
  jest.mocked(getApps).mockReturnValueOnce([]);

  createNativeCrashReporter().recordError(new Error('failure'), 'render');

  expect(getCrashlytics).not.toHaveBeenCalled();
  expect(recordError).not.toHaveBeenCalled();
});

test.each([
  ['Authorization: Bearer abc.def', 'Authorization: [token]'],
  ['bad eyJhbGc.eyJzdWI.c2ln value', 'bad [token] value'],
  ['no account for sam+bar@example.com', 'no account for [email]'],
  ['position 51.451, -2.5953', 'position [coordinate], [coordinate]'],
  ['GET /venues?lat=51.4&lng=2.5 failed', 'GET /venues?[query] failed'],
  ['status=503 in version 1.0.0', 'status=503 in version 1.0.0'],
])('records %p as %p', (message, expectedMessage) => {
  expect(getRecordedError(new Error(message)).message).toBe(expectedMessage);
});

test('redacts the message inside the stack and keeps the frames', () => {
  const error = new Error('sam@example.com');
  error.stack = 'Error: sam@example.com\n at load (index.bundle:1:20)';

  expect(getRecordedError(error).stack).toBe(
    'Error: [email]\n at load (index.bundle:1:20)',
  );
});

test('drops the other properties of an error', () => {
  const error = Object.assign(new Error('failure'), {config: {token: 'abc'}});

  expect(getRecordedError(error)).not.toHaveProperty('config');
});

test('wraps a thrown string in an Error, which Crashlytics requires', () => {
  expect(getRecordedError('failure')).toEqual(new Error('failure'));
});

test('redacts an uncaught error before the Crashlytics handler receives it', () => {
  const crashlyticsHandler = jest.fn();
  jest.mocked(getCrashlytics).mockImplementationOnce(() => {
    ErrorUtils.setGlobalHandler(crashlyticsHandler);
    return {} as Crashlytics;
  });
  createNativeCrashReporter();

  ErrorUtils.getGlobalHandler()(new Error('no sam@example.com'), true);

  expect(crashlyticsHandler).toHaveBeenCalledWith(
    new Error('no [email]'),
    true,
  );
});

test('keeps the name of an error', () => {
  expect(getRecordedError(new TypeError('failure')).name).toBe('TypeError');
});
