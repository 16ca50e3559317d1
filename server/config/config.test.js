import assert from "node:assert/strict";
import { readFileSync, renameSync, rmSync, writeFileSync } from "node:fs";
import { test } from "node:test";
import { DEFAULT_CONFIG } from "../../contract/defaultConfig.js";
import { SetupError } from "../errors.js";
import { startBackend, startConfigured } from "../testing/backend.js";
import { eventually } from "../testing/eventually.js";
import { scratchConfig } from "../testing/scratch.js";
import { parseConfig } from "./parseConfig.js";

const TICKER = { url: "https://ticker.example/", price: "usd", ids: { BTC: "bitcoin" } };
const BITCOIN = { symbol: "BTC", name: "Bitcoin" };

test("without a file, /config is the bundled defaults", async (t) => {
  const backend = await startBackend(t);
  const fetchedAt = new Date(backend.time).toISOString();
  assert.deepEqual((await backend.get("/config")).body, { ...DEFAULT_CONFIG, fetchedAt });
});

test("a file changes only what it names, and its quoteSource stays private", async (t) => {
  const { backend, config } = await startConfigured(t);
  const { body } = await backend.get("/config");
  const tech = { ...DEFAULT_CONFIG.categoryFeeds.tech, en: config.categoryFeeds.tech.en };
  const categoryFeeds = { ...DEFAULT_CONFIG.categoryFeeds, tech };
  assert.deepEqual(body, { ...DEFAULT_CONFIG, categoryFeeds, fetchedAt: body.fetchedAt });
});

test("the file reloads, and a broken or missing one keeps the last good", async (t) => {
  const path = scratchConfig({ adEveryN: 5 });
  const backend = await startBackend(t, { CONFIG_FILE: path });
  const adEveryN = async () => (await backend.get("/config")).body.adEveryN;
  const logged = (pattern) => eventually(() => assert.match(backend.logs.at(-1), pattern));
  assert.equal(await adEveryN(), 5);

  writeFileSync(path, '{"adEveryN": 0}');
  await logged(/adEveryN: Expected >=1\. The last good config/);
  rmSync(path);
  await logged(/cannot be read \(ENOENT\)/);
  assert.equal(await adEveryN(), 5);

  writeFileSync(`${path}.new`, '{"adEveryN": 6}');
  renameSync(`${path}.new`, path);
  await logged(/reloaded/);
  assert.equal(await adEveryN(), 6);
});

test("each save gets a line, also one that repeats the last mistake", async (t) => {
  const path = scratchConfig({});
  const backend = await startBackend(t, { CONFIG_FILE: path });
  for (const [earlier, adEveryN] of [0, -1].entries()) {
    renameSync(scratchConfig({ adEveryN }), path);
    await eventually(() => assert.match(backend.logs[earlier], /adEveryN: Expected >=1/));
  }
  assert.equal(backend.logs.length, 2);
});

test("a changed quoteSource applies at once", async (t) => {
  const { backend, config, env } = await startConfigured(t);
  const change = async () => (await backend.get("/quotes?symbols=BTC")).body[0].change24hPct;
  assert.equal(await change(), -1);
  const quoteSource = { ...config.quoteSource, scale: 100 };
  writeFileSync(env.CONFIG_FILE, JSON.stringify({ quoteSource }));
  await eventually(async () => assert.equal(await change(), -100));
});

test("a mistake is named by its field, and no value is quoted", () => {
  const cases = [
    [{ adEveryN: "secret" }, /adEveryN: Expected number/],
    [{ adEveryN: 1.5 }, /adEveryN: Expected a valid integer/],
    [{ addEveryN: 8 }, /addEveryN: Unknown field/],
    [{ categoryFeeds: { music: {} } }, /categoryFeeds\.music: Expected .*"tech"/],
    [{ categoryFeeds: { tech: { de: [] } } }, /categoryFeeds\.tech\.de: Unknown field/],
    [{ categoryFeeds: { tech: ["https://a.example/"] } }, /categoryFeeds\.tech/],
    [{ categoryFeeds: { tech: { ru: ["secret"] } } }, /categoryFeeds\.tech\.ru\.0: .*http/],
    [{ categoryFeeds: { tech: { ru: ["http://[secret"] } } }, /categoryFeeds\.tech\.ru\.0: .*http/],
    [{ assetCatalogue: [BITCOIN, BITCOIN] }, /assetCatalogue\.1\.symbol: Listed twice/],
    [{ streakRewards: [{ themeId: "cyberpunk" }] }, /streakRewards\.0\.days: Missing field/],
    [{ streakRewards: [{ themeId: "neonlime", days: 7 }] }, /0\.themeId: Expected .*"neonLime"/],
    [{ quoteSource: { ...TICKER, url: "ticker?key=secret" } }, /quoteSource\.url: .*http/],
    [
      { quoteSource: { ...TICKER, headers: { key: "secret\r\nX: 1" } } },
      /quoteSource\.headers\.key/,
    ],
    [{ quoteSource: { ...TICKER, headers: "secret" } }, /quoteSource\.headers/],
    [{ quoteSource: { ...TICKER, ids: {} } }, /quoteSource\.ids: .*one symbol/],
    [[], /must hold a JSON object/],
    ['{\n"key": "secret",\n}', /not valid JSON at line 3/],
    ['{\n"key": [\n"secret",\n]\n}', /not valid JSON at line 4\. Remove the comma/],
    ['{\r\n\r\n"key": secret\r\n}', /not valid JSON at line 3/],
    ['{\n"key": "secret\n}', /not valid JSON at line 2/],
    ["{\n// secret\n}", /not valid JSON at line 2/],
    ['{\n"key": "secret"\n', /ends before its JSON does/],
    ["", /is empty/],
    [Buffer.from('{\n"secret": "\xcc\xe8\xf0"}', "latin1"), /not UTF-8 at line 2/],
  ];
  for (const [config, message] of cases) {
    const isFile = typeof config === "string" || Buffer.isBuffer(config);
    const bytes = Buffer.from(isFile ? config : JSON.stringify(config));
    const isRight = (error) =>
      error instanceof SetupError && message.test(error.message) && !/secret/.test(error.message);
    assert.throws(() => parseConfig(bytes), isRight, String(message));
  }
});

test("a file saved by a Windows editor is read", () => {
  for (const encoding of ["utf8", "utf16le"]) {
    const bytes = Buffer.from('\ufeff{\r\n"weatherCredit": {"text": "Погода"}\r\n}', encoding);
    assert.equal(parseConfig(bytes).weatherCredit.text, "Погода");
  }
});

test("spaces around a pasted value change nothing", () => {
  const read = (config) => parseConfig(Buffer.from(JSON.stringify(config)));
  const pasted = { url: ` ${TICKER.url}`, price: "usd\u00a0", ids: { BTC: "bitcoin " } };
  assert.deepEqual(read({ quoteSource: pasted }), read({ quoteSource: TICKER }));
});

test("a mistake in the environment stops the start and names the variable", async (t) => {
  const mistakes = {
    PORT: "80a",
    RATE_LIMIT: "0",
    WEATHER_CONCURRENCY: "0",
    CONTACT: "ops@site.example\r\nX: secret",
    WEATHER_URL: "weather.example?apikey=secret",
    FEED_ALLOW_HOSTS: "http://intranet/",
    TRUST_PROXY: "nginx",
    SOURCE_TIMEOUT_MS: "10000",
    CONFIG_FILE: `${scratchConfig({})}.missing`,
  };
  for (const [name, value] of Object.entries(mistakes)) {
    const message = new RegExp(`^${name} (?!.*secret)`);
    await assert.rejects(startBackend(t, { [name]: value }), { message });
  }
  const PORT = new URL((await startBackend(t)).url).port;
  await assert.rejects(startBackend(t, { PORT }), /the port is taken; set PORT/);
});

test("the example file for operators is valid", () => {
  const bytes = readFileSync(new URL("../../deploy/config.example.json", import.meta.url));
  const { remote, quoteSource } = parseConfig(bytes);
  assert.deepEqual(
    Object.keys(quoteSource.ids),
    remote.assetCatalogue.map(({ symbol }) => symbol),
  );
});
