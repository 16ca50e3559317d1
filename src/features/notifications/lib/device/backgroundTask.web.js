import { MINUTE } from "../../../../../contract/time";
import { RUN_EVERY_MS, runInBackground } from "../backgroundRun";

let timer;

/** A browser has no background tasks, but an open page keeps its timers even when hidden. */
export async function setBackgroundRuns(areWanted) {
  clearInterval(timer);
  if (areWanted) timer = setInterval(() => runInBackground(MINUTE), RUN_EVERY_MS);
}
