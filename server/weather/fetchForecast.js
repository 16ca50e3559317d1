import { downloadJson } from "../sources/download.js";
import { MEGABYTE } from "../sources/units.js";
import { conditionsAt } from "./forecastAt.js";
import { readForecast, WANTED_VARIABLES } from "./readForecast.js";

const SOURCE = { name: "The weather source", maxBytes: 2 * MEGABYTE };

function forecastUrl(baseUrl, { lat, lon }) {
  const url = new URL(baseUrl);
  url.pathname = url.pathname.replace(/(?:\/v1(?:\/forecast)?)?\/*$/, "/v1/forecast");
  const query = {
    latitude: lat,
    longitude: lon,
    timezone: "auto",
    // ISO labels go wrong after a clock change.
    timeformat: "unixtime",
    past_days: 1,
    // The fourth day is spare, so that three are left after midnight.
    forecast_days: 4,
    ...WANTED_VARIABLES,
  };
  for (const [name, value] of Object.entries(query)) url.searchParams.set(name, value);
  return url.href;
}

export async function fetchForecast(baseUrl, position, { signal, now }) {
  const forecast = readForecast(await downloadJson(forecastUrl(baseUrl, position), SOURCE, signal));
  // Throws for a forecast that misses the present, so it never replaces the last good one.
  conditionsAt(forecast, now());
  return forecast;
}
