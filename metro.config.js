const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {withSentryConfig} = require('@sentry/react-native/metro');
const {appEnv} = require('./env.config');

const defaults = getDefaultConfig(__dirname);
const {assetExts, sourceExts} = defaults.resolver;

module.exports = withSentryConfig(
  mergeConfig(defaults, {
    // Babel writes the settings into the code, so what was cached under others is stale.
    cacheVersion: JSON.stringify(appEnv()),
    transformer: {
      babelTransformerPath: require.resolve('react-native-svg-transformer/react-native'),
    },
    resolver: {
      assetExts: assetExts.filter(extension => extension !== 'svg'),
      sourceExts: [...sourceExts, 'svg'],
    },
  }),
);
