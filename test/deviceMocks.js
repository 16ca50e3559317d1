jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: require("react-native").View,
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock("expo-crypto", () => ({
  CryptoDigestAlgorithm: { SHA256: "sha256" },
  digestStringAsync: async (algorithm, text) =>
    require("node:crypto").createHash(algorithm).update(text).digest("hex"),
}));
jest.mock("expo-intent-launcher", () => ({ ActivityAction: {}, startActivityAsync: jest.fn() }));
jest.mock("../src/shared/lib/api", () => require("./standIns/fixedBackend"));

// Hermes has none, so the tests must not lean on Node's.
delete Intl.PluralRules;
