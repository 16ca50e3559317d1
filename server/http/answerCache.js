import { gzipSync } from "node:zlib";
import { LRUCache } from "lru-cache";
import { SECOND } from "../../contract/limits.js";
import { MEGABYTE } from "../sources/units.js";
import { accepts, MIN_COMPRESSED_BYTES } from "./encodings.js";

const MAX_BYTES = 12 * MEGABYTE;
const ENTRY_OVERHEAD_BYTES = 1000;

export const API_HEADERS = {
  "content-type": "application/json; charset=utf-8",
  // The API has no cookies or accounts, so any origin may read it.
  "access-control-allow-origin": "*",
  "x-content-type-options": "nosniff",
};
const HEADER_LIST = [...Object.entries(API_HEADERS).flat(), "vary", "Accept-Encoding"];

// Phones keep their own cache, so only shared caches are given a lifetime.
function cacheControl({ isPublic, validUntil }, time) {
  if (!isPublic) return "private, no-store";
  return `public, max-age=0, s-maxage=${Math.max(0, Math.floor((validUntil - time) / SECOND))}`;
}

function send(answer, request, reply, time) {
  const headers = [...HEADER_LIST, "cache-control", cacheControl(answer, time)];
  let bytes = answer.json;
  if (bytes.length >= MIN_COMPRESSED_BYTES && accepts(request, "gzip")) {
    // Copied, since zlib returns a view that would keep its whole working buffer alive.
    bytes = answer.gzipped ??= new Uint8Array(gzipSync(bytes));
    headers.push("content-encoding", "gzip");
  }
  headers.push("content-length", bytes.length);
  // Nothing is left for Fastify's serialiser and hooks to do, and this is the hottest path.
  reply.hijack();
  reply.raw.writeHead(200, headers).end(bytes);
}

/** Keeps answers as ready bytes, so a repeated request is not parsed, built or compressed again. */
export function createAnswerCache(now) {
  const answers = new LRUCache({
    maxSize: MAX_BYTES,
    sizeCalculation: ({ json }, url) => json.length + url.length + ENTRY_OVERHEAD_BYTES,
  });
  const pending = new Map();

  async function build(request, produce) {
    const { body, validUntil = 0, isPublic = false } = await produce(request);
    const json = Buffer.from(JSON.stringify(body));
    const answer = { json, gzipped: null, validUntil, isPublic };
    if (validUntil > now()) answers.set(request.url, answer);
    return answer;
  }

  /** Shares one build between simultaneous requests. Sample links depend on the host. */
  function buildOnce(request, produce) {
    const key = `${request.host} ${request.url}`;
    if (!pending.has(key)) {
      pending.set(
        key,
        build(request, produce).finally(() => pending.delete(key)),
      );
    }
    return pending.get(key);
  }

  return {
    /** A route handler for `produce(request)`, which gives `{body, validUntil?, isPublic?}`. */
    handler: (produce) => (request, reply) => {
      const time = now();
      const ready = answers.get(request.url);
      if (ready && time < ready.validUntil) return send(ready, request, reply, time);
      return buildOnce(request, produce).then((answer) => send(answer, request, reply, now()));
    },
    clear: () => answers.clear(),
  };
}
