const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const releaseConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);
// The app's source and node_modules are in the repository root, outside this project root.
config.watchFolders = [path.dirname(__dirname)];
config.transformer.getTransformOptions = releaseConfig.transformer.getTransformOptions;

module.exports = config;
