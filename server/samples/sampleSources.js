import Fastify from "fastify";
import { CATEGORIES } from "../../contract/records/config.js";
import { LANGUAGES } from "../../contract/records/fields.js";
import { sampleFeed } from "./sampleFeed.js";
import { sampleForecast } from "./sampleForecast.js";
import { sampleTicker } from "./sampleTicker.js";
import { storyPages } from "./storyPages.js";

// The app caches by feed address, so these cannot hold the port, which changes at each start.
const FEED_ORIGIN = "https://samples.invalid";
const feedPath = (language, category) => `/feeds/${language}/${category}`;

const CATEGORY_FEEDS = Object.fromEntries(
  CATEGORIES.map((category) => [
    category,
    Object.fromEntries(LANGUAGES.map((lang) => [lang, [FEED_ORIGIN + feedPath(lang, category)]])),
  ]),
);
const FEED_URLS = new Set(Object.values(CATEGORY_FEEDS).flatMap(Object.values).flat());

/** A loopback server that speaks the real sources' formats, so that the real adapters run. */
export async function startSampleSources({ now, withNews }) {
  const app = Fastify({ forceCloseConnections: true });
  app.get("/v1/forecast", ({ query }) =>
    sampleForecast({ lat: Number(query.latitude), lon: Number(query.longitude) }, now()),
  );
  app.get("/ticker", ({ query }) => sampleTicker(query.ids.split(","), now()));
  app.get(feedPath(":language", ":category"), ({ params }) =>
    sampleFeed(params.language, params.category, now()),
  );
  const url = await app.listen({ host: "127.0.0.1", port: 0 });

  return {
    weatherUrl: url,
    quoteSourceFor: (catalogue) => ({
      url: `${url}/ticker?ids={ids}`,
      price: "price",
      change: "change",
      scale: 1,
      ids: Object.fromEntries(catalogue.map(({ symbol }) => [symbol, symbol])),
    }),
    storyPages,
    categoryFeeds: withNews ? CATEGORY_FEEDS : null,
    /** Where a sample feed's public address really is, or null for any other address. */
    locateFeed: (feedUrl) => (FEED_URLS.has(feedUrl) ? feedUrl.replace(FEED_ORIGIN, url) : null),
    close: () => app.close(),
  };
}
