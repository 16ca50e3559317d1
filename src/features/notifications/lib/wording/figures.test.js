import { DAY, HOUR, MINUTE, SECOND } from "../../../../../contract/time";
import { buildSnapshot } from "../../../../../test/builders";
import { backendCalls, setBackend } from "../../../../../test/standIns/fixedBackend";
import { PLATFORM, SimulatedPhone } from "../../../../../test/standIns/simulatedPhone";

const PLAIN = { title: "Your briefing is ready", body: "Tap to open it" };
// The fixed forecast is for a place an hour behind the phone, where the reader is not yet out.
const OUTFIT = "Jacket and umbrella · rain from 08:00";
const WEATHER = "7°, light rain";
const STORIES = /\d+ new stories/;
const EVERYTHING = /^7°, light rain · BTC \+2\.1% · \d+ new stories$/;

const routesCalled = () => [...new Set(backendCalls.map(([route]) => route))].sort();

let phone;

/** The reader looked at noon the day before, and the process has since ended. */
async function lastSeenYesterday(settings) {
  phone = new SimulatedPhone({ at: "2027-03-02 12:00", settings });
  await phone.visit();
  phone.kill();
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
  test("never: no figures", async () => {
    expect(await theMornings()).toMatchObject(PLAIN);
  });

  test("9 hours before: it fetches nothing", async () => {
    expect((await runAt("02 23:00")).result).toBe("NoData");
    expect(backendCalls).toEqual([]);
    expect(await theMornings()).toMatchObject(PLAIN);
  });

  test("5 hours before: the outfit and the forecast for the delivery hour", async () => {
    const hour = (index) => ({ tempC: index, feelsLikeC: index * 3 });
    const answer = () => buildSnapshot({ now: Date.now(), offset: 60, hour });
    await runAt("03 03:00", { weather: { answer } });
    expect(routesCalled()).toEqual(["weather"]);
    const { title, body } = await theMornings();
    expect(title).toMatch(/^T-shirt/);
    expect(body).toBe("8°, overcast");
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
    expect(later).toMatchObject(Array(55).fill(PLAIN));
  });

  test.each(["07:59:55", "08:00"])("at %s: the one on its way is left alone", async (time) => {
    await runAt(`03 ${time}`);
    expect(await theMornings()).toMatchObject({ ...PLAIN, when: "2027-03-03 08:00" });
  });

  test("so late that the fetch ends after delivery: there is no second one", async () => {
    await runAt("03 07:59:55", { all: { delayMs: 9 * SECOND } });
    await phone.waitUntil("2027-03-04 12:00");
    expect(phone.delivered).toMatchObject([PLAIN, PLAIN]);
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
    ["06:31", { title: OUTFIT, body: `${WEATHER} · BTC +2.1%` }],
    ["06:29", PLAIN],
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
  ])("%s, yesterday's cache is not shown", async (_name, all) => {
    expect((await runAt("03 07:30", { all })).result).toBe("Failed");
    expect(await theMornings()).toMatchObject(PLAIN);
  });

  test.each([
    ["weather", PLAIN.title, /^BTC \+2\.1% · \d+ new stories$/],
    ["quotes", OUTFIT, /^7°, light rain · \d+ new stories$/],
    ["feed", OUTFIT, /^7°, light rain · BTC \+2\.1%$/],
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
    expect((await theMornings()).body).toMatch(/^BTC/);
  });

  test("a source that never answers holds up neither the run nor the other figures", async () => {
    const { result, tookMs } = await runAt("03 07:30", {
      feed: { answer: () => new Promise(() => {}) },
    });
    expect(result).toBe("NewData");
    expect(tookMs).toBeLessThan(25 * SECOND);
    expect((await theMornings()).body).toBe(`${WEATHER} · BTC +2.1%`);
  });

  test.each(["getItem", "getAllScheduledNotificationsAsync", "setItem"])(
    "the run settles within 25 s even if %s hangs",
    async (call) => {
      phone.beforeCall = (name) => name === call && new Promise(() => {});
      const { result, tookMs } = await runAt("03 07:30");
      expect(result).toBe("Failed");
      expect(tookMs).toBeLessThan(25 * SECOND);
    },
  );

  test("the days ahead are written before the network is tried", async () => {
    phone.os.requests.clear();
    let pendingAtFetch;
    const answer = () => (pendingAtFetch = phone.os.requests.size) && [];
    await runAt("03 07:30", { quotes: { answer } });
    expect(pendingAtFetch).toBe(61);
  });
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
    expect((await theMornings()).body).toMatch(body);
  });

  test.each([
    [{ language: "ru" }, /^7°, небольшой дождь · BTC \+2,1%$/],
    [{ tempUnit: "F" }, /^45°, light rain/],
    [{ widgets: { weather: true, markets: false, news: true } }, /^7°, light rain$/],
    [{ manualPlace: { name: "Oslo", lat: 59.91, lon: 10.75 } }, /^BTC \+2\.1%$/],
  ])("%j takes effect at once, even offline", async (changes, body) => {
    await runAt("03 07:30");
    setBackend({ all: { fail: "offline" } });
    await phone.visit(changes);
    expect((await theMornings()).body).toMatch(body);
  });

  test("a change of assets changes the mover", async () => {
    await runAt("03 07:30");
    await phone.open();
    phone
      .load("features/markets/stores/assetsStore")
      .saveAssets([{ symbol: "ETH", name: "Ether" }]);
    await phone.run();
    expect((await theMornings()).body).toBe(`${WEATHER} · ETH −1.2%`);
  });

  test("a change of language reaches all 60 days", async () => {
    await phone.visit({ language: "ru" });
    await phone.wait(60 * DAY);
    expect(phone.delivered).toMatchObject(Array(60).fill({ title: "Ваша сводка готова" }));
  });

  test("switched off during a fetch, it stays off", async () => {
    const answer = () => {
      phone.load("shared/stores/settingsStore").changeSettings({ notifyEnabled: false });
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
    phone.save("streak", { current: 2, best: 2, lastOpenDate: "2027-03-02" });
    const ownRecords = () => [...phone.storage].filter(([key]) => /^record:(?!notif)/.test(key));
    const before = ownRecords();
    await runAt("03 07:30");

    expect(await theMornings()).toMatchObject({
      title: "Куртка и зонт · дождь с 08:00",
      body: expect.stringMatching(/^7°, небольшой дождь · BTC \+2,1% · \d+ новост(и|ей)$/),
    });
    expect(backendCalls).toContainEqual(["weather", { lat: 55.76, lon: 37.62 }, "ru"]);
    expect(phone.calls.filter((call) => call.includes("Position"))).toEqual([]);
    expect(ownRecords()).toEqual(before);
  });

  test("leaves its data for the tap, though the process ends at once", async () => {
    await runAt("03 07:30");
    phone.kill();
    setBackend({ all: { fail: "offline" } });
    await phone.tap((await theMornings()).id);
    const { snapshot, quotes, feeds } = phone
      .load("features/briefing/lib/savedBriefing")
      .briefingData();
    const hours = [snapshot, quotes[0], feeds[0].answer].map(({ fetchedAt }) => fetchedAt);
    expect(hours).toEqual(Array(3).fill("2027-03-03T06:30:00.000Z"));
  });
});
