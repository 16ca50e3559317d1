import * as v from "valibot";
import { FRESH_MS } from "../../../../contract/freshness";
import { weatherHours } from "../../../../contract/records/weather";
import { DAY, HOUR, MINUTE } from "../../../../contract/time";
import { dateOf, deviceOffset, startOfDay } from "../../../shared/lib/wallClock";
import { readDay } from "./days";
import { fallsAs, outlookOf, settleHour, settlePresentCode, withPresent } from "./precipitation";
import { spellsOf } from "./spells";
import { temperatureTrend, warmerThanYesterday } from "./temperature";

/** The backend's cache and the app's may each add their time to an answer's age. */
export const OBSERVED_FOR_MS = 2 * FRESH_MS.weather;
export const NEAR_DAYS = 3;
const WEEK_DAYS = 7;

/** A function from an instant to the place's wall time; the device's where the zone is not given. */
function placeClock({ utcOffsets }) {
  const changes = utcOffsets.map(({ from, minutes }) => ({ at: Date.parse(from), minutes }));
  return (at) => {
    const change = changes.findLast((each) => each.at <= at) ?? changes[0];
    return at + (change?.minutes ?? deviceOffset(at)) * MINUTE;
  };
}

function currentConditions(snapshot, thisHour, now) {
  const isForecast = Math.abs(now - Date.parse(snapshot.fetchedAt)) > OBSERVED_FOR_MS;
  const source = isForecast ? thisHour : snapshot;
  if (!source) return null;
  const { tempC, feelsLikeC, windKph, humidity } = source;
  const conditionCode = settlePresentCode(source.conditionCode, thisHour);
  const gustKph = thisHour?.gustKph ?? null;
  return {
    tempC,
    feelsLikeC,
    conditionCode,
    falls: isForecast ? thisHour.wet : fallsAs(conditionCode),
    windKph,
    gustKph: gustKph && Math.max(gustKph, windKph),
    humidity,
    isDay: source.isDay,
    isForecast,
  };
}

function read(snapshot, now, { rows, dayCount }) {
  const wallOf = placeClock(snapshot);
  const timeline = rows.map((row, index) => {
    const hour = settleHour(row, rows[index + 1]);
    hour.at = Date.parse(row.time);
    hour.wall = wallOf(hour.at);
    return hour;
  });
  const thisHour = timeline.find(({ at }) => at <= now && now < at + HOUR);
  const current = currentConditions(snapshot, thisHour, now);
  if (!current) return null;

  const earlierHours = timeline.filter(({ at }) => at + HOUR <= now);
  const hours = timeline
    .filter(({ at }) => at + HOUR > now)
    .map((hour) => (hour === thisHour ? withPresent(hour, current) : hour));
  const wall = wallOf(now);
  const midnight = startOfDay(wall);
  const hoursOf = (day) => hours.filter((hour) => hour.wall >= day && hour.wall < day + DAY);
  const wallOrNull = (instant) => instant && wallOf(Date.parse(instant));

  const days = Array.from({ length: dayCount }, (_, daysAhead) => {
    const dayWall = midnight + daysAhead * DAY;
    const date = dateOf(dayWall);
    const row = snapshot.daily.find((day) => day.date === date);
    if (!row) return null;
    return {
      ...readDay({
        row,
        wall: dayWall,
        hours: hoursOf(dayWall),
        current: daysAhead ? null : current,
      }),
      daysAhead,
      sunrise: wallOrNull(row.sunrise),
      sunset: wallOrNull(row.sunset),
    };
  }).filter(Boolean);

  const today = days.find((day) => day.daysAhead === 0) ?? null;
  const hoursLeft = hoursOf(midnight);
  const { rain, snow, likelyPct } =
    today ?? outlookOf(null, hoursLeft, current.isForecast ? null : current.falls);
  return {
    wall,
    current,
    hours,
    hoursLeft,
    earlierHours,
    spells: spellsOf(hours),
    days,
    today,
    outlook: { rain, snow, likelyPct },
    trend: temperatureTrend({ current, hours, today, wall }),
    warmerThanYesterdayC: warmerThanYesterday(hoursLeft, earlierHours),
    sample: snapshot.sample,
  };
}

/**
 * What a snapshot says at `now`, or null once it has run out. Hours and days are the place's own;
 * `hours[0]` is the present hour and carries the present figures.
 */
export const readWeather = (snapshot, now) =>
  read(snapshot, now, { rows: [...snapshot.pastHours, ...snapshot.hourly], dayCount: NEAR_DAYS });

/** The same reading, carried through the whole week. It costs more, so the Briefing does without. */
export function readWeek(snapshot, now) {
  const laterHours = v.parse(v.fallback(weatherHours, []), snapshot.laterHours);
  const rows = [...snapshot.pastHours, ...snapshot.hourly, ...laterHours];
  return read(snapshot, now, { rows, dayCount: WEEK_DAYS });
}
