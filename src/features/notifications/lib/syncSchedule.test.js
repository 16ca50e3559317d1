import { DAY, HOUR, MINUTE } from "../../../../contract/time";
import { PLATFORM, SimulatedPhone } from "../../../../test/standIns/simulatedPhone";
import { formatWall, parseWall } from "../../../../test/standIns/timeZones";

const isAndroid = PLATFORM === "android";

const everyDay = (first, count) =>
  Array.from({ length: count }, (_, day) => formatWall(parseWall(first) + day * DAY));

async function phoneAfterVisit(options) {
  const phone = new SimulatedPhone(options);
  await phone.visit();
  return phone;
}

describe("with the app never opened", () => {
  test.each([1, 8, 59, 60])("one comes each day for %i days", async (days) => {
    const phone = await phoneAfterVisit({ at: "2027-03-03 09:00" });
    await phone.wait(days * DAY + HOUR);
    expect(phone.times).toEqual(everyDay("2027-03-04 08:00", days));
  });

  test("they stop after 60 days, and an open starts them again", async () => {
    const phone = await phoneAfterVisit({ at: "2027-03-03 09:00" });
    await phone.waitUntil("2027-05-10 07:00");
    expect(phone.times).toEqual(everyDay("2027-03-04 08:00", 60));
    await phone.visit();
    await phone.wait(2 * DAY);
    expect(phone.times.slice(60)).toEqual(everyDay("2027-05-10 08:00", 2));
  });

  test("a background run extends the 60 days", async () => {
    const phone = await phoneAfterVisit({ at: "2027-03-03 09:00" });
    await phone.waitUntil("2027-04-22 12:00");
    phone.kill();
    await phone.runInBackground();
    await phone.wait(100 * DAY);
    expect(phone.times).toEqual(everyDay("2027-03-04 08:00", 110));
  });

  test("the ends of a year and of a leap February are days like any other", async () => {
    const phone = await phoneAfterVisit({ at: "2027-12-31 05:00" });
    await phone.waitUntil("2028-02-28 12:00");
    await phone.visit();
    await phone.waitUntil("2028-03-02 12:00");
    expect(phone.times).toEqual(everyDay("2027-12-31 08:00", 63));
  });

  test.each(["00:00", "00:10", "23:59"])("at %s, with runs around midnight", async (time) => {
    const phone = await phoneAfterVisit({ at: "2027-03-03 12:00", settings: { notifyTime: time } });
    for (const run of ["03 23:58:30", "03 23:59:58", "04 00:00", "04 00:05", "05 00:09:30"]) {
      await phone.waitUntil(`2027-03-${run}`);
      await phone.runInBackground();
    }
    await phone.waitUntil("2027-03-06 12:00");
    expect(phone.times).toEqual(everyDay(`2027-03-0${time === "23:59" ? 3 : 4} ${time}`, 3));
  });
});

describe("the reader's schedule", () => {
  test("10. Notification: set two minutes ahead, it arrives with the app in the background", async () => {
    const phone = await phoneAfterVisit();
    await phone.waitUntil("2027-03-03 14:00:40");
    await phone.visit({ notifyTime: "14:02" });
    await phone.wait(HOUR);
    expect(phone.times).toEqual(["2027-03-03 08:00", "2027-03-03 14:02"]);
    expect(phone.delivered[1]).toMatchObject({
      title: expect.stringMatching(/^Jacket and umbrella/),
      body: expect.stringMatching(/^7°, light rain · BTC \+2\.1%$/m),
    });
  });

  test("only on the chosen days, with another time at weekends", async () => {
    const phone = await phoneAfterVisit({
      settings: { notifyDays: [1, 3, 6], weekendTime: "10:30" },
    });
    await phone.wait(7 * DAY);
    expect(phone.times).toEqual(["2027-03-03 08:00", "2027-03-06 10:30", "2027-03-08 08:00"]);
  });

  test.each([
    ["earlier, before delivery", "06:00", "07:00", ["03 07:00", "04 07:00"]],
    ["later, before delivery", "06:00", "09:00", ["03 09:00", "04 09:00"]],
    ["to a time just past", "07:30", "07:00", ["04 07:00"]],
    ["earlier, after delivery", "08:30", "07:00", ["03 08:00", "04 07:00"]],
    ["later, after delivery", "08:30", "09:00", ["03 08:00", "03 09:00", "04 09:00"]],
    ["later, seconds before delivery", "07:59:50", "09:00", ["03 09:00", "04 09:00"]],
  ])("the time moved %s", async (_name, changedAt, notifyTime, expected) => {
    const phone = await phoneAfterVisit();
    await phone.waitUntil(`2027-03-03 ${changedAt}`);
    await phone.visit({ notifyTime });
    await phone.waitUntil("2027-03-04 12:00");
    expect(phone.times).toEqual(expected.map((time) => `2027-03-${time}`));
  });

  test("switched off, nothing is scheduled and nothing runs in the background", async () => {
    const phone = await phoneAfterVisit();
    expect(phone.task).toMatchObject({
      minimumInterval: 1800,
      stopOnTerminate: false,
      startOnBoot: true,
    });
    await phone.visit({ notifyEnabled: false });
    expect(phone.os.requests.size).toBe(0);
    expect(phone.task).toBeNull();
  });

  test.each([
    ["the switch", { notifyEnabled: false }, { notifyEnabled: true }],
    ["today's chip", { notifyDays: [1] }, { notifyDays: [1, 3] }],
  ])("%s off then on gives one that day, before delivery or after", async (_name, off, on) => {
    const phone = await phoneAfterVisit();
    for (const time of ["06:00", "08:10"]) {
      await phone.waitUntil(`2027-03-03 ${time}`);
      await phone.visit(off);
      await phone.visit(on);
    }
    await phone.waitUntil("2027-03-03 23:00");
    expect(phone.times).toEqual(["2027-03-03 08:00"]);
  });
});

describe("clock changes", () => {
  test.each([
    ["Europe/Berlin", "2027-03-27", "08:00", "08:00"],
    ["Europe/Berlin", "2027-03-27", "02:30", "03:30"],
    ["Europe/Berlin", "2027-10-30", "08:00", "08:00"],
    ["Europe/Berlin", "2027-10-30", "02:30", "02:30"],
    ["Australia/Lord_Howe", "2027-10-02", "02:15", "02:45"],
    ["Australia/Lord_Howe", "2027-04-03", "01:45", "01:45"],
  ])("in %s after %s, %s comes once, at %s", async (zone, date, notifyTime, changeDayTime) => {
    const [before, during, after] = everyDay(`${date} ${notifyTime}`, 3);
    for (const runs of [0, 48]) {
      const phone = await phoneAfterVisit({ zone, at: `${date} 00:00`, settings: { notifyTime } });
      for (let run = 0; run < runs; run += 1) {
        await phone.wait(47 * MINUTE);
        await phone.runInBackground();
      }
      await phone.waitUntil(`${after.slice(0, 10)} 23:00`);
      expect(phone.times).toEqual([before, during.replace(notifyTime, changeDayTime), after]);
    }
  });

  test("set back an hour after delivery, it does not come again", async () => {
    const phone = await phoneAfterVisit();
    await phone.waitUntil("2027-03-03 08:20");
    await phone.os.shiftClock(-HOUR);
    await phone.visit();
    await phone.waitUntil("2027-03-04 12:00");
    expect(phone.times).toEqual(everyDay("2027-03-03 08:00", 2));
  });

  test.each([1, -1, 365, -365])("set %i days out and back, one run puts it right", async (days) => {
    const phone = await phoneAfterVisit({ at: "2027-03-03 12:00" });
    for (const shift of [days * DAY, -days * DAY]) {
      await phone.os.shiftClock(shift);
      await phone.visit();
    }
    phone.delivered.length = 0;
    await phone.wait(60 * DAY);
    expect(phone.times).toEqual(everyDay("2027-03-04 08:00", 60));
    expect(phone.os.mostPending).toBeLessThanOrEqual(64);
  });
});

describe.each([
  ["a restarted app", (phone) => phone.kill()],
  ["an app whose engine keeps the old zone", () => {}],
])("travel, with a run of %s on arrival", (_name, onArrival) => {
  test.each([
    ["west before delivery", "Europe/Berlin", "06:00", "America/New_York", ["03", "04", "05"]],
    ["west after delivery", "Europe/Berlin", "11:00", "America/New_York", ["03", "04", "05"]],
    ["east before delivery", "Europe/Berlin", "05:00", "Europe/Moscow", ["03", "04", "05"]],
    ["east after delivery", "Europe/Berlin", "11:00", "Asia/Tokyo", ["03", "04", "05"]],
    [
      "back over the date line",
      "Pacific/Auckland",
      "09:00",
      "Pacific/Honolulu",
      ["03", "04", "05"],
    ],
    ["on over the date line", "Pacific/Honolulu", "11:00", "Pacific/Auckland", ["03", "05"]],
  ])("%s", async (_trip, zone, leaveAt, destination, days) => {
    const phone = await phoneAfterVisit({ zone, at: "2027-03-03 04:00" });
    await phone.waitUntil(`2027-03-03 ${leaveAt}`);
    phone.os.setZone(destination);
    onArrival(phone);
    await phone.runInBackground();
    await phone.waitUntil("2027-03-05 12:00");
    expect(phone.times).toEqual(days.map((day) => `2027-03-${day} 08:00`));
  });

  test("east past today's time, it comes at the old zone's", async () => {
    const phone = await phoneAfterVisit();
    phone.os.setZone("Asia/Tokyo");
    onArrival(phone);
    await phone.runInBackground();
    await phone.waitUntil("2027-03-04 12:00");
    expect(phone.times).toEqual(["2027-03-03 16:00", "2027-03-04 08:00"]);
  });

  test("to a zone that differs only once summer time starts", async () => {
    const phone = await phoneAfterVisit({ zone: "America/Phoenix" });
    phone.os.setZone("America/Denver");
    onArrival(phone);
    await phone.runInBackground();
    await phone.wait(20 * DAY);
    expect(phone.times).toEqual(everyDay("2027-03-03 08:00", 20));
  });
});

describe("travel with no run", () => {
  test.each([
    ["America/New_York", "02:00"],
    ["Asia/Tokyo", "16:00"],
  ])("in %s, iOS follows the zone and Android keeps the old time", async (zone, oldTime) => {
    const phone = await phoneAfterVisit({ at: "2027-03-03 15:00" });
    phone.os.setZone(zone);
    await phone.waitUntil("2027-03-06 23:00");
    expect(phone.times).toEqual(everyDay(`2027-03-04 ${isAndroid ? oldTime : "08:00"}`, 3));
  });

  test("there and back again, a date that came in the far east does not come twice", async () => {
    const phone = await phoneAfterVisit({ zone: "America/Los_Angeles", at: "2027-03-03 09:00" });
    phone.os.setZone("Pacific/Auckland");
    await phone.waitUntil("2027-03-04 08:30");
    phone.os.setZone("America/Los_Angeles");
    await phone.visit();
    await phone.waitUntil("2027-03-05 12:00");
    expect(phone.times).toEqual(everyDay("2027-03-04 08:00", 2));
  });

  test("figures are not carried west to a later hour", async () => {
    const phone = await phoneAfterVisit({ at: "2027-03-03 07:30" });
    phone.os.setZone("America/Los_Angeles");
    await phone.waitUntil("2027-03-03 12:00");
    expect(phone.delivered).toMatchObject([
      { when: "2027-03-02 23:00", body: expect.stringContaining("BTC") },
    ]);
  });
});
