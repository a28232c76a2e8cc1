const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
// React Native's own defaults. Inline requires evaluate a module at its first use instead of at
// launch. Expo's import transform adds a getter for each export, which enlarges the bytecode.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: true },
});

module.exports = config;
