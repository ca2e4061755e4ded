const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// onnxruntime imports its loader by address, also for its threads.
config.resolver.assetExts.push('wasm', 'asyncify.mjs');

module.exports = config;
