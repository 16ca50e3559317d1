import { DAY, HOUR, MINUTE } from "../../../../contract/time";
import { buildSnapshot } from "../../../../test/builders";
import { setBackend } from "../../../../test/standIns/fixedBackend";
import { PLATFORM, SimulatedPhone } from "../../../../test/standIns/simulatedPhone";

const isAndroid = PLATFORM === "android";
const OSLO = { name: "Oslo", lat: 59.91, lon: 10.75 };
const PLAIN = "Tap to open it";
const LAST = "This is the last one for now. Open the app to keep them coming.";

// Friday asks for a warm coat, Saturday a jacket, Sunday a t-shirt, and so on.
const FRIDAY = Date.UTC(2027, 2, 5);
function changingDays() {
  const today = Math.floor((Date.now() + HOUR - FRIDAY) / DAY);
  const hour = (index) => ({ feelsLikeC: [-5, 5, 21].at((today + Math.floor(index / 24)) % 3) });
  return buildSnapshot({ now: Date.now(), offset: 60, hour });
}

let phone;

async function openedOnFriday(settings, time = "08:05") {
  phone = new SimulatedPhone({ at: `2027-03-05 ${time}`, settings });
  setBackend({ weather: { answer: changingDays } });
  await phone.visit();
}

const firstSentences = () =>
  phone.delivered.map(({ body }) => body.split(". ")[0].replace(/\.$/, ""));

describe("with no background run", () => {
  test("Friday's open dresses each day up to Monday, in words", async () => {
    await openedOnFriday();
    await phone.waitUntil("2027-03-09 12:00");
    expect(firstSentences()).toEqual([
      "Berlin, by yesterday's forecast: jacket",
      "Berlin, by Friday's forecast: t-shirt",
      "Berlin, by Friday's forecast: warm coat",
      PLAIN,
    ]);
    for (const { title, body } of phone.delivered) {
      expect(title).toBe("Your briefing is ready");
      expect(body).not.toMatch(/\d/);
    }
  });

  test.each([
    ["05:01", /^Berlin/],
    ["04:59", PLAIN],
  ])("a forecast lasts 75 hours: fetched at %s, Monday's reads %s", async (time, body) => {
    await openedOnFriday({ notifyDays: [1] }, time);
    await phone.waitUntil("2027-03-08 12:00");
    expect(phone.delivered[0].body).toMatch(body);
  });

  test("a phone whose date is behind gives no day another's outfit", async () => {
    phone = new SimulatedPhone({ at: "2027-03-03 07:30" });
    setBackend({ weather: { answer: () => buildSnapshot({ now: Date.now() + DAY }) } });
    await phone.visit({ widgets: { markets: false, news: false } });
    await phone.wait(3 * DAY);
    expect(firstSentences()).toEqual([PLAIN, PLAIN, PLAIN]);
  });

  test("the window's last one says how to keep them coming, and no other does", async () => {
    await openedOnFriday({ widgets: { weather: false } });
    await phone.wait(5 * DAY);
    await phone.visit();
    await phone.wait(70 * DAY);
    expect(phone.delivered.map(({ body }) => body)).toEqual([...Array(64).fill(PLAIN), LAST]);
  });
});

describe("a place that the reader has left", () => {
  test("is named by no entry, though the new one cannot be fetched", async () => {
    await openedOnFriday({ eveningEnabled: true });
    setBackend({ all: { fail: "offline" } });
    await phone.visit({ manualPlace: OSLO });
    await phone.wait(3 * DAY);
    expect(firstSentences()).toEqual([PLAIN, PLAIN, PLAIN]);
  });

  test("by GPS, while its weather still stands in on the screen", async () => {
    phone = new SimulatedPhone({ settings: { locationMode: "gps" } });
    phone.position = { lat: 52.52, lon: 13.41 };
    await phone.visit();
    expect(phone.os.requests.get("briefing-2027-03-04").content.body).toMatch(/^Berlin/);
    phone.position = OSLO;
    setBackend({ all: { fail: "offline" } });
    await phone.visit();
    expect(phone.load("features/briefing/queries/savedBriefing").currentInputs()).toMatchObject({
      isFormerPlace: true,
    });
    await phone.wait(2 * DAY);
    expect(firstSentences()).toEqual([PLAIN, PLAIN]);
  });

  test("while an inexact alarm is late: the new text comes at once, and only once", async () => {
    phone = new SimulatedPhone();
    phone.os.allowsExactAlarms = false;
    await phone.visit();
    await phone.waitUntil("2027-03-03 08:20");
    await phone.visit({ manualPlace: OSLO });
    await phone.visit();
    await phone.waitUntil("2027-03-03 23:00");
    expect(phone.times).toEqual([`2027-03-03 ${isAndroid ? "08:20" : "08:00"}`]);
    expect(phone.delivered[0].body.includes("Berlin")).toBe(!isAndroid);
  });
});

test.each([
  [{ language: "ru" }, /^\+7°, небольшой дождь/],
  [{ tempUnit: "F" }, /^45°, light rain/],
  [{ widgets: { weather: false } }, /^BTC/],
])("%j, ten seconds before the time, gives the new text", async (changes, body) => {
  phone = new SimulatedPhone({ at: "2027-03-03 07:50" });
  await phone.visit();
  await phone.waitUntil("2027-03-03 07:59:50");
  await phone.visit(changes);
  await phone.wait(HOUR);
  expect(phone.delivered).toMatchObject([
    { when: "2027-03-03 08:00", body: expect.stringMatching(body) },
  ]);
});

test("a story that came while the reader was in the app is new to neither preview nor delivery", async () => {
  phone = new SimulatedPhone({ at: "2027-03-03 14:00" });
  await phone.open();
  await phone.wait(MINUTE);
  const story = { title: "Just in", link: "https://a.example/1" };
  const answer = () => ({
    title: "A",
    items: [{ ...story, publishedAt: new Date().toISOString() }],
  });
  setBackend({ feed: { answer } });
  phone.load("shared/queries/queryClient").queryClient.refetchQueries({ queryKey: ["feed"] });
  phone.change({ notifyTime: "14:03" });
  await phone.run();
  const { useStatus } = phone.load("features/notifications/stores/statusStore");
  const [{ title, body }] = useStatus.getState().upcoming;
  await phone.leave();
  await phone.wait(HOUR);
  expect(phone.delivered).toMatchObject([{ title, body }]);
  expect(body).toContain("Just in");
  expect(body).not.toContain("new stor");
});

describe("the evening's", () => {
  const evenings = () => phone.delivered.filter(({ id }) => id.startsWith("evening"));
  const dayShown = () => phone.load("features/outfit/stores/shownDayStore").useShownDay.getState();

  test("is off at first", async () => {
    await openedOnFriday();
    await phone.wait(3 * DAY);
    expect(evenings()).toEqual([]);
  });

  test("tells of tomorrow for as long as a forecast covers it, with no figure", async () => {
    await openedOnFriday({ eveningEnabled: true, eveningTime: "20:30" });
    await phone.wait(10 * DAY);
    expect(evenings().map(({ when, body }) => [when, body.split(".")[0]])).toEqual([
      ["2027-03-05 20:30", "Berlin, by today's forecast: jacket"],
      ["2027-03-06 20:30", "Berlin, by yesterday's forecast: t-shirt"],
      ["2027-03-07 20:30", "Berlin, by Friday's forecast: warm coat"],
    ]);
    expect(evenings().filter(({ title, body }) => /\d/.test(title + body))).toEqual([]);
  });

  test("has figures after a run, which fetches the weather alone", async () => {
    await openedOnFriday({ eveningEnabled: true });
    await phone.waitUntil("2027-03-05 20:30");
    await phone.runInBackground();
    await phone.waitUntil("2027-03-05 23:00");
    const [{ title, body }] = evenings();
    expect(title).toBe("Tomorrow: jacket");
    expect(body).toMatch(/^From 3° to 9°/);
    expect(body).not.toMatch(/BTC|stor/);
  });

  test("comes only before a chosen day", async () => {
    await openedOnFriday({ eveningEnabled: true, notifyDays: [1, 2, 3, 4, 5] });
    await phone.wait(3 * DAY);
    expect(phone.times).toEqual(["2027-03-07 21:00", "2027-03-08 08:00"]);
  });

  test.each([{ notifyEnabled: false }, { eveningEnabled: false }, { widgets: { weather: false } }])(
    "ends with %j",
    async (changes) => {
      await openedOnFriday({ eveningEnabled: true });
      await phone.visit(changes);
      await phone.wait(3 * DAY);
      expect(evenings()).toEqual([]);
    },
  );

  test("never makes the system hold over 64", async () => {
    phone = new SimulatedPhone({ settings: { eveningEnabled: true, eveningTime: "06:00" } });
    // Tomorrow's forecast, dated now, reaches the fourth evening's tomorrow.
    const longer = () => {
      const [first, last] = [0, DAY].map((ahead) => buildSnapshot({ now: Date.now() + ahead }));
      const join = (rows) => [...first[rows], ...last[rows].slice(rows === "daily" ? -1 : -24)];
      return { ...first, hourly: join("hourly"), daily: join("daily") };
    };
    setBackend({ weather: { answer: longer } });
    await phone.visit();
    expect(phone.os.mostPending).toBe(64);
    await phone.wait(61 * DAY);
    expect([phone.delivered.length, evenings().length]).toEqual([64, 3]);
  });

  test.each([
    ["2027-03-05 23:50", "tomorrow"],
    ["2027-03-06 00:10", undefined],
  ])("tapped at %s, turns the advice to %s", async (time, day) => {
    await openedOnFriday({ eveningEnabled: true });
    phone.kill();
    await phone.waitUntil(time);
    await phone.tap("evening-2027-03-05");
    expect(phone.navigations).toHaveLength(1);
    expect(dayShown().choice?.day).toBe(day);
  });
});
