process.env.TZ = 'UTC';

const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@rnmapbox',
  '@shopify/flash-list',
  '@reduxjs',
  'react-redux',
  'immer',
  'axios',
  'uuid',
  'supercluster',
  'kdbush',
];

const sharedOptions = {
  modulePathIgnorePatterns: ['<rootDir>/(server|ios|android|dist)/'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
    '/node_modules/@react-native/babel-preset/',
  ],
};

function createPhoneProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.ts?(x)'],
    testPathIgnorePatterns: [
      '/node_modules/',
      '<rootDir>/test/e2e/',
      '\\.node\\.test\\.ts$',
    ],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  };
}

module.exports = {
  // The first test of a file also pays for transforming React Native.
  testTimeout: 60_000,
  projects: [
    createPhoneProject('ios'),
    createPhoneProject('android'),
    {
      ...sharedOptions,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/**/*.node.test.ts'],
    },
  ],
};
