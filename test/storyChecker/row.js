// The same for a day's row, as a screen reader is given it.
import { least, most, numberIn, reads } from "./facts.js";
import { chanceIsTrue, formIn, sizeIsTrue } from "./falls.js";

const SIZE = /^(?!.*chance).*(rain|drops|showers|snow)/;

function skyIsTrue(sky, hours) {
  if (/storm/.test(sky)) return hours.some((hour) => hour.isThundery);
  if (hours.some((hour) => hour.isLikely)) return false;
  const daylight = hours.filter((hour) => hour.isDay !== false);
  const shown = daylight.length ? daylight : hours;
  const share = (holds) => shown.filter((hour) => holds(hour.conditionCode)).length / shown.length;
  if (/fog/.test(sky)) return share((code) => code === 45 || code === 48) > 0;
  if (/^(sunny|clear)$/.test(sky)) return share((code) => code >= 2) < 0.5;
  return sky !== "overcast" || share((code) => code !== null && code <= 1) < 0.5;
}

/** Where the hours stop short of midnight, the row has more to go by, and must only hold them. */
function rangeIsTrue(low, high, hours) {
  const [coldest, warmest] = [least(hours, "tempC"), most(hours, "tempC")];
  if (hours.at(-1).clock % 24 === 23) return reads(low, coldest) && reads(high, warmest);
  return numberIn(low) <= coldest + 0.5 && numberIn(high) >= warmest - 0.5;
}

/** `[pattern, check]` for each part of the row that covers `hours`. */
export const rowRules = (hours) => [
  [/^(Today|Tomorrow|rest of the day)$/, () => true],
  [/^(?:from (\S+)° to )?(\S+)°$/, ([, low, high]) => rangeIsTrue(low ?? high, high, hours)],
  [/^(\d+)% chance of (rain|snow)$/, ([, chance, form]) => chanceIsTrue(chance, form, hours)],
  [/^gusts to (\d+) km\/h$/, ([, gust]) => reads(gust, most(hours, "gustKph"))],
  [SIZE, ({ input }) => sizeIsTrue(input, formIn(input), hours)],
  [/sunny|clear|cloudy|overcast|fog|storm/, ({ input }) => skyIsTrue(input, hours)],
];

/** An amount stays with the size that it follows. */
export const partsOfRow = (row) => row.split(/, (?![\d.]+ [mc]m)/);
