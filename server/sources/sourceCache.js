import { deflateRawSync, inflateRawSync } from "node:zlib";
import { LRUCache } from "lru-cache";
import { DAY, SECOND } from "../../contract/time.js";
import { createBackoff } from "./backoff.js";
import { withDeadline } from "./deadline.js";
import { createSingleFlight } from "./singleFlight.js";

const KEEP_LAST_GOOD_MS = DAY;
const STALE_RECHECK_MS = 5 * SECOND;
const ENTRY_OVERHEAD_BYTES = 500;

// Deflated and outside the heap, values take a tenth of the room and their size is known.
const pack = (value) => new Uint8Array(deflateRawSync(JSON.stringify(value), { level: 1 }));
const unpack = (packed) => JSON.parse(inflateRawSync(packed));

/**
 * Stands between readers and a source: one request at a time for a key, none while its answer is
 * fresh, and the last good answer while the source fails.
 */
export function createSourceCache({ freshMs, maxBytes }, { now, sourceTimeoutMs, onFailure }) {
  const entries = new LRUCache({
    maxSize: maxBytes,
    sizeCalculation: ({ packed }, key) => packed.length + key.length + ENTRY_OVERHEAD_BYTES,
  });
  const once = createSingleFlight();
  const attempt = createBackoff(now);

  const isYoungerThan = (entry, ms) => entry && Math.abs(now() - entry.fetchedAt) < ms;
  const result = (value, fetchedAt, stale) => ({
    value,
    stamp: { fetchedAt: new Date(fetchedAt).toISOString(), ...(stale && { stale }) },
    validUntil: stale ? now() + STALE_RECHECK_MS : fetchedAt + freshMs,
  });

  const loadInTime = (load) =>
    withDeadline(sourceTimeoutMs, load).catch((error) => {
      onFailure?.(error);
      throw error;
    });

  async function refresh({ key, source, load }, lastGood) {
    try {
      const value = await attempt({ key, source }, () => loadInTime(load));
      const fetchedAt = now();
      entries.set(key, { packed: pack(value), fetchedAt });
      return result(value, fetchedAt, false);
    } catch (error) {
      const isOutage = error.statusCode >= 500;
      if (!isOutage || !isYoungerThan(lastGood, KEEP_LAST_GOOD_MS)) throw error;
      return result(unpack(lastGood.packed), lastGood.fetchedAt, true);
    }
  }

  /** Takes `{key, load(signal), source}`. While a `source` is down, all its keys wait. */
  return async function read(wanted) {
    const entry = entries.get(wanted.key);
    if (isYoungerThan(entry, freshMs)) return result(unpack(entry.packed), entry.fetchedAt, false);
    return once(wanted.key, () => refresh(wanted, entry));
  };
}
