import { DAY, HOUR, SECOND } from "../../contract/time.js";
import { NotAskedError } from "../errors.js";
import { createCopies } from "./copies.js";
import { settledWithin, withDeadline } from "./deadline.js";
import { createPauses } from "./pauses.js";
import { createSingleFlight } from "./singleFlight.js";
import { createSourceGuard } from "./sourceGuard.js";

const KEEP_LAST_GOOD_MS = DAY;
const STALE_RECHECK_MS = SECOND;

// How long a reader waits for the source while a copy is at hand. Last night's is a poor answer,
// and an app may keep what it is given for half an hour.
const patienceFor = (ageMs) => (ageMs < HOUR ? SECOND : 4 * SECOND);
const isOutage = (error) => error.statusCode >= 500;

/**
 * Stands between readers and a source: one request at a time for a key, none while its answer is
 * fresh, and the last good answer while the source is slow or fails in a way that `hides` accepts.
 */
export function createSourceCache(
  { freshMs, hides = isOutage, ...storage },
  { now, sourceTimeoutMs, sourceConcurrency, onFailure },
) {
  const copies = createCopies(storage);
  const pauses = createPauses(now);
  const guard = createSourceGuard({ limit: sourceConcurrency, now });
  const once = createSingleFlight();

  const ageOf = (copy) => (copy ? Math.abs(now() - copy.fetchedAt) : Infinity);
  const result = (value, fetchedAt, stale) => ({
    value,
    stamp: { fetchedAt: new Date(fetchedAt).toISOString(), ...(stale && { stale }) },
    validUntil: stale ? now() + STALE_RECHECK_MS : fetchedAt + freshMs,
  });

  async function ask({ key, source, load }, lastGood) {
    try {
      const value = await withDeadline(sourceTimeoutMs, (signal) => {
        const call = () => load(signal, lastGood);
        return source ? guard(call, { isRetry: pauses.isTroubled(key) }) : call();
      });
      const fetchedAt = now();
      pauses.succeeded(key);
      copies.set(key, value, fetchedAt);
      return result(value, fetchedAt, false);
    } catch (error) {
      if (!(error instanceof NotAskedError)) pauses.failed(key, error);
      onFailure?.(error);
      throw error;
    }
  }

  function renew(wanted, lastGood) {
    pauses.refuseIfPaused(wanted.key, { onlyRequested: wanted.mustAsk });
    return once(wanted.key, () => ask(wanted, lastGood));
  }

  /**
   * Takes `{key, load(signal, lastGood), source, mustAsk}`. Keys that name a `source` all come
   * from one server, which is guarded as a whole. With `mustAsk`, no copy will do.
   */
  return async function read(wanted) {
    const copy = copies.get(wanted.key);
    const age = wanted.mustAsk ? Infinity : ageOf(copy);
    if (age < freshMs) return result(copy.read(), copy.fetchedAt, false);
    if (age >= KEEP_LAST_GOOD_MS) return renew(wanted, copy);
    try {
      const renewed = await settledWithin(patienceFor(age), renew(wanted, copy));
      if (renewed) return renewed;
    } catch (error) {
      if (!hides(error)) throw error;
    }
    return result(copy.read(), copy.fetchedAt, true);
  };
}
