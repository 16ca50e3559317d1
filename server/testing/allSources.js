import { longFeedBody } from "./feedBody.js";
import { forecastBody } from "./forecastBody.js";
import { scratchConfig } from "./scratch.js";
import { startSource } from "./sourceServer.js";

const SYMBOLS = ["BTC", "ETH", "SOL", "BNB", "XRP"];

export const feedPath = (url) => `/feed?url=${encodeURIComponent(url)}`;
export const thumbnailPath = (url) => `/thumbnail?url=${encodeURIComponent(url)}`;

/**
 * One loopback server as weather source, ticker and publisher, with the `env` that points a backend
 * at it and a request path for each route. The config lists `/listed.xml` as a category feed.
 */
export async function startAllSources({ forecast = forecastBody() } = {}) {
  const prices = SYMBOLS.map((id, index) => ({ id, usd: 1000.5 / (index + 1), change: index - 1 }));
  const bodies = { "/v1/forecast": JSON.stringify(forecast), "/ticker": JSON.stringify(prices) };
  const feed = longFeedBody(50);
  const healthy = (url) => bodies[url.pathname] ?? feed;
  const source = await startSource(healthy);
  const config = {
    categoryFeeds: { tech: { en: [`${source.url}/listed.xml`] } },
    quoteSource: {
      url: `${source.url}/ticker?ids={ids}&key=ticker-secret`,
      headers: { "x-api-key": "header-secret" },
      id: "id",
      price: "usd",
      change: "change",
      ids: Object.fromEntries(SYMBOLS.map((symbol) => [symbol, symbol])),
    },
  };
  return {
    source,
    healthy,
    config,
    env: {
      WEATHER_URL: `${source.url}?apikey=weather-secret`,
      CONFIG_FILE: scratchConfig(config),
      FEED_ALLOW_HOSTS: "127.0.0.1",
    },
    paths: {
      weather: "/weather?lat=52.52&lon=13.41&lang=en",
      quotes: `/quotes?symbols=${SYMBOLS}`,
      feed: feedPath(`${source.url}/listed.xml`),
    },
  };
}
