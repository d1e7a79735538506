const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

/** @type {import('@react-native/metro-config').MetroConfig} */
const config = {
  // Babel inlines the variable, so a cached transform is valid for one value only.
  cacheVersion: `api-url=${process.env.SURIMONO_API_URL ?? ''}`,
};

module.exports = mergeConfig(getDefaultConfig(__dirname), config);
