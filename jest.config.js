const reactNativePreset = require('@react-native/jest-preset');

/** These ship ES modules or Flow, which Node cannot load as they are. */
const TRANSFORMED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  '@reduxjs',
  'immer',
  'react-error-boundary',
  'react-redux',
];

const sharedOptions = {
  roots: ['src', 'dev', 'test'],
  testPathIgnorePatterns: ['<rootDir>/test/e2e/'],
};

/** Runs the tests that render as one platform. A `*.android.test.tsx` is for Android only. */
const createPlatformProject = platform => ({
  ...sharedOptions,
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { ...reactNativePreset.haste, defaultPlatform: platform },
  testMatch: ['**/*.test.tsx', ...(platform === 'android' ? [] : ['!**/*.android.test.tsx'])],
  setupFilesAfterEnv: ['<rootDir>/test/support/setUpReactNative.ts'],
  transform: { '\\.ttf$': require.resolve('@react-native/jest-preset/jest/assetFileTransformer') },
  transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    // Services, storage and clients import nothing from React Native.
    { ...sharedOptions, displayName: 'node', testEnvironment: 'node', testMatch: ['**/*.test.ts'] },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
