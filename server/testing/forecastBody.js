import { HOUR } from "../../contract/time.js";
import { writeForecast } from "../samples/writeForecast.js";

const MILD_AND_DRY = {
  temperature_2m: 15,
  apparent_temperature: 14,
  relative_humidity_2m: 60,
  weather_code: 2,
  wind_speed_10m: 10,
  wind_gusts_10m: 18,
  precipitation_probability: 0,
  precipitation: 0,
  uv_index: 1,
};

/**
 * A weather server's answer around `now`. `values` overrides variables by the source's own names:
 * an object, or a function of the time in milliseconds at which the source stamps them.
 */
export function forecastBody({
  now = Date.now(),
  timeZone = "Europe/Berlin",
  values = {},
  sunOn = (midnight) => [midnight + 6 * HOUR, midnight + 18 * HOUR],
} = {}) {
  const valuesAt = (time) => ({
    ...MILD_AND_DRY,
    ...(typeof values === "function" ? values(time) : values),
  });
  return writeForecast({ now, timeZone, valuesAt, sunOn });
}
