const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");
const { requireApiUrl } = require("./scripts/lib/apiUrl.cjs");

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = async (_entries, { dev, platform }) => {
  // Every release build passes here, whether Xcode, Gradle or `expo export` started it.
  if (!dev && platform !== "web") requireApiUrl();
  // React Native's own settings in place of Expo's: a library runs only when it is first used.
  return { transform: { experimentalImportSupport: false, inlineRequires: true } };
};

module.exports = withNativeWind(config, {
  input: "./src/shared/styles/global.css",
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
