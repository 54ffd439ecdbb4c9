const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Expo's import transform defines a getter for most exports, which adds about 160 KB of bytecode.
// With it off, Babel converts modules to CommonJS, as it does by default in Metro and under Jest.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: false },
});

module.exports = config;
