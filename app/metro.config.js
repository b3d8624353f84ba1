const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: ['../node_modules', '../domain'].map(folder =>
    path.resolve(__dirname, folder),
  ),
  // The address is written into a transformed file, so a new one must miss the cache.
  cacheVersion: `server:${process.env.DIVE_SERVER_URL ?? ''}`,
});
