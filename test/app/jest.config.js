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

module.exports = {
  displayName: 'app',
  preset: '@react-native/jest-preset',
  rootDir: path.join(__dirname, '../..'),
  roots: ['<rootDir>/test/app'],
  testMatch: ['**/*.test.{ts,tsx}'],
  // Metro resolves import() itself, so the app's Babel preset leaves it alone.
  transform: {
    '\\.(m?js|tsx?)$': ['babel-jest', {plugins: ['@babel/plugin-transform-dynamic-import']}],
  },
  transformIgnorePatterns: [`node_modules/(?!(${UNCOMPILED.join('|')})/)`],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/app/nativeModules.js'],
  moduleNameMapper: {'\\.svg$': '<rootDir>/test/app/Drawing.js'},
  clearMocks: true,
};
