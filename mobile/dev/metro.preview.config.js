const { readFileSync } = require('node:fs');
const path = require('node:path');
const { mergeConfig } = require('@react-native/metro-config');
const phoneConfig = require('../metro.config.js');
const { STATIC_FILES } = require('./staticFiles.js');

// The preview's only module mapping is the platform itself.
function resolveRequest(context, moduleName, platform) {
  const webModuleName = moduleName === 'react-native' ? 'react-native-web' : moduleName;
  return context.resolveRequest(
    { ...context, preferNativePlatform: false },
    webModuleName,
    platform,
  );
}

function addStaticFiles(metroMiddleware) {
  return (request, response, next) => {
    const isPageRequest = request.headers.accept?.includes('text/html');
    const filePath = STATIC_FILES[isPageRequest ? '/index.html' : request.url];
    if (!filePath) return metroMiddleware(request, response, next);
    return response.end(readFileSync(filePath));
  };
}

module.exports = mergeConfig(phoneConfig, {
  projectRoot: path.resolve(__dirname, '..'),
  reporter: { update: () => {} },
  resolver: {
    platforms: ['web'],
    // An optional import of the icon library, whose web build needs Expo's own bundler.
    blockList: [...phoneConfig.resolver.blockList, /\/node_modules\/expo-font\//],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
    resolveRequest,
  },
  serializer: { getPolyfills: () => [], getModulesRunBeforeMainModule: () => [] },
  transformer: {
    assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
    publicPath: '/assets/?unstable_path=.',
  },
  server: { enhanceMiddleware: addStaticFiles },
});
