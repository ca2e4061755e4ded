const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { default: copyOnnxRuntime } = require('./scripts/copyOnnxRuntime.js');

copyOnnxRuntime(path.join(__dirname, 'public'));

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('wasm');

module.exports = config;
