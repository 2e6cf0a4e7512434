const console = require('node:console');
const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(path.resolve(__dirname, '../..')), {
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
    // The only mapping: it selects the renderer.
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        { ...context, preferNativePlatform: false },
        moduleName === 'react-native' ? 'react-native-web' : moduleName,
        platform,
      ),
  },
  transformer: { assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry' },
  // The defaults initialize the phone's JavaScript runtime.
  serializer: { getModulesRunBeforeMainModule: () => [], getPolyfills: () => [] },
  // The default reporter redraws the terminal, which the API's log and mail also use.
  reporter: {
    update: event => {
      if (event.type === 'bundling_error') console.error(event.error.message);
    },
  },
});
