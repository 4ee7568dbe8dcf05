const { getDefaultConfig } = require('expo/metro-config');
const { withUniwindConfig } = require('uniwind/metro');
const uniwindConfig = require('./uniwind.config');

module.exports = withUniwindConfig(getDefaultConfig(__dirname), uniwindConfig);
