import assert from "node:assert/strict";
import { test } from "node:test";
import * as v from "valibot";
import { HOUR, MINUTE } from "../../contract/time.js";
import { feedPath } from "../testing/allSources.js";
import { startBackend, startConfigured } from "../testing/backend.js";
import { longFeedBody, rssBody } from "../testing/feedBody.js";
import * as released from "../testing/releasedRecords.js";
import { status } from "../testing/sourceServer.js";

// An installed app rejects a whole answer that breaks its schema, and cannot be told otherwise.
const SCHEMAS = {
  config: released.remoteConfig,
  weather: released.weatherSnapshot,
  places: v.array(released.place),
  quotes: v.array(released.quote),
  feed: released.feedAnswer,
};

/** An answer as a released app reads it. */
async function read(backend, path) {
  const { status, body } = await backend.get(path);
  assert.equal(status, 200, path);
  return v.parse(SCHEMAS[/\w+/.exec(path)[0]], body);
}

test("sample answers on every route fit the released schemas, all year round", async (t) => {
  const backend = await startBackend(t, {}, { samples: true });
  const positions = ["52.52&lon=13.41", "78.22&lon=15.65", "27.72&lon=85.32", "0&lon=-150"];
  // Mid-winter, two days before a clock change, and mid-summer.
  for (const time of ["2027-01-06T23:40Z", "2027-03-26T00:10Z", "2027-06-21T12:00Z"]) {
    backend.time = Date.parse(time);
    const { categoryFeeds, assetCatalogue } = await read(backend, "/config");
    await read(backend, `/quotes?symbols=${assetCatalogue.map(({ symbol }) => symbol)}`);
    for (const lang of released.LANGUAGES) {
      await read(backend, feedPath(categoryFeeds.world[lang][0]));
      assert.ok((await read(backend, `/places?q=san&lang=${lang}`)).length > 0);
      for (const position of positions) {
        const { hourly, daily } = await read(backend, `/weather?lat=${position}&lang=${lang}`);
        // Its Weather tab draws 12 hours and 3 days, and finds the hour by the first row.
        assert.ok(hourly.length >= 12 && daily.length >= 3);
        const sinceFirstRow = backend.time - Date.parse(hourly[0].time);
        assert.ok(sinceFirstRow >= 0 && sinceFirstRow < HOUR);
      }
    }
  }
});

test("live answers fit too, and only those of a failing source are marked stale", async (t) => {
  const { backend, source, paths } = await startConfigured(t);
  // A released app shows the offline bar for a stale answer, and keeps it for up to 30 minutes.
  const staleMarks = () =>
    Promise.all(
      Object.values(paths).map(async (path) => [await read(backend, path)].flat()[0].stale),
    );
  await read(backend, "/config");
  assert.deepEqual(await staleMarks(), [false, false, false]);
  backend.time += 2 * HOUR;
  assert.deepEqual(await staleMarks(), [false, false, false]);
  source.answer = status(500);
  backend.time += 16 * MINUTE;
  assert.deepEqual(await staleMarks(), [true, true, true]);
});

test("a long feed and one without links fit", async (t) => {
  const { backend, source } = await startConfigured(t);
  for (const [name, feed] of [longFeedBody(200), rssBody(["<title>One</title>"])].entries()) {
    source.answer = () => feed;
    assert.ok((await read(backend, feedPath(`${source.url}/${name}`))).items.length > 0);
  }
});

// A released app says "This link is not a news feed" for every 4xx but 429.
test("a feed that the backend is too busy to read is never a 4xx", async (t) => {
  const { backend, source } = await startConfigured(t, { SOURCE_TIMEOUT_MS: "300" });
  source.answer = () => undefined;
  const reads = Array.from({ length: 30 }, (_, n) => backend.get(feedPath(`${source.url}/${n}`)));
  for (const { status } of await Promise.all(reads)) assert.ok([502, 504].includes(status));
});
