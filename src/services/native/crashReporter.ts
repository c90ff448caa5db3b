import {getApps} from '@react-native-firebase/app';
import {getCrashlytics, recordError} from '@react-native-firebase/crashlytics';

import type {CrashReporter} from '../crashReporter';

const PERSONAL_DATA_PATTERNS: [RegExp, string][] = [
  [/\?\w+=\S*/g, '?[query]'],
  [/Bearer\s+\S+|eyJ[\w-]*(\.[\w-]+)*/gi, '[token]'],
  [/[^\s@]{1,64}@[^\s@/:]+\.[^\s@/:]+/g, '[email]'],
  [/-?\b\d{1,3}\.\d{3,}\b/g, '[coordinate]'],
];

export function createNativeCrashReporter(): CrashReporter {
  // A build without Firebase's configuration files has no app, and getCrashlytics would throw.
  if (getApps().length === 0) {
    return {recordError() {}};
  }

  // Creating the instance also installs the handler for uncaught JavaScript errors.
  const crashlytics = getCrashlytics();
  const handleUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    handleUncaughtError(createRedactedError(error), isFatal),
  );

  return {
    recordError(error, context) {
      recordError(crashlytics, createRedactedError(error), context);
    },
  };
}

/** Copies only the name, the message and the stack frames, since other properties may hold a request. */
function createRedactedError(error: unknown): Error {
  if (!(error instanceof Error)) {
    return new Error(redactText(String(error)));
  }
  const redactedError = new Error(redactText(error.message));
  redactedError.name = error.name;
  redactedError.stack = error.stack?.replace(
    error.message,
    () => redactedError.message,
  );
  return redactedError;
}

function redactText(text: string): string {
  return PERSONAL_DATA_PATTERNS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
}
