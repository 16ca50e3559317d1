import { DAY, HOUR, MINUTE, SECOND } from "../../contract/time.js";
import { offsetReader } from "../weather/zone.js";

const DAYS = 5;
const UNITS = {
  time: "unixtime",
  temperature_2m: "°C",
  apparent_temperature: "°C",
  temperature_2m_min: "°C",
  temperature_2m_max: "°C",
  wind_speed_10m: "km/h",
  precipitation: "mm",
};

const unix = (time) => Math.round(time / SECOND);
const columns = (rows) =>
  Object.fromEntries(Object.keys(rows[0]).map((name) => [name, rows.map((row) => row[name])]));

function summarise(hours) {
  const extreme = (pick, name) => {
    const known = hours.map((hour) => hour[name]).filter((value) => typeof value === "number");
    return known.length > 0 ? pick(...known) : null;
  };
  return {
    temperature_2m_min: extreme(Math.min, "temperature_2m"),
    temperature_2m_max: extreme(Math.max, "temperature_2m"),
    precipitation_probability_max: extreme(Math.max, "precipitation_probability"),
    weather_code: extreme(Math.max, "weather_code"),
    uv_index_max: extreme(Math.max, "uv_index"),
  };
}

/**
 * Yesterday and four days in the Open-Meteo forecast format. `valuesAt(time)` gives the variables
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
    const summary = summarise(hours.slice(index * 24, (index + 1) * 24));
    return { time: unix(midnight), ...summary, sunrise, sunset };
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
