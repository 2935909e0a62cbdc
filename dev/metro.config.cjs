const { transformer } = require("@fyraften/mobile/metro.config");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
// Development compiles modules the same way as the release.
config.transformer.getTransformOptions = transformer.getTransformOptions;

module.exports = config;
