const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const config = getDefaultConfig(__dirname);
// A module runs when it is first used, so start-up pays only for the Briefing.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = withNativeWind(config, {
  input: "./src/shared/styles/global.css",
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
