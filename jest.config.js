const ES_MODULE_PACKAGES = 'p-map|supercluster|kdbush';
const PHONE_PACKAGES =
  'react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify/flash-list|firebase|@firebase';

function createNodeProject(name) {
  return {
    displayName: name,
    testEnvironment: 'node',
    testMatch: [`<rootDir>/test/${name}/**/*.test.js`],
    setupFiles: ['<rootDir>/dev/setEmulatorEnvironment.js'],
    transform: {
      '\\.js$': [
        'babel-jest',
        { configFile: false, plugins: ['@babel/plugin-transform-modules-commonjs'] },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES})`],
  };
}

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/screens/**/*.test.jsx'],
    resolver: '<rootDir>/test/support/phone/resolver.js',
    setupFiles: ['<rootDir>/test/support/phone/mockNativeModules.js'],
    setupFilesAfterEnv: ['<rootDir>/test/support/phone/setupEnvironment.js'],
    transformIgnorePatterns: [
      `/node_modules/(?!${PHONE_PACKAGES}|${ES_MODULE_PACKAGES})`,
      '(?<!/lite/.*)\\.cjs(\\.js)?$',
    ],
  };
}

// Expo's own fetch needs a native module; with this setting the tests keep Node's.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

module.exports = {
  testTimeout: 90_000,
  projects: [
    ...['unit', 'backend', 'bundles', 'indexes'].map(createNodeProject),
    ...['ios', 'android'].map(createPhoneProject),
  ],
};
