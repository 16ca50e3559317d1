import assert from "node:assert/strict";
import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { brotliCompressSync, gzipSync } from "node:zlib";
import { startBackend } from "../testing/backend.js";
import { scratchFolder } from "../testing/scratch.js";

const BUNDLE_PATH = "/_expo/static/js/web/index-0a1b.js";
const BUNDLE = "console.log('Привет');\n".repeat(5000);

async function serve(t) {
  const folder = scratchFolder({
    "dist/index.html": "<p>first</p>".repeat(200),
    [`dist${BUNDLE_PATH}`]: BUNDLE,
    [`dist${BUNDLE_PATH}.br`]: brotliCompressSync(BUNDLE),
    [`dist${BUNDLE_PATH}.gz`]: gzipSync(BUNDLE),
    "dist/assets/icon.0a1b.png": Buffer.alloc(5000),
    "private.txt": "secret",
  });
  const webRoot = join(folder, "dist");
  return { webRoot, backend: await startBackend(t, { RATE_LIMIT: "1" }, { webRoot }) };
}

test("the page is always revalidated, and has its policies", async (t) => {
  const { backend, webRoot } = await serve(t);
  const { headers, body } = await backend.get("/");
  assert.match(body, /^<p>first/);
  assert.equal(headers.get("cache-control"), "no-cache");
  assert.equal(headers.get("referrer-policy"), "no-referrer");
  assert.match(headers.get("content-security-policy"), /^default-src 'self';/);
  const revalidation = { "if-none-match": headers.get("etag"), "cache-control": "max-age=0" };
  assert.equal((await backend.get("/", revalidation)).status, 304);

  writeFileSync(join(webRoot, "index.html"), "<p>second</p>".repeat(200));
  assert.match((await backend.get("/")).body, /^<p>second/);
});

test("hashed files are immutable, and text arrives whole in each encoding", async (t) => {
  const { backend } = await serve(t);
  for (const encoding of ["br", "gzip", "identity"]) {
    const { headers, body } = await backend.get(BUNDLE_PATH, { "accept-encoding": encoding });
    assert.equal(body, BUNDLE);
    assert.equal(headers.get("content-encoding") ?? "identity", encoding);
    assert.match(headers.get("cache-control"), /immutable/);
    assert.match(headers.get("content-type"), /javascript/);
  }
  const { headers } = await backend.get("/assets/icon.0a1b.png");
  assert.equal(headers.get("content-encoding"), null);
  assert.match(headers.get("cache-control"), /immutable/);
});

test("a missing file is not cached, and nothing outside the build is served", async (t) => {
  const { backend } = await serve(t);
  const missing = await backend.get("/assets/gone.png");
  assert.deepEqual([missing.status, missing.headers.get("cache-control")], [404, "no-store"]);
  assert.equal((await backend.get("/assets/")).body.code, "not_found");
  assert.ok([403, 404].includes((await backend.get("/..%2fprivate.txt")).status));
});

test("without a build, the backend still runs", async (t) => {
  const backend = await startBackend(t, {}, { webRoot: join(scratchFolder(), "dist") });
  assert.equal((await backend.get("/")).body.code, "not_found");
  assert.deepEqual((await backend.get("/healthz")).body, { status: "ok" });
});
