import { gzipSync } from "node:zlib";
import { LRUCache } from "lru-cache";
import { SECOND } from "../../contract/time.js";
import { createSingleFlight } from "../sources/singleFlight.js";
import { MEGABYTE } from "../sources/units.js";

const MAX_BYTES_PER_ENCODING = 3 * MEGABYTE;
const ENTRY_OVERHEAD_BYTES = 1000;
// Below this, compression saves less than it costs.
const MIN_COMPRESSED_BYTES = 1024;
const ACCEPTS_GZIP = /\bgzip\b(?!\s*;\s*q=0(?:\.0*)?\s*(?:,|$))/i;

export const API_HEADERS = {
  "content-type": "application/json; charset=utf-8",
  // The API has no cookies or accounts, so any origin may read it.
  "access-control-allow-origin": "*",
  "x-content-type-options": "nosniff",
};
const HEADER_LIST = [...Object.entries(API_HEADERS).flat(), "vary", "Accept-Encoding"];

function encode(body, mayGzip) {
  const json = JSON.stringify(body);
  const isGzipped = mayGzip && json.length >= MIN_COMPRESSED_BYTES;
  // As a string of one byte a character, which Node joins to the headers and sends in one write.
  const bytes = (isGzipped ? gzipSync(json) : Buffer.from(json)).toString("latin1");
  const encoding = isGzipped ? ["content-encoding", "gzip"] : [];
  return { bytes, headers: [...HEADER_LIST, ...encoding, "content-length", `${bytes.length}`] };
}

// Phones keep their own cache, so only shared caches are given a lifetime.
function cacheControl({ isPublic, validUntil }, time) {
  if (!isPublic) return "private, no-store";
  return `public, max-age=0, s-maxage=${Math.max(0, Math.floor((validUntil - time) / SECOND))}`;
}

const acceptsGzip = (request) => ACCEPTS_GZIP.test(request.headers["accept-encoding"]);

const createStore = () =>
  new LRUCache({
    maxSize: MAX_BYTES_PER_ENCODING,
    sizeCalculation: ({ bytes }, url) => bytes.length + url.length + ENTRY_OVERHEAD_BYTES,
  });

/** Keeps answers as ready bytes, so a repeated request is not parsed, built or compressed again. */
export function createAnswerCache(now) {
  const [gzipped, plain] = [createStore(), createStore()];
  const storeFor = (request) => (acceptsGzip(request) ? gzipped : plain);
  const once = createSingleFlight();

  function find(request) {
    const answer = storeFor(request).get(request.url);
    return answer && now() < answer.validUntil ? answer : undefined;
  }

  async function build(request, produce) {
    const { body, validUntil = 0, isPublic = false } = await produce();
    const answer = { ...encode(body, acceptsGzip(request)), validUntil, isPublic };
    if (validUntil > now()) storeFor(request).set(request.url, answer);
    return answer;
  }

  return {
    find,
    /** `produce()` gives `{body, validUntil?, isPublic?}`. */
    findOrBuild(request, produce) {
      // By host too, since the links of sample stories depend on it.
      const key = `${acceptsGzip(request)} ${request.host} ${request.url}`;
      return find(request) ?? once(key, () => build(request, produce));
    },
    send(answer, response) {
      response.writeHead(200, [...answer.headers, "cache-control", cacheControl(answer, now())]);
      response.end(answer.bytes, "latin1");
    },
    clear() {
      gzipped.clear();
      plain.clear();
    },
  };
}
