const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const buildSettingNames = require('./buildSettings.config');

const repositoryRoot = path.resolve(__dirname, '..');

// An image of a hoisted package has the URL /assets/../node_modules/…, which HTTP clients shorten
// to a path that Metro does not serve.
function rewriteHoistedImageUrl(url) {
  return url.replace(/^(?:\/assets\/\.\.)?(\/node_modules\/[^?]+\.png)\?/, '/assets/..%2F$1?');
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [path.join(repositoryRoot, 'core'), path.join(repositoryRoot, 'node_modules')],
  server: { rewriteRequestUrl: rewriteHoistedImageUrl },
  // Without this, a cached module would keep the values that were inlined into it earlier.
  cacheVersion: JSON.stringify(buildSettingNames.map(name => process.env[name])),
});
