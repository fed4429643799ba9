const sharedOptions = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  setupFilesAfterEnv: ['<rootDir>/dev/testing/seedPropertyTests.ts'],
};

const PLATFORM_ADAPTER_TESTS = '<rootDir>/services/platform/__tests__/';

/** Components and device adapters run once under each phone's preset. */
function createPhoneProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/__tests__/**/*.test.tsx', `${PLATFORM_ADAPTER_TESTS}*.test.ts`],
    resolver: 'react-native-reanimated/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/jest.setup.js'],
    transformIgnorePatterns: [
      '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@gorhom|gifted-charts-core|@shopify/flash-list|saxen))',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  // A cold run transforms modules inside the first test of each file.
  testTimeout: 120_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testMatch: ['**/__tests__/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', PLATFORM_ADAPTER_TESTS],
      transformIgnorePatterns: ['/node_modules/(?!saxen)'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
