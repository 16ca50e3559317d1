import { DAY, HOUR, MINUTE } from "../../../../contract/time";
import { highest, hoursWithin, spanOf, sum, tenths } from "./exposure";
import { joined, overlap } from "./outings";

export const POSSIBLE_FROM_PCT = 25;
export const POSSIBLE_FROM_MM = 0.5;
export const SHORT_OUTING_MS = 90 * MINUTE;

const DODGE_STEP_MS = 5 * MINUTE;
/** Nearest first, and earlier before later, since few may arrive late. */
const DODGES_MS = Array.from({ length: HOUR / DODGE_STEP_MS }, (_, n) => [
  -(n + 1) * DODGE_STEP_MS,
  (n + 1) * DODGE_STEP_MS,
]).flat();

/** Snow on the ground loses this much for each hour and degree above freezing. */
const MELT_CM = 0.1;

export const amountOf = (hours) => tenths(sum(hours, (hour) => (hour.precipMm ?? 0) * hour.share));

export const spellsWithin = (kind, spans, { spells }) =>
  spells.filter((spell) => spell.kind === kind && spans.some((span) => overlap(span, spell)));

const wettest = (hours) => highest(hours, (hour) => hour.rainChancePct ?? hour.precipMm ?? 0);

/** Likely rain or snow. With no hours stated, that is any in the rest of the day. */
export function likelyFall(form, { occasion, day, outings }, reading) {
  const spans = occasion === "usual" ? [{ start: outings[0].start, end: day + DAY }] : outings;
  const spells = spellsWithin(form, spans, reading);
  const hours = hoursWithin(spans, reading.hours);
  if (spells.length) {
    const wet = hours.filter((hour) => spells.some((spell) => overlap(spell, spanOf(hour))));
    return { kind: form, periods: spells, spells, peak: wettest(wet), amountMm: amountOf(wet) };
  }
  // A source may give the day's chance and no hour's.
  if (hours.some((hour) => hour.rainChancePct !== null && !hour.isNow)) return null;
  if (occasion !== "usual" && hours.some((hour) => hour.isKnown)) return null;
  const isToday = day <= reading.wall;
  const outlook = (isToday ? reading.outlook : reading.days.find(({ wall }) => wall === day))?.[
    form
  ];
  return outlook?.likely ? { kind: form, periods: [], spells, chancePct: outlook.chancePct } : null;
}

/** The hours in which something may fall, though it is not likely. */
function doubtfulHours(hours) {
  const byAmount = amountOf(hours) >= POSSIBLE_FROM_MM;
  return hours.filter(
    (hour) => hour.rainChancePct >= POSSIBLE_FROM_PCT || (byAmount && hour.precipMm > 0),
  );
}

/** Showers that deserve a word but no umbrella, on outings that meet no likely spell. */
export function possibleFall({ hours }) {
  const doubtful = hours.some((hour) => hour.wet) ? [] : doubtfulHours(hours);
  if (!doubtful.length) return null;
  return {
    kind: doubtful.some((hour) => hour.form === "rain") ? "showers" : "flurries",
    periods: joined(doubtful.map(spanOf)),
    peak: wettest(doubtful),
    amountMm: amountOf(doubtful),
  };
}

/** The first short wet outing that is dry when moved by up to an hour. */
export function dodge({ occasion, outings }, reading) {
  if (occasion !== "stated") return null;
  const isDry = (span) => {
    const hours = hoursWithin([span], reading.hours);
    const isForecast = sum(hours, (hour) => hour.share * HOUR) > span.end - span.start - MINUTE;
    return isForecast && !hours.some((hour) => hour.wet) && !doubtfulHours(hours).length;
  };
  for (const outing of outings) {
    const isOpen = outing.start > reading.wall && outing.end - outing.start <= SHORT_OUTING_MS;
    if (!isOpen || !spellsWithin("rain", [outing], reading).length) continue;
    const moved = DODGES_MS.map((ms) => ({ start: outing.start + ms, end: outing.end + ms })).find(
      (span) =>
        span.start >= reading.wall &&
        !outings.some((other) => other !== outing && overlap(other, span)) &&
        isDry(span),
    );
    if (moved) return { kind: "dodge", planned: outing.start, leaveAt: moved.start };
  }
  return null;
}

/** The most snow that lies on the ground while the reader is out, of what fell in the known hours. */
export function lyingSnowCm({ outings }, { earlierHours, hours }) {
  let [lyingCm, mostCm] = [0, 0];
  for (const hour of [...earlierHours, ...hours]) {
    if (hour.wall >= outings.at(-1).end) break;
    lyingCm = Math.max(0, lyingCm + (hour.snowCm ?? 0) - Math.max(0, hour.tempC) * MELT_CM);
    if (hour.wall + HOUR > outings[0].start) mostCm = Math.max(mostCm, lyingCm);
  }
  return tenths(mostCm);
}
