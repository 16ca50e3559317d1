import { DAY, HOUR } from "../../../../contract/time";
import { startOfDay, timeOfDay } from "../../../shared/lib/wallClock";

export const MOST_OUTINGS = 3;
export const USUAL_HOURS = { from: "08:00", to: "20:00" };

const AFTERNOON = { from: "12:00", to: "18:00" };

export const PRESETS = {
  commute: {
    workday: [
      { from: "08:00", to: "09:00" },
      { from: "17:30", to: "18:30" },
    ],
    dayOff: [AFTERNOON],
  },
  allDay: { workday: [USUAL_HOURS], dayOff: [{ from: "10:00", to: "20:00" }] },
  nightShift: { workday: [{ from: "22:00", to: "06:00" }], dayOff: [AFTERNOON] },
};

/** A reader who has stated no hours may be out this long from any moment. */
const SOON_MS = 3 * HOUR;
const ERRAND_MS = HOUR;
const ERRAND_STARTS = timeOfDay("12:00");

// A span is `{start, end}` in the place's wall time.

export const overlap = (a, b) => Math.max(0, Math.min(a.end, b.end) - Math.max(a.start, b.start));

/** In order, with those that touch made one. */
export function joined(spans) {
  const result = [];
  for (const { start, end } of [...spans].sort((a, b) => a.start - b.start)) {
    const last = result.at(-1);
    if (last && start <= last.end) last.end = Math.max(last.end, end);
    else result.push({ start, end });
  }
  return result;
}

/** An end at or before the start falls on the next day. */
const lengthOf = ({ from, to }) => (timeOfDay(to) - timeOfDay(from) + DAY) % DAY || DAY;

export const endsNextDay = (outing) => timeOfDay(outing.from) + lengthOf(outing) > DAY;

function spanOn(day, outing) {
  const start = day + timeOfDay(outing.from);
  return { start, end: start + lengthOf(outing) };
}

function statedOn(day, { outings, workdays }) {
  const isWorkday = workdays.includes(new Date(day).getUTCDay());
  return joined(outings[isWorkday ? "workday" : "dayOff"].map((outing) => spanOn(day, outing)));
}

const leftOf = (spans, wall) =>
  spans
    .filter(({ end }) => end > wall)
    .map(({ start, end }) => ({ start: Math.max(start, wall), end }));

const errandAt = (start) => [{ start, end: start + ERRAND_MS }];

// A plan is `{occasion, day, outings}`. The occasion is "usual" where no hours are stated, "stated"
// where they are, and else "home" (a day with none) or "back" (all are over), which dress the
// reader for a short errand.

/** The plan for a day that has not begun. */
export function planFor(day, record) {
  if (!record.outings) return { occasion: "usual", day, outings: [spanOn(day, USUAL_HOURS)] };
  const outings = statedOn(day, record);
  if (outings.length) return { occasion: "stated", day, outings };
  return { occasion: "home", day, outings: errandAt(day + ERRAND_STARTS) };
}

/** The plan for what is left of the day at `wall`. */
export function planAt(wall, record) {
  const day = startOfDay(wall);
  if (!record.outings) {
    const soon = { start: wall, end: Math.min(wall + SOON_MS, day + DAY) };
    const outings = leftOf(joined([soon, spanOn(day, USUAL_HOURS)]), wall);
    return { occasion: "usual", day, outings };
  }
  const today = statedOn(day, record);
  const [overnight] = leftOf(statedOn(day - DAY, record), wall);
  // Until the reader is back from last night, the next night is another day's matter.
  const outings = overnight
    ? leftOf(joined([overnight, ...today]), wall).filter(({ start }) => start < wall + DAY / 2)
    : leftOf(today, wall);
  if (outings.length) return { occasion: "stated", day, outings };
  return { occasion: today.length ? "back" : "home", day, outings: errandAt(wall) };
}

/** What a new outing starts as: an hour, beginning an hour or so after the `last` one. */
export function outingAfter(last) {
  if (!last) return AFTERNOON;
  const onTheHour = (later) =>
    `${String((Math.ceil(timeOfDay(last.to) / HOUR) + later) % 24).padStart(2, "0")}:00`;
  return { from: onTheHour(1), to: onTheHour(2) };
}
