import { startOfDay } from "../../../shared/lib/wallClock";
import { loadRecords } from "../../../shared/storage/createRecordStore";
import { useSettings } from "../../../shared/stores/settingsStore";
import { loadSavedBriefing } from "../../briefing/queries/savedBriefing";
import { saveWritten, useLedger } from "../stores/ledgerStore";
import { useSchedule } from "../stores/scheduleStore";
import { useStatus } from "../stores/statusStore";
import { currentWriter } from "./currentText";
import { notifier } from "./device/notifier";
import { followPermission } from "./device/permission";
import { readPhoneClock } from "./device/phoneClock";
import { FIRING_MS, outdatedEntries, planSchedule } from "./planning/planSchedule";
import { eveningSlots, morningSlots } from "./planning/slots";

/** How many entries to write afresh, where the system lists alarms that it has dropped. */
export const REARM = { none: 0, next: 1, all: Infinity };

/** Rejects if one cannot be read: defaults in its place would undo the reader's schedule. */
export async function loadScheduleRecords() {
  const loaded = await Promise.all([loadSavedBriefing(), loadRecords([useSchedule, useLedger])]);
  if (loaded.includes(false)) throw new Error("A record could not be read");
}

async function makePlan({ wallOf, deliveryOf }, rearm) {
  const schedule = useSchedule.getState();
  const today = startOfDay(wallOf(Date.now()));
  const [mornings, evenings] = await Promise.all(
    [morningSlots, eveningSlots].map((slotsOf) =>
      Promise.all(schedule.notifyEnabled ? slotsOf(schedule, today).map(deliveryOf) : []),
    ),
  );
  const pending = await notifier.pending();
  const { written } = useLedger.getState();
  const { followsZone } = notifier;
  return planSchedule(
    { mornings, evenings, pending, written, followsZone, wallOf, rearm, ...currentWriter(wallOf) },
    Date.now(),
  );
}

/** In an order that is safe to be killed in at any step. Resolves to the ids that were refused. */
async function carryOut({ spent, kept, cancel, show, write }, isOvertaken) {
  const ledger = [...spent, ...kept, ...show];
  // Forgotten first, or a cancelled entry would pass for a delivered one.
  await saveWritten(ledger);
  for (const id of cancel) await notifier.cancel(id);
  for (const { title, body, ...delivery } of show) await notifier.show(delivery, { title, body });

  const refused = [];
  for (const { title, body, ...delivery } of write) {
    // The app may have been suspended since the plan was made.
    const isHeld = kept.some(({ id, at }) => id === delivery.id && at === delivery.at);
    if (delivery.at - Date.now() <= (isHeld ? FIRING_MS : 0)) continue;
    await notifier.schedule(delivery, { title, body }).then(
      () => ledger.push(delivery),
      () => refused.push(delivery.id),
    );
    // A newer text for the nearest day must not wait for sixty far ones.
    if (isOvertaken()) break;
  }
  await saveWritten(ledger);
  return refused;
}

async function reconcile(rearm, isOvertaken) {
  await loadScheduleRecords();
  if (!useSettings.getState().onboarded || useStatus.getState().isAsking) return;

  const [clock] = await Promise.all([readPhoneClock(Date.now()), followPermission()]);
  const plan = await makePlan(clock, notifier.mayLoseAlarms ? rearm : REARM.none);
  const refused = await carryOut(plan, isOvertaken);
  useStatus.setState({
    upcoming: plan.upcoming.filter(({ id }) => !refused.includes(id)),
    wallOf: clock.wallOf,
    hasFailed: refused.length > 0,
  });

  const outdated = outdatedEntries(await notifier.shown(), clock.wallOf, Date.now());
  await Promise.all(outdated.map(({ id }) => notifier.dismiss(id)));
}

let latest = Promise.resolve();
let isQueued = false;
let owedRearm = REARM.none;

async function runQueued() {
  const rearm = owedRearm;
  isQueued = false;
  owedRearm = REARM.none;
  await reconcile(rearm, () => isQueued).catch(() => useStatus.setState({ hasFailed: true }));
  if (isQueued || useStatus.getState().hasFailed) owedRearm = Math.max(owedRearm, rearm);
}

/**
 * Makes the system's schedule match the settings and the data. One run goes at a time, and calls
 * made meanwhile share the next. Never rejects: a failure shows in `useStatus`.
 */
export function syncSchedule(rearm = REARM.none) {
  owedRearm = Math.max(owedRearm, rearm);
  if (!isQueued) latest = latest.then(runQueued);
  isQueued = true;
  return latest;
}

/** Resolves once no run is under way or waiting. */
export async function syncsSettled() {
  const awaited = latest;
  await awaited;
  if (latest !== awaited) await syncsSettled();
}
