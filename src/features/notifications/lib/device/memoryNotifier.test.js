import { HOUR, MINUTE } from "../../../../../contract/time";
import { SimulatedPhone } from "../../../../../test/standIns/simulatedPhone";

/** The app with the in-memory Notifier in place of the phone's. */
function appWith(options) {
  const notifierModule = (app) => ({
    notifier: app
      .load("features/notifications/lib/device/memoryNotifier")
      .createMemoryNotifier(options),
  });
  const phone = new SimulatedPhone({
    at: "2027-03-03 14:00",
    replaced: { "features/notifications/lib/device/notifier": notifierModule },
  });
  return { phone, ...phone.load("features/notifications/lib/device/notifier") };
}

test("10. Notification: set two minutes ahead, the in-memory Notifier fires it then, and once", async () => {
  const { phone, notifier } = appWith();
  const due = Date.now() + 2 * MINUTE;
  await phone.visit({ notifyTime: "14:02" });

  expect(notifier.fire(due - 1)).toEqual([]);
  expect(notifier.fire(due)).toMatchObject([
    { body: expect.stringMatching(/^7°, light rain · BTC \+2\.1%$/m) },
  ]);
  await phone.wait(3 * MINUTE);
  await phone.visit();
  expect(notifier.fire(due + 23 * HOUR)).toEqual([]);
  notifier.tap({ id: "briefing-2027-03-03" });
  expect(phone.navigations.length).toBe(1);
});

test("refused permission turns the switch off and schedules nothing", async () => {
  const { phone, notifier } = appWith({ permission: "denied" });
  await phone.visit();
  expect(phone.record("schedule").notifyEnabled).toBe(false);
  expect(await notifier.pending()).toEqual([]);
});

test("cancel() with no id empties the schedule", async () => {
  const { phone, notifier } = appWith();
  await phone.visit();
  expect(await notifier.pending()).toHaveLength(60);
  await notifier.cancel();
  expect(await notifier.pending()).toEqual([]);
});
