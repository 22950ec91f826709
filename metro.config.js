const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { getDefaultConfig: getExpoConfig } = require('expo/metro-config');

// React Native's CLI requires its own defaults, and Expo modules require Expo's.
module.exports = mergeConfig(
  getDefaultConfig(__dirname),
  getExpoConfig(__dirname),
  {
    transformer: {
      // Expo disables inline requires, which defer each module until its first use.
      getTransformOptions: async () => ({
        transform: { experimentalImportSupport: true, inlineRequires: true },
      }),
    },
  },
);
