// A zone with daylight saving time, so that date tests cover the clock changes.
process.env.TZ = 'Europe/London';

const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const ESM_PACKAGES = ['immer', 'react-redux', '@reduxjs', 'd3-array', 'd3-random', 'internmap'];

module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver.js',
  testMatch: ['**/*.test.ts?(x)'],
  testTimeout: 60_000,
  setupFiles: ['<rootDir>/test/support/configureFastCheck.ts'],
  transform: { '\\.m?[jt]sx?$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ESM_PACKAGES.join('|')}|`),
  ),
};
