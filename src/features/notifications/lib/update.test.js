import { DAY, HOUR } from "../../../../contract/time";
import { PLATFORM, SimulatedPhone } from "../../../../test/standIns/simulatedPhone";
import { formatWall, instantIn, parseWall } from "../../../../test/standIns/timeZones";

const FIRST = parseWall("2027-03-03 08:00");
const mornings = (count) =>
  Array.from({ length: count }, (_, day) => formatWall(FIRST + day * DAY));

/** A phone as version 1.0 left it at 07:00: 61 entries, the first with figures, and its ledger. */
async function leftByFirstRelease() {
  const phone = new SimulatedPhone({ at: "2027-03-03 07:00" });
  const written = [];
  for (const [index, when] of mornings(61).entries()) {
    const [date, time] = when.split(" ");
    const [year, month, day] = date.split("-").map(Number);
    const wall = parseWall(when);
    const at = instantIn(phone.os.zone, wall);
    const isPinned = index === 0;
    const id = `briefing-${date}`;
    const text = isPinned
      ? { title: "Jacket", body: "7°, light rain" }
      : { title: "Your briefing is ready", body: "Tap to open it" };
    await phone.os.add({
      identifier: id,
      content: { ...text, data: { date, time, wall, at, isPinned }, sound: true },
      trigger:
        isPinned || PLATFORM === "android"
          ? { type: "date", date: at, channelId: "briefing" }
          : { type: "calendar", year, month, day, hour: 8, minute: 0 },
    });
    written.push({ id, date, time, at });
  }
  phone.save("notifications", { written, forecastAt: null });
  phone.task = { name: "briefing-refresh" };
  return phone;
}

describe.each([
  ["an open", (phone) => phone.visit()],
  ["a background run", (phone) => phone.runInBackground()],
])("after an update from 1.0, whose first run is %s", (_name, run) => {
  test.each(["03 07:30", "03 07:59:59", "03 08:10", "05 23:59"])(
    "at %s, no day is missed or doubled",
    async (time) => {
      const phone = await leftByFirstRelease();
      phone.os.allowsExactAlarms = false;
      await phone.waitUntil(`2027-03-${time}`);
      if (time === "03 07:30") phone.reboot();
      await run(phone);
      const next = [...phone.os.requests.values()].find(
        ({ content }) => content.data.at > Date.now() + 2 * HOUR,
      );
      expect(next.content.body).toMatch(/^Berlin, by yesterday's forecast/);
      await phone.waitUntil("2027-05-02 12:00");
      expect(phone.times.map((when) => when.slice(0, 13))).toEqual(
        mornings(61).map((when) => when.slice(0, 13)),
      );
      expect(phone.os.mostPending).toBeLessThanOrEqual(64);
    },
  );

  test("its ledger keeps a delivered day from coming again when the clock goes back", async () => {
    const phone = await leftByFirstRelease();
    await phone.waitUntil("2027-03-03 08:20");
    await phone.os.shiftClock(-HOUR);
    await run(phone);
    await phone.waitUntil("2027-03-04 12:00");
    expect(phone.times).toEqual(mornings(2));
  });
});

test("a tap on an entry that 1.0 wrote opens the Briefing", async () => {
  const phone = await leftByFirstRelease();
  await phone.wait(2 * HOUR);
  await phone.tap("briefing-2027-03-03");
  expect(phone.navigations).toMatchObject([["Tabs", { screen: "Briefing" }, {}]]);
});
