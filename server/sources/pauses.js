import { LRUCache } from "lru-cache";
import { MINUTE, SECOND } from "../../contract/time.js";
import { PauseRequestedError } from "../errors.js";

export const FIRST_PAUSE_MS = 2 * SECOND;
export const LONGEST_PAUSE_MS = MINUTE;
const LONGEST_REQUESTED_PAUSE_MS = 15 * MINUTE;

/** How long a source has asked to be left alone. Retry-After holds seconds or a date. */
export function requestedPauseMs(error, time) {
  if (!(error instanceof PauseRequestedError)) return 0;
  const { retryAfter } = error;
  const named = /^[\d.]+$/.test(retryAfter) ? retryAfter * SECOND : Date.parse(retryAfter) - time;
  return Math.min(Math.max(named || 0, FIRST_PAUSE_MS), LONGEST_REQUESTED_PAUSE_MS);
}

// A single failure is often a blip, and the reader's "Retry" should get through.
const pauseAfter = (failures) =>
  failures > 1 ? Math.min(FIRST_PAUSE_MS * 2 ** (failures - 2), LONGEST_PAUSE_MS) : 0;

/** Leaves each failing place, feed or ticker alone for ever longer. */
export function createPauses(now) {
  const troubles = new LRUCache({ max: 2000 });
  return {
    isTroubled: (key) => troubles.has(key),
    /** Repeats the last error during a pause. `onlyRequested` heeds just the source's own wish. */
    refuseIfPaused(key, { onlyRequested }) {
      const trouble = troubles.get(key);
      if (!trouble) return;
      if (now() < trouble.requestedUntil || (now() < trouble.until && !onlyRequested)) {
        throw trouble.error;
      }
    },
    failed(key, error) {
      const failures = (troubles.get(key)?.failures ?? 0) + 1;
      troubles.set(key, {
        failures,
        error,
        until: now() + pauseAfter(failures),
        requestedUntil: now() + requestedPauseMs(error, now()),
      });
    },
    succeeded: (key) => troubles.delete(key),
  };
}
