/** Fails a native release build whose settings are incomplete. Gradle and Xcode call it. */
const path = require('node:path');

const {loadProjectEnv} = require('@expo/env');

const SIGNING_VARIABLES = {
  android: [
    'ANDROID_KEYSTORE_PATH',
    'ANDROID_KEYSTORE_PASSWORD',
    'ANDROID_KEY_ALIAS',
    'ANDROID_KEY_PASSWORD',
  ],
  // Xcode reports a missing team itself, and a simulator build needs none.
  ios: [],
};

function isHttpsUrl(value) {
  return URL.canParse(value) && new URL(value).protocol === 'https:';
}

// Gradle reads the signing variables from the process environment only, so check before loading .env.
const errors = SIGNING_VARIABLES[process.argv[2]]
  .filter(name => !process.env[name])
  .map(name => `${name} must be set to sign a release build.`);

loadProjectEnv(path.dirname(require.resolve('../package.json')), {
  mode: 'production',
  silent: true,
});
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
if (!isHttpsUrl(apiUrl)) {
  errors.push(
    `EXPO_PUBLIC_API_URL must be an https URL in a release build, but is "${apiUrl}".`,
  );
}

for (const error of errors) {
  // Xcode lists lines with this prefix as build errors.
  console.error(`error: ${error} See docs/release.md.`);
}
process.exitCode = errors.length > 0 ? 1 : 0;
