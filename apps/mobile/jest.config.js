const path = require('node:path');

const asPhone = (platform) => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  rootDir: path.resolve(__dirname, '../..'),
  roots: ['<rootDir>/test/phone'],
  testMatch: ['**/phone/*.spec.js', `**/phone/${platform}/*.spec.js`],
  transform: {
    '\\.(m?js|tsx?)$': ['babel-jest', { configFile: require.resolve('./babel.config.js') }],
  },
  // These are published as source or as ES modules.
  transformIgnorePatterns: [
    'node_modules/(?![^/]*react-native|@react-navigation|@shopify|react-error-boundary|uuid)',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/phone/support/setup.js'],
});

module.exports = {
  projects: ['ios', 'android'].map(asPhone),
  // The first launch waits for Babel to compile the app and its libraries.
  testTimeout: 300_000,
};
