import { resolve } from "node:path";
import { HOUR } from "../contract/time.js";
import { CATEGORIES } from "../contract/records/config.js";
import { startServer } from "../server/start.js";
import { rssBody } from "../server/testing/feedBody.js";
import { forecastBody } from "../server/testing/forecastBody.js";
import { scratchConfig } from "../server/testing/scratch.js";
import { startSource } from "../server/testing/sourceServer.js";

/** A Wednesday, 07:30 in Berlin. */
export const MORNING = Date.parse("2027-03-03T06:30:00Z");

const TICKER = {
  BTC: { usd: 123456.7, change: 2.1 },
  ETH: { usd: 3120.55, change: -4.3 },
  SOL: { usd: 141.2, change: 0.4 },
  BNB: { usd: 560, change: null },
  XRP: { usd: 0.5234, change: 1.2 },
  SHIB: { usd: 0.00001234, change: -0.2 },
};

export function storiesFeed(name, now, { count = 20, more = () => "" } = {}) {
  const isRussian = name.includes("-ru");
  const item = (index) =>
    `<title>${isRussian ? "Новость" : `${name} story`} ${index + 1}: ${isRussian ? "заголовок такой длины, какую любят редакции" : "a headline of the length that editors like"}</title>` +
    `<link>https://site.example/${name}/${index}</link>${more(index)}` +
    `<pubDate>${new Date(now - (index + 2) * HOUR).toUTCString()}</pubDate>`;
  const items = Array.from({ length: count }, (_, index) => item(index));
  return rssBody(items, isRussian ? "Вестник" : `The ${name} Gazette`);
}

/**
 * The real backend in front of one loopback server that plays weather source, ticker and every
 * publisher. `weather` overrides forecast variables; `answers` maps a path to its own body;
 * `config(sourceUrl)` adds to the operator's file. Clocks start at `at` and run on.
 */
export async function startWorld({
  at = MORNING,
  weather,
  answers = {},
  config,
  samples = false,
} = {}) {
  let shift = at - Date.now();
  const now = () => Date.now() + shift;
  const source = await startSource((url, response) => {
    const own = answers[url.pathname];
    if (own) return typeof own === "function" ? own(url, response) : own;
    if (url.pathname === "/v1/forecast") return forecastBody({ now: now(), values: weather });
    if (url.pathname === "/ticker") return TICKER;
    return storiesFeed(url.pathname.slice(1), at);
  });
  const feedsOf = (category) => [
    category,
    { en: [`${source.url}/${category}`], ru: [`${source.url}/${category}-ru`] },
  ];
  const configFile = scratchConfig({
    categoryFeeds: Object.fromEntries(CATEGORIES.map(feedsOf)),
    quoteSource: {
      url: `${source.url}/ticker`,
      price: "usd",
      change: "change",
      ids: Object.fromEntries(Object.keys(TICKER).map((symbol) => [symbol, symbol])),
    },
    ...config?.(source.url),
  });
  const backend = await startServer({
    env: {
      PORT: "0",
      FEED_ALLOW_HOSTS: "127.0.0.1",
      RATE_LIMIT: "100000",
      ...(!samples && { WEATHER_URL: source.url, CONFIG_FILE: configFile }),
    },
    samples,
    now,
    log() {},
    webRoot: resolve(process.env.DIST ?? "dist"),
  });
  return {
    url: backend.url,
    source,
    now,
    skip: (ms) => (shift += ms),
    close: () => Promise.all([backend.close(), source.close()]),
  };
}
