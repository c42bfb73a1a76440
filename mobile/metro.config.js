const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const rootDirectory = path.resolve(__dirname, '..');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [rootDirectory],
  resolver: {
    nodeModulesPaths: [__dirname, rootDirectory].map((base) => path.join(base, 'node_modules')),
    blockList: ['.local', 'screenshots', '[a-z]+/dist'].map(
      (pattern) => new RegExp(`^${rootDirectory}/${pattern}/.*`),
    ),
  },
});
