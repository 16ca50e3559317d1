import * as v from "valibot";
import { DEFAULT_CONFIG } from "../../contract/defaultConfig";
import { REQUEST_TIMEOUT_MS } from "../../contract/limits";
import { HOUR } from "../../contract/time";
import { feedAnswer } from "../../contract/records/feed";
import { place } from "../../contract/records/place";
import { quote } from "../../contract/records/quote";
import { buildSnapshot } from "../builders";

// Stands in for src/shared/lib/api.js, with a function for each of the backend's five routes.

const PRICES = {
  BTC: [64000, 2.1],
  ETH: [3100.5, -1.2],
  SOL: [140.25, 0.4],
  BNB: [560, 0.1],
  XRP: [0.52, -0.3],
};

const SUCCESS = {
  config: () => DEFAULT_CONFIG,
  weather: () =>
    buildSnapshot({ now: Date.now(), hour: () => ({ conditionCode: 61, rainChancePct: 60 }) }),
  places: () => [v.parse(place, { name: "Berlin", lat: 52.52, lon: 13.41, country: "Germany" })],
  quotes: (symbols) =>
    symbols
      .filter((symbol) => PRICES[symbol])
      .map((symbol) => {
        const [priceUsd, change24hPct] = PRICES[symbol];
        return v.parse(quote, {
          symbol,
          priceUsd,
          change24hPct,
          fetchedAt: new Date().toISOString(),
        });
      }),
  feed: (url) =>
    v.parse(feedAnswer, {
      url,
      title: "Fixed Gazette",
      items: [1, 2, 3].map((age) => ({
        title: `Story ${age}`,
        link: `${url}${url.includes("?") ? "&" : "?"}story=${age}`,
        publishedAt: new Date(Date.now() - age * HOUR).toISOString(),
      })),
    }),
};

const refusal = (status, code) =>
  Object.assign(new Error(`Status ${status}`), { response: { status, data: { code } } });

const FAILURES = {
  404: () => refusal(404, "not_found"),
  502: () => refusal(502, "source_failed"),
  // The backend refuses a page that is no feed; elsewhere HTML fails the record's schema.
  html: (route) => (route === "feed" ? refusal(422, "not_a_feed") : new Error("Expected a record")),
  offline: () => new Error("Network Error"),
};

export const backendCalls = [];
let behaviours = {};

/**
 * Sets how routes answer, and forgets earlier calls. Each of `config`, `weather`, `places`, `quotes`,
 * `feed` and `all` takes `{delayMs, fail: 404 | 502 | "html" | "offline", answer(...arguments)}`.
 */
export function setBackend(next = {}) {
  behaviours = next;
  backendCalls.length = 0;
}

const route =
  (name) =>
  async (...values) => {
    backendCalls.push([name, ...values]);
    const { delayMs, fail, answer = SUCCESS[name] } = behaviours[name] ?? behaviours.all ?? {};
    if (delayMs)
      await new Promise((done) => setTimeout(done, Math.min(delayMs, REQUEST_TIMEOUT_MS)));
    if (delayMs >= REQUEST_TIMEOUT_MS)
      throw Object.assign(new Error("Timed out"), { code: "ECONNABORTED" });
    if (fail) throw FAILURES[fail](name);
    return answer(...values);
  };

const ROUTES = {
  "/config": () => route("config")(),
  "/weather": (place) => route("weather")(place),
  "/places": ({ q, lang }) => route("places")(q, lang),
  "/quotes": ({ symbols }) => route("quotes")(symbols.split(",")),
  "/feed": ({ url }) => route("feed")(url),
};

export const BACKEND_URL = "https://backend.example";

export const getRecord = async (path, schema, params) =>
  v.parse(schema, await ROUTES[path](params));
