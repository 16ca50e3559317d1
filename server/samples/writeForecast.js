import { DAY, HOUR, MINUTE, SECOND } from "../../contract/time.js";
import { offsetReader } from "../weather/zone.js";

const DAYS = 9;
const UNITS = {
  time: "unixtime",
  temperature_2m: "°C",
  apparent_temperature: "°C",
  wind_speed_10m: "km/h",
  wind_gusts_10m: "km/h",
  precipitation: "mm",
  snowfall: "cm",
};

const unix = (time) => Math.round(time / SECOND);
const columns = (rows) =>
  Object.fromEntries(Object.keys(rows[0]).map((name) => [name, rows.map((row) => row[name])]));

/**
 * Yesterday and eight days in the Open-Meteo forecast format. `valuesAt(time)` gives the variables
 * stamped at a time, and `sunOn(midnight)` a day's `[sunrise, sunset]`.
 */
export function writeForecast({ now, timeZone, valuesAt, sunOn }) {
  const offset = offsetReader(timeZone)(now) * MINUTE;
  const start = Math.floor((now + offset) / DAY) * DAY - offset - DAY;
  const rowAt = (time) => ({ time: unix(time), ...valuesAt(time) });
  const hours = Array.from({ length: DAYS * 24 }, (_, index) => rowAt(start + index * HOUR));
  const days = Array.from({ length: DAYS }, (_, index) => {
    const midnight = start + index * DAY;
    const [sunrise, sunset] = sunOn(midnight).map(unix);
    return { time: unix(midnight), sunrise, sunset };
  });
  return {
    utc_offset_seconds: offset / SECOND,
    timezone: timeZone,
    current_units: { ...UNITS },
    current: rowAt(now - (now % (15 * MINUTE))),
    hourly_units: { ...UNITS },
    hourly: columns(hours),
    daily_units: { ...UNITS },
    daily: columns(days),
  };
}
