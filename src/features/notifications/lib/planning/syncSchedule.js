import { startOfDay } from "../../../../shared/lib/wallClock";
import { loadRecords } from "../../../../shared/storage/createRecordStore";
import { useSettings } from "../../../../shared/stores/settingsStore";
import { loadSavedBriefing } from "../../../briefing/queries/savedBriefing";
import { saveWritten, useLedger } from "../../stores/ledgerStore";
import { useSchedule } from "../../stores/scheduleStore";
import { useStatus } from "../../stores/statusStore";
import { currentLocale, textAt } from "../wording/currentText";
import { plainText } from "../wording/notificationText";
import { notifier } from "../device/notifier";
import { followPermission } from "../device/permission";
import { readPhoneClock } from "./phoneClock";
import { outdatedEntries, planSchedule } from "./planSchedule";
import { chosenSlots } from "./slots";

/** How many entries to write afresh, where the system lists alarms that it has dropped. */
export const REARM = { none: 0, next: 1, all: Infinity };

async function makePlan({ wallOf, place }, rearm) {
  const settings = useSchedule.getState();
  const chosen = settings.notifyEnabled
    ? chosenSlots(settings, startOfDay(wallOf(Date.now())))
    : [];
  const slots = await Promise.all(chosen.map(place));
  const pending = await notifier.pending();
  const locale = currentLocale();
  const plain = plainText(locale);
  const textFor = (slot, isNext) => (isNext ? textAt(slot.at, locale) : plain);
  const { written } = useLedger.getState();
  const { followsZone } = notifier;
  return planSchedule({ slots, pending, written, followsZone, textFor, wallOf, rearm }, Date.now());
}

/** In an order that is safe to be killed in at any step. Resolves to the ids that were refused. */
async function carryOut({ spent, kept, cancel, write }) {
  const ledger = [...spent, ...kept];
  // Forgotten first, or a cancelled entry would pass for a delivered one.
  await saveWritten(ledger);
  for (const id of cancel) await notifier.cancel(id);

  const refused = [];
  for (const { time, text } of write) {
    // The app may have been suspended since the plan was made.
    if (time.at <= Date.now()) continue;
    await notifier.schedule(time, text).then(
      () => ledger.push(time),
      () => refused.push(time.id),
    );
  }
  await saveWritten(ledger);
  return refused;
}

async function reconcile(rearm) {
  const loaded = await Promise.all([loadSavedBriefing(), loadRecords([useSchedule, useLedger])]);
  // Defaults in place of an unread record would undo the reader's schedule.
  if (loaded.includes(false)) throw new Error("A record could not be read");
  if (!useSettings.getState().onboarded || useStatus.getState().isAsking) return;

  const [clock] = await Promise.all([readPhoneClock(Date.now()), followPermission()]);
  const plan = await makePlan(clock, notifier.mayLoseAlarms ? rearm : REARM.none);
  const refused = await carryOut(plan);
  useStatus.setState({
    upcoming: plan.upcoming.filter(({ id }) => !refused.includes(id)),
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
  await reconcile(rearm).catch(() => useStatus.setState({ hasFailed: true }));
  if (useStatus.getState().hasFailed) owedRearm = Math.max(owedRearm, rearm);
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
