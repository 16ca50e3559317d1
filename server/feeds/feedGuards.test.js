import assert from "node:assert/strict";
import { test } from "node:test";
import { gzipSync } from "node:zlib";
import { MEGABYTE } from "../sources/units.js";
import { feedPath } from "../testing/allSources.js";
import { sourceFor, startBackend } from "../testing/backend.js";
import { eventually } from "../testing/eventually.js";
import { longFeedBody, PODCAST_ITEMS } from "../testing/feedBody.js";
import { HOSTILE_FEEDS } from "../testing/hostileFeeds.js";
import { status } from "../testing/sourceServer.js";

// Every address in this file belongs to a loopback server that the test starts.
const ALLOWED = { FEED_ALLOW_HOSTS: "127.0.0.1" };
const feed = () => longFeedBody(1);

async function outcome(backend, url) {
  const { status, body } = await backend.get(feedPath(url));
  return [status, ...new Set([body.code, body.cause])].join(" ").trim();
}

test("by default a loopback server is refused in every spelling, and never reached", async (t) => {
  const { port, requests } = await sourceFor(t, feed);
  const backend = await startBackend(t);
  const hosts = ["127.0.0.1", "localhost", "127.1", "2130706433", "0x7f.0.0.1", "[::ffff:7f00:1]"];
  for (const url of hosts.flatMap((host) => [`http://${host}`, `https://user@${host}`])) {
    assert.equal(await outcome(backend, `${url}:${port}/`), "422 address_refused", url);
  }
  assert.equal(requests.length, 0);
});

test("an allowed host cannot redirect to one that is not", async (t) => {
  const inner = await sourceFor(t, feed);
  const outer = await sourceFor(t, (url, response) =>
    status(302, { location: url.searchParams.get("to") })(url, response),
  );
  const cases = [
    ["127.0.0.1", `http://localhost:${inner.port}/`],
    ["127.0.0.1", `https://localhost:${inner.port}/`],
    ["127.0.0.1", `ftp://127.0.0.1:${inner.port}/`],
    ["LocalHost", inner.url],
  ];
  for (const [host, target] of cases) {
    const backend = await startBackend(t, { FEED_ALLOW_HOSTS: host });
    const url = `http://${host}:${outer.port}/?to=${target}`;
    assert.equal(await outcome(backend, url), "422 address_refused", target);
  }
  assert.deepEqual([outer.requests.length, inner.requests.length], [cases.length, 0]);
});

test("sample mode opens no way to loopback", async (t) => {
  const source = await sourceFor(t, feed);
  const backend = await startBackend(t, {}, { samples: true });
  assert.equal(await outcome(backend, source.url), "422 address_refused");
});

test("a publisher's refusal is 422, and its trouble 502", async (t) => {
  const source = await sourceFor(t, (url, response) => status(url.search.slice(1))(url, response));
  const backend = await startBackend(t, ALLOWED);
  const cases = {
    "422 feed_unavailable access_refused": [401, 403],
    "422 feed_unavailable gone": [404, 410],
    "502 source_failed": [429, 500, 503],
  };
  for (const [expected, codes] of Object.entries(cases)) {
    for (const code of codes)
      assert.equal(await outcome(backend, `${source.url}?${code}`), expected);
  }
});

test("each bomb is refused with the limit that it broke", async (t) => {
  const source = await sourceFor(t);
  const backend = await startBackend(t, ALLOWED);
  const messages = {
    entityBomb: /entities made of other entities/,
    gzipBomb: /more than 16 MB/,
    announcedGigabyte: /more than 16 MB/,
    deepNesting: /100 elements deep/,
    redirectLoop: /more than 5 times/,
  };
  for (const [name, message] of Object.entries(messages)) {
    source.answer = HOSTILE_FEEDS[name];
    const { status, body } = await backend.get(feedPath(`${source.url}/${name}`));
    assert.deepEqual([status, body.code], [422, "feed_over_limit"], name);
    assert.equal(body.cause, name === "redirectLoop" ? "too_many_redirects" : "too_large");
    assert.match(body.message, message);
  }
});

test("a slow drip ends at the deadline, and its connection is closed", async (t) => {
  let isClosed = false;
  const source = await sourceFor(t, (url, response) => {
    response.on("close", () => (isClosed = true));
    HOSTILE_FEEDS.slowDrip(url, response);
  });
  const backend = await startBackend(t, { ...ALLOWED, SOURCE_TIMEOUT_MS: "1000" });
  assert.equal(await outcome(backend, source.url), "504 source_timed_out");
  await eventually(() => assert.ok(isClosed));
});

test("a compressed 10 MB podcast feed is read", async (t) => {
  const text = longFeedBody(PODCAST_ITEMS);
  assert.ok(text.length > 10 * MEGABYTE);
  const source = await sourceFor(t, (url, response) => {
    response.setHeader("content-encoding", "gzip");
    return gzipSync(text);
  });
  const { body } = await (await startBackend(t, ALLOWED)).get(feedPath(source.url));
  assert.equal(body.items[0].link, "https://site.example/episodes/10199");
});
