import { DAY, MINUTE } from "../../../contract/time";

// A "wall" value is a clock reading in some zone, written as if it were UTC milliseconds.
// Plain arithmetic on it gives that zone's days and hours, whatever zone the device is in.

export const deviceOffset = (at) => -new Date(at).getTimezoneOffset();

export const deviceWall = (at) => at + deviceOffset(at) * MINUTE;

export const startOfDay = (wall) => Math.floor(wall / DAY) * DAY;

export const dateOf = (wall) => new Date(wall).toISOString().slice(0, 10);

/** "08:30" as milliseconds after midnight. */
export function timeOfDay(text) {
  const [hours, minutes] = text.split(":").map(Number);
  return (hours * 60 + minutes) * MINUTE;
}

/** Monday first, numbered as `Date.getDay` does. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];
