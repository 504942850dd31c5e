const UNCOMPILED =
  '(jest-)?react-native|@react-native|expo|@expo|@react-navigation|standard-navigation';

const shared = {
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    // Jest cannot load the ES modules that Lucide offers to React Native.
    '^lucide-react-native/icons/(.*)$': require
      .resolve('lucide-react-native/icons/x')
      .replace(/x\.js$/, () => '$1.js'),
  },
  modulePathIgnorePatterns: ['<rootDir>/build/', '<rootDir>/dist/'],
  transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED})`],
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...shared,
      displayName: 'logic',
      testEnvironment: '<rootDir>/test/support/zoned-environment.js',
      testMatch: ['<rootDir>/test/unit/**/*.test.ts'],
    },
    ...['ios', 'android'].map((platform) => ({
      ...shared,
      displayName: platform,
      preset: `jest-expo/${platform}`,
      testMatch: ['<rootDir>/test/{screens,device}/**/*.test.{ts,tsx}'],
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/support/phone-setup.ts'],
    })),
  ],
};
