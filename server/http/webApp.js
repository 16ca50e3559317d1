import { buffer } from "node:stream/consumers";
import { promisify } from "node:util";
import { brotliCompress, constants, gzip } from "node:zlib";
import serveStatic from "@fastify/static";
import { LRUCache } from "lru-cache";
import { MEGABYTE } from "../sources/units.js";
import { accepts, MIN_COMPRESSED_BYTES } from "./encodings.js";

export const PAGE_HEADERS = {
  "content-security-policy": [
    "default-src 'self'",
    // React Native for Web writes its styles at run time.
    "style-src 'self' 'unsafe-inline'",
    "img-src 'self' data: blob: http: https:",
    "font-src 'self' data:",
    "object-src 'none'",
    "base-uri 'none'",
    "frame-ancestors 'self'",
  ].join("; "),
  "referrer-policy": "no-referrer",
  "x-content-type-options": "nosniff",
};

const HASHED_FILE = /^\/(?:_expo\/static|assets)\//;
const COMPRESSIBLE_TYPE = /^text\/|javascript|json|svg|font\/(?:ttf|otf)|icon/;

const COMPRESSORS = {
  // The top quality takes seconds on a bundle, which its first reader would wait for.
  br: (bytes) =>
    promisify(brotliCompress)(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 6 } }),
  gzip: promisify(gzip),
};

/** Serves the web build. Each version of a file is compressed once, when first asked for. */
export async function webApp(app, { root }) {
  const compressed = new LRUCache({
    maxSize: 16 * MEGABYTE,
    sizeCalculation: (bytes) => bytes.length,
    ignoreFetchAbort: true,
    fetchMethod: async (key, stale, { context: { file, encoding } }) =>
      COMPRESSORS[encoding](await buffer(file)),
  });

  app.addHook("onSend", async (request, reply, file) => {
    if (reply.statusCode >= 400) return file;
    const path = request.url.split("?")[0];
    reply.headers({
      ...PAGE_HEADERS,
      "cache-control": HASHED_FILE.test(path) ? "public, max-age=31536000, immutable" : "no-cache",
      vary: "Accept-Encoding",
    });
    const encoding = Object.keys(COMPRESSORS).find((name) => accepts(request, name));
    const isWorthIt =
      COMPRESSIBLE_TYPE.test(reply.getHeader("content-type")) &&
      reply.getHeader("content-length") >= MIN_COMPRESSED_BYTES;
    if (!encoding || !isWorthIt || request.method !== "GET" || reply.statusCode !== 200)
      return file;

    const key = `${encoding} ${reply.getHeader("etag")} ${path}`;
    const bytes = await compressed.fetch(key, { context: { file, encoding } });
    file.destroy();
    reply.headers({ "content-encoding": encoding, "content-length": bytes.length });
    return bytes;
  });

  await app.register(serveStatic, {
    root,
    cacheControl: false,
    acceptRanges: false,
    suppressWarning: true,
  });
}
