module.exports = {
  dependencies: {
    // Only the dev entry uses it. Android lists its packages once for all build types, so there
    // the release manifest takes Notifee's permissions away instead.
    '@notifee/react-native': {platforms: {ios: {configurations: ['Debug']}}},
  },
};
