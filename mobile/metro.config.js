const { readFileSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { readPhoneSettings } = require('./readPhoneSettings.js');

const rootDirectory = path.resolve(__dirname, '..');
const babelConfigText = readFileSync(path.join(__dirname, 'babel.config.js'), 'utf8');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Metro's cache does not see the Babel configuration or the inlined settings by itself.
  cacheVersion: JSON.stringify([babelConfigText, readPhoneSettings()]),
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
