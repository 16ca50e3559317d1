import { LRUCache } from "lru-cache";
import { MINUTE, SECOND } from "../../contract/time.js";
import { TooManyRequestsError } from "../errors.js";

const MAX_TRACKED_KEYS = 50_000;

/** Allows each key `max` of `what` in the minute that starts with its first. */
export function createRateLimit(max, what) {
  const windows = new LRUCache({ maxSize: MAX_TRACKED_KEYS, sizeCalculation: () => 1 });
  return {
    count(key) {
      const time = performance.now();
      let window = windows.get(key);
      if (!(time < window?.endsAt)) windows.set(key, (window = { endsAt: time + MINUTE, used: 0 }));
      window.used += 1;
      if (window.used <= max) return;
      const seconds = Math.ceil((window.endsAt - time) / SECOND);
      throw new TooManyRequestsError(`Over ${max} ${what} a minute.`, seconds);
    },
  };
}
