import AsyncStorage from "@react-native-async-storage/async-storage";
import { usualUnits, useUnits } from "./unitsStore";

jest.mock("../lib/device", () => ({ deviceLanguage: () => "en", deviceRegion: () => "US" }));

test.each([
  ["en", "US", "F", "mph"],
  ["en", "GB", "C", "mph"],
  ["en", "DE", "C", "kph"],
  ["en", null, "C", "kph"],
  ["ru", "DE", "C", "mps"],
])("a new reader of %s in %s starts with °%s and %s", (language, region, tempUnit, windUnit) => {
  expect(usualUnits(language, region)).toEqual({ tempUnit, windUnit });
});

test.each([
  [{ tempUnit: "C" }, { tempUnit: "C", windUnit: "kph" }],
  [{ tempUnit: "F" }, { tempUnit: "F", windUnit: "mph" }],
])("a reader who had %j keeps it, whatever their region", async (state, expected) => {
  await AsyncStorage.clear();
  await AsyncStorage.setItem("record:settings", JSON.stringify({ version: 1, state }));
  await useUnits.persist.rehydrate();
  expect(useUnits.getState()).toEqual(expected);
});
