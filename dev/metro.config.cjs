const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const appConfig = require("../metro.config.cjs");

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = appConfig.transformer.getTransformOptions;
config.watchFolders = [path.resolve(__dirname, "..")];

module.exports = config;
