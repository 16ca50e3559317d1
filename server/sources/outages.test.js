import assert from "node:assert/strict";
import { test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import { DAY, HOUR, MINUTE, SECOND } from "../../contract/time.js";
import { startConfigured } from "../testing/backend.js";
import { holdAnswers, silence, status } from "../testing/sourceServer.js";

const ROUTES = ["weather", "quotes", "feed"];
const FAILURES = {
  "a 429": status(429),
  "a 500": status(500),
  "a 403": status(403),
  "a 404": status(404),
  "a maintenance page": () => "<!doctype html><html><body>Back soon</body></html>",
  "an empty answer": () => "",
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
    for (const [name, failure] of Object.entries(FAILURES)) {
      source.answer = failure;
      source.requests.length = 0;
      backend.time += HOUR;
      assert.deepEqual(stampOf(await get()), { fetchedAt, stale: true }, name);
      assert.equal(source.requests.length, 1, name);
    }
    backend.time += DAY;
    source.answer = status(500);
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

  test(`/${route} answers from its copy while the source hangs, and renews it behind`, async (t) => {
    const { backend, source, healthy, paths } = await startConfigured(t);
    const get = async () => stampOf(await backend.get(paths[route]));
    const { fetchedAt } = await get();
    const release = holdAnswers(source, healthy);
    backend.time += 16 * MINUTE;
    assert.deepEqual(await get(), { fetchedAt, stale: true });
    release();
    backend.time += SECOND;
    assert.equal((await get()).stale, undefined);
    assert.equal(source.requests.length, 2);
  });
}

test("last night's copy is not given while a slow source is about to answer", async (t) => {
  const { backend, source, healthy, paths } = await startConfigured(t);
  await backend.get(paths.weather);
  source.answer = (url) => sleep(1.2 * SECOND, healthy(url));
  backend.time += 9 * HOUR;
  assert.equal((await backend.get(paths.weather)).body.stale, undefined);
});

const RETRY_AFTERS = {
  seconds: () => "300",
  "a date": (time) => new Date(time + 300 * SECOND).toUTCString(),
};
for (const [form, retryAfter] of Object.entries(RETRY_AFTERS)) {
  test(`Retry-After as ${form} is honoured on every route`, async (t) => {
    const time = Math.floor(Date.now() / SECOND) * SECOND;
    const { backend, source, healthy, paths } = await startConfigured(t, {}, { time });
    const statuses = () =>
      Promise.all(ROUTES.map(async (route) => (await backend.get(paths[route])).status));
    source.answer = status(429, { "retry-after": retryAfter(time) });
    await statuses();
    source.answer = healthy;
    backend.time += 299 * SECOND;
    assert.deepEqual(await statuses(), [502, 502, 502]);
    backend.time += SECOND;
    assert.deepEqual(await statuses(), [200, 200, 200]);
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

test("one failing feed does not pause another of the same publisher", async (t) => {
  const { backend, source, healthy, paths } = await startConfigured(t);
  source.answer = status(429);
  assert.equal((await backend.get(`${paths.feed}2`)).status, 502);
  source.answer = healthy;
  assert.equal((await backend.get(paths.feed)).status, 200);
});
