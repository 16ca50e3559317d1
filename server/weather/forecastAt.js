import { DAY, HOUR, MINUTE } from "../../contract/time.js";
import { dateAt, unusableForecast } from "./readForecast.js";
import { offsetReader, offsetsBetween } from "./zone.js";

// Three days unopened, and then the whole of the fourth.
const NEAR_HOURS = 100;
const PAST_HOURS = 24;
export const WEEK_DAYS = 7;
// Some models stamp "current" at the last whole hour, and the cache adds to its age.
const CURRENT_HOLDS_MS = 90 * MINUTE;

const iso = (time) => new Date(time).toISOString();
const withIsoTime = (hour) => ({ ...hour, time: iso(hour.time) });

/** The source's own "current" while it holds, else the forecast for this hour. */
export function conditionsAt({ current, currentTime, hours }, time) {
  if (current.tempC !== null && Math.abs(time - currentTime) <= CURRENT_HOLDS_MS) return current;
  const hour = hours.find((row) => row.time <= time && time < row.time + HOUR);
  if (!hour) throw unusableForecast("gave no temperature for the present hour");
  return Object.fromEntries(Object.keys(current).map((field) => [field, hour[field]]));
}

/** The weather fields of a snapshot, as they stand at `time`. */
export function forecastAt(forecast, time) {
  const conditions = conditionsAt(forecast, time);
  const endingWithin = (from, to) =>
    forecast.hours.filter((hour) => hour.time + HOUR > from && hour.time + HOUR <= to);
  const weekEnd = time + WEEK_DAYS * DAY;
  const pastHours = endingWithin(time - PAST_HOURS * HOUR, time).slice(-PAST_HOURS);
  const coming = endingWithin(time, weekEnd).slice(0, WEEK_DAYS * 24);

  const zoneOffsetAt = forecast.timeZone && offsetReader(forecast.timeZone);
  const offsetAt = zoneOffsetAt || (() => forecast.offsetMinutes);
  const offsetMs = offsetAt(time) * MINUTE;
  const [yesterday, today] = [dateAt(time - DAY, offsetMs), dateAt(time, offsetMs)];
  const spanStart = Math.min((pastHours[0] ?? coming[0])?.time ?? time, time);
  const offsets = offsetsBetween(offsetAt, spanStart, weekEnd);

  return {
    ...conditions,
    timeZone: zoneOffsetAt ? forecast.timeZone : null,
    utcOffsets: offsets.map(({ from, minutes }) => ({ from: iso(from), minutes })),
    pastHours: pastHours.map(withIsoTime),
    hourly: coming.slice(0, NEAR_HOURS).map(withIsoTime),
    laterHours: coming.slice(NEAR_HOURS).map(withIsoTime),
    daily: forecast.days.filter(({ date }) => date >= today).slice(0, WEEK_DAYS),
    yesterday: forecast.days.find(({ date }) => date === yesterday) ?? null,
  };
}
