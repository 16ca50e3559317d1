import assert from "node:assert/strict";
import { test } from "node:test";
import { SECOND } from "../../contract/time.js";
import { startConfigured } from "../testing/backend.js";
import { eventually } from "../testing/eventually.js";
import { holdAnswers, status } from "../testing/sourceServer.js";

const placePath = (index) => `/weather?lat=${(index / 100).toFixed(2)}&lon=10`;

/** The breaker reads the system's clock, so here that is the backend's. */
async function startWeather(t, env) {
  const world = await startConfigured(t, { RATE_LIMIT: "10000", ...env });
  t.mock.method(Date, "now", () => world.backend.time);
  const statusAt = async (index) => (await world.backend.get(placePath(index))).status;
  return { ...world, statusAt };
}

const FAILURES_OF_ONE_PLACE = { "a 500": status(500), "a bad answer": () => "{nan}" };
for (const [name, failure] of Object.entries(FAILURES_OF_ONE_PLACE)) {
  test(`${name} for one place pauses that place and no other`, async (t) => {
    const { backend, source, healthy, statusAt } = await startWeather(t);
    source.answer = (url, response) =>
      url.searchParams.get("latitude") === "0" ? failure(url, response) : healthy(url);
    const askedAt = [];
    for (let second = 0; second <= 310; second += 1) {
      assert.equal(await statusAt(0), 502);
      if (source.requests.length > askedAt.length) askedAt.push(second);
      backend.time += SECOND;
    }
    assert.deepEqual(askedAt, [0, 1, 3, 7, 15, 31, 63, 123, 183, 243, 303]);
    assert.equal(await statusAt(1), 200);
  });
}

const FAILURES_OF_ALL = {
  "a wrong key": [status(401), /status 401\. Check the key/],
  "a web page": [() => "<!doctype html><title>Sign in</title>", /HTML, not JSON/],
  "a 500": [status(500), /status 500/],
};
for (const [name, [failure, cause]] of Object.entries(FAILURES_OF_ALL)) {
  test(`${name} for every place is asked for ever more rarely, and logged once`, async (t) => {
    const { backend, source, healthy, statusAt } = await startWeather(t);
    source.answer = failure;
    const askedAt = [];
    for (let second = 0; second <= 40; second += 1) {
      assert.equal(await statusAt(second), 502);
      if (source.requests.length > askedAt.length) askedAt.push(second);
      backend.time += SECOND;
    }
    assert.deepEqual(askedAt.slice(7), [7, 9, 13, 21, 37]);
    assert.equal(backend.logs.length, 1);
    assert.match(backend.logs[0], cause);

    source.answer = healthy;
    backend.time += 32 * SECOND;
    assert.deepEqual([await statusAt(0), await statusAt(99)], [200, 200]);
  });
}

test("a requested pause holds though an earlier call then succeeds", async (t) => {
  const { backend, source, healthy, statusAt } = await startWeather(t);
  const release = holdAnswers(source, healthy);
  const earlier = statusAt(0);
  await eventually(() => assert.equal(source.requests.length, 1));
  source.answer = status(429, { "retry-after": "60" });
  assert.equal(await statusAt(1), 502);
  release();
  assert.equal(await earlier, 200);

  source.answer = healthy;
  backend.time += 59 * SECOND;
  assert.deepEqual([await statusAt(2), source.requests.length], [502, 2]);
  backend.time += SECOND;
  assert.equal(await statusAt(2), 200);
});

for (const [WEATHER_CONCURRENCY, limit] of [
  [undefined, 64],
  ["5", 5],
]) {
  test(`a hanging source gets ${limit} calls, and the rest are refused meanwhile`, async (t) => {
    const { backend, source, healthy, statusAt } = await startWeather(t, { WEATHER_CONCURRENCY });
    const release = holdAnswers(source, healthy);
    const statuses = [];
    const reads = Array.from({ length: 340 }, async (_, n) => statuses.push(await statusAt(n)));
    await eventually(() => assert.equal(statuses.length, reads.length - limit));
    assert.deepEqual(new Set(statuses), new Set([502]));
    release();
    await Promise.all(reads);
    assert.equal(source.requests.length, limit);
    assert.equal(backend.logs.length, 1);
    assert.equal(await statusAt(339), 200);
  });
}

test("a burst over the limit waits its turn when the source is well", async (t) => {
  const { statusAt } = await startWeather(t, { WEATHER_CONCURRENCY: "1" });
  assert.deepEqual(await Promise.all([1, 2, 3, 4].map(statusAt)), [200, 200, 200, 200]);
});
