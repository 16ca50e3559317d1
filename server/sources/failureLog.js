import { LRUCache } from "lru-cache";
import { MINUTE } from "../../contract/time.js";
import { ApiError, whereItFailed } from "../errors.js";

const QUIET_MS = 10 * MINUTE;

/** Logs a source's failures, each cause once in a while however many readers meet it. */
export function createFailureLog(log, now) {
  const loggedAt = new LRUCache({ max: 100 });
  return (error) => {
    const line = error instanceof ApiError ? error.message : whereItFailed(error);
    if (now() - loggedAt.get(line) < QUIET_MS) return;
    loggedAt.set(line, now());
    log(line);
  };
}
