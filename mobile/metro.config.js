const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { readPhoneSettings } = require('./readPhoneSettings.js');

const rootDirectory = path.resolve(__dirname, '..');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Metro's cache does not see the inlined settings by itself.
  cacheVersion: JSON.stringify(readPhoneSettings()),
  watchFolders: [rootDirectory],
  // Debug builds request lazy bundles, whose URLs cannot name a module outside this directory.
  server: { rewriteRequestUrl: (url) => url.replace('lazy=true', 'lazy=false') },
  resolver: {
    nodeModulesPaths: [__dirname, rootDirectory].map((base) => path.join(base, 'node_modules')),
    blockList: ['.local', 'screenshots', 'dist', '[a-z]+/dist'].map(
      (pattern) => new RegExp(`^${rootDirectory}/${pattern}/.*`),
    ),
  },
});
