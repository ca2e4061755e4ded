const { existsSync, mkdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const appConfig = require('../metro.config.js');
const { default: buildDevelopmentModel } = require('./buildDevelopmentModel.mjs');

const modelPath = path.join(__dirname, 'public', 'development.onnx');
if (!existsSync(modelPath)) {
    mkdirSync(path.dirname(modelPath), { recursive: true });
    writeFileSync(modelPath, buildDevelopmentModel());
}

const config = getDefaultConfig(__dirname);
config.resolver.assetExts = appConfig.resolver.assetExts;

module.exports = config;
