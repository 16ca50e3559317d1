import assert from "node:assert/strict";
import { connect } from "node:net";
import { text } from "node:stream/consumers";
import { test } from "node:test";
import { MINUTE } from "../../contract/time.js";
import { feedPath } from "../testing/allSources.js";
import { startBackend, startConfigured } from "../testing/backend.js";
import { status } from "../testing/sourceServer.js";

test("a bad query is a 400 that names the parameter", async (t) => {
  const backend = await startBackend(t);
  const cases = {
    lat: ["lon=1", "lat=&lon=1", "lat=91&lon=1", "lat=0x10&lon=1", "lat=1&lat=2&lon=1"].map(
      (query) => `/weather?${query}`,
    ),
    lon: ["/weather?lat=1&lon=13,41", "/weather?lat=1&lon=NaN"],
    lang: ["/weather?lat=1&lon=1&lang=de", "/places?q=Berlin&lang="],
    q: ["/places", "/places?q=%20a%20", `/places?q=${"a".repeat(101)}`],
    symbols: [
      "/quotes",
      "/quotes?symbols=,",
      "/quotes?symbols=<b>",
      `/quotes?symbols=${"A,".repeat(201)}`,
    ],
    url: [
      "/feed",
      ...["", "javascript:void(0)", "a b", `http://a.invalid/${"x".repeat(2048)}`].map(feedPath),
    ],
  };
  for (const [name, paths] of Object.entries(cases)) {
    for (const path of paths) {
      const { status, body } = await backend.get(path);
      assert.deepEqual([status, body.code], [400, "bad_query"], path);
      assert.ok(body.message.startsWith(`"${name}" must be`), path);
    }
  }
});

test("an unconfigured source is a 503 that names its setting", async (t) => {
  const backend = await startBackend(t);
  const cases = { "/weather?lat=1&lon=1": /WEATHER_URL/, "/quotes?symbols=BTC": /quoteSource/ };
  for (const [path, setting] of Object.entries(cases)) {
    const { status, body } = await backend.get(path);
    assert.deepEqual([status, body.code], [503, "not_configured"]);
    assert.match(body.message, setting);
  }
  assert.equal((await backend.get("/samples/story/en/tech/0")).status, 404);
});

test("answers and errors are open to any origin", async (t) => {
  const backend = await startBackend(t);
  const preflight = await fetch(`${backend.url}/config`, { method: "OPTIONS" });
  const answers = await Promise.all(["/config", "/healthz", "/places"].map((p) => backend.get(p)));
  for (const { headers } of [preflight, ...answers]) {
    assert.equal(headers.get("access-control-allow-origin"), "*");
  }
});

test("a large answer is compressed only for those who accept it", async (t) => {
  const { backend, paths } = await startConfigured(t);
  const zipped = await backend.get(paths.weather, { "accept-encoding": "br, gzip;q=0.8" });
  assert.equal(zipped.headers.get("content-encoding"), "gzip");
  for (const accepted of ["identity", "gzip;q=0"]) {
    const plain = await backend.get(paths.weather, { "accept-encoding": accepted });
    assert.deepEqual([plain.headers.get("content-encoding"), plain.body], [null, zipped.body]);
  }
  const head = await fetch(backend.url + paths.weather, { method: "HEAD" });
  assert.deepEqual([head.status, await head.text()], [200, ""]);
});

test("shared caches may keep listed feeds while fresh, and a reader's own never", async (t) => {
  const { backend, source, paths } = await startConfigured(t);
  const cacheControl = async (path) => (await backend.get(path)).headers.get("cache-control");
  assert.equal(await cacheControl(paths.feed), "public, max-age=0, s-maxage=300");
  backend.time += 4 * MINUTE;
  assert.equal(await cacheControl(paths.feed), "public, max-age=0, s-maxage=60");
  for (const path of [feedPath(`${source.url}/listed.xml?token=1`), "/places?q=Berlin"]) {
    assert.equal(await cacheControl(path), "private, no-store");
  }
});

test("a pasted feed address and its clean form are one feed", async (t) => {
  const { backend, source, paths } = await startConfigured(t);
  const pasted = await backend.get(feedPath(` HTTP://127.0.0.1:${source.port}/listed.xml#top `));
  assert.deepEqual(pasted.body, (await backend.get(paths.feed)).body);
  assert.deepEqual([pasted.status, source.requests.length], [200, 1]);
});

test("the default rate limit has room for a reader with 37 feeds", async (t) => {
  const { backend, paths } = await startConfigured(t);
  for (let request = 0; request < 5 * 40; request += 1) {
    assert.equal((await backend.get(paths.quotes)).status, 200);
  }
});

test("the rate limit spans the routes, and only a trusted proxy names the client", async (t) => {
  const cases = [
    [undefined, [200, 200, 429, 429]],
    ["true", [200, 200, 429, 200]],
    ["127.0.0.0/8", [200, 200, 429, 200]],
  ];
  // A client wrote the first address of each pair, and the proxy the second.
  const requests = [
    ["/config", "192.0.2.1, 192.0.2.9"],
    ["/places?q=Rome", "192.0.2.2, 192.0.2.9"],
    ["/config", "192.0.2.3, 192.0.2.9"],
    ["/config", "192.0.2.3, 192.0.2.8"],
  ];
  for (const [TRUST_PROXY, expected] of cases) {
    const backend = await startBackend(t, { RATE_LIMIT: "2", TRUST_PROXY });
    const answers = [];
    for (const [path, from] of requests) {
      answers.push(await backend.get(path, { "x-forwarded-for": from }));
    }
    assert.deepEqual(
      answers.map((answer) => answer.status),
      expected,
    );
    assert.equal(answers[2].body.code, "too_many_requests");
    assert.ok(answers[2].headers.get("retry-after") > 0);
    assert.equal((await backend.get("/healthz")).status, 200);
  }
});

test("an IPv6 /64 is one client, and so are both spellings of an IPv4 address", async (t) => {
  const backend = await startBackend(t, { RATE_LIMIT: "1", TRUST_PROXY: "true" });
  const clients = [
    ["2001:db8:0:1::1", 200],
    ["2001:DB8:0:1:f::2", 429],
    ["2001:db8:0:2::1", 200],
    ["192.0.2.1", 200],
    ["::ffff:192.0.2.1", 429],
    ["no:address", 200],
  ];
  for (const [from, expected] of clients) {
    assert.equal(
      (await backend.get("/config", { "x-forwarded-for": from })).status,
      expected,
      from,
    );
  }
});

test("a request that is no HTTP, or far too long, gets an error with a code", async (t) => {
  const backend = await startBackend(t);
  const tooLong = await backend.get(`/feed?url=${"a".repeat(20_000)}`);
  assert.deepEqual([tooLong.status, tooLong.body.code], [431, "bad_request"]);
  const socket = connect(new URL(backend.url).port, "127.0.0.1").end("hello\r\n\r\n");
  assert.match(await text(socket), /^HTTP\/1.1 400 [^]*"code":"bad_request"/);
});

test("no log line or error holds an address, coordinates, text, feed URL or key", async (t) => {
  const { backend, source } = await startConfigured(t, { TRUST_PROXY: "true" });
  const paths = [
    "/weather?lat=47.37&lon=8.54",
    "/weather?lat=47.37&lon=secret",
    "/quotes?symbols=BTC",
    `/places?q=${"secret".repeat(20)}`,
    feedPath(`${source.url}/secret.xml`),
    "/secret?secret",
    "/secret%zz",
  ];
  const failures = [
    status(404),
    status(500),
    (url) => `Cannot serve ${url}`,
    (url, response) => void response.destroy(),
  ];
  const written = [];
  for (const failure of failures) {
    source.answer = failure;
    backend.time += 10 * MINUTE;
    for (const path of paths) {
      const { status, body } = await backend.get(path, { "x-forwarded-for": "192.0.2.7" });
      assert.ok(status >= 400, path);
      assert.ok(body.code && body.message, path);
      written.push(JSON.stringify(body));
    }
  }
  assert.equal(backend.logs.length, failures.length * 2);
  assert.doesNotMatch(
    [...written, ...backend.logs].join("\n"),
    /secret|47\.37|8\.54|192\.0|127\.0/,
  );
});

test("an unexpected error is logged by its place in the code, not its message", async (t) => {
  const { backend, paths } = await startConfigured(t);
  backend.time = {
    valueOf() {
      throw new TypeError("secret");
    },
  };
  const { status, body } = await backend.get(paths.weather);
  assert.deepEqual([status, body.code], [500, "internal_error"]);
  assert.match(backend.logs[0], /^Unexpected TypeError\n {4}at /);
  assert.doesNotMatch(backend.logs[0] + body.message, /secret/);
});
