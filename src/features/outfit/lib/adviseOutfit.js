import { DAY } from "../../../../contract/time";
import { startOfDay } from "../../../shared/lib/wallClock";
import { bandAt, edgesOf, shiftOf } from "./bands";
import { colder, warmer } from "./changes";
import { exposureOf } from "./exposure";
import { planAt, planFor } from "./outings";
import { USUAL_READER } from "./reader";
import { stopsFor } from "./stops";
import { GARMENTS, itemsFor } from "./wardrobe";
import { warningsFor } from "./warnings";
import { dodge, likelyFall, lyingSnowCm, possibleFall } from "./wetness";

/** Whether a warning already gives all the hours of a fall. */
const isToldBy = (warnings, { periods }) =>
  warnings.some(
    (warning) =>
      warning.periods &&
      periods.every(({ start, end }) =>
        warning.periods.some((told) => told.start <= start && told.end >= end),
      ),
  );

const isHeat = ({ kind }) => kind === "heat";

function advise(plan, reading, record) {
  const exposure = exposureOf(plan, reading, record);
  if (!exposure) return null;
  const edges = edgesOf(record);
  const band = bandAt(exposure.departure.feelsC, edges);
  const garment = GARMENTS[band.rank];
  const met = { plan, reading, record, exposure, edges, band };
  const day = {
    ...met,
    shiftC: shiftOf(record),
    rain: likelyFall("rain", plan, reading),
    snow: likelyFall("snow", plan, reading),
    lyingSnowCm: lyingSnowCm(plan, reading),
    warnings: warningsFor(met),
  };

  const { warnings } = day;
  const falls = [day.rain, day.snow, possibleFall(exposure, day.rain ?? day.snow)]
    .filter((fall) => fall?.periods.length)
    .sort((a, b) => a.periods[0].start - b.periods[0].start);
  const changes = [colder(day), warmer(day)].filter(Boolean);
  const notes = [
    ...falls.filter((fall) => fall.kind === "snow" || !isToldBy(warnings, fall)),
    dodge(plan, reading),
    ...changes.filter(({ kind }) => kind !== "hotter" || !warnings.some(isHeat)),
  ].filter(Boolean);
  const isErrand = plan.occasion === "home" || plan.occasion === "back";

  return {
    ...plan,
    now: reading.wall,
    departure: exposure.departure,
    isCovered: exposure.isCovered,
    isDark: exposure.hours.length > 0 && exposure.hours.every((hour) => hour.isDay === false),
    travel: record.travel,
    likelyPct: reading.outlook.likelyPct,
    band,
    garment,
    wear: itemsFor(garment, day),
    warnings,
    notes,
    rainMm: day.rain?.totalMm ?? null,
    isSnowy: Boolean(day.snow?.isMet),
    stops: isErrand ? [] : stopsFor(day, [...changes, ...falls]),
    toldSpells: [...warnings, ...falls].flatMap(({ spells }) => spells ?? []),
  };
}

/**
 * What to wear for the rest of today, from a weather reading and the reader's outfit record.
 *
 * `garment` and `wear` are the outfit; `warnings` (the gravest first) and `notes` are what the
 * outings hold besides; `stops` picture the day. `occasion` is explained in outings.js. `isCovered`
 * is false where the forecast ends before the last outing does.
 */
export const adviseOutfit = (reading, record) =>
  advise(planAt(reading.wall, record), reading, record) ??
  advise(planAt(reading.wall, USUAL_READER), reading, record);

/** The same for the day that `wall` lies in, or null where the forecast does not reach it. */
export function adviseDay(reading, record, wall) {
  const day = startOfDay(wall);
  if (day === startOfDay(reading.wall)) return adviseOutfit(reading, record);
  return advise(planFor(day, record), reading, record);
}

export const adviseTomorrow = (reading, record) => adviseDay(reading, record, reading.wall + DAY);
