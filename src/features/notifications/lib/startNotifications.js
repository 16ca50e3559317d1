import { onBackground, onForeground } from "../../../shared/lib/appState";
import { dateOf, deviceWall } from "../../../shared/lib/wallClock";
import { useSettings } from "../../../shared/stores/settingsStore";
import { watchInputs } from "../../briefing/queries/savedBriefing";
import { showAdviceFor } from "../../outfit/stores/shownDayStore";
import { isNotifying, useSchedule } from "../stores/scheduleStore";
import { setBackgroundRuns } from "./device/backgroundTask";
import { notifier } from "./device/notifier";
import { isEvening } from "./planning/slots";
import { REARM, syncSchedule } from "./syncSchedule";

// Lets the first screen draw, and a burst of changes end, before the system is spoken to.
const SETTLE_MS = 300;

/** Past midnight, the evening's "tomorrow" has become today. */
const isOfTomorrow = (entry) => isEvening(entry) && entry.date === dateOf(deviceWall(Date.now()));

function followSwitch() {
  let latest = Promise.resolve();
  // Where there are no background runs, as in Expo Go, the notification still comes.
  const apply = () =>
    (latest = latest.then(() => setBackgroundRuns(isNotifying())).catch(() => {}));
  apply();
  return [useSettings, useSchedule].map((store) => store.subscribe(apply));
}

function followChanges() {
  let timer = null;
  const syncNow = (rearm) => {
    clearTimeout(timer);
    timer = null;
    syncSchedule(rearm);
  };
  syncNow(REARM.all);
  const syncSoon = () => (timer ??= setTimeout(() => syncNow(), SETTLE_MS));
  return [
    watchInputs(syncSoon),
    useSchedule.subscribe(syncSoon),
    onForeground(() => syncNow(REARM.next)),
    // At once, since timers stop with the app.
    onBackground(() => syncNow()),
    () => clearTimeout(timer),
  ];
}

/** Keeps the schedule right, and answers taps, for as long as the app is open. */
export function startNotifications({ onTap }) {
  const answerTap = (entry) => {
    showAdviceFor(isOfTomorrow(entry) ? "tomorrow" : null);
    onTap();
  };
  let stops = [];
  const stop = () => stops.forEach((each) => each());
  const begin = () => {
    stop();
    stops = [notifier.onTap(answerTap), ...followSwitch(), ...followChanges()];
  };
  const timer = setTimeout(begin, SETTLE_MS);
  stops = [() => clearTimeout(timer), onBackground(begin)];
  return stop;
}
