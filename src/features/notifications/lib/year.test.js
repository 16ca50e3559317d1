import { DAY, MINUTE } from "../../../../contract/time";
import { liveOneYear, randomYears } from "../../../../test/standIns/randomYear";

// `npm run bench notifications` lives through many more.
test(
  "a year of chance: none missed, doubled, stale, or of another day or place",
  async () => {
    const verdict = await liveOneYear(randomYears(1)[0]);
    const { duplicates, stale, missed, unasked, misfits } = verdict;
    expect([duplicates, stale, missed, unasked, misfits]).toEqual([[], [], [], [], []]);
    expect(verdict.mostPending).toBeLessThanOrEqual(64);
    // The limits must not excuse everything, and each kind must really have been sent.
    expect(verdict.judged / verdict.owed).toBeGreaterThan(0.8);
    expect(Math.min(verdict.withFigures, verdict.withOutfit, verdict.evenings)).toBeGreaterThan(10);
  },
  3 * MINUTE,
);

/** The obvious scheme: one daily trigger, whose text is rewritten on every run. */
function oneRepeatingTrigger(app) {
  const load = (path) => app.load(`features/notifications/${path}`);
  const loadScheduleRecords = () => app.load("app/prepareApp").prepareApp();
  async function syncSchedule() {
    await loadScheduleRecords();
    const { notifyTime } = load("stores/scheduleStore").useSchedule.getState();
    const [hour, minute] = notifyTime.split(":").map(Number);
    const trigger = { type: "daily", hour, minute };
    const delivery = { id: "daily", at: app.phone.os.nextMatch(trigger) };
    const { textFor } = load("lib/currentText").currentWriter((at) => at);
    const content = textFor(delivery, { isNext: true });
    await app.phone.os.add({ identifier: delivery.id, content, trigger });
  }
  return { REARM: {}, loadScheduleRecords, syncSchedule, syncsSettled: syncSchedule };
}

test("with one repeating trigger, the watch does find stale figures and other days' outfits", async () => {
  const replaced = { "features/notifications/lib/syncSchedule": oneRepeatingTrigger };
  const steps = [
    [{ kind: "near", value: -30 * MINUTE }, { kind: "visit" }],
    [{ kind: "wait", value: 2.5 * DAY }],
  ];
  const { stale, misfits } = await liveOneYear({ steps, isExact: true }, replaced);
  expect([stale.length, misfits.length]).toEqual([2, 2]);
});
