/** Used by `npm run build:preview`, which treats dev/ as its own Expo project. */
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withUniwindConfig } = require('uniwind/metro');
const uniwindConfig = require('../uniwind.config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];

module.exports = withUniwindConfig(config, uniwindConfig);
