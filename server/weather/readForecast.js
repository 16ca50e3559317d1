import { DAY, HOUR, MINUTE, SECOND } from "../../contract/time.js";
import { ApiError } from "../errors.js";
import { daylightReader, polarByLight, withDayFigures } from "./derive.js";

// Each unit that the format names, with its conversion to ours.
const same = (value) => value;
const CELSIUS = { "°C": same, "°F": (f) => ((f - 32) * 5) / 9 };
const KPH = {
  "km/h": same,
  "mp/h": (mph) => mph * 1.609344,
  mph: (mph) => mph * 1.609344,
  "m/s": (ms) => ms * 3.6,
  kn: (knots) => knots * 1.852,
};
const MILLIMETRES = { mm: same, inch: (inches) => inches * 25.4 };
const CENTIMETRES = { cm: same, inch: (inches) => inches * 2.54 };

// A value outside its range is a fill value such as -999, so it is unknown.
const temperature = (name) => ({ name, units: CELSIUS, min: -120, max: 90 });
const percentage = (name) => ({ name, min: 0, max: 100 });
const ultraviolet = (name) => ({ name, min: 0, max: 40 });
const conditionCode = { name: "weather_code", min: 0, max: 9999 };
const speed = (name) => ({ name, units: KPH, min: 0, max: 500 });
// Sources charge by the variable, so what follows from the others is read if sent, but not asked for.
const derivable = (field) => ({ ...field, isDerivable: true });

const INSTANT_FIELDS = {
  tempC: temperature("temperature_2m"),
  feelsLikeC: temperature("apparent_temperature"),
  windKph: speed("wind_speed_10m"),
  humidity: percentage("relative_humidity_2m"),
  isDay: derivable({ name: "is_day", min: 0, max: 1, as: Boolean }),
};
const CURRENT_FIELDS = { ...INSTANT_FIELDS, conditionCode };
// The source's manual calls the hourly code an instant, but works it out from these amounts.
const PRECEDING_HOUR_FIELDS = {
  conditionCode,
  rainChancePct: percentage("precipitation_probability"),
  precipMm: { name: "precipitation", units: MILLIMETRES, min: 0, max: 1000 },
  snowCm: { name: "snowfall", units: CENTIMETRES, min: 0, max: 1000 },
  gustKph: speed("wind_gusts_10m"),
  uvIndex: ultraviolet("uv_index"),
};
const DAY_FIELDS = {
  minC: derivable(temperature("temperature_2m_min")),
  maxC: derivable(temperature("temperature_2m_max")),
  rainChancePct: derivable(percentage("precipitation_probability_max")),
  conditionCode: derivable(conditionCode),
  uvIndexMax: derivable(ultraviolet("uv_index_max")),
};

const namesOf = (fields) =>
  Object.values(fields).flatMap(({ name, isDerivable }) => (isDerivable ? [] : name));

export const WANTED_VARIABLES = {
  current: namesOf(CURRENT_FIELDS),
  hourly: namesOf({ ...INSTANT_FIELDS, ...PRECEDING_HOUR_FIELDS }),
  daily: ["sunrise", "sunset"],
};

export const unusableForecast = (problem) =>
  new ApiError("source_failed", `The weather source ${problem}.`);

/** A time that a server left unset comes as the first day of 1970. */
const UNSET_BEFORE = DAY;

const twoDecimals = (value) => Math.round(value * 100) / 100 + 0;

function readValue({ name, units, min, max, as = twoDecimals }, raw, unit) {
  if (typeof raw !== "number") return null;
  const convert = units && unit !== undefined ? Object.hasOwn(units, unit) && units[unit] : same;
  if (!convert) throw unusableForecast(`gave ${name} in an unknown unit`);
  const value = convert(raw);
  return value >= min && value <= max ? as(value) : null;
}

function readFields(fields, units, rawValueOf) {
  const row = {};
  for (const key in fields) {
    const field = fields[key];
    row[key] = readValue(field, rawValueOf(field.name), units?.[field.name]);
  }
  return row;
}

/** Unix seconds, or an ISO label written in the answer's one fixed offset. */
function readTime(raw, offsetMs) {
  const time = typeof raw === "number" ? raw * SECOND : Date.parse(`${raw}Z`) - offsetMs;
  return Math.abs(time) < Date.UTC(9999) ? time : null;
}

const timesOf = (block, read) => (Array.isArray(block?.time) ? block.time.map(read) : []);

function readHours({ hourly, hourly_units: units }, offsetMs) {
  const times = timesOf(hourly, (raw) => readTime(raw, offsetMs));
  return times
    .map((time, index) => ({
      time,
      ...readFields(INSTANT_FIELDS, units, (name) => hourly[name]?.[index]),
      // The source stamps these at the end of their hour, and we at its start.
      ...readFields(PRECEDING_HOUR_FIELDS, units, (name) =>
        times[index + 1] === time + HOUR ? hourly[name]?.[index + 1] : null,
      ),
    }))
    .filter((hour) => hour.time >= UNSET_BEFORE && hour.tempC !== null)
    .sort((a, b) => a.time - b.time);
}

function readSun(sunrise, sunset, hoursOfDay) {
  const noTimes = (polar) => ({ sunrise: null, sunset: null, polar });
  if (sunrise === null || sunset === null) return noTimes(null);
  if (sunset - sunrise >= DAY) return noTimes("day");
  // Older servers send 1970 for both polar day and polar night, so the hours must tell.
  if (sunrise < UNSET_BEFORE) return noTimes(polarByLight(hoursOfDay));
  if (sunrise === sunset) return noTimes("night");
  const [rise, set] = [sunrise, sunset].map((time) => new Date(time).toISOString());
  return { sunrise: rise, sunset: set, polar: null };
}

export const dateAt = (time, offsetMs) => new Date(time + offsetMs).toISOString().slice(0, 10);

function readDays({ daily, daily_units: units }, offsetMs, hours) {
  const readStart = (raw) => readTime(typeof raw === "string" ? `${raw}T00:00` : raw, offsetMs);
  return timesOf(daily, readStart).flatMap((start, index) => {
    if (start === null) return [];
    const hoursOfDay = hours.filter(({ time }) => time >= start && time < start + DAY);
    const sent = readFields(DAY_FIELDS, units, (name) => daily[name]?.[index]);
    const figures = withDayFigures(sent, hoursOfDay);
    if (figures.minC === null || figures.maxC === null) return [];
    const sun = readSun(
      readTime(daily.sunrise?.[index], offsetMs),
      readTime(daily.sunset?.[index], offsetMs),
      hoursOfDay,
    );
    // By the fixed offset: after a clock change the zone would put this row on the day before.
    return { date: dateAt(start, offsetMs), ...figures, ...sun };
  });
}

/** An answer in the Open-Meteo forecast format, in our units, with times in milliseconds. */
export function readForecast(json) {
  const offsetMs = (json?.utc_offset_seconds ?? 0) * SECOND;
  if (!(json?.current || json?.hourly) || !(Math.abs(offsetMs) <= 15 * HOUR)) {
    throw unusableForecast("sent no forecast");
  }
  const hours = readHours(json, offsetMs);
  const days = readDays(json, offsetMs, hours);
  const isDayAt = daylightReader(days, offsetMs);
  const withDaylight = (row, time) => ({ ...row, isDay: row.isDay ?? isDayAt(time) });
  const currentTime = readTime(json.current?.time, offsetMs);
  const current = readFields(CURRENT_FIELDS, json.current_units, (name) => json.current?.[name]);
  return {
    timeZone: typeof json.timezone === "string" ? json.timezone : null,
    offsetMinutes: offsetMs / MINUTE,
    currentTime,
    current: withDaylight(current, currentTime),
    hours: hours.map((hour) => withDaylight(hour, hour.time)),
    days,
  };
}
