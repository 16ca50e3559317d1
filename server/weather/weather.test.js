import assert from "node:assert/strict";
import { test } from "node:test";
import * as fc from "fast-check";
import * as v from "valibot";
import { DAY, HOUR, MINUTE } from "../../contract/time.js";
import { weatherSnapshot } from "../../contract/records/weather.js";
import { sourceFor, startBackend } from "../testing/backend.js";
import { forecastBody } from "../testing/forecastBody.js";
import { NEEDS_RECORDINGS, recording } from "../testing/recordings.js";
import { scratchConfig } from "../testing/scratch.js";
import { forecastAt } from "./forecastAt.js";
import { readForecast } from "./readForecast.js";

const BERLIN = "/weather?lat=52.52&lon=13.41";
const MORNING = Date.parse("2027-06-10T06:20Z");

async function serve(t, body, { time = MORNING, env, base = "" } = {}) {
  const source = await sourceFor(t, () => body);
  const backend = await startBackend(t, { WEATHER_URL: source.url + base, ...env }, { time });
  return { source, backend };
}

async function snapshotOf(t, body, time) {
  const answer = await (await serve(t, body, { time })).backend.get(BERLIN);
  assert.equal(answer.status, 200, answer.body.message);
  v.parse(weatherSnapshot, answer.body);
  return answer.body;
}

const snapshotWith = (t, { now = MORNING, ...options }) =>
  snapshotOf(t, forecastBody({ now, ...options }), now);

const assertHas = (actual, expected) => assert.deepEqual(actual, { ...actual, ...expected });

test("a snapshot names the place, speaks the language and carries the credit", async (t) => {
  const weatherCredit = { text: "Test Weather", url: "https://weather.example/" };
  const env = { CONFIG_FILE: scratchConfig({ weatherCredit }) };
  const { backend, source } = await serve(t, forecastBody({ now: MORNING }), { env });
  const { body } = await backend.get(`${BERLIN}&lang=ru`);
  assertHas(v.parse(weatherSnapshot, body), {
    placeName: "Берлин",
    placeNames: { en: "Berlin", ru: "Берлин" },
    conditionText: "переменная облачность",
    tempC: 15,
    feelsLikeC: 14,
    windKph: 10,
    humidity: 60,
    credit: weatherCredit,
    sample: false,
    stale: false,
    fetchedAt: "2027-06-10T06:20:00.000Z",
  });
  assert.equal((await backend.get(BERLIN)).body.conditionText, "partly cloudy");
  assert.equal(source.requests.length, 1);
  assert.equal((await backend.get("/weather?lat=0&lon=-30")).body.placeName, null);
});

test("the source gets rounded coordinates under its own path and query", async (t) => {
  for (const base of ["/om?apikey=k", "/om/?apikey=k", "/om/v1/forecast?apikey=k"]) {
    const { backend, source } = await serve(t, forecastBody({ now: MORNING }), { base });
    await backend.get("/weather?lat=52.516789&lon=-0.001");
    const { pathname, searchParams } = source.requests[0].url;
    assert.equal(pathname, "/om/v1/forecast");
    assertHas(Object.fromEntries(searchParams), { apikey: "k", latitude: "52.52", longitude: "0" });
    assert.match(searchParams.get("hourly"), /relative_humidity_2m/);
  }
});

test("hours start at the present one, and days at the place's today", async (t) => {
  const { hourly, laterHours, pastHours, daily, yesterday } = await snapshotWith(t, {});
  assert.equal(hourly[0].time, "2027-06-10T06:00:00.000Z");
  assert.deepEqual(
    [hourly.at(-1).time, laterHours[0].time, laterHours.at(-1).time],
    ["2027-06-14T09:00:00.000Z", "2027-06-14T10:00:00.000Z", "2027-06-17T05:00:00.000Z"],
  );
  assert.deepEqual([pastHours.length, pastHours.at(-1).time], [24, "2027-06-10T05:00:00.000Z"]);
  assert.deepEqual([daily.length, daily[0].date, yesterday.date], [7, "2027-06-10", "2027-06-09"]);
});

test("a fetch at the start of Friday covers all of Monday, though the clocks go back", async (t) => {
  const { hourly } = await snapshotWith(t, { now: Date.parse("2027-10-28T22:00Z") });
  assert.ok(hourly.at(-1).time >= "2027-11-01T22:00:00.000Z");
});

test("code, chance, amounts, gust and UV move to the hour that they describe", async (t) => {
  const wet = {
    weather_code: 95,
    precipitation_probability: 80,
    precipitation: 2,
    snowfall: 0.7,
    wind_gusts_10m: 70,
    uv_index: 7,
    temperature_2m: 9,
  };
  const values = (time) => (time === Date.parse("2027-06-10T08:00Z") ? wet : { snowfall: 0 });
  const { hourly } = await snapshotWith(t, { values });
  assertHas(hourly[1], { conditionCode: 95, rainChancePct: 80, precipMm: 2, snowCm: 0.7 });
  assertHas(hourly[1], { gustKph: 70, uvIndex: 7, tempC: 15 });
  assertHas(hourly[2], { conditionCode: 2, rainChancePct: 0, precipMm: 0, gustKph: 18, tempC: 9 });
});

test("days and daylight are derived, and the source is not asked for them", async (t) => {
  const values = (time) => ({ temperature_2m: new Date(time + 2 * HOUR).getUTCHours() });
  const { backend, source } = await serve(t, forecastBody({ now: MORNING, values }));
  const { daily, hourly, isDay } = (await backend.get(BERLIN)).body;
  assertHas(daily[0], { minC: 0, maxC: 23, rainChancePct: 0, conditionCode: 2, uvIndexMax: 1 });
  assert.deepEqual([isDay, hourly[9].isDay, hourly[10].isDay], [true, true, false]);
  const asked = ["current", "hourly", "daily"].flatMap((block) =>
    source.requests[0].url.searchParams.get(block).split(","),
  );
  assert.equal(asked.length, 17);
});

test("after a clock change a day's range ends at the place's own midnight", async (t) => {
  const firstHourOfMonday = Date.parse("2027-03-28T22:00Z");
  const values = (time) => (time === firstHourOfMonday ? { temperature_2m: 30 } : {});
  const { daily } = await snapshotWith(t, { now: Date.parse("2027-03-27T07:00Z"), values });
  assert.deepEqual(
    daily.slice(1, 3).map(({ maxC }) => maxC),
    [15, 30],
  );
});

test("an hour stamped 1970 is dropped", async (t) => {
  const body = forecastBody({ now: MORNING });
  body.hourly.time[20] = 0;
  const { pastHours, utcOffsets } = await snapshotOf(t, body, MORNING);
  assert.deepEqual([pastHours.length, utcOffsets.length], [23, 1]);
});

test("an answer with no hours leaves the last good forecast in place", async (t) => {
  const { backend, source } = await serve(t, forecastBody({ now: MORNING }));
  await backend.get(BERLIN);
  backend.time += 20 * MINUTE;
  source.answer = () => ({ ...forecastBody({ now: backend.time }), hourly: undefined });
  const { stale, hourly, daily } = (await backend.get(BERLIN)).body;
  assert.deepEqual([stale, hourly.length, daily.length], [true, 100, 7]);
});

test("unknown stays null, and rows without a temperature are left out", async (t) => {
  const unknown = { apparent_temperature: null, precipitation_probability: null };
  const values = (time) => ({
    ...unknown,
    wind_speed_10m: -999,
    ...(time >= Date.parse("2027-06-11T22:00Z") && { temperature_2m: null }),
  });
  const snapshot = await snapshotWith(t, { values });
  assertHas(snapshot, { feelsLikeC: null, windKph: null });
  assertHas(snapshot.hourly[0], { feelsLikeC: null, rainChancePct: null });
  assert.equal(snapshot.hourly.at(-1).time, "2027-06-11T21:00:00.000Z");
  assert.deepEqual([snapshot.daily.length, snapshot.daily[0].rainChancePct], [2, null]);
});

test("imperial units and ISO labels are converted", async (t) => {
  const body = {
    utc_offset_seconds: 7200,
    hourly_units: { temperature_2m: "°F", wind_speed_10m: "mp/h", precipitation: "inch" },
    hourly: {
      time: ["2027-06-10T08:00", "2027-06-10T09:00"],
      temperature_2m: [50, 59],
      wind_speed_10m: [10, 10],
      precipitation: [0, 0.1],
    },
  };
  const { hourly, tempC, utcOffsets } = await snapshotOf(t, body);
  assertHas(hourly[0], { time: "2027-06-10T06:00:00.000Z", windKph: 16.09, precipMm: 2.54 });
  assert.deepEqual([tempC, utcOffsets[0].minutes], [10, 120]);
});

test("a clock change is listed at its instant and loses no day", async (t) => {
  const { utcOffsets, daily } = await snapshotWith(t, { now: Date.parse("2027-10-30T07:00Z") });
  assert.deepEqual(utcOffsets, [
    { from: "2027-10-29T07:00:00.000Z", minutes: 120 },
    { from: "2027-10-31T01:00:00.000Z", minutes: 60 },
  ]);
  const dates = daily.slice(0, 4).map(({ date }) => date);
  assert.deepEqual(dates, ["2027-10-30", "2027-10-31", "2027-11-01", "2027-11-02"]);
});

test("a half-hour zone turns its day at its own midnight, also from the cache", async (t) => {
  const time = Date.parse("2027-06-10T18:25Z");
  const body = forecastBody({ now: time, timeZone: "Asia/Kolkata" });
  const { backend, source } = await serve(t, body, { time });
  assert.equal((await backend.get(BERLIN)).body.daily[0].date, "2027-06-10");
  backend.time += 10 * MINUTE;
  const { daily, hourly, yesterday } = (await backend.get(BERLIN)).body;
  assert.deepEqual([yesterday.date, daily[0].date], ["2027-06-10", "2027-06-11"]);
  assert.equal(hourly[0].time, "2027-06-10T18:30:00.000Z");
  assert.equal(source.requests.length, 1);
});

test("polar day and night have no sunrise or sunset", async (t) => {
  const cases = [
    ["night", { sunOn: (midnight) => [midnight, midnight] }],
    ["day", { sunOn: (midnight) => [midnight, midnight + DAY] }],
    ["night", { sunOn: () => [0, 0], values: { uv_index: 0 } }],
    ["day", { sunOn: () => [0, 0], values: { uv_index: 2 } }],
  ];
  for (const [polar, options] of cases) {
    assertHas((await snapshotWith(t, options)).daily[0], { polar, sunrise: null, sunset: null });
  }
});

test("hours into an outage, the snapshot is the forecast for that hour", async (t) => {
  const values = (time) => ({ temperature_2m: new Date(time).getUTCHours() });
  const { backend, source } = await serve(t, forecastBody({ now: MORNING, values }));
  const { fetchedAt } = (await backend.get(BERLIN)).body;
  source.answer = () => ({});
  backend.time += 9 * HOUR;
  const { body } = await backend.get(BERLIN);
  assertHas(body, { tempC: 15, stale: true, fetchedAt });
  assert.equal(body.hourly[0].time, "2027-06-10T15:00:00.000Z");
});

test("an answer that cannot be trusted is a 502 that says why", async (t) => {
  const cases = [
    ['{"latitude":nan}', /invalid JSON/],
    ["null", /no forecast/],
    [{ error: true, reason: "Latitude 52.52" }, /no forecast\.$/],
    [forecastBody({ now: MORNING - 30 * DAY }), /present hour/],
    [{ ...forecastBody({ now: MORNING }), hourly_units: { temperature_2m: "K" } }, /unknown unit/],
  ];
  for (const [body, message] of cases) {
    const answer = await (await serve(t, body)).backend.get(BERLIN);
    assert.equal(answer.status, 502);
    assert.match(answer.body.message, message);
  }
});

test("any damage to a forecast gives a valid snapshot or a 502", () => {
  const whole = forecastBody({ now: MORNING });
  const damage = fc.record({
    block: fc.constantFrom(...Object.keys(whole)),
    depth: fc.nat(2),
    position: fc.nat(),
    value: fc.oneof(fc.jsonValue({ maxDepth: 1 }), fc.integer()),
  });
  function apply(body, { block, depth, position, value }) {
    let [holder, key] = [body, block];
    for (let level = 0; level < depth && holder[key] instanceof Object; level += 1) {
      const keys = Object.keys(holder[key]);
      [holder, key] = [holder[key], keys[position % keys.length]];
    }
    holder[key] = value;
  }
  const holds = (damages) => {
    const body = structuredClone(whole);
    for (const one of damages) apply(body, one);
    let weather;
    try {
      weather = forecastAt(readForecast(body), MORNING);
    } catch (error) {
      return assert.equal(error.statusCode, 502, error.stack);
    }
    v.parse(weatherSnapshot, { ...weather, fetchedAt: "2027-06-10T06:20Z" });
  };
  fc.assert(fc.property(fc.array(damage, { maxLength: 5 }), holds), { seed: 1, numRuns: 400 });
});

test("recorded forecasts give their own values or a clean 502", NEEDS_RECORDINGS, async (t) => {
  const cases = {
    "berlin-gmt-full": ["2025-07-27T03:05Z", { tempC: 16.5, feelsLikeC: 17.5, windKph: 3.1 }],
    "toronto-dst-imperial": [
      "2026-03-06T02:00Z",
      { tempC: 0.33, feelsLikeC: -5.28, windKph: 21.24 },
    ],
    "newyork-winter": ["2026-02-06T21:30Z", { tempC: -1.4, feelsLikeC: null }],
    "newyork-current-mph": ["2026-05-11T22:30Z", { tempC: 16.1, windKph: 3.38, hourly: [] }],
    "munich-unixtime-legacy": ["2026-02-06T23:10Z", { tempC: 6.4, windKph: null }],
    "melbourne-gmt": ["2025-05-09T00:10Z", { tempC: 13.6, conditionCode: null }],
    novosibirsk: ["2025-05-15T17:00Z", { tempC: 11.7, feelsLikeC: 8.5 }],
    "london-24h-imperial": ["2026-05-11T22:00Z", { tempC: 8.61, windKph: 9.33, daily: [] }],
    "buenos-aires-null-probability": ["2026-09-04T14:15Z", { tempC: 12.7, feelsLikeC: 9.8 }],
    "anchorage-daily": ["2026-01-20T20:00Z"],
    "berlin-two-models": ["2023-11-13T10:45Z"],
    "error-400-latitude": ["2026-01-01T00:00Z"],
  };
  for (const [name, [time, expected]] of Object.entries(cases)) {
    await t.test(name, async (t) => {
      const bytes = recording(`weather/${name}.json`);
      if (expected) return assertHas(await snapshotOf(t, bytes, Date.parse(time)), expected);
      const { backend } = await serve(t, bytes, { time: Date.parse(time) });
      assert.equal((await backend.get(BERLIN)).status, 502);
    });
  }
});
