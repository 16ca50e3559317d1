module.exports = (api) => ({
  presets: [["babel-preset-expo", { jsxImportSource: "nativewind" }], "nativewind/babel"],
  // Jest cannot run import() by itself.
  plugins: api.env("test") ? ["@babel/plugin-transform-dynamic-import"] : [],
});
