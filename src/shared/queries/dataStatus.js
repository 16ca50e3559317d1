import { HOUR } from "../../../contract/time";
import { recordsOf } from "./savedQuery";

// Well over the age that the backend's cache can give an answer without calling it stale.
const CLOCK_TOLERANCE_MS = 2 * HOUR;

/** The backend names each failure with a code; any other failure never got that far. */
export const isUnreachable = (error) => !error.response?.data?.code;

/** Whether the device's clock disagreed with the backend's when this answer arrived, and still does. */
function cameAtWrongTime({ data, dataUpdatedAt, isSuccess }) {
  const [record] = recordsOf(data);
  if (!record || record.stale || !isSuccess || !dataUpdatedAt) return false;
  const disagrees = (at) => Math.abs(at - Date.parse(record.fetchedAt)) > CLOCK_TOLERANCE_MS;
  return disagrees(dataUpdatedAt) && disagrees(Date.now());
}

/**
 * What screens need to know of the queries behind a block. `shown` are the records on show, each
 * with its `fetchedAt`, `sample` and `stale`. `alsoRefresh` are results that decide what is asked.
 */
export function dataStatus({ results, shown, currentForMs, alsoRefresh = [] }) {
  const times = shown.map((record) => Date.parse(record.fetchedAt));
  // One dead feed among live ones is no outage.
  const all = (list, holds) => list.length > 0 && list.every(holds);
  return {
    currentForMs,
    fetchedAt: times.length ? Math.min(...times) : null,
    sample: shown.some((record) => record.sample),
    isLoading: results.some((result) => result.isPending || result.isFetching),
    isFailing: all(results, (result) => result.isError) || all(shown, (record) => record.stale),
    isUnreachable: all(results, (result) => result.isError && isUnreachable(result.error)),
    isClockWrong: results.some(cameAtWrongTime),
    // Blocks share the config, so a request that is under way serves them all.
    refresh: () =>
      Promise.all(
        [...alsoRefresh, ...results].map((result) => result.refetch({ cancelRefetch: false })),
      ),
  };
}
