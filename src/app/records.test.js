import * as fc from "fast-check";
import FORMAT_1 from "../../test/fixtures/format1.json";

const KEYS = Object.keys(FORMAT_1);
const asText = (records) =>
  Object.entries(records).map(([key, value]) => [key, JSON.stringify(value)]);

/** A new process on a device that holds the fixture, with `changes` laid over it. */
async function launch(changes = {}, prepare = () => {}) {
  jest.resetModules();
  const storage = require("@react-native-async-storage/async-storage");
  await storage.multiSet([...asText(FORMAT_1), ...Object.entries(changes)]);
  prepare(storage);
  const { BRIEFING_RECORDS } = require("../features/briefing/lib/savedBriefing");
  const { useStreak, useUnlocks } = require("../features/streak/stores/streakStore");
  const { loadRecords } = require("../shared/storage/createRecordStore");
  const all = [...BRIEFING_RECORDS, useStreak, useUnlocks];
  const isWhole = await loadRecords(all);
  const stores = Object.fromEntries(all.map((store) => [store.persist.getOptions().name, store]));
  const toast = () => require("../shared/stores/toastStore").useToast.getState().toast;
  return { storage, stores, isWhole, toast, state: (key) => stores[key].getState() };
}

test("format 1 opens whole", async () => {
  const { state, stores } = await launch();
  expect(Object.keys(stores).sort()).toEqual([...KEYS].sort());
  for (const key of KEYS) expect(state(key)).toMatchObject(FORMAT_1[key].state);
});

test("any value under one key costs no other record, and is not lost by opening", async () => {
  const damage = fc.oneof(
    fc.string(),
    fc.json(),
    fc.jsonValue().map((state) => JSON.stringify({ version: 1, state })),
    fc.nat(200).map((length) => JSON.stringify(FORMAT_1["record:settings"]).slice(0, length)),
  );
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...KEYS), damage, async (damaged, text) => {
      const { state, storage } = await launch({ [damaged]: text });
      expect(Object.keys(state(damaged))).toEqual(
        expect.arrayContaining(Object.keys(FORMAT_1[damaged].state)),
      );
      for (const key of KEYS.filter((each) => each !== damaged)) {
        expect(state(key)).toMatchObject(FORMAT_1[key].state);
      }
      expect(storage.__INTERNAL_MOCK_STORAGE__[damaged]).toBe(text);
    }),
    { seed: 5, numRuns: 25 },
  );
});

test("a damaged field or list entry costs only itself", async () => {
  const { state: settings } = FORMAT_1["record:settings"];
  const { feeds } = FORMAT_1["record:feeds"].state;
  const { state } = await launch(
    Object.fromEntries(
      asText({
        "record:settings": {
          version: 1,
          state: { ...settings, notifyTime: "25:99", favouriteCategories: ["gone", "tech"] },
        },
        "record:feeds": { version: 1, state: { feeds: [null, ...feeds, { url: 7 }] } },
      }),
    ),
  );
  expect(state("record:settings")).toEqual({
    ...settings,
    notifyTime: "08:00",
    favouriteCategories: ["tech"],
  });
  expect(state("record:feeds").feeds).toEqual(feeds);
});

test("a newer format is read as far as it goes, and kept whole", async () => {
  const newer = JSON.stringify({ version: 2, state: { best: 40, history: [1, 2] } });
  const { state, stores, storage } = await launch({ "record:streak": newer });
  expect(state("record:streak").best).toBe(40);
  await stores["record:streak"].setState({ current: 1 });
  expect(await storage.getItem("record:streak:set-aside")).toBe(newer);
});

test("a record that could not be read is not overwritten", async () => {
  const { stores, storage, isWhole, toast } = await launch({}, ({ getItem }) =>
    getItem.mockRejectedValueOnce(new Error("database is locked")),
  );
  await stores["record:settings"].setState({ tempUnit: "C" });
  expect(isWhole).toBe(false);
  expect(JSON.parse(await storage.getItem("record:settings"))).toEqual(FORMAT_1["record:settings"]);
  expect(toast().key).toBe("common.saveFailed");
});

test("a record too large to read back can be saved again", async () => {
  const { stores, storage } = await launch({}, ({ getItem }) =>
    getItem.mockRejectedValueOnce(new Error("Row too big to fit into CursorWindow")),
  );
  await stores["record:settings"].setState({ notifyTime: "05:00" });
  expect(await storage.getItem("record:settings")).toContain("05:00");
});

test("on a full device the cache gives way to the reader's records", async () => {
  const { stores, storage, toast } = await launch({ "cache:quotes": "x" });
  storage.setItem.mockRejectedValueOnce(new Error("database or disk is full"));
  await stores["record:streak"].setState({ current: 5 });
  expect(await storage.getItem("record:streak")).toContain('"current":5');
  expect((await storage.getAllKeys()).sort()).toEqual([...KEYS].sort());
  expect(toast()).toBeNull();
});

test("an answer too large to read back is not cached", async () => {
  const { storage } = await launch();
  const { writeCached, cacheWritesSettled } = require("../shared/storage/cacheStorage");
  writeCached(["small"], "x");
  writeCached(["large"], "я".repeat(400_000));
  await cacheWritesSettled();
  expect((await storage.getAllKeys()).filter((key) => key.startsWith("cache:"))).toEqual([
    "cache:small",
  ]);
});
