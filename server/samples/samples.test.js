import assert from "node:assert/strict";
import { test } from "node:test";
import * as fc from "fast-check";
import * as v from "valibot";
import { DEFAULT_CONFIG } from "../../contract/defaultConfig.js";
import { DAY } from "../../contract/time.js";
import { feedAnswer } from "../../contract/records/feed.js";
import { quote } from "../../contract/records/quote.js";
import { weatherSnapshot } from "../../contract/records/weather.js";
import { listedFeeds } from "../config/parseConfig.js";
import { feedPath } from "../testing/allSources.js";
import { startBackend, startConfigured } from "../testing/backend.js";
import { scratchConfig } from "../testing/scratch.js";
import { forecastAt } from "../weather/forecastAt.js";
import { readForecast } from "../weather/readForecast.js";
import { sampleForecast } from "./sampleForecast.js";

const SAMPLES = { samples: true };
const weatherAt = (lat, lon, time) =>
  forecastAt(readForecast(sampleForecast({ lat, lon }, time)), time);

test("with nothing configured, weather and the whole catalogue are marked samples", async (t) => {
  const backend = await startBackend(t, {}, SAMPLES);
  const weather = v.parse(
    weatherSnapshot,
    (await backend.get("/weather?lat=55.75&lon=37.62")).body,
  );
  assert.deepEqual([weather.sample, weather.placeName, weather.daily.length], [true, "Moscow", 7]);

  const symbols = DEFAULT_CONFIG.assetCatalogue.map(({ symbol }) => symbol);
  const quotes = v.parse(v.array(quote), (await backend.get(`/quotes?symbols=${symbols}`)).body);
  assert.deepEqual(
    quotes.filter(({ sample }) => sample).map(({ symbol }) => symbol),
    symbols,
  );
});

test("sample feeds are recent, keep their addresses, and open pages", async (t) => {
  const [first, backend] = [await startBackend(t, {}, SAMPLES), await startBackend(t, {}, SAMPLES)];
  const feeds = listedFeeds((await first.get("/config")).body.categoryFeeds);
  assert.equal(feeds.length, 12);
  for (const { url, field } of feeds) {
    assert.equal(new URL(url).hostname, "samples.invalid");
    const { sample, items } = v.parse(feedAnswer, (await backend.get(feedPath(url))).body);
    assert.deepEqual([sample, items.length], [true, 12]);
    const { title, link, publishedAt } = items.at(-1);
    assert.ok(backend.time - Date.parse(publishedAt) < DAY);
    assert.equal(/[а-я]/.test(title), field.includes(".ru."));
    assert.equal(new URL(link).origin, backend.url);
    assert.ok((await (await fetch(link)).text()).includes(`>${title}</h1>`));
  }
  assert.equal((await backend.get("/samples/story/constructor/name/0")).status, 404);
});

test("a configured source is never replaced", async (t) => {
  const { backend, paths } = await startConfigured(t, {}, SAMPLES);
  for (const path of Object.values(paths)) {
    const { status, body } = await backend.get(path);
    assert.deepEqual([status, (body[0] ?? body).sample], [200, undefined]);
  }
});

test("a config file alone brings the real feed lists, and keeps the other samples", async (t) => {
  const backend = await startBackend(t, { CONFIG_FILE: scratchConfig({}) }, SAMPLES);
  assert.deepEqual((await backend.get("/config")).body.categoryFeeds, DEFAULT_CONFIG.categoryFeeds);
  assert.deepEqual(backend.unconfigured, ["weather", "quotes"]);
});

test("sample weather follows latitude, season and hour", () => {
  const [january, july] = [Date.UTC(2027, 0, 5, 12), Date.UTC(2027, 6, 5, 12)];
  assert.ok(weatherAt(56, 0, january).tempC < weatherAt(56, 0, july).tempC - 10);
  assert.ok(weatherAt(-45, 0, january).tempC > weatherAt(-45, 0, july).tempC + 5);
  assert.deepEqual([weatherAt(0, 0, july).isDay, weatherAt(0, 180, july).isDay], [true, false]);
  const polar = [january, july].map((time) => weatherAt(78, 15, time).daily[0].polar);
  assert.deepEqual(polar, ["night", "day"]);
});

test("any place and time has a whole sample forecast", () => {
  const holds = (lat, lon, time) => {
    const { hourly, daily, yesterday, ...current } = weatherAt(lat, lon, time);
    assert.ok(hourly.length > 72 && daily.length === 7 && yesterday);
    assert.ok(![...Object.values(current), ...Object.values(hourly[0])].includes(null));
  };
  const degrees = (max) => fc.integer({ min: -max * 100, max: max * 100 }).map((n) => n / 100);
  const time = fc.integer({ min: Date.UTC(2025), max: Date.UTC(2040) });
  fc.assert(fc.property(degrees(90), degrees(180), time, holds), { seed: 1, numRuns: 60 });
});
