import * as fc from "fast-check";
import { DAY, HOUR, MINUTE, SECOND } from "../../../../contract/time";
import { PromiseWatch } from "../../../../test/standIns/promiseWatch";
import { SimulatedPhone } from "../../../../test/standIns/simulatedPhone";

const RUNS = {
  seed: 20270303,
  numRuns: Number(process.env.YEARS ?? 3),
  endOnFailure: true,
  includeErrorInReport: true,
};
const ZONES = [
  "Europe/Berlin",
  "America/Los_Angeles",
  "Asia/Kathmandu",
  "Pacific/Auckland",
  "Pacific/Honolulu",
  "Australia/Lord_Howe",
];
const START = {
  notifyEnabled: true,
  notifyTime: "08:00",
  notifyDays: [0, 1, 2, 3, 4, 5, 6],
  weekendTime: null,
};

const weighted = (...pairs) =>
  fc.oneof(...pairs.map(([weight, arbitrary]) => ({ weight, arbitrary })));
const between = (min, max, unit) => fc.integer({ min, max }).map((count) => count * unit);
const step = (kind, value = fc.constant(null)) => fc.record({ kind: fc.constant(kind), value });

const time = fc.constantFrom("00:00", "00:10", "02:30", "06:45", "08:00", "13:07", "23:59");
const change = fc.oneof(
  fc.record({ notifyTime: time }),
  fc.record({ weekendTime: fc.option(time, { freq: 2 }) }),
  fc.record({ notifyDays: fc.subarray(START.notifyDays, { minLength: 4 }) }),
  fc.record({ language: fc.constantFrom("en", "ru"), tempUnit: fc.constantFrom("C", "F") }),
  fc.record({ manualPlace: fc.nat(80).map((lat) => ({ name: "Somewhere", lat, lon: 10 })) }),
  fc.record({
    widgets: fc.record({ weather: fc.boolean(), markets: fc.boolean(), news: fc.constant(true) }),
  }),
);

// Most things happen near a delivery, where a scheme can go wrong.
const pause = weighted(
  [50, step("near", between(-600, -1, MINUTE))],
  [50, step("near", between(-90, 130, MINUTE))],
  [20, step("near", between(-90, 90, SECOND))],
  [60, step("wait", between(1, 600, MINUTE))],
  [6, step("wait", between(1, 9, DAY))],
  [1, step("wait", between(20, 70, DAY))],
);
const event = weighted(
  [100, step("backgroundRun")],
  [50, step("visit")],
  [20, step("visit", change)],
  [4, step("pauseAndResume", between(0, 30, HOUR))],
  [10, step("outage", fc.subarray(["weather", "quotes", "feed"]))],
  [8, step("outage", fc.constant([]))],
  [6, step("kill")],
  [4, step("reboot", between(1, 300, MINUTE))],
  [2, step("forceStop")],
  [6, step("travel", fc.constantFrom(...ZONES))],
  [3, step("setClock", between(-180, 180, MINUTE))],
  [1, step("misdate", fc.constantFrom(DAY, -DAY, 365 * DAY, -365 * DAY))],
);
const years = fc.noBias(
  fc.record({ isExact: fc.boolean(), steps: fc.infiniteStream(fc.tuple(pause, event)) }),
);

function stepsOn(phone, watch) {
  const { os } = phone;
  const steps = {
    wait: (ms) => phone.wait(ms),
    near(offset) {
      const next = watch.chosenTimes(Date.now(), 8).find(({ at }) => at + offset > Date.now());
      return phone.wait(next.at + offset - Date.now());
    },
    async backgroundRun() {
      if (await phone.runInBackground()) watch.ran({ isLaunch: false });
    },
    async visit(changes) {
      const isLaunch = !phone.app?.isMounted;
      await phone.visit(changes);
      watch.ran({ isLaunch });
      watch.settings = { ...watch.settings, ...changes };
      if (changes?.notifyTime || changes?.weekendTime !== undefined) watch.upset("newTime");
      if (changes?.notifyDays || changes?.notifyEnabled !== undefined) watch.upset("newDays");
    },
    async pauseAndResume(ms) {
      await steps.visit({ notifyEnabled: false });
      await phone.wait(ms);
      await steps.visit({ notifyEnabled: true });
    },
    outage: (routes) => watch.serve(routes),
    kill: () => phone.kill(),
    reboot(ms) {
      const since = watch.realNow;
      phone.reboot(ms);
      watch.upset("off", null, since);
    },
    forceStop() {
      phone.forceStop();
      if (os.isAndroid) watch.upset("stopped", "launch");
    },
    travel(zone) {
      os.setZone(zone);
      watch.upset("travel", "run");
    },
    async setClock(ms) {
      await os.shiftClock(ms);
      watch.upset("clock", "run");
    },
    async misdate(ms) {
      for (const shift of [ms, -ms]) {
        await steps.setClock(shift);
        watch.upset("newDate");
        await steps.visit();
      }
    },
  };
  return steps;
}

async function liveOneYear({ isExact, steps }, replaced) {
  const phone = new SimulatedPhone({ at: "2027-06-01 12:00", settings: START, replaced });
  phone.os.allowsExactAlarms = isExact;
  const watch = new PromiseWatch(phone, START);
  const act = stepsOn(phone, watch);
  const end = watch.realNow + 365 * DAY;
  watch.serve();
  await act.visit();
  for (const pair of steps) {
    for (const { kind, value } of pair) {
      await act[kind](value ?? undefined);
      watch.count();
    }
    if (watch.realNow > end) break;
  }
  expect(phone.os.mostPending).toBeLessThanOrEqual(64);
  return watch.verdict();
}

test(
  "a year of chance brings no duplicate, no stale figure and no missed day",
  async () => {
    const total = { owed: 0, judged: 0, withFigures: 0 };
    await fc.assert(
      fc.asyncProperty(years, async (year) => {
        const verdict = await liveOneYear(year);
        const { duplicates, stale, missed, unasked } = verdict;
        expect({ duplicates, stale, missed, unasked }).toEqual({
          duplicates: [],
          stale: [],
          missed: [],
          unasked: [],
        });
        for (const count of Object.keys(total)) total[count] += verdict[count];
      }),
      RUNS,
    );
    if (process.env.YEARS) console.log(total);
    // The limits must not excuse everything, and figures must really have been sent.
    expect(total.judged / total.owed).toBeGreaterThan(0.8);
    expect(total.withFigures / RUNS.numRuns).toBeGreaterThan(20);
  },
  RUNS.numRuns * MINUTE,
);

/** The obvious scheme: one daily trigger, whose text is rewritten on every run. */
function oneRepeatingTrigger(app) {
  const lib = (name) => app.load(`features/notifications/${name}`);
  return {
    REARM: {},
    async syncSchedule() {
      await app.load("features/briefing/lib/savedBriefing").loadSavedBriefing();
      const { notifyTime } = app.load("shared/stores/settingsStore").useSettings.getState();
      const [hour, minute] = notifyTime.split(":").map(Number);
      const trigger = { type: "daily", hour, minute };
      const at = app.phone.os.nextMatch(trigger);
      const { textAt, currentLocale } = lib("lib/currentText");
      await app
        .load("shared/storage/createRecordStore")
        .loadRecords([lib("stores/ledgerStore").useLedger]);
      lib("stores/statusStore").useStatus.setState({ upcoming: [{ at }] });
      await app.phone.os.add({
        identifier: "daily",
        content: textAt(at, currentLocale()),
        trigger,
      });
    },
  };
}

test("the same year shows stale figures with one repeating trigger", async () => {
  const [year] = fc.sample(years, { seed: RUNS.seed, numRuns: 1 });
  const { stale } = await liveOneYear(year, {
    "features/notifications/lib/planning/syncSchedule": oneRepeatingTrigger,
  });
  if (process.env.YEARS) console.log({ staleWithOneTrigger: stale.length });
  expect(stale.length).toBeGreaterThan(0);
});
