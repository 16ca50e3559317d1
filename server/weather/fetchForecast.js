import { downloadJson } from "../sources/download.js";
import { MEGABYTE } from "../sources/units.js";
import { conditionsAt, WEEK_DAYS } from "./forecastAt.js";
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
    // The spare day closes the week's last hour, and leaves a whole week after midnight.
    forecast_days: WEEK_DAYS + 1,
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
