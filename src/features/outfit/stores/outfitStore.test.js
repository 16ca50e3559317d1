import AsyncStorage from "@react-native-async-storage/async-storage";
import { useOutfit } from "./outfitStore";

const DEFAULTS = useOutfit.getInitialState();

async function opened(key, version, state) {
  await AsyncStorage.clear();
  await AsyncStorage.setItem(`record:${key}`, JSON.stringify({ version, state }));
  await useOutfit.persist.rehydrate();
  return useOutfit.getState();
}

test.each([
  { from: "22:00", to: "06:00" },
  { from: "08:00", to: "19:30" },
])("format 1's hours %o are the reader's own, every day", async (hoursOut) => {
  expect(await opened("settings", 1, { hoursOut, comfort: "runsCold" })).toEqual({
    ...DEFAULTS,
    outings: { workday: [hoursOut], dayOff: [hoursOut] },
    comfort: "runsCold",
  });
});

test.each([{ from: "08:00", to: "20:00" }, { from: "25:00", to: "06:00" }, undefined])(
  "format 1's hours %o are not stated",
  async (hoursOut) => {
    const state = await opened("settings", 1, { hoursOut, comfort: "runsWarm" });
    expect(state).toEqual({ ...DEFAULTS, comfort: "runsWarm" });
  },
);

test("a damaged outing or edge costs only itself", async () => {
  const trip = { from: "08:50", to: "09:20" };
  const state = await opened("outfit", 2, {
    outings: { workday: [{ from: "soon" }, trip], dayOff: [] },
    edges: [0, -10, 10, 18, 25],
    travel: "bike",
  });
  expect(state).toEqual({ ...DEFAULTS, outings: { workday: [trip], dayOff: [] }, travel: "bike" });
});
