const UNTRANSPILED_PACKAGES = [
  '@dr\\.pogodin',
  '@notifee',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  'd3-',
  'expo',
  'immer',
  'internmap',
  'react-native',
  'react-redux',
];

const commonOptions = {
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev'],
  testEnvironment: '<rootDir>/test/timeZoneEnvironment.js',
  // React Native's preset does not transform .mjs, which d3 publishes.
  transform: { '\\.m?[jt]sx?$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
  ],
};

module.exports = {
  testTimeout: 120_000,
  // An unrestarted worker grows past 1 GB, and then cannot exit within the 500 ms that Jest allows.
  workerIdleMemoryLimit: '300MB',
  projects: [
    {
      ...commonOptions,
      displayName: 'logic',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/src/platform/'],
    },
    {
      ...commonOptions,
      displayName: 'screens',
      preset: '@react-native/jest-preset',
      testMatch: ['**/*.test.tsx'],
      testPathIgnorePatterns: ['<rootDir>/src/platform/'],
      setupFilesAfterEnv: ['<rootDir>/test/setupScreenTests.ts'],
    },
    {
      ...commonOptions,
      displayName: 'adapters',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/src/platform/**/*.test.{ts,tsx}'],
    },
  ],
};
