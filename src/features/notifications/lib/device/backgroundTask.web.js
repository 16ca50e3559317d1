import { refreshInBackground, RUN_EVERY_MS } from "../backgroundRefresh";

let timer;

/** A browser has no background tasks, but an open page keeps its timers even when hidden. */
export async function setBackgroundRuns(areWanted) {
  clearInterval(timer);
  if (areWanted) timer = setInterval(refreshInBackground, RUN_EVERY_MS);
}
