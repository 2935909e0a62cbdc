const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// Babel's module transform shares its interop helpers; Expo's default repeats them in each module,
// which makes the bytecode larger.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: false }
});

module.exports = config;
