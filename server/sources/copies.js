import { deflateRawSync, inflateRawSync } from "node:zlib";
import { LRUCache } from "lru-cache";

const ENTRY_OVERHEAD_BYTES = 500;

// Deflated and outside the heap, values take a tenth of the room and their size is known.
const AS_JSON = {
  pack: (value) => deflateRawSync(JSON.stringify(value), { level: 1 }),
  unpack: (packed) => JSON.parse(inflateRawSync(packed)),
};
export const AS_BYTES = { pack: (bytes) => bytes, unpack: (packed) => packed };

/** The last good answer for each key, as `{read(), fetchedAt}`; the least used go first. */
export function createCopies({ maxBytes, format: { pack, unpack } = AS_JSON }) {
  const entries = new LRUCache({
    maxSize: maxBytes,
    sizeCalculation: ({ packed }, key) => packed.length + key.length + ENTRY_OVERHEAD_BYTES,
  });
  return {
    get(key) {
      const entry = entries.get(key);
      return entry && { read: () => unpack(entry.packed), fetchedAt: entry.fetchedAt };
    },
    set(key, value, fetchedAt) {
      // Copied, since a Buffer may be a view that keeps a much larger one alive.
      entries.set(key, { packed: new Uint8Array(pack(value)), fetchedAt });
    },
  };
}
