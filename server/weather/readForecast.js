import { DAY, HOUR, MINUTE, SECOND } from "../../contract/time.js";
import { ApiError } from "../errors.js";
import { daylightReader, polarByLight, withDayFigures } from "./derive.js";
import { CURRENT_FIELDS, DAY_FIELDS, INSTANT_FIELDS, PRECEDING_HOUR_FIELDS } from "./variables.js";
import { offsetReader, offsetsBetween } from "./zone.js";

export const unusableForecast = (problem) =>
  new ApiError("source_failed", `The weather source ${problem}.`);

/** A time that a server left unset comes as the first day of 1970. */
const UNSET_BEFORE = DAY;
const LONGEST_FORECAST = 17 * DAY;

const twoDecimals = (value) => Math.round(value * 100) / 100 + 0;

function readValue({ name, units, min, max, as = twoDecimals }, raw, unit) {
  if (typeof raw !== "number") return null;
  const convert = units && unit !== undefined ? Object.hasOwn(units, unit) && units[unit] : Number;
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

/** By the zone's own midnights, which the answer's fixed offset misses after a clock change. */
function hoursByDate(hours, timeZone, offsetMs) {
  const zoneOffsetAt = timeZone && hours.length > 0 && offsetReader(timeZone);
  const offsets = zoneOffsetAt
    ? offsetsBetween(zoneOffsetAt, hours[0].time, hours[0].time + LONGEST_FORECAST)
    : [];
  const byDate = new Map();
  for (const hour of hours) {
    const minutes = offsets.findLast(({ from }) => from <= hour.time)?.minutes;
    const date = dateAt(hour.time, minutes === undefined ? offsetMs : minutes * MINUTE);
    if (!byDate.has(date)) byDate.set(date, []);
    byDate.get(date).push(hour);
  }
  return byDate;
}

function readDays({ daily, daily_units: units }, offsetMs, hoursOfDate) {
  const readStart = (raw) => readTime(typeof raw === "string" ? `${raw}T00:00` : raw, offsetMs);
  return timesOf(daily, readStart).flatMap((start, index) => {
    if (start === null) return [];
    // By the fixed offset: after a clock change the zone would put this row on the day before.
    const date = dateAt(start, offsetMs);
    const hoursOfDay = hoursOfDate.get(date) ?? [];
    const sent = readFields(DAY_FIELDS, units, (name) => daily[name]?.[index]);
    const figures = withDayFigures(sent, hoursOfDay);
    if (figures.minC === null || figures.maxC === null) return [];
    const sun = readSun(
      readTime(daily.sunrise?.[index], offsetMs),
      readTime(daily.sunset?.[index], offsetMs),
      hoursOfDay,
    );
    return { date, ...figures, ...sun };
  });
}

/** An answer in the Open-Meteo forecast format, in our units, with times in milliseconds. */
export function readForecast(json) {
  const offsetMs = (json?.utc_offset_seconds ?? 0) * SECOND;
  if (!(json?.current || json?.hourly) || !(Math.abs(offsetMs) <= 15 * HOUR)) {
    throw unusableForecast("sent no forecast");
  }
  const hours = readHours(json, offsetMs);
  const timeZone = typeof json.timezone === "string" ? json.timezone : null;
  const days = readDays(json, offsetMs, hoursByDate(hours, timeZone, offsetMs));
  const isDayAt = daylightReader(days, offsetMs);
  const withDaylight = (row, time) => ({ ...row, isDay: row.isDay ?? isDayAt(time) });
  const currentTime = readTime(json.current?.time, offsetMs);
  const current = readFields(CURRENT_FIELDS, json.current_units, (name) => json.current?.[name]);
  return {
    timeZone,
    offsetMinutes: offsetMs / MINUTE,
    currentTime,
    current: withDaylight(current, currentTime),
    hours: hours.map((hour) => withDaylight(hour, hour.time)),
    days,
  };
}
