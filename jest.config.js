const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@testing/(.*)$': '<rootDir>/testing/$1',
  '^expo-crypto$': '<rootDir>/testing/crypto.ts',
};

const resolver = '<rootDir>/testing/resolver.js';

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src'],
  testMatch: ['**/*.test.tsx'],
  moduleNameMapper,
  resolver,
  globalSetup: '<rootDir>/scripts/collect-licences.ts',
  setupFilesAfterEnv: ['<rootDir>/testing/phone-setup.tsx'],
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) => pattern.replace('(?!(', '(?!(@shopify|')),
});

module.exports = {
  // The first test of a screen also compiles the app.
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'rules',
      roots: ['<rootDir>/src', '<rootDir>/plugins', '<rootDir>/testing'],
      testMatch: ['**/*.test.ts'],
      moduleNameMapper,
      resolver,
    },
    phone('ios'),
    phone('android'),
  ],
};
