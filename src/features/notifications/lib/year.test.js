import { liveOneYear, randomYears } from "../../../../test/standIns/randomYear";

// `npm run bench notifications` lives through many more.
test.each([0, 1])(
  "year %i of chance: none missed, doubled, stale or of another day or place",
  async (index) => {
    const verdict = await liveOneYear(randomYears(2)[index]);
    const { duplicates, stale, missed, unasked, misfits } = verdict;
    expect([duplicates, stale, missed, unasked, misfits]).toEqual([[], [], [], [], []]);
    expect(verdict.mostPending).toBeLessThanOrEqual(64);
    // The limits must not excuse everything, and each kind must really have been sent.
    expect(verdict.judged / verdict.owed).toBeGreaterThan(0.7);
    expect(Math.min(verdict.withFigures, verdict.withOutfit, verdict.evenings)).toBeGreaterThan(10);
  },
  180_000,
);

/** The obvious scheme: one daily trigger, whose text is rewritten on every run. */
function oneRepeatingTrigger(app) {
  const loadScheduleRecords = app.load("features/briefing/queries/savedBriefing").loadSavedBriefing;
  async function syncSchedule() {
    await loadScheduleRecords();
    const trigger = { type: "daily", hour: 8, minute: 0 };
    const delivery = { id: "daily", at: app.phone.os.nextMatch(trigger) };
    const { textFor } = app
      .load("features/notifications/lib/currentText")
      .currentWriter((at) => at);
    const content = textFor(delivery, { isNext: true });
    await app.phone.os.add({ identifier: delivery.id, content, trigger });
  }
  return { REARM: {}, loadScheduleRecords, syncSchedule };
}

test("the watch does find stale figures and other days' outfits with one repeating trigger", async () => {
  const replaced = { "features/notifications/lib/syncSchedule": oneRepeatingTrigger };
  const { stale, misfits } = await liveOneYear(randomYears(1)[0], { days: 90, replaced });
  expect(stale.length).toBeGreaterThan(0);
  expect(misfits.length).toBeGreaterThan(0);
});
