import { downloadJson } from "../sources/download.js";
import { MEGABYTE } from "../sources/units.js";
import { conditionsAt, WEEK_DAYS } from "./forecastAt.js";
import { readForecast, unusableForecast } from "./readForecast.js";
import { WANTED_VARIABLES } from "./variables.js";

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

const hasHoursAfter = (forecast, time) => forecast.hours.some((hour) => hour.time > time);

/** Throws for a forecast that must not replace `lastGood`: a poorer one, or one without the present. */
export async function fetchForecast(baseUrl, position, { signal, now, lastGood }) {
  const forecast = readForecast(await downloadJson(forecastUrl(baseUrl, position), SOURCE, signal));
  conditionsAt(forecast, now());
  if (!hasHoursAfter(forecast, now()) && lastGood && hasHoursAfter(lastGood.read(), now())) {
    throw unusableForecast("sent no hours");
  }
  return forecast;
}
