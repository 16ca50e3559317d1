import { DAY, HOUR } from "../../contract/time.js";

const RADIANS = Math.PI / 180;
const YEAR = 365.2425 * DAY;

/** 1 at the June solstice and -1 at the December one. */
export const northernSummer = (time) =>
  Math.cos((2 * Math.PI * (time - Date.UTC(2000, 5, 21))) / YEAR);
const declination = (time) => 23.44 * RADIANS * northernSummer(time);
export const hourAngle = (time, lon) => ((time / DAY) * 360 + lon - 180) * RADIANS;

/** The sine of the sun's height. */
export function sunHeight(time, { lat, lon }) {
  const [place, sun] = [lat * RADIANS, declination(time)];
  const overhead = Math.cos(place) * Math.cos(sun) * Math.cos(hourAngle(time, lon));
  return Math.sin(place) * Math.sin(sun) + overhead;
}

/** `[sunrise, sunset]` of the day that starts at `midnight`, good to about a quarter of an hour. */
export function sunOn(midnight, { lat, lon }) {
  const noonInUtcDay = (12 - lon / 15) * HOUR;
  const noon = Math.ceil((midnight - noonInUtcDay) / DAY) * DAY + noonInUtcDay;
  const horizon = -Math.tan(lat * RADIANS) * Math.tan(declination(noon));
  if (horizon >= 1) return [midnight, midnight];
  if (horizon <= -1) return [midnight, midnight + DAY];
  const halfDay = (Math.acos(horizon) / (2 * Math.PI)) * DAY;
  return [noon - halfDay, noon + halfDay];
}
