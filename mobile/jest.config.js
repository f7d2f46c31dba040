const onPlatform = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: __dirname,
  testMatch: ['**/__tests__/**/*.test.ts?(x)'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  // Many native libraries ship untranspiled source.
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@react-navigation|@shopify|standard-navigation|i18n-js|make-plural|react-error-boundary))',
  ],
  setupFiles: ['<rootDir>/__tests__/support/phone/index.ts'],
})

module.exports = { testTimeout: 60_000, maxWorkers: '100%', projects: ['ios', 'android'].map(onPlatform) }
