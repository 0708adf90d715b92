const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The preview loads the WebAssembly build of expo-sqlite as an asset.
config.resolver.assetExts.push('wasm');

module.exports = config;
