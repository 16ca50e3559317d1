import { LRUCache } from "lru-cache";
import { MINUTE, SECOND } from "../../contract/time.js";
import { SourceDownError } from "../errors.js";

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

  function recordFailure(name, failures, error) {
    troubles.set(name, { failures, error, until: now() + pauseAfter(failures, error) });
  }

  return async function attempt({ key, source = key }, load) {
    const earlier = new Map([key, source].map((name) => [name, troubles.get(name)]));
    const troubled = [...earlier].filter(([, trouble]) => trouble);
    for (const [, { until, error }] of troubled) if (now() < until) throw error;
    // Renewing the pause lets only this request probe a source that may still be down.
    for (const [name, { failures, error }] of troubled) recordFailure(name, failures, error);
    const forget = () => earlier.forEach((trouble, name) => troubles.delete(name));
    try {
      const value = await load();
      forget();
      return value;
    } catch (error) {
      // A bad answer about one place must not shut out the readers of all the others.
      const isDown = error instanceof SourceDownError;
      if (!isDown) forget();
      const blamed = isDown ? source : key;
      // Counted from the start of the attempt, so requests that fail together count once.
      recordFailure(blamed, (earlier.get(blamed)?.failures ?? 0) + 1, error);
      throw error;
    }
  };
}
