const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** The Metro configuration of an Expo project in projectRoot: the repository root, or dev/. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [__dirname];
  config.resolver.blockList = [
    ...config.resolver.blockList,
    /[/\\]dev[/\\](\.data|\.cache|backend[/\\]dist)[/\\]/,
    /[/\\]test-results[/\\]/,
  ];
  return withNativeWind(config, {
    input: path.join(__dirname, 'global.css'),
    configPath: path.join(projectRoot, 'tailwind.config.ts'),
    // The default of 14 would make every spacing class 12% smaller on a phone.
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { createMetroConfig };
