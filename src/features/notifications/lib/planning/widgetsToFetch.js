import { HOUR } from "../../../../../contract/time";
import { ALL_FIGURES_MS, FORECAST_FIGURES_MS } from "../wording/usableData";
import { isEvening } from "./slots";

// How long a background run is content with the saved forecast, by how near a delivery is.
const KEPT_NEAR_MS = 2 * HOUR;
const KEPT_FAR_MS = 6 * HOUR;

/**
 * What a background run at `now` should fetch, the weather first. `written` is the ledger,
 * `fetchedAt` the saved forecast's time, and `forecastAt` when a run last fetched one.
 */
export function widgetsToFetch({ written, fetchedAt, forecastAt }, now) {
  const dueWithin = (ms) => written.filter(({ at }) => at > now && at - now <= ms);
  const imminent = dueWithin(ALL_FIGURES_MS);
  if (imminent.length)
    return imminent.every(isEvening) ? ["weather"] : ["weather", "markets", "news"];

  // This run may be the day's only one, so even a far delivery gets its forecast.
  const isOlder = (at, limit) => at === null || Math.abs(now - at) >= limit;
  const isOld = dueWithin(FORECAST_FIGURES_MS).length
    ? isOlder(fetchedAt, KEPT_NEAR_MS) || isOlder(forecastAt, KEPT_NEAR_MS)
    : isOlder(fetchedAt, KEPT_FAR_MS);
  return isOld ? ["weather"] : [];
}
