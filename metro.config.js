const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// SQLite and Skia load as wasm in the browser build.
config.resolver.assetExts.push('wasm');

module.exports = config;
