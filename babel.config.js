const { join, sep } = require("node:path");

const OWN_FOLDERS = ["src", "contract"].map((folder) => join(__dirname, folder, sep));
const isOwn = (file) =>
  OWN_FOLDERS.some((folder) => file?.startsWith(folder)) && !/\.test\.jsx?$/.test(file);

const expo = (options) => ["babel-preset-expo", { jsxImportSource: "nativewind", ...options }];

module.exports = (api) => {
  const isWeb = api.caller((caller) => caller?.platform === "web");
  return {
    presets: [expo(), "nativewind/babel"],
    // A module runs when it is first used, so start-up pays only for the Briefing. Libraries on
    // phones keep React Native's own order of loading, which their native halves may rely on.
    overrides: [
      { test: (file) => isWeb || isOwn(file), presets: [expo({ lazyImports: () => true })] },
    ],
    // Jest cannot run import() by itself.
    plugins: api.env("test") ? ["@babel/plugin-transform-dynamic-import"] : [],
  };
};
