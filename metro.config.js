const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");
const { requireApiUrl } = require("./scripts/lib/apiUrl.cjs");

const config = getDefaultConfig(__dirname);
// Leaves imports to Babel, which makes them lazy; see babel.config.js.
config.transformer.getTransformOptions = async (_entries, { dev, platform }) => {
  // Every release build passes here, whether Xcode, Gradle or `expo export` started it.
  if (!dev && platform !== "web") requireApiUrl();
  return { transform: { experimentalImportSupport: false, inlineRequires: true } };
};

const CLASSED_COMPONENTS = require.resolve("./src/shared/styles/classedComponents");
config.resolver.resolveRequest = (context, name, platform) => {
  const isClassList = name === "./components" && context.originModulePath.endsWith("wrap-jsx.js");
  return context.resolveRequest(context, isClassList ? CLASSED_COMPONENTS : name, platform);
};

module.exports = withNativeWind(config, {
  input: "./src/shared/styles/global.css",
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
