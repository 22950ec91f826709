const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { getDefaultConfig: getExpoConfig } = require('expo/metro-config');

const reactNativeConfig = getDefaultConfig(__dirname);
const { getTransformOptions } = reactNativeConfig.transformer;

// React Native's CLI requires its own defaults, and Expo modules require Expo's.
module.exports = mergeConfig(reactNativeConfig, getExpoConfig(__dirname), {
  // Expo's options disable inline requires, which defer each module until its first use.
  transformer: { getTransformOptions },
});
