import { FRESH_MS } from "../../../../contract/freshness";
import { DAY, HOUR, MINUTE } from "../../../../contract/time";
import { dateOf, deviceOffset, startOfDay } from "../../../shared/lib/wallClock";
import { outlookOf, withPrecipitation } from "./precipitation";

/** The backend's cache and the app's may each add their time to an answer's age. */
export const OBSERVED_FOR_MS = 2 * FRESH_MS.weather;

/** A function from an instant to the place's wall time; the device's where the zone is not given. */
function placeClock({ utcOffsets }) {
  const changes = utcOffsets.map(({ from, minutes }) => ({ at: Date.parse(from), minutes }));
  return (at) => {
    const change = changes.findLast((each) => each.at <= at) ?? changes[0];
    return at + (change?.minutes ?? deviceOffset(at)) * MINUTE;
  };
}

function currentConditions(snapshot, thisHour, now) {
  const fetchedAt = Date.parse(snapshot.fetchedAt);
  const isOld = Math.abs(now - fetchedAt) > OBSERVED_FOR_MS;
  if (isOld && !thisHour) return null;
  // An hour that began after the fetch is nearer to now than the observation is.
  const useHour = isOld || (thisHour?.at > fetchedAt && thisHour.feelsLikeC !== null);
  const { tempC, feelsLikeC, conditionCode, windKph, humidity, isDay } = useHour
    ? thisHour
    : snapshot;
  return { tempC, feelsLikeC, conditionCode, windKph, humidity, isDay, isForecast: isOld };
}

/**
 * What a snapshot says at `now`, or null once it has run out. Hours and days are the place's own;
 * `hours[0]` is the present hour and carries the present figures.
 */
export function readWeather(snapshot, now) {
  const wallOf = placeClock(snapshot);
  const timeline = [...snapshot.pastHours, ...snapshot.hourly].map((row, index, rows) => {
    const at = Date.parse(row.time);
    return withPrecipitation({ ...row, at, wall: wallOf(at) }, rows[index + 1]);
  });
  const thisHour = timeline.find(({ at }) => at <= now && now < at + HOUR);
  const current = currentConditions(snapshot, thisHour, now);
  if (!current) return null;

  const hours = timeline
    .filter(({ at }) => at + HOUR > now)
    .map((hour) => (hour === thisHour ? { ...hour, ...current, isNow: true } : hour));
  const wall = wallOf(now);
  const midnight = startOfDay(wall);
  const rowOf = (dayWall) =>
    [snapshot.yesterday, ...snapshot.daily].find((day) => day?.date === dateOf(dayWall)) ?? null;
  const hoursOf = (dayWall) => hours.filter((hour) => startOfDay(hour.wall) === dayWall);
  const wallOrNull = (instant) => instant && wallOf(Date.parse(instant));

  const days = [0, 1, 2].flatMap((daysAhead) => {
    const dayWall = midnight + daysAhead * DAY;
    const day = rowOf(dayWall);
    if (!day) return [];
    return {
      ...day,
      ...outlookOf(day, hoursOf(dayWall)),
      daysAhead,
      wall: dayWall,
      sunrise: wallOrNull(day.sunrise),
      sunset: wallOrNull(day.sunset),
    };
  });

  const hoursLeft = hoursOf(midnight);
  return {
    wall,
    current,
    hours,
    hoursLeft,
    earlierHours: timeline.filter(({ at }) => at + HOUR <= now),
    days,
    today: days.find((day) => day.daysAhead === 0) ?? null,
    yesterday: rowOf(midnight - DAY),
    outlook: outlookOf(rowOf(midnight), hoursLeft),
    sample: snapshot.sample,
  };
}
