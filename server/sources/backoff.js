import { LRUCache } from "lru-cache";
import { MINUTE, SECOND } from "../../contract/limits.js";

const FIRST_PAUSE_MS = 2 * SECOND;
const LONGEST_PAUSE_MS = 2 * MINUTE;
const LONGEST_REQUESTED_PAUSE_MS = 15 * MINUTE;
// A single failure is often a blip, and the reader's "Retry" should get through.
const FREE_FAILURES = 1;

function pauseAfter(failures, { retryAfterMs }) {
  if (failures <= FREE_FAILURES && retryAfterMs === undefined) return 0;
  const doubled = FIRST_PAUSE_MS * 2 ** Math.max(0, failures - FREE_FAILURES - 1);
  return Math.max(
    Math.min(doubled, LONGEST_PAUSE_MS),
    Math.min(retryAfterMs ?? 0, LONGEST_REQUESTED_PAUSE_MS),
  );
}

/** Leaves a failing source alone for ever longer, and repeats its last error meanwhile. */
export function createBackoff(now) {
  const troubles = new LRUCache({ max: 2000 });

  function recordFailure(source, failures, error) {
    troubles.set(source, { failures, error, until: now() + pauseAfter(failures, error) });
  }

  return async function attempt(source, load) {
    const trouble = troubles.get(source);
    if (trouble && now() < trouble.until) throw trouble.error;
    // Renewing the pause lets only this request probe a source that may still be down.
    if (trouble) recordFailure(source, trouble.failures, trouble.error);
    try {
      const value = await load();
      troubles.delete(source);
      return value;
    } catch (error) {
      // Counted from the start of the attempt, so requests that fail together count once.
      recordFailure(source, (trouble?.failures ?? 0) + 1, error);
      throw error;
    }
  };
}
