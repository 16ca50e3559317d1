import { MINUTE } from "../../../../contract/time";
import { cacheWritesSettled } from "../../../shared/storage/cacheStorage";
import { fetchBriefing } from "../../briefing/queries/fetchBriefing";
import { currentInputs } from "../../briefing/queries/savedBriefing";
import { useWidgets } from "../../briefing/stores/widgetsStore";
import { useLedger } from "../stores/ledgerStore";
import { isNotifying } from "../stores/scheduleStore";
import { useStatus } from "../stores/statusStore";
import { widgetsToFetch } from "./planning/widgetsToFetch";
import { loadScheduleRecords, REARM, syncSchedule, syncsSettled } from "./syncSchedule";

/** No phone lets a run be aimed at a time, so runs are frequent and each decides for itself. */
export const RUN_EVERY_MS = 30 * MINUTE;

// The share of a run's time that is spent waiting for answers. The rest is for writing them.
const WAITING_SHARE = 0.75;

function within(limitMs, work) {
  let timer;
  const limit = new Promise((resolve) => (timer = setTimeout(resolve, limitMs)));
  return Promise.race([work, limit]).finally(() => clearTimeout(timer));
}

function wantedWidgets() {
  if (!isNotifying()) return [];
  const { snapshot, isFormerPlace, place } = currentInputs();
  const { written, forecastAt } = useLedger.getState();
  const fetchedAt = snapshot && !isFormerPlace ? Date.parse(snapshot.fetchedAt) : null;
  const isOn = { ...useWidgets.getState(), weather: place !== null };
  return widgetsToFetch({ written, fetchedAt, forecastAt }, Date.now()).filter(
    (name) => isOn[name],
  );
}

async function run(limitMs) {
  await loadScheduleRecords();
  const widgets = wantedWidgets();
  let hasNewData = false;
  // First, since Android 15 soon cuts the network. Each answer is written as it comes.
  const fetching = fetchBriefing(widgets, (widget) => {
    hasNewData = true;
    if (widget === "weather") useLedger.setState({ forecastAt: Date.now() });
    syncSchedule();
  });
  syncSchedule(REARM.next);
  await within(limitMs * WAITING_SHARE, fetching);
  await Promise.all([syncsSettled(), cacheWritesSettled()]);

  if (useStatus.getState().hasFailed) return "failed";
  if (hasNewData) return "newData";
  return widgets.length ? "failed" : "noData";
}

/** One background run. Resolves within `limitMs`, to "newData", "noData" or "failed". */
export async function runInBackground(limitMs) {
  const outcome = await within(limitMs, run(limitMs)).catch(() => null);
  return outcome ?? "failed";
}
