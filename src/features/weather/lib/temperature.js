import { DAY, HOUR } from "../../../../contract/time";
import { startOfDay } from "../../../shared/lib/wallClock";
import { highest } from "./figures";

const NOTICEABLE_C = 3;
const RISE_FROM_C = 1.5;
const DAYTIME = { from: 8 * HOUR, to: 20 * HOUR };
const NOON = 12 * HOUR;
const EVENING_FROM = 18 * HOUR;

const clockOf = (wall) => wall - startOfDay(wall);
/** To a tenth, as the figures come: 8.2 − 5.2 must be 3. */
const gap = (a, b) => Math.round((a - b) * 10) / 10;

export const isMorning = (wall) => clockOf(wall) < NOON;

/** From the evening on, "ahead" runs through the night; before it, to the end of the day. */
export const isEvening = (wall) => clockOf(wall) >= EVENING_FROM;
export const horizonOf = (wall) => startOfDay(wall) + DAY + (isEvening(wall) ? DAYTIME.from : 0);

/** The feels-like, where it is far enough from the air's temperature to be worth saying. */
export const notableFeelsLike = ({ tempC, feelsLikeC }) =>
  feelsLikeC !== null && Math.abs(gap(feelsLikeC, tempC)) >= NOTICEABLE_C ? feelsLikeC : null;

/** Where the temperature is heading: `{direction: "rising" | "falling", tempC, wall}`, or null. */
export function temperatureTrend({ current, hours, today, wall }) {
  const horizon = horizonOf(wall);
  // Every day cools after dark, which is no news in the morning.
  const fallsBy = isMorning(wall) ? startOfDay(wall) + DAYTIME.to : horizon - HOUR;
  const ahead = hours.filter((hour) => hour.wall > wall && hour.wall < horizon);
  const pick = (some, sign) =>
    some.reduce((best, hour) => (sign * hour.tempC > sign * best.tempC ? hour : best), current);
  const peak = pick(ahead, 1);
  const dip = pick(
    ahead.filter((hour) => hour.wall <= fallsBy),
    -1,
  );

  const [rise, fall] = [gap(peak.tempC, current.tempC), gap(current.tempC, dip.tempC)];
  const isAfternoon = !isMorning(wall) && !isEvening(wall);
  if (fall >= NOTICEABLE_C && (rise < RISE_FROM_C || (!isAfternoon && fall > rise))) {
    return { direction: "falling", tempC: dip.tempC, wall: dip.wall };
  }
  if (rise >= RISE_FROM_C) return { direction: "rising", tempC: peak.tempC, wall: peak.wall };
  // Without its hours, a morning still has the day's high ahead.
  if (isMorning(wall) && !ahead.length && today && gap(today.maxC, current.tempC) >= RISE_FROM_C) {
    return { direction: "rising", tempC: today.maxC, wall: null };
  }
  return null;
}

/**
 * The high of the daytime that is left, less that of the same hours yesterday, where a person would
 * notice it. Calendar highs mislead: a warm midnight can crown a freezing day.
 */
export function warmerThanYesterday(hoursLeft, earlierHours) {
  const daytime = hoursLeft.filter(
    ({ wall }) => clockOf(wall) >= DAYTIME.from && clockOf(wall) < DAYTIME.to,
  );
  if (!daytime.length) return null;
  const [from, to] = [daytime[0].wall - DAY, daytime.at(-1).wall - DAY];
  const yesterday = earlierHours.filter(({ wall }) => wall >= from && wall <= to);
  // One may be missing on the day that the clocks change.
  if (!yesterday.length || yesterday.length < daytime.length - 1) return null;
  const warmer = gap(highest(daytime, "tempC"), highest(yesterday, "tempC"));
  return Math.abs(warmer) >= NOTICEABLE_C ? warmer : null;
}
