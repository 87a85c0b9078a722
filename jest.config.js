// These packages publish only ES modules or untranspiled source.
const TRANSFORMED_PACKAGES = [
  '@react-native',
  '@react-navigation',
  '@reduxjs/toolkit',
  '@shopify/flash-list',
  '@?expo',
  'immer',
  'is-network-error',
  'p-retry',
  'p-timeout',
  'react-error-boundary',
  'react-native',
  'react-redux',
  'reanimated-color-picker',
  'standard-navigation',
  'uuid',
];

const transformIgnorePatterns = [
  `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
  '/node_modules/react-native-reanimated/plugin/',
];

const createProject = name => ({
  displayName: name,
  roots: [`<rootDir>/test/${name}`],
  transformIgnorePatterns,
});

const createNodeProject = name => ({
  ...createProject(name),
  testEnvironment: 'node',
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    createNodeProject('unit'),
    {
      ...createProject('screens'),
      preset: 'jest-expo',
      resolver: 'react-native-worklets/jest/resolver',
      setupFilesAfterEnv: ['<rootDir>/test/screens/support/setup.ts'],
    },
    createNodeProject('rules'),
    createNodeProject('functions'),
    createNodeProject('sync'),
  ],
};
