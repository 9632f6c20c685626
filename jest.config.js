const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const shared = {
  // The ZIP writer, Skia, and uuid on tablets, come as ES modules, which Jest must be led to and compile.
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@zip\\.js/zip\\.js/(.*)$': '<rootDir>/node_modules/@zip.js/zip.js/$1',
  },
  transformIgnorePatterns: transformIgnorePatterns.map(
    (pattern) => `${pattern}(?!@zip\\.js/|uuid/|@shopify/)`,
  ),
  modulePathIgnorePatterns: ['<rootDir>/dist', '<rootDir>/build'],
};

const screens = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/tests/screens/**/*.test.{ts,tsx}'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/tests/screens/setup.ts'],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...shared,
      displayName: 'unit',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/tests/unit/**/*.test.ts'],
    },
    screens('ios'),
    screens('android'),
  ],
};
