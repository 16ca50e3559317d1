import { DAY, HOUR, MINUTE } from "../../../../contract/time";
import { PLATFORM, SimulatedPhone } from "../../../../test/standIns/simulatedPhone";

const isAndroid = PLATFORM === "android";
const LIB = "features/notifications/lib";
const status = (phone) =>
  phone.load("features/notifications/stores/statusStore").useStatus.getState();
const count = (phone, name) => phone.calls.filter((call) => call === name).length;
const mornings = (...days) => days.map((day) => `2027-03-0${day} 08:00`);

let phone;
beforeEach(async () => {
  phone = new SimulatedPhone();
  await phone.visit();
  phone.calls.length = 0;
});

describe("the phone's life", () => {
  test("a reboot or an update before the time loses nothing", async () => {
    phone.reboot(10 * MINUTE);
    await phone.wait(2 * DAY);
    expect(phone.times).toEqual(mornings(3, 4));
  });

  test("a phone that is off at the time loses that day only", async () => {
    phone.reboot(4 * HOUR);
    await phone.runInBackground();
    await phone.wait(2 * DAY);
    expect(phone.times).toEqual(mornings(4, 5));
  });

  test("after a force-stop, an open restores alarms that were still listed", async () => {
    phone.forceStop();
    await phone.wait(DAY);
    expect(phone.os.requests.size).toBeGreaterThanOrEqual(60);
    await phone.visit();
    await phone.wait(3 * DAY);
    expect(phone.times).toEqual(isAndroid ? mornings(4, 5, 6) : mornings(3, 4, 5, 6));
  });

  test("a restored backup, with a ledger but no schedule, still gets today's", async () => {
    phone.kill();
    phone.os.requests.clear();
    await phone.visit();
    await phone.wait(2 * DAY);
    expect(phone.times).toEqual(mornings(3, 4));
  });

  test("entries that are not its own are removed before any is added", async () => {
    phone.os.requests.clear();
    for (let index = 0; index < 60; index += 1) {
      const trigger = { type: "daily", hour: 9, minute: index };
      await phone.os.add({ identifier: `old-${index}`, content: { title: "Old" }, trigger });
    }
    await phone.visit();
    await phone.wait(2 * DAY);
    expect(phone.times).toEqual(mornings(3, 4));
    expect(phone.os.mostPending).toBeLessThanOrEqual(64);
  });

  test("killed at each native call of a change, it never doubles or drops a day", async () => {
    // Two days a week keep the calls few; the change cancels, replaces and adds.
    const before = { notifyDays: [3, 5] };
    const after = { notifyDays: [3, 4], language: "ru" };
    let wasKilled = true;
    let lastCall = 0;
    for (; wasKilled; lastCall += 1) {
      phone = new SimulatedPhone({ settings: before });
      await phone.visit();
      await phone.open();
      phone.change(after);
      await phone.run(0);
      phone.calls.length = 0;
      phone.beforeCall = () => phone.calls.length > lastCall && phone.kill();
      await phone.run();
      wasKilled = !phone.app;
      phone.beforeCall = null;
      expect([...phone.os.requests.keys()]).toContain("briefing-2027-03-03");

      await phone.leave();
      await phone.runInBackground();
      await phone.wait(7 * DAY);
      expect(phone.times).toEqual(mornings(3, 4));
    }
    expect(lastCall).toBeGreaterThan(30);
  });

  test("killed while switching off, switching on again still gets today's", async () => {
    await phone.open();
    phone.beforeCall = () => !phone.os.requests.has("briefing-2027-03-03") && phone.kill();
    // The system lists in no set order; here today's is cancelled first.
    phone.os.requests = new Map([...phone.os.requests].reverse());
    phone.change({ notifyEnabled: false });
    await phone.run();
    expect(phone.app).toBeNull();
    phone.beforeCall = null;
    await phone.visit({ notifyEnabled: true });
    await phone.wait(DAY);
    expect(phone.times).toEqual(mornings(3));
  });

  test("suspended in the middle of a run until after the time, it writes nothing into the past", async () => {
    await phone.open();
    phone.beforeCall = (name, key) =>
      name === "setItem" && key === "record:notifications" && phone.waitUntil("2027-03-03 09:00");
    phone.change({ notifyDays: [3], language: "ru" });
    await phone.run();
    expect(phone.times).toEqual(mornings(3));
    expect(phone.os.requests.has("briefing-2027-03-03")).toBe(false);
  });

  test("a record that cannot be read leaves the schedule alone", async () => {
    await phone.visit({ notifyTime: "06:30" });
    phone.kill();
    phone.unreadable.add("record:schedule");
    expect((await phone.runInBackground()).result).toBe("Failed");
    await phone.wait(DAY);
    expect(phone.times).toEqual(["2027-03-03 06:30"]);
    expect(phone.record("schedule").notifyTime).toBe("06:30");
  });

  test("a refused write is reported, costs no other day, and is tried again", async () => {
    phone.beforeCall = (name, request) => {
      if (name === "scheduleNotificationAsync" && request.identifier === "briefing-2027-03-04") {
        throw new Error("Refused");
      }
    };
    await phone.visit({ notifyTime: "09:00" });
    expect(status(phone).hasFailed).toBe(true);
    expect(phone.os.requests.get("briefing-2027-03-05").content.data.time).toBe("09:00");
    phone.beforeCall = null;
    await phone.visit();
    expect(status(phone).hasFailed).toBe(false);
    await phone.wait(2 * DAY);
    expect(phone.times).toEqual(["2027-03-03 09:00", "2027-03-04 09:00"]);
  });
});

describe("the work it makes", () => {
  test("a run with nothing to change only reads", async () => {
    await phone.load(`${LIB}/syncSchedule`).syncSchedule();
    expect(phone.calls.sort()).toEqual([
      "getAllScheduledNotificationsAsync",
      "getNextTriggerDateAsync",
      "getNextTriggerDateAsync",
      "getPermissionsAsync",
      "getPresentedNotificationsAsync",
      ...(isAndroid ? ["setNotificationChannelAsync"] : []),
    ]);
  });

  test("starting makes no native call until the first screen has had its turn", () => {
    phone.kill();
    const stop = phone.load(`${LIB}/startNotifications`).startNotifications({ onTap() {} });
    expect(phone.calls).toEqual([]);
    stop();
    expect(jest.getTimerCount()).toBe(0);
  });

  test("a burst of changes is written once", async () => {
    await phone.open();
    phone.calls.length = 0;
    for (let minute = 10; minute < 40; minute += 1) phone.change({ notifyTime: `09:${minute}` });
    await phone.run();
    expect(count(phone, "scheduleNotificationAsync")).toBe(61);
  });

  test("runs asked for during a run cut it short and share one more, and the last setting wins", async () => {
    const { syncSchedule } = phone.load(`${LIB}/syncSchedule`);
    phone.beforeCall = (name) => {
      if (name !== "scheduleNotificationAsync" || count(phone, name) !== 5) return;
      for (const notifyTime of ["09:30", "10:00"]) {
        phone.change({ notifyTime });
        syncSchedule();
      }
    };
    phone.change({ notifyTime: "09:00" });
    syncSchedule();
    await phone.run(0);
    expect(count(phone, "getAllScheduledNotificationsAsync")).toBe(2);
    expect(count(phone, "scheduleNotificationAsync")).toBe(5 + 61);
    await phone.wait(60 * DAY);
    expect(phone.times.map((time) => time.slice(11))).toEqual(Array(60).fill("10:00"));
  });
});

describe("permission", () => {
  async function finishSetup(answer) {
    phone = new SimulatedPhone({ settings: { onboarded: false } });
    let answerPrompt;
    phone.os.promptAnswer = new Promise((resolve) => (answerPrompt = resolve));
    await phone.open();
    expect([phone.os.prompts, phone.os.requests.size, phone.task]).toEqual([0, 0, null]);

    phone.change({ onboarded: true });
    phone.load(`${LIB}/device/permission`).askForNotifications();
    // Android's prompt sends the app to the background.
    await phone.leave();
    await phone.open();
    expect(phone.record("schedule")?.notifyEnabled).not.toBe(false);
    answerPrompt(answer);
    await phone.run();
    await phone.leave();
    await phone.wait(DAY);
  }

  test("granted when setup finishes, the next morning's is scheduled", async () => {
    await finishSetup("granted");
    expect(phone.os.prompts).toBe(1);
    expect(phone.times).toEqual(mornings(3));
    expect(phone.task).not.toBeNull();
  });

  test("denied when setup finishes, the switch turns off", async () => {
    await finishSetup("denied");
    expect(phone.record("schedule").notifyEnabled).toBe(false);
    expect(status(phone).permission).toBe("denied");
    expect([phone.os.requests.size, phone.task]).toEqual([0, null]);
  });

  test("revoked, the switch turns off; allowed again through the hint, it turns on", async () => {
    phone.os.permission = "denied";
    await phone.open();
    expect(phone.record("schedule").notifyEnabled).toBe(false);
    expect(phone.os.requests.size).toBe(0);

    await phone.load(`${LIB}/device/systemSettings`).openNotificationSettings();
    expect(phone.calls).toContain("openSettings");
    await phone.leave();
    phone.os.permission = "granted";
    await phone.visit();
    await phone.wait(DAY);
    expect(phone.times).toEqual(mornings(3));
  });

  if (isAndroid) {
    test("it comes through a channel named in the reader's language", async () => {
      await phone.visit({ language: "ru" });
      await phone.wait(DAY);
      expect(phone.os.channel.name).toBe("Утренняя сводка");
      expect(phone.delivered).toMatchObject([{ channelId: phone.os.channel.id }]);
    });

    test("a muted channel counts as denied", async () => {
      phone.os.channel.isMuted = true;
      await phone.visit();
      expect(phone.record("schedule").notifyEnabled).toBe(false);
      expect(status(phone).permission).toBe("denied");
    });

    test("with exact alarms revoked it is late, and after the row's setting on time", async () => {
      phone.revokeExactAlarms();
      await phone.runInBackground();
      await phone.waitUntil("2027-03-03 12:00");
      await phone.open();
      await phone.load(`${LIB}/device/systemSettings`).openExactAlarmSetting();
      expect(phone.intent).toEqual({
        action: "android.settings.REQUEST_SCHEDULE_EXACT_ALARM",
        data: "package:app.example",
      });
      await phone.leave();
      phone.os.allowsExactAlarms = true;
      await phone.visit();
      await phone.wait(3 * DAY);
      expect(phone.times).toEqual(["2027-03-03 08:59", ...mornings(4, 5, 6)]);
    });
  } else {
    test("provisional permission is enough", async () => {
      phone.os.permission = "provisional";
      await phone.visit();
      await phone.wait(DAY);
      expect(phone.times).toEqual(mornings(3));
    });
  }
});

describe("on the screen", () => {
  test("it is shown while the app is in front", async () => {
    await phone.open();
    await phone.wait(4 * HOUR);
    expect(phone.times).toEqual(mornings(3));
  });

  test("each day's tap is answered once, cold or warm", async () => {
    for (const [index, isCold] of [true, false, false, true].entries()) {
      await phone.wait(DAY);
      if (isCold) phone.kill();
      await phone.tap(phone.delivered.at(-1).id);
      await phone.leave();
      await phone.visit();
      expect(phone.navigations.length).toBe(index + 1);
    }
  });

  test("earlier days are cleared from the tray", async () => {
    await phone.waitUntil("2027-03-06 12:00");
    expect(phone.os.tray.size).toBe(4);
    await phone.runInBackground();
    expect([...phone.os.tray.keys()]).toEqual(["briefing-2027-03-06"]);
  });

  test("one from just before midnight is not cleared minutes later", async () => {
    await phone.visit({ notifyTime: "23:55" });
    await phone.waitUntil("2027-03-04 00:05");
    await phone.runInBackground();
    expect(phone.os.tray.size).toBe(1);
  });

  test("a test comes at once with the present figures, and the morning's still follows", async () => {
    await phone.open();
    await phone.load(`${LIB}/sendTest`).sendTest();
    await phone.leave();
    await phone.wait(DAY);
    expect(phone.delivered).toMatchObject([
      { when: "2027-03-03 05:00", body: expect.stringMatching(/^7°, light rain · BTC \+2\.1%$/m) },
      { when: "2027-03-03 08:00", title: "Your briefing is ready" },
    ]);
  });
});

test("with the permission revoked, a test is not said to be sent, and the hint shows", async () => {
  await phone.open();
  phone.os.permission = "denied";
  await phone.load(`${LIB}/sendTest`).sendTest();
  expect(phone.load("shared/stores/toastStore").useToast.getState().toast).toBeNull();
  expect(phone.record("schedule").notifyEnabled).toBe(false);
  expect(status(phone).permission).toBe("denied");
});

describe("the simulated system keeps its platform's rules", () => {
  const add = (identifier, trigger) => phone.os.add({ identifier, content: {}, trigger });

  test("a date in the past", async () => {
    const adding = add("briefing-2027-03-04", { type: "date", date: Date.now() - MINUTE });
    if (isAndroid) await adding;
    else await expect(adding).rejects.toThrow();
    expect(phone.os.requests.has("briefing-2027-03-04")).toBe(!isAndroid);
  });

  test("a calendar trigger on Android, and a 65th entry on iOS", async () => {
    const trigger = { type: "calendar", year: 2027, month: 6, day: 1, hour: 8, minute: 0 };
    if (isAndroid) await expect(add("extra", trigger)).rejects.toThrow("not supported");
    else for (const id of ["a", "b", "c", "d"]) await add(id, trigger);
    expect(phone.os.requests.size).toBe(isAndroid ? 61 : 0);
  });
});
