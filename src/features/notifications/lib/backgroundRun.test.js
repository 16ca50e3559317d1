import { DAY, HOUR, MINUTE, SECOND } from "../../../../contract/time";
import { buildSnapshot } from "../../../../test/builders";
import { backendCalls, setBackend } from "../../../../test/standIns/fixedBackend";
import { PLATFORM, SimulatedPhone } from "../../../../test/standIns/simulatedPhone";

const PLAIN = { title: "Your briefing is ready", body: "Tap to open it" };
const inWords = (forecast) => ({
  title: PLAIN.title,
  body: expect.stringMatching(`^Berlin, by ${forecast} forecast: jacket and umbrella\\.\\D*$`),
});
const YESTERDAYS = inWords("yesterday's");
const OUTFIT = expect.stringMatching(/^Jacket and umbrella/);
const WEATHER = "7°, light rain";
const STORIES = /\d+ new stories/;
const EVERYTHING = /^7°, light rain · BTC \+2\.1% · \d+ new stories$/m;
const isAndroid = PLATFORM === "android";
const RUN_MS = (isAndroid ? 10 : 30) * SECOND;

const firstLine = ({ body }) => body.split("\n")[0];
const routesCalled = () => [...new Set(backendCalls.map(([route]) => route))].sort();

let phone;

/** The reader looked at noon the day before, and the process has since ended. */
async function lastSeenYesterday(settings) {
  phone = new SimulatedPhone({ at: "2027-03-02 12:00", settings });
  await phone.visit();
  phone.kill();
  // Whatever iOS asks for by mounting the app, the task's own requests are what is tested here.
  phone.mountsInBackground = false;
  setBackend();
}

async function runAt(time, backend) {
  await phone.waitUntil(`2027-03-${time}`);
  setBackend(backend);
  return phone.runInBackground();
}

async function theMornings() {
  await phone.waitUntil("2027-03-03 12:00");
  expect(phone.delivered).toHaveLength(1);
  return phone.delivered[0];
}

beforeEach(() => lastSeenYesterday());

describe("when the background run comes", () => {
  test("never: yesterday's forecast, in words", async () => {
    expect(await theMornings()).toMatchObject(YESTERDAYS);
  });

  test("far ahead: it fetches the forecast alone, once that is six hours old", async () => {
    expect((await runAt("02 17:50")).result).toBe("NoData");
    expect((await runAt("02 18:10")).result).toBe("NewData");
    expect(routesCalled()).toEqual(["weather"]);
    expect(await theMornings()).toMatchObject(YESTERDAYS);
  });

  test("5 hours before: the outfit and the forecast for the delivery hour", async () => {
    const hour = (index) => ({ tempC: index, feelsLikeC: Math.min(index * 3, 24) });
    const answer = () => buildSnapshot({ now: Date.now(), offset: 60, hour });
    await runAt("03 03:00", { weather: { answer } });
    expect(routesCalled()).toEqual(["weather"]);
    const { title, body } = await theMornings();
    expect(title).toMatch(/^T-shirt/);
    expect(body).toMatch(/^8°, overcast$/m);
  });

  test("all night: the forecast is fetched every two hours, not every run", async () => {
    await phone.waitUntil("2027-03-03 00:05");
    for (let run = 0; run < 12; run += 1) {
      await phone.runInBackground();
      await phone.wait(30 * MINUTE);
    }
    expect(backendCalls).toHaveLength(3);
  });

  test("30 minutes before: every figure, on that one day", async () => {
    expect((await runAt("03 07:30")).result).toBe("NewData");
    await phone.waitUntil("2027-04-27 12:00");
    const [first, ...later] = phone.delivered;
    expect(first).toMatchObject({ title: OUTFIT, body: expect.stringMatching(EVERYTHING) });
    const fromWednesday = inWords("Wednesday's");
    expect(later).toMatchObject([
      YESTERDAYS,
      fromWednesday,
      fromWednesday,
      ...Array(52).fill(PLAIN),
    ]);
  });

  test.each(["07:59:58", "08:00"])("at %s: the one on its way is left alone", async (time) => {
    await runAt(`03 ${time}`);
    expect(await theMornings()).toMatchObject({ ...YESTERDAYS, when: "2027-03-03 08:00" });
  });

  test("so late that the fetch ends after delivery: there is no second one", async () => {
    await runAt("03 07:59:58", { all: { delayMs: 3 * SECOND } });
    await phone.waitUntil("2027-03-04 12:00");
    expect(phone.delivered).toMatchObject([YESTERDAYS, YESTERDAYS]);
  });

  test("10 minutes after, with an inexact alarm still on its way: it still comes", async () => {
    phone.os.allowsExactAlarms = false;
    await runAt("03 07:30");
    await runAt("03 08:10");
    expect(await theMornings()).toMatchObject({
      when: PLATFORM === "android" ? "2027-03-03 08:59" : "2027-03-03 08:00",
      body: expect.stringMatching(EVERYTHING),
    });
  });
});

describe("the open app", () => {
  test.each([
    ["06:31", { title: OUTFIT, body: expect.stringMatching(/^7°, light rain · BTC \+2\.1%$/m) }],
    ["06:29", inWords("today's")],
  ])("at %s gives figures only within 90 minutes, and no stories as new", async (time, text) => {
    await phone.waitUntil(`2027-03-03 ${time}`);
    await phone.visit();
    expect(await theMornings()).toMatchObject(text);
  });
});

describe("when data fails", () => {
  test.each([
    ["offline", { fail: "offline" }],
    ["timed out", { delayMs: MINUTE }],
  ])("%s, yesterday's figures are not shown", async (_name, all) => {
    expect((await runAt("03 07:30", { all })).result).toBe("Failed");
    expect(await theMornings()).toMatchObject(YESTERDAYS);
  });

  test.each([
    ["weather", PLAIN.title, /^Berlin, by yesterday's.*\nBTC \+2\.1% · \d+ new stories$/m],
    ["quotes", OUTFIT, /^7°, light rain · \d+ new stories$/m],
    ["feed", OUTFIT, /^7°, light rain · BTC \+2\.1%$/m],
  ])("a failed %s is left out", async (route, title, body) => {
    await runAt("03 07:30", { [route]: { fail: 404 } });
    expect(await theMornings()).toMatchObject({ title, body: expect.stringMatching(body) });
  });

  test("a failed refresh keeps figures that are still good", async () => {
    await runAt("03 07:00");
    phone.kill();
    await runAt("03 07:30", { all: { fail: "offline" } });
    expect((await theMornings()).body).toMatch(EVERYTHING);
  });

  test("an old answer from the backend is judged by its own age", async () => {
    const answer = () => buildSnapshot({ now: Date.now() - 9 * HOUR, stale: true });
    await runAt("03 07:30", { weather: { answer } });
    expect((await theMornings()).body).toMatch(/^Berlin, by yesterday's.*\nBTC/);
  });

  test("a source that never answers holds up neither the run nor the other figures", async () => {
    const { result, tookMs } = await runAt("03 07:30", {
      feed: { answer: () => new Promise(() => {}) },
    });
    expect(result).toBe("NewData");
    expect(tookMs).toBeLessThan(RUN_MS - SECOND);
    expect(firstLine(await theMornings())).toBe(`${WEATHER} · BTC +2.1%`);
  });

  test.each(["getItem", "getAllScheduledNotificationsAsync", "setItem"])(
    "the run settles in time even if %s hangs",
    async (call) => {
      phone.beforeCall = (name) => name === call && new Promise(() => {});
      const { result, tookMs } = await runAt("03 07:30");
      expect(result).toBe("Failed");
      expect(tookMs).toBeLessThan(RUN_MS - SECOND);
    },
  );

  test("the days ahead are written though no request is ever answered", async () => {
    phone.os.requests.clear();
    await runAt("03 07:30", { all: { answer: () => new Promise(() => {}) } });
    expect(phone.os.requests.size).toBe(61);
  });
});

describe("in the few seconds that Android gives", () => {
  const sleep = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

  test("the weather is asked for first, before the schedule is looked at", async () => {
    let notificationCalls;
    const answer = () => {
      notificationCalls = phone.calls.filter((call) => call.includes("Scheduled"));
      return buildSnapshot({ now: Date.now() });
    };
    phone.calls.length = 0;
    phone.beforeCall = (name) => name.endsWith("Async") && sleep(100);
    await runAt("03 07:30", { weather: { answer } });
    expect(backendCalls[0][0]).toBe("weather");
    expect(notificationCalls).toEqual([]);
  });

  test("the weather's text is written as it arrives, and stands if the process then ends", async () => {
    const answer = () => phone.kill();
    await runAt("03 07:30", {
      weather: { delayMs: SECOND },
      quotes: { delayMs: 1.5 * SECOND, answer },
      feed: { delayMs: 3 * SECOND },
    });
    expect(firstLine(await theMornings())).toBe(WEATHER);
  });

  test("a slow system and a slow network still give the weather", async () => {
    phone.os.requests.clear();
    phone.beforeCall = (name) => name.endsWith("Async") && sleep(60);
    await runAt("03 07:30", { weather: { delayMs: 3 * SECOND }, all: { delayMs: 6 * SECOND } });
    const line = firstLine(await theMornings());
    expect(line).toMatch(isAndroid ? /^7°, light rain$/ : EVERYTHING);
  });

  test("a request that one run left open does not hold up the next", async () => {
    await runAt("03 07:00", { all: { answer: () => new Promise(() => {}) } });
    await runAt("03 07:30");
    expect((await theMornings()).body).toMatch(EVERYTHING);
  });
});

test("a run in which iOS mounts the app is no open: the streak and the new stories stand", async () => {
  phone.mountsInBackground = true;
  const before = ["streak", "visit"].map((name) => phone.record(name));
  await runAt("03 07:30", { all: { delayMs: SECOND } });
  expect(phone.app.tree).not.toBeNull();
  expect(["streak", "visit"].map((name) => phone.record(name))).toEqual(before);
  expect((await theMornings()).body).toMatch(EVERYTHING);
});

describe("the reader's settings", () => {
  test.each([
    [{ weather: true, markets: false, news: false }, ["weather"], /^7°, light rain$/],
    [{ weather: false, markets: true, news: false }, ["config", "quotes"], /^BTC \+2\.1%$/],
    [{ weather: false, markets: false, news: true }, ["config", "feed"], STORIES],
    [{ weather: false, markets: false, news: false }, [], /^Tap to open it$/],
  ])("widgets %j fetch and show only their own", async (widgets, routes, body) => {
    await lastSeenYesterday({ widgets });
    await runAt("03 07:30");
    expect(routesCalled()).toEqual(routes);
    expect(firstLine(await theMornings())).toMatch(body);
  });

  test.each([
    [{ language: "ru" }, /^\+7°, небольшой дождь · BTC \+2,1%$/],
    [{ tempUnit: "F" }, /^45°, light rain/],
    [{ widgets: { weather: true, markets: false, news: true } }, /^7°, light rain$/],
    [{ manualPlace: { name: "Oslo", lat: 59.91, lon: 10.75 } }, /^BTC \+2\.1%$/],
  ])("%j takes effect at once, even offline", async (changes, body) => {
    await runAt("03 07:30");
    setBackend({ all: { fail: "offline" } });
    await phone.visit(changes);
    expect(firstLine(await theMornings())).toMatch(body);
  });

  test("a change of assets changes the mover", async () => {
    await runAt("03 07:30");
    await phone.open();
    phone
      .load("features/markets/stores/assetsStore")
      .saveAssets([{ symbol: "ETH", name: "Ether" }]);
    await phone.run();
    expect(firstLine(await theMornings())).toBe(`${WEATHER} · ETH −1.2%`);
  });

  test("a change of language reaches all 60 days", async () => {
    await phone.visit({ language: "ru" });
    await phone.wait(60 * DAY);
    expect(phone.delivered).toMatchObject(Array(60).fill({ title: "Ваша сводка готова" }));
  });

  test("switched off during a fetch, it stays off", async () => {
    const answer = () => {
      phone.change({ notifyEnabled: false });
      return [];
    };
    await runAt("03 07:30", { quotes: { delayMs: 2 * SECOND, answer } });
    expect(phone.os.requests.size).toBe(0);
  });
});

describe("a run with no screen and nothing loaded", () => {
  test("writes Russian from the saved position, and touches none of the reader's records", async () => {
    await lastSeenYesterday({ language: "ru", locationMode: "gps" });
    phone.save("position", { position: { lat: 55.76, lon: 37.62 } });
    phone.calls.length = 0;
    phone.save("streak", { current: 2, best: 2, lastOpenDate: "2027-03-02" });
    const ownRecords = () => [...phone.storage].filter(([key]) => /^record:(?!notif)/.test(key));
    const before = ownRecords();
    await runAt("03 07:30");

    expect(await theMornings()).toMatchObject({
      title: expect.stringMatching(/^Куртка и зонт/),
      body: expect.stringMatching(/^\+7°, небольшой дождь · BTC \+2,1% · \d+ свежи[ех] новост/),
    });
    expect(backendCalls).toContainEqual(["weather", { lat: 55.76, lon: 37.62 }]);
    expect(phone.calls.filter((call) => call.includes("Position"))).toEqual([]);
    expect(ownRecords()).toEqual(before);
  });

  test("leaves its data for the tap, though the process ends at once", async () => {
    await runAt("03 07:30");
    phone.kill();
    setBackend({ all: { fail: "offline" } });
    await phone.tap((await theMornings()).id);
    const { snapshot, quotes, feeds } = phone
      .load("features/briefing/queries/savedBriefing")
      .currentInputs();
    const hours = [snapshot, quotes[0], feeds[0].answer].map(({ fetchedAt }) => fetchedAt);
    expect(hours).toEqual(Array(3).fill("2027-03-03T06:30:00.000Z"));
  });
});
