import * as fc from "fast-check";
import FORMAT_1 from "../../test/fixtures/format1.json";

const asText = (records) =>
  Object.fromEntries(Object.entries(records).map(([key, value]) => [key, JSON.stringify(value)]));
const released = (name) => FORMAT_1[`record:${name}`].state;
const OLD = released("settings");
const UNMOVED = ["position", "assets", "feeds", "visit", "streak", "unlocks", "notifications"];

/** What each of today's records holds for the fixture's reader. */
const EXPECTED = {
  ...Object.fromEntries(UNMOVED.map((name) => [name, released(name)])),
  general: { language: "ru", appearance: "dark", themeId: "cyberpunk", onboarded: true },
  units: { tempUnit: "F", windUnit: "mph" },
  widgets: OLD.widgets,
  categories: { favouriteCategories: OLD.favouriteCategories },
  place: { locationMode: "manual", manualPlace: OLD.manualPlace },
  outfit: { outings: { workday: [OLD.hoursOut], dayOff: [OLD.hoursOut] }, comfort: "runsCold" },
  schedule: {
    notifyEnabled: false,
    notifyTime: "06:45",
    notifyDays: OLD.notifyDays,
    weekendTime: "09:30",
  },
};
const NAMES = Object.keys(EXPECTED);

/** A new process on a device that holds the fixture, with `changes` laid over it. */
async function launch(changes = {}, prepare = () => {}) {
  jest.resetModules();
  const storage = require("@react-native-async-storage/async-storage");
  await storage.multiSet(Object.entries({ ...asText(FORMAT_1), ...changes }));
  prepare(storage);
  const { useLedger } = require("../features/notifications/stores/ledgerStore");
  const { loadRecords } = require("../shared/storage/createRecordStore");
  const all = [...require("./records").SCREEN_RECORDS, useLedger];
  const isWhole = await loadRecords(all);
  const nameOf = (store) => store.persist.getOptions().name.replace("record:", "");
  const stores = Object.fromEntries(all.map((store) => [nameOf(store), store]));
  return {
    storage,
    stores,
    isWhole,
    device: () => ({ ...storage.__INTERNAL_MOCK_STORAGE__ }),
    toast: () => require("../shared/stores/toastStore").useToast.getState().toast,
    state: (name) => stores[name].getState(),
  };
}

const expectWhole = ({ state }, names = NAMES) =>
  names.forEach((name) => expect(state(name)).toMatchObject(EXPECTED[name]));

/** Makes the reading of one key fail. */
const failingToRead = (key, message) => (storage) => {
  const read = storage.getItem.getMockImplementation();
  storage.getItem.mockImplementation((each) =>
    each === key ? Promise.reject(new Error(message)) : read(each),
  );
};

describe("format 1", () => {
  test("opens whole, and opening writes nothing", async () => {
    const app = await launch();
    expectWhole(app);
    expect(app.device()).toEqual(asText(FORMAT_1));
  });

  test("opens whole after a kill at any write of the move", async () => {
    const app = await launch();
    for (const name of NAMES) {
      await app.stores[name].setState({});
      expectWhole(await launch(app.device()));
    }
  });

  test("no longer counts for a record that has been saved", async () => {
    const app = await launch();
    await app.stores.general.setState({ language: "en" });
    expect((await launch(app.device())).state("general").language).toBe("en");
  });

  test("loses only a damaged field or list entry", async () => {
    const { feeds } = released("feeds");
    const { state } = await launch(
      asText({
        "record:settings": {
          version: 1,
          state: { ...OLD, notifyTime: "25:99", favouriteCategories: ["gone", "tech"] },
        },
        "record:feeds": { version: 1, state: { feeds: [null, ...feeds, { url: 7 }] } },
      }),
    );
    expect(state("schedule")).toMatchObject({ ...EXPECTED.schedule, notifyTime: "08:00" });
    expect(state("categories").favouriteCategories).toEqual(["tech"]);
    expect(state("feeds").feeds).toMatchObject(feeds);
    expectWhole({ state }, ["general", "units", "widgets", "place", "outfit"]);
  });
});

const damage = fc.oneof(
  fc.string(),
  fc.json(),
  fc.record({ version: fc.nat(3), state: fc.jsonValue() }).map((value) => JSON.stringify(value)),
  fc.nat(200).map((length) => JSON.stringify(FORMAT_1["record:settings"]).slice(0, length)),
);

test("any value under one key costs no other record, and is not lost by opening", async () => {
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...NAMES), damage, async (damaged, text) => {
      const app = await launch({ [`record:${damaged}`]: text });
      expect(Object.keys(app.state(damaged))).toEqual(
        expect.arrayContaining(Object.keys(EXPECTED[damaged])),
      );
      expectWhole(
        app,
        NAMES.filter((name) => name !== damaged),
      );
      expect(app.device()[`record:${damaged}`]).toBe(text);
    }),
    { seed: 5, numRuns: 25 },
  );
});

test("any value in place of format 1's settings still opens", async () => {
  await fc.assert(
    fc.asyncProperty(damage, async (text) => {
      const app = await launch({ "record:settings": text });
      expect(app.isWhole).toBe(true);
      expectWhole(app, UNMOVED);
    }),
    { seed: 6, numRuns: 10 },
  );
});

test("each version of a record goes through the migrations after it, and no others", async () => {
  const opened = async (version) => {
    const app = await launch(asText({ "record:trail": { version, state: { steps: "" } } }));
    const { createRecordStore, loadRecords } = require("../shared/storage/createRecordStore");
    const step = (name) => (state) => ({ steps: state.steps + name });
    const fields = { steps: [require("valibot").string(), "none"] };
    const store = createRecordStore("trail", fields, { migrations: [step("a"), step("b")] });
    await loadRecords([store]);
    await store.setState({});
    return JSON.parse(app.device()["record:trail"]);
  };
  expect([await opened(1), await opened(2), await opened(3)]).toEqual(
    ["ab", "b", ""].map((steps) => ({ version: 3, state: { steps } })),
  );
});

test("a newer version is read as far as it goes, and kept whole", async () => {
  const newer = JSON.stringify({ version: 99, state: { best: 40, history: [1, 2] } });
  const { state, stores, device } = await launch({ "record:streak": newer });
  expect(state("streak").best).toBe(40);
  await stores.streak.setState({ current: 1 });
  expect(device()["record:streak:set-aside"]).toBe(newer);
});

test.each(["record:units", "record:settings"])(
  "where %s could not be read, nothing is saved over or ahead of it",
  async (key) => {
    const { stores, device, isWhole, toast } = await launch({}, failingToRead(key, "Locked"));
    await stores.units.setState({ tempUnit: "C" });
    expect(isWhole).toBe(false);
    expect(device()).toEqual(asText(FORMAT_1));
    expect(toast().key).toBe("common.saveFailed");
  },
);

test("a record too large to read back can be saved again", async () => {
  const tooLarge = failingToRead("record:streak", "Row too big to fit into CursorWindow");
  const { stores, device } = await launch({}, tooLarge);
  await stores.streak.setState({ current: 5 });
  expect(device()["record:streak"]).toContain('"current":5');
});

test("on a full device the cache gives way to the reader's records", async () => {
  const { stores, storage, device, toast } = await launch({ "cache:quotes": "x" });
  storage.setItem.mockRejectedValueOnce(new Error("database or disk is full"));
  await stores.streak.setState({ current: 5 });
  expect(device()["record:streak"]).toContain('"current":5');
  expect(Object.keys(device()).sort()).toEqual(Object.keys(FORMAT_1).sort());
  expect(toast()).toBeNull();
});
