const expo = require("eslint-config-expo/flat");
const { defineConfig } = require("eslint/config");
const globals = require("globals");
const HERMES_LACKS = require("./test/releaseHost/hermesLacks.json");

const STANDALONE = ["weather", "outfit", "markets", "news", "streak", "ads"];

// Imports run one way: app → composing features → standalone features → shared → contract ← server.
const zones = [
  { target: "./src/features", from: "./src/app" },
  ...STANDALONE.map((name) => ({
    target: `./src/features/${name}`,
    from: "./src/features",
    except: [`./${name}`],
  })),
  { target: "./src/shared", from: ["./src/app", "./src/features"] },
  { target: "./contract", from: ["./src", "./server"] },
  { target: "./server", from: "./src" },
  { target: "./src", from: "./server" },
];

const message = "Hermes, the phones' engine, lacks this.";
const hermesRules = {
  "no-restricted-globals": ["error", ...HERMES_LACKS.globals.map((name) => ({ name, message }))],
  "no-restricted-properties": [
    "error",
    ...Object.entries(HERMES_LACKS.statics).flatMap(([object, properties]) =>
      properties.map((property) => ({ object, property, message })),
    ),
  ],
};
const ITERATOR_SOURCES = ["keys", "values", "entries", "matchAll"];
const anyOf = (names) => `/^(${names.join("|")})$/`;
const hermesCalls = [
  `CallExpression > .callee[property.name=${anyOf(Object.values(HERMES_LACKS.methods).flat())}]`,
  // `Object.keys(x).map()` is on an array; `map.keys().map()` is on an iterator.
  `CallExpression > .callee[property.name!="next"] > CallExpression.object[callee.object.name!="Object"][callee.property.name=${anyOf(ITERATOR_SOURCES)}]`,
].map((selector) => ({ selector, message }));

const GESTURES = {
  regex: "gestures/|gorhom|reanimated|gesture-handler|draggable-flatlist",
  message: "Import it from shared/components/gestures, which loads it on demand.",
};
const ELEMENTS = [
  { name: "react-native", importNames: ["Pressable", "Text", "View"] },
  { name: "react-native-svg" },
].map((path) => ({ ...path, message: "Import it from shared/components/basics/elements." }));

module.exports = defineConfig([
  { ignores: ["**/dist", ".cache", ".expo", "ios", "android", "**/node_modules"] },
  expo,
  {
    rules: {
      "import/no-restricted-paths": ["error", { zones }],
      "no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }],
    },
  },
  {
    files: ["index.js", "{src,contract}/**/*.{js,jsx}"],
    ignores: ["**/*.{test,web}.{js,jsx}"],
    rules: {
      ...hermesRules,
      "no-restricted-syntax": ["error", ...hermesCalls],
    },
  },
  {
    files: ["src/**/*.{js,jsx}"],
    rules: { "no-restricted-imports": ["error", { paths: ELEMENTS, patterns: [GESTURES] }] },
  },
  {
    files: ["src/shared/components/basics/elements.*"],
    rules: { "no-restricted-imports": ["error", { patterns: [GESTURES] }] },
  },
  {
    files: ["src/shared/components/gestures/**"],
    rules: { "no-restricted-imports": ["error", { paths: ELEMENTS }] },
  },
  {
    files: ["*.js", "{server,scripts,bin,deploy,bench,e2e,plugins,test}/**/*.{js,cjs,mjs}"],
    languageOptions: { globals: globals.node, ecmaVersion: "latest" },
    // The plugin's resolver does not read package "exports", which Node itself checks.
    rules: { "import/no-unresolved": "off" },
  },
  {
    files: ["{src,contract}/**/*.test.{js,jsx}", "test/**"],
    languageOptions: { globals: globals.jest },
  },
]);
