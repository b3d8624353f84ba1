const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: ['../node_modules', '../domain'].map(folder =>
    path.resolve(__dirname, folder),
  ),
  // Both are written into transformed files, so a new one must miss the cache.
  cacheVersion: `${require('./domainDigest')}:${process.env.DIVE_SERVER_URL ?? ''}`,
});
