import { DAY, HOUR } from "../../../../../contract/time";
import { dateOf, timeOfDay } from "../../../../shared/lib/wallClock";

// A slot is a time that the reader chose: `{id, date, time, wall}`, as in "briefing-2027-03-03",
// "2027-03-03", "08:00". With its instant, `at` and `isPinned`, it is a delivery.

const MORNINGS_AHEAD = 60;
// An evening needs a forecast, and none lasts longer.
const EVENINGS_AHEAD = 4;
const EVENING = "evening";

export const WEEKEND = [6, 0];

/** No zone is further from UTC. */
export const WIDEST_OFFSET_MS = 14 * HOUR;

export const isEvening = ({ id }) => id.startsWith(EVENING);

const weekdayOf = (day) => new Date(day).getUTCDay();

/** From yesterday, whose alarm may still be on its way. `today` is a wall midnight. */
const daysAround = (today, ahead) =>
  Array.from({ length: ahead + 2 }, (_, index) => today + (index - 1) * DAY);

function slotOn(day, name, time) {
  const date = dateOf(day);
  return { id: `${name}-${date}`, date, time, wall: day + timeOfDay(time) };
}

export const morningSlots = ({ notifyTime, notifyDays, weekendTime }, today) =>
  daysAround(today, MORNINGS_AHEAD)
    .filter((day) => notifyDays.includes(weekdayOf(day)))
    .map((day) =>
      slotOn(day, "briefing", (WEEKEND.includes(weekdayOf(day)) && weekendTime) || notifyTime),
    );

/** The evening before each chosen day. */
export const eveningSlots = ({ eveningEnabled, eveningTime, notifyDays }, today) =>
  daysAround(today, EVENINGS_AHEAD)
    .filter((day) => eveningEnabled && notifyDays.includes(weekdayOf(day + DAY)))
    .map((day) => slotOn(day, EVENING, eveningTime));
