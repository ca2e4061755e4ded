const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { default: copyOnnxRuntime } = require('./scripts/copyOnnxRuntime.js');

copyOnnxRuntime(path.join(__dirname, 'public'));

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('wasm');

// On two cores Metro defaults to one worker, which leaves a core idle during a cold build.
config.maxWorkers = Math.max(config.maxWorkers, 2);

module.exports = config;
