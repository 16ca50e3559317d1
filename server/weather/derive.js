// What follows from a forecast's hours and its sun, so that the source need not be asked for it.
import { DAY } from "../../contract/time.js";

const LEAST_HOURS_OF_A_DAY = 18;

function extreme(pick, hours, field) {
  const known = hours.map((hour) => hour[field]).filter((value) => value !== null);
  return known.length > 0 ? pick(...known) : null;
}

/** Fills a day's unknown figures as the source defines them: the extremes of its hours. */
export function withDayFigures(sent, hoursOfDay) {
  const hours = hoursOfDay.length >= LEAST_HOURS_OF_A_DAY ? hoursOfDay : [];
  return {
    minC: sent.minC ?? extreme(Math.min, hours, "tempC"),
    maxC: sent.maxC ?? extreme(Math.max, hours, "tempC"),
    rainChancePct: sent.rainChancePct ?? extreme(Math.max, hours, "rainChancePct"),
    conditionCode: sent.conditionCode ?? extreme(Math.max, hours, "conditionCode"),
    uvIndexMax: sent.uvIndexMax ?? extreme(Math.max, hours, "uvIndex"),
  };
}

/** "day" or "night" for the hours of a day on which the sun neither rises nor sets. */
export function polarByLight(hours) {
  const light = extreme(Math.max, hours, "isDay") ?? extreme(Math.max, hours, "uvIndex");
  if (light === null) return null;
  return light > 0 ? "day" : "night";
}

/** Gives `(time) => whether the sun is up`, which is null where the days do not tell. */
export function daylightReader(days, offsetMs) {
  const told = days
    .filter(({ polar, sunrise }) => polar || sunrise)
    .map(({ date, polar, sunrise, sunset }) => {
      const start = Date.parse(date) - offsetMs;
      if (polar) return { start, rise: start, set: polar === "day" ? start + DAY : start };
      return { start, rise: Date.parse(sunrise), set: Date.parse(sunset) };
    });
  return (time) => {
    // Any day's sun counts: in a northern summer it sets after midnight.
    if (told.some(({ rise, set }) => rise <= time && time < set)) return true;
    return told.some(({ start }) => start <= time && time < start + DAY) ? false : null;
  };
}
