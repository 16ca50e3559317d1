import { onBackground, onForeground } from "../../../shared/lib/appState";
import { useSettings } from "../../../shared/stores/settingsStore";
import { watchInputs } from "../../briefing/queries/savedBriefing";
import { useSchedule } from "../stores/scheduleStore";
import { setBackgroundRuns } from "./device/backgroundTask";
import { notifier } from "./device/notifier";
import { REARM, syncSchedule } from "./planning/syncSchedule";

// Lets the first screen draw, and a burst of changes end, before the system is spoken to.
const SETTLE_MS = 300;

const isOn = () => useSettings.getState().onboarded && useSchedule.getState().notifyEnabled;

function followSwitch() {
  let latest = Promise.resolve();
  // Where there are no background runs, as in Expo Go, the plain notification still comes.
  const apply = () => (latest = latest.then(() => setBackgroundRuns(isOn())).catch(() => {}));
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
  let stops = [];
  const stop = () => stops.forEach((each) => each());
  const begin = () => {
    stop();
    stops = [notifier.onTap(onTap), ...followSwitch(), ...followChanges()];
  };
  const timer = setTimeout(begin, SETTLE_MS);
  stops = [() => clearTimeout(timer), onBackground(begin)];
  return stop;
}
