const expo = require("eslint-config-expo/flat");
const { defineConfig } = require("eslint/config");
const globals = require("globals");

const STANDALONE = ["weather", "outfit", "markets", "news", "streak", "ads"];
const UNCLASSED = "ActivityIndicator FlatList Image KeyboardAvoidingView ScrollView".split(" ");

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
    files: ["src/**/*.jsx"],
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector: `JSXOpeningElement[name.name=/^(${UNCLASSED.join("|")})/] > [name.name=/[cC]lassName$/]`,
          message: "This component ignores classes; see src/shared/styles/classedComponents.js.",
        },
      ],
    },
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
