const sharedConfig = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/testing/setup.js'],
  transform: {
    '\\.(js|mjs|ts|tsx)$': ['babel-jest', { configFile: require.resolve('./babel.config.js') }],
    '\\.(png|ttf|wav)$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@shopify|@reduxjs|@notifee|@sentry|@?firebase|expo|immer|react-redux|react-error-boundary|standard-navigation))',
  ],
};

module.exports = {
  // The default leaves one core idle, which is half of a small machine.
  maxWorkers: '100%',
  testTimeout: 120_000,
  projects: [
    { ...sharedConfig, displayName: 'ios' },
    {
      ...sharedConfig,
      displayName: 'android',
      haste: { defaultPlatform: 'android', platforms: ['android', 'native'] },
      testMatch: ['<rootDir>/index.test.js', '<rootDir>/src/services/*.test.js'],
    },
  ],
};
