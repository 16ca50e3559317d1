import { conditionText } from "../../contract/conditions.js";
import { MINUTE } from "../../contract/time.js";
import { ApiError } from "../errors.js";
import { MEGABYTE } from "../sources/units.js";
import { createSourceCache } from "../sources/sourceCache.js";
import { fetchForecast } from "./fetchForecast.js";
import { forecastAt } from "./forecastAt.js";

const CACHE = { freshMs: 15 * MINUTE, maxBytes: 24 * MEGABYTE };
// Every zone's hours and days begin on a quarter of an hour.
const QUARTER_HOUR = 15 * MINUTE;

export function createWeatherService({ settings, config, gazetteer, samples, now, logFailure }) {
  const baseUrl = settings.weatherUrl ?? samples?.weatherUrl;
  const read = createSourceCache(CACHE, { ...settings, now, onFailure: logFailure });

  return async function getWeather({ lat, lon, lang }) {
    if (!baseUrl) throw new ApiError("not_configured", "No weather source: set WEATHER_URL.");
    const { value, stamp, validUntil } = await read({
      key: `${lat},${lon}`,
      source: baseUrl,
      load: (signal, lastGood) => fetchForecast(baseUrl, { lat, lon }, { signal, now, lastGood }),
    });
    const time = now();
    const forecast = forecastAt(value, time);
    const placeNames = gazetteer.namesNear(lat, lon);
    return {
      body: {
        placeName: placeNames?.[lang] ?? null,
        placeNames,
        conditionText: conditionText(forecast.conditionCode, lang, forecast.isDay),
        ...forecast,
        ...(settings.weatherUrl
          ? { credit: config.current.weatherCredit }
          : { credit: null, sample: true }),
        ...stamp,
      },
      validUntil: Math.min(validUntil, time - (time % QUARTER_HOUR) + QUARTER_HOUR),
      isPublic: true,
    };
  };
}
