const { existsSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const appConfig = require('../metro.config.js');
const { default: copyOnnxRuntime } = require('../scripts/copyOnnxRuntime.js');
const { default: buildDevelopmentModel } = require('./buildDevelopmentModel.mjs');

const publicDirectory = path.join(__dirname, 'public');
const modelPath = path.join(publicDirectory, 'development.onnx');
copyOnnxRuntime(publicDirectory);
if (!existsSync(modelPath)) writeFileSync(modelPath, buildDevelopmentModel());

const config = getDefaultConfig(__dirname);
config.resolver.assetExts = appConfig.resolver.assetExts;
config.maxWorkers = appConfig.maxWorkers;

module.exports = config;
