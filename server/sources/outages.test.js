import assert from "node:assert/strict";
import { test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import { DAY, HOUR, MINUTE, SECOND } from "../../contract/time.js";
import { startConfigured } from "../testing/backend.js";
import { silence, status } from "../testing/sourceServer.js";

const ROUTES = ["weather", "quotes", "feed"];
const FAILURES = {
  "a 429": status(429),
  "a 500": status(500),
  "a dropped connection": (url, response) => void response.destroy(),
  "half an answer": (url, response) => {
    response.writeHead(200, { "content-length": 999 }).write("[", () => response.destroy());
  },
};

const stampOf = ({ body }) => {
  const { fetchedAt, stale } = body[0] ?? body;
  return { fetchedAt, stale };
};

for (const route of ROUTES) {
  test(`/${route} serves its last good answer through every failure, for a day`, async (t) => {
    const { backend, source, healthy, paths } = await startConfigured(t);
    const get = () => backend.get(paths[route]);
    const { fetchedAt } = stampOf(await get());
    // A publisher's 200 that is no feed is a 422, not an outage.
    const failures = route === "feed" ? FAILURES : { ...FAILURES, "bad JSON": () => "{oops" };
    for (const [name, failure] of Object.entries(failures)) {
      source.answer = failure;
      source.requests.length = 0;
      backend.time += 2 * HOUR;
      assert.deepEqual(stampOf(await get()), { fetchedAt, stale: true }, name);
      assert.equal(source.requests.length, 1, name);
    }
    backend.time += DAY;
    assert.equal((await get()).status, 502);

    source.answer = healthy;
    backend.time += 2 * MINUTE;
    const renewed = { fetchedAt: new Date(backend.time).toISOString(), stale: undefined };
    assert.deepEqual(stampOf(await get()), renewed);
  });

  test(`simultaneous readers of /${route} cause one request to the source`, async (t) => {
    const { backend, source, healthy, paths } = await startConfigured(t);
    source.answer = (url) => sleep(100, healthy(url));
    // Different addresses, as readers with different languages and lists send.
    const reads = Array.from({ length: 100 }, (_, n) => backend.get(`${paths[route]}&n=${n % 10}`));
    const statuses = new Set((await Promise.all(reads)).map((answer) => answer.status));
    assert.deepEqual([[...statuses], source.requests.length], [[200], 1]);
  });
}

test("a silent source gives the last good answer, or else 504", async (t) => {
  const { backend, source, paths } = await startConfigured(t, { SOURCE_TIMEOUT_MS: "2000" });
  const { fetchedAt } = stampOf(await backend.get(paths.quotes));
  source.answer = silence;
  backend.time += HOUR;
  const [weather, quotes, feed] = await Promise.all(ROUTES.map((name) => backend.get(paths[name])));
  assert.deepEqual([weather.status, feed.status], [504, 504]);
  assert.deepEqual(stampOf(quotes), { fetchedAt, stale: true });
});

test("a failing source is asked ever more rarely, whatever the place", async (t) => {
  const { backend, source } = await startConfigured(t);
  source.answer = status(500);
  const askedAt = [];
  for (let second = 0; second <= 40; second += 1) {
    assert.equal((await backend.get(`/weather?lat=${second}&lon=0`)).status, 502);
    if (source.requests.length > askedAt.length) askedAt.push(second);
    backend.time += SECOND;
  }
  assert.deepEqual(askedAt, [0, 1, 3, 7, 15, 31]);
});

test("bad answers about one place pause that place and no other", async (t) => {
  const { backend, source, healthy, paths } = await startConfigured(t);
  source.answer = (url) => (url.searchParams.get("latitude") === "90" ? "{nan}" : healthy(url));
  for (let request = 0; request < 10; request += 1) {
    assert.equal((await backend.get("/weather?lat=90&lon=0")).status, 502);
  }
  assert.equal(source.requests.length, 2);
  assert.equal((await backend.get(paths.weather)).status, 200);
});

test("Retry-After is honoured", async (t) => {
  const { backend, source, healthy, paths } = await startConfigured(t);
  source.answer = status(429, { "retry-after": "300" });
  await backend.get(paths.quotes);
  source.answer = healthy;
  backend.time += 299 * SECOND;
  assert.equal((await backend.get(paths.quotes)).status, 502);
  backend.time += SECOND;
  assert.equal((await backend.get(paths.quotes)).status, 200);
});

test("one failing feed does not pause another of the same publisher", async (t) => {
  const { backend, source, healthy, paths } = await startConfigured(t);
  source.answer = status(429);
  assert.equal((await backend.get(`${paths.feed}2`)).status, 502);
  source.answer = healthy;
  assert.equal((await backend.get(paths.feed)).status, 200);
});

test("a feed that is gone says so, though an older answer is at hand", async (t) => {
  const { backend, source, paths } = await startConfigured(t);
  await backend.get(paths.feed);
  source.answer = status(404);
  backend.time += HOUR;
  assert.equal((await backend.get(paths.feed)).status, 422);
});
