const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const buildSettingNames = require('./buildSettings.config');

const repositoryRoot = path.resolve(__dirname, '..');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [path.join(repositoryRoot, 'core'), path.join(repositoryRoot, 'node_modules')],
  // Without this, a cached module would keep the values that were inlined into it earlier.
  cacheVersion: JSON.stringify(buildSettingNames.map(name => process.env[name])),
});
