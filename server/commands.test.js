import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { once } from "node:events";
import { connect } from "node:net";
import { test } from "node:test";
import { fileURLToPath } from "node:url";
import { CATEGORIES } from "../contract/records/config.js";
import { feedPath, startAllSources } from "./testing/allSources.js";
import { eventually } from "./testing/eventually.js";
import { rssBody } from "./testing/feedBody.js";
import { forecastBody } from "./testing/forecastBody.js";
import { scratchConfig } from "./testing/scratch.js";
import { BACKEND_SCRIPT, startProcess } from "./testing/serverProcess.js";
import { status } from "./testing/sourceServer.js";

const INSTALLED_COMMAND = new URL("../bin/daily-briefing.mjs", import.meta.url);
const CHECK_SOURCES = new URL("checkSources.js", import.meta.url);

const run = (script, env, ...args) =>
  new Promise((resolve) => {
    execFile(process.execPath, [fileURLToPath(script), ...args], { env }, (error, stdout, stderr) =>
      resolve({ code: error?.code ?? 0, stdout, stderr }),
    );
  });

test("daily-briefing says which sources are samples", async (t) => {
  const server = await startProcess({}, INSTALLED_COMMAND);
  t.after(() => server.stop());
  assert.deepEqual(server.output().match(/(?<=Sample data for )\w+/g), [
    "weather",
    "quotes",
    "news",
  ]);
  assert.equal((await (await fetch(`${server.url}/weather?lat=1&lon=1`)).json()).sample, true);
});

test("--help explains, and a mistake gets one line without a stack", async () => {
  const [help, argument, setting] = await Promise.all([
    run(INSTALLED_COMMAND, {}, "--help"),
    run(INSTALLED_COMMAND, {}, "--port"),
    run(BACKEND_SCRIPT, { PORT: "eighty" }),
  ]);
  assert.match(help.stdout, /^Usage: daily-briefing[^]*WEATHER_URL/);
  assert.equal(argument.stderr, 'Unknown argument "--port". Try --help.\n');
  assert.equal(setting.stderr, "PORT must be a whole number from 0 to 65535.\n");
  assert.deepEqual([help.code, argument.code, setting.code], [0, 2, 2]);
});

test("SIGTERM finishes the request under way, and the process printed nothing of it", async (t) => {
  const { source, env, healthy } = await startAllSources();
  t.after(source.close);
  const server = await startProcess(env);
  t.after(() => server.stop("SIGKILL"));
  let release;
  source.answer = (url) => new Promise((resolve) => (release = () => resolve(healthy(url))));

  const unused = connect(new URL(server.url).port, "127.0.0.1").resume();
  await once(unused, "connect");
  const answer = fetch(server.url + feedPath(`${source.url}/private.xml`));
  await eventually(() => assert.ok(release));
  const exitCode = server.stop();
  await once(unused, "close");
  release();

  assert.equal((await (await answer).json()).items.length, 50);
  assert.equal(await exitCode, 0);
  assert.equal(server.output(), `Daily Briefing is at ${server.url}\n`);
});

test("check-sources reports each source, and fails if one does", async (t) => {
  const forecast = forecastBody({ values: { snowfall: 0 } });
  const { source, env, config, healthy } = await startAllSources({ forecast });
  t.after(source.close);
  const fresh = rssBody([`<title>One</title><pubDate>${new Date().toUTCString()}</pubDate>`]);
  source.answer = (url, response) => {
    if (url.pathname === "/gone") return status(404)(url, response);
    return url.pathname === "/fresh" ? fresh : healthy(url);
  };
  function check(...names) {
    // Every list is replaced, so that no real publisher is asked.
    const categoryFeeds = Object.fromEntries(CATEGORIES.map((id) => [id, { en: [], ru: [] }]));
    categoryFeeds.world.ru = names.map((name) => `${source.url}/${name}`);
    const CONFIG_FILE = scratchConfig({
      ...config,
      categoryFeeds,
      weatherCredit: { text: "Test" },
    });
    return run(CHECK_SOURCES, { ...env, CONFIG_FILE });
  }

  const [good, bad] = await Promise.all([check("fresh"), check("gone", "old")]);
  assert.deepEqual([good.code, bad.code], [0, 1]);
  assert.match(good.stdout, /^ok +weather: \d+ hours and 9 days/m);
  assert.match(good.stdout, /^warn +quotes: 5 priced\. No price: ADA, /m);
  assert.match(good.stdout, /2 ok, 2 with warnings, 0 failed/);
  assert.match(good.stdout, /^warn +contact: CONTACT is not set/m);
  assert.match(bad.stdout, /^FAIL +categoryFeeds\.world\.ru\.0 .*status 404/m);
  assert.match(bad.stdout, /^FAIL +categoryFeeds\.world\.ru\.1 .*days old/m);
  assert.doesNotMatch(good.stdout + bad.stdout, /secret/);
});
