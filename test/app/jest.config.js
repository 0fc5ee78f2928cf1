const path = require('node:path');

/** Packages that ship only ES modules, TypeScript or Flow. */
const UNCOMPILED = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@?firebase',
  'expo[^/]*',
  'nanoid',
  'standard-navigation',
];

/** In place of the developer's own `.env`. */
const APP_ENV = {
  GINHAWA_APP_FIREBASE_API_KEY: 'key',
  GINHAWA_APP_FIREBASE_PROJECT_ID: 'demo-phone',
  GINHAWA_APP_FIREBASE_APP_ID: 'app',
  GINHAWA_APP_WEB_URL: 'https://ginhawa.example',
  GINHAWA_APP_SENTRY_DSN: 'https://key@sentry.example/1',
};

const plugins = [
  // Metro resolves import() itself, so the app's Babel preset leaves it alone.
  '@babel/plugin-transform-dynamic-import',
  ['transform-define', {APP_ENV}],
];

module.exports = {
  displayName: 'app',
  preset: '@react-native/jest-preset',
  rootDir: path.join(__dirname, '../..'),
  roots: ['<rootDir>/test/app'],
  testMatch: ['**/*.test.{ts,tsx}'],
  transform: {'\\.(m?js|tsx?)$': ['babel-jest', {plugins}]},
  transformIgnorePatterns: [`node_modules/(?!(${UNCOMPILED.join('|')})/)`],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/app/nativeModules.js'],
  moduleNameMapper: {'\\.svg$': '<rootDir>/test/app/Drawing.js'},
  clearMocks: true,
};
