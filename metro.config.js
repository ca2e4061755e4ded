const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// onnxruntime imports its loader by address, also for its threads.
config.resolver.assetExts.push('wasm', 'asyncify.mjs');

// Its minified build has lost the comment that tells Metro to leave that import alone.
const onnxRuntime = path.join(__dirname, 'node_modules/onnxruntime-web/dist/ort.webgpu.mjs');
config.resolver.resolveRequest = (context, name, platform) =>
    context.resolveRequest(
        context,
        name === 'onnxruntime-web/webgpu' ? onnxRuntime : name,
        platform,
    );

module.exports = config;
