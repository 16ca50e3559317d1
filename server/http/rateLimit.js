import { LRUCache } from "lru-cache";
import { MINUTE, SECOND } from "../../contract/time.js";
import { TooManyRequestsError } from "../errors.js";

const MAX_TRACKED_KEYS = 50_000;

/** Allows each key `max` of `what` in the minute that starts with its first. */
export function createRateLimit(max, what) {
  // By size, since with `max` the cache would allocate all its room at once.
  const windows = new LRUCache({ maxSize: MAX_TRACKED_KEYS, sizeCalculation: () => 1 });

  function admits(key) {
    const time = performance.now();
    let window = windows.get(key);
    if (!window || time >= window.endsAt) {
      window = { endsAt: time + MINUTE, used: 0 };
      windows.set(key, window);
    }
    window.used += 1;
    return window.used <= max;
  }

  return {
    admits,
    enforce(key) {
      if (admits(key)) return;
      const seconds = Math.ceil((windows.get(key).endsAt - performance.now()) / SECOND);
      throw new TooManyRequestsError(`Over ${max} ${what} a minute.`, seconds);
    },
  };
}
