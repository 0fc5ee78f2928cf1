const {appEnv} = require('./env.config');

module.exports = {
  // React Native's own preset can't compile zod.
  presets: ['babel-preset-expo'],
  plugins: [
    [
      'transform-define',
      {
        APP_ENV: appEnv(),
        // Expo would replace fetch with one that needs streams, which only its own CLI supplies.
        'process.env.EXPO_PUBLIC_USE_RN_FETCH': '1',
      },
    ],
  ],
};
