const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const mobileDirectory = path.dirname(__dirname);

const config = getDefaultConfig(__dirname);
config.watchFolders = [mobileDirectory];

module.exports = withNativeWind(config, {
  input: path.join(mobileDirectory, 'global.css'),
  configPath: path.join(mobileDirectory, 'tailwind.config.ts'),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
