import { HOUR } from "../../../../contract/time";
import { bandAt } from "./bands";
import { highest, hoursWithin } from "./exposure";
import { GARMENTS } from "./wardrobe";
import { SHORT_OUTING_MS } from "./wetness";

const MOST_STOPS = 4;
const ROUNDING_C = 0.5;
const LEAST_GAP_MS = 2 * HOUR;

const isShort = ({ start, end }) => end - start <= SHORT_OUTING_MS;

/** The moments worth a stop, the most telling first. */
function chooseMoments({ plan: { outings }, exposure: { moments } }, findings) {
  const at = (wall) => moments.find((moment) => moment.wall >= wall);
  const chosen = [];
  const gapTo = (moment) => Math.min(...chosen.map(({ wall }) => Math.abs(wall - moment.wall)));
  const add = (moment, leastGap) => {
    if (moment && chosen.length < MOST_STOPS && gapTo(moment) >= leastGap) chosen.push(moment);
  };

  for (const { start } of outings) add(at(start), 1);
  for (const finding of findings) if (finding.garment) add(finding.at, 1);
  for (const { peak } of findings) if (peak) add(at(peak.wall), LEAST_GAP_MS);
  for (const outing of outings) if (!isShort(outing)) add(at(outing.end), LEAST_GAP_MS);
  for (let left = MOST_STOPS - chosen.length; left > 0; left--) {
    add(highest(moments, gapTo), LEAST_GAP_MS);
  }
  if (chosen.length === 1) add(moments.at(-1), 1);
  return chosen.sort((a, b) => a.wall - b.wall);
}

/** The stretch whose rain a stop shows: a short outing whole, else its own hour while out. */
function stretchAt(wall, outings) {
  const outing = outings.find(({ start, end }) => start <= wall && wall <= end);
  if (wall === outing.end) return { start: wall - 1, end: wall };
  return isShort(outing) && wall === outing.start ? outing : { start: wall, end: wall + 1 };
}

/** Two stops that both read "0°" must not wear different things. */
function garmentAt(feelsC, { band, edges }) {
  const isNear = feelsC > band.from - ROUNDING_C && feelsC < band.to + ROUNDING_C;
  return GARMENTS[(isNear ? band : bandAt(feelsC, edges)).rank];
}

/** The picture of the day: two to four stops, or none where there are no hours to show. */
export function stopsFor(day, findings) {
  const { plan, reading } = day;
  const moments = chooseMoments(day, findings);
  if (moments.length < 2) return [];
  return moments.map(({ wall, isNow, feelsC }) => {
    const hours = hoursWithin([stretchAt(wall, plan.outings)], reading.hours);
    const hour = highest(
      hours,
      (each) => (each.wet ? 200 : each.possible ? 100 : 0) + each.rainChancePct,
    );
    return {
      wall,
      isNow,
      feelsC,
      garment: garmentAt(feelsC, day),
      form: hour?.form ?? "rain",
      chancePct: hour?.rainChancePct ?? null,
      precipMm: hour?.precipMm ?? null,
      isWet: Boolean(hour?.wet),
      isDry: Boolean(hour?.isKnown && !hour.possible),
    };
  });
}
