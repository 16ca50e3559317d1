import { MAX_ARTICLE_AGE_MS } from "../contract/limits.js";
import { DAY } from "../contract/time.js";
import { listedFeeds } from "./config/parseConfig.js";
import { fetchQuotes } from "./quotes/ticker.js";
import { fetchForecast } from "./weather/fetchForecast.js";

const TEST_PLACE = { lat: 52.52, lon: 13.41 };

const verdict = (summary, warnings) => ({
  level: warnings.some(Boolean) ? "warn" : "ok",
  text: [summary, ...warnings].filter(Boolean).join(" "),
});
const listed = (label, names) => names.length > 0 && `${label}: ${names.join(", ")}.`;

async function checkWeather(weatherUrl, { weatherCredit }, signal) {
  if (!weatherUrl) return { level: "warn", text: "WEATHER_URL is not set." };
  const { hours, days } = await fetchForecast(weatherUrl, TEST_PLACE, { signal, now: Date.now });
  const unknown = Object.keys(hours[0] ?? {}).filter((key) => hours.every((h) => h[key] === null));
  return verdict(`${hours.length} hours and ${days.length} days.`, [
    (hours.length === 0 || days.length === 0) && "The forecast is incomplete.",
    listed("Always unknown", unknown),
    !weatherCredit && "No weatherCredit is set; the data's licence may need one.",
  ]);
}

async function checkQuotes({ quoteSource, remote }, signal) {
  if (!quoteSource) return { level: "warn", text: "quoteSource is not set." };
  const quotes = await fetchQuotes(quoteSource, signal);
  const symbolsOf = (records) => records.map(({ symbol }) => symbol);
  const priced = symbolsOf(quotes);
  const unpriced = symbolsOf(remote.assetCatalogue).filter((symbol) => !priced.includes(symbol));
  return verdict(`${quotes.length} priced.`, [
    listed("No price", unpriced),
    listed("No 24-hour change", symbolsOf(quotes.filter((quote) => quote.change24hPct === null))),
  ]);
}

const checkContact = ({ contact }) =>
  contact
    ? { level: "ok", text: `Publishers see ${contact}.` }
    : { level: "warn", text: "CONTACT is not set, so a publisher can only block you, not write." };

async function checkFeed(feedReader, url, signal) {
  const { title, items } = (await feedReader.readListed(url, { signal })).feed;
  const age = Date.now() - Date.parse(items[0].publishedAt);
  if (age > MAX_ARTICLE_AGE_MS) {
    const text = `Its newest item is ${Math.floor(age / DAY)} days old, so the app shows none.`;
    return { level: "FAIL", text };
  }
  return verdict(`${items.length} items from "${title}".`, [
    Number.isNaN(age) && "None has a date.",
  ]);
}

/** One `{name, run(signal)}` for each source, where `run` gives `{level, text}` or throws. */
export const sourceChecks = ({ settings, config, feedReader }) => [
  { name: "weather", run: (signal) => checkWeather(settings.weatherUrl, config, signal) },
  { name: "quotes", run: (signal) => checkQuotes(config, signal) },
  { name: "contact", run: async () => checkContact(settings) },
  ...listedFeeds(config.remote.categoryFeeds).map(({ field, url }) => ({
    name: `${field} ${url}`,
    run: (signal) => checkFeed(feedReader, url, signal),
  })),
];
