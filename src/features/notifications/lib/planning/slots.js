import { DAY, HOUR } from "../../../../../contract/time";
import { dateOf, timeOfDay } from "../../../../shared/lib/wallClock";

/** With today and yesterday that makes 62 at most, under the 64 that iOS keeps. */
const DAYS_AHEAD = 60;

export const WEEKEND = [6, 0];

/** No zone is further from UTC. */
export const WIDEST_OFFSET_MS = 14 * HOUR;

/**
 * The reader's chosen times from yesterday, whose alarm may still be on its way, to the end of the
 * window. `today` is a wall midnight.
 */
export function chosenSlots({ notifyTime, notifyDays, weekendTime }, today) {
  const days = Array.from({ length: DAYS_AHEAD + 2 }, (_, index) => today + (index - 1) * DAY);
  return days.flatMap((day) => {
    const weekday = new Date(day).getUTCDay();
    if (!notifyDays.includes(weekday)) return [];
    const time = (WEEKEND.includes(weekday) && weekendTime) || notifyTime;
    const date = dateOf(day);
    return { id: `briefing-${date}`, date, time, wall: day + timeOfDay(time) };
  });
}
