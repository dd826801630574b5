const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const rootDirectory = path.resolve(__dirname, '../..');
const config = getDefaultConfig(__dirname);
config.watchFolders = [rootDirectory];

module.exports = withNativeWind(config, {
  input: path.join(rootDirectory, 'global.css'),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
