const MODULES_AS_SOURCE =
  "(jest-)?react-native|@react-native|expo|@expo|@react-navigation|@gorhom|nativewind|make-plural";

const onPhone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ["<rootDir>/src", "<rootDir>/contract", "<rootDir>/test"],
  resolver: "react-native-worklets/jest/resolver.js",
  setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/test/deviceMocks.js"],
  moduleNameMapper: {
    "\\.(css|otf)$": "<rootDir>/test/empty.js",
    // Their built files were compiled without the worklets plugin.
    "^react-native-draggable-flatlist$": "react-native-draggable-flatlist/src",
    "^@gorhom/bottom-sheet$": "@gorhom/bottom-sheet/src",
    "^react-native-gesture-handler/ReanimatedSwipeable$":
      "react-native-gesture-handler/src/components/ReanimatedSwipeable",
  },
  transformIgnorePatterns: [`node_modules/(?!(${MODULES_AS_SOURCE}))`],
});

module.exports = { projects: [onPhone("ios"), onPhone("android")], testTimeout: 60_000 };
