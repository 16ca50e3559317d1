import { DAY, HOUR } from "../../../../contract/time";
import { startOfDay, timeOfDay } from "../../../shared/lib/wallClock";

export const USUAL_HOURS = { from: "08:00", to: "20:00" };

/**
 * The outing that is under way at `wall`, else the one that starts on that day, as wall values.
 * An end at or before the start falls on the next day.
 */
export function outingAt(wall, { from, to }) {
  const length = (timeOfDay(to) - timeOfDay(from) + DAY) % DAY || DAY;
  const today = startOfDay(wall) + timeOfDay(from);
  const start = wall < today - DAY + length ? today - DAY : today;
  return { start, end: start + length };
}

export const dayAfter = ({ start, end }) => ({ start: start + DAY, end: end + DAY });

/**
 * Temperature and wind are `moments`, so the reading on the way home counts. Rain and sun fill
 * `spans`, so the hour that begins at the front door does not.
 */
export function hoursOf({ start, end }, hours) {
  const moments = hours.filter(({ wall }) => wall + HOUR > start && wall <= end);
  return { moments, spans: moments.filter(({ wall }) => wall < end) };
}
