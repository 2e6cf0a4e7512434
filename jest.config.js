const UNTRANSPILED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@bugsnag',
  '@gorhom',
  '@reduxjs/toolkit',
  'react-freeze',
  'react-redux',
  'immer',
  'uuid',
  'react-error-boundary',
];

module.exports = {
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}', '<rootDir>/tests/acceptance/*.test.tsx'],
  resolver: './tests/support/jest-resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['./tests/support/jest-setup.ts'],
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
  // React Native loads modules lazily, so with a cold cache the first test also transforms them.
  testTimeout: 120_000,
};
