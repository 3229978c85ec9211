module.exports = {
  displayName: 'mobile',
  preset: '@react-native/jest-preset',
  resolver: '<rootDir>/test/resolver.config.js',
  testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setUpTests.ts'],
  transform: {
    '\\.(m?js|tsx?)$': ['babel-jest', { configFile: require.resolve('./babel.config.js') }],
  },
  // These packages publish ES modules or untranspiled source for React Native.
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@exodus|@gorhom|@reduxjs|@shopify|immer|react-error-boundary|react-freeze|react-redux|standard-navigation))',
  ],
};
