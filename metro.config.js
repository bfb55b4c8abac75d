const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The glyphs of the map's labels.
config.resolver.assetExts.push('pbf');

module.exports = config;
