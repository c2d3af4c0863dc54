const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const sharedOptions = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/.cache'],
};

function defineNodeProject(name, options) {
  return {
    ...sharedOptions,
    displayName: name,
    testMatch: [`<rootDir>/test/${name}/**/*.test.ts`],
    transform: { '\\.tsx?$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
    ...options,
  };
}

// These packages resolve to ES modules under the `react-native` export condition.
const ES_MODULE_PACKAGES = [
  'firebase',
  '@firebase',
  '@reduxjs',
  'immer',
  'react-redux',
  'redux-remember',
  '@sentry',
];

function defineNativeProject(platform) {
  const [untransformedPackages, ...otherPatterns] = transformIgnorePatterns;
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/native/**/*.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/support/native/setup.ts'],
    transform: { '\\.mjs$': '@swc/jest' },
    transformIgnorePatterns: [
      untransformedPackages.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
      ...otherPatterns,
    ],
  };
}

const emulatorOptions = { setupFilesAfterEnv: ['<rootDir>/test/support/emulatorSetup.ts'] };

/** @type {import('jest').Config} */
module.exports = {
  // With a cold cache, the first native test also waits for Babel to transform React Native.
  testTimeout: 180_000,
  maxWorkers: 1,
  projects: [
    defineNodeProject('unit'),
    defineNodeProject('rules', emulatorOptions),
    defineNodeProject('integration', emulatorOptions),
    defineNodeProject('release'),
    defineNativeProject('android'),
    defineNativeProject('ios'),
  ],
};
