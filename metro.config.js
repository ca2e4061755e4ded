const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// onnxruntime-web starts its threads from its own URL, so it is served as an asset, not bundled.
config.resolver.assetExts.push('wasm', 'bundle.min.mjs');

module.exports = config;
