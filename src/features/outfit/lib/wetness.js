import { DAY, HOUR, MINUTE } from "../../../../contract/time";
import { highest, hoursWithin, spanOf, sum, tenths } from "./exposure";
import { joined, overlap } from "./outings";

export const POSSIBLE_FROM_PCT = 25;
export const POSSIBLE_FROM_MM = 0.5;
export const SHORT_OUTING_MS = 90 * MINUTE;

const LEAD_IN_MS = 2 * HOUR;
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

const dayOf = (day, { days }) => days.find(({ wall }) => wall === day);

const wettest = (hours) => highest(hours, (hour) => hour.rainChancePct ?? hour.precipMm ?? 0);

/**
 * A fall's `strength` and `totalMm`, each null where no one word or figure is true of it. With no
 * hours stated they are the day's, as its row and the weather sentence give them.
 */
function sizeOf(form, spells, { occasion, day }, reading) {
  if (occasion !== "usual") {
    const [{ strength }] = spells;
    const isShared = spells.every((spell) => spell.strength === strength);
    return { strength: isShared ? strength : null, totalMm: null };
  }
  const isWholeDay = spellsWithin(form, [{ start: day, end: day + DAY }], reading)[0] === spells[0];
  const size = isWholeDay && dayOf(day, reading)?.sizes.find((each) => each.form === form);
  return { strength: size?.strength ?? null, totalMm: size?.totalMm ?? null };
}

/** A source may give the day's chance and no hour's. */
function untimedFall(form, { occasion, day }, hours, reading) {
  const tells = (hour) =>
    occasion === "usual" ? hour.rainChancePct !== null && !hour.isNow : hour.isKnown;
  const outlook = (day <= reading.wall ? reading.outlook : dayOf(day, reading))?.[form];
  if (hours.some(tells) || !outlook?.likely || outlook.chancePct === null) return null;
  return { kind: form, periods: [], spells: [], chancePct: outlook.chancePct, isMet: true };
}

/** Likely rain or snow. With no hours stated that is any in the rest of the day, `isMet` or not. */
export function likelyFall(form, plan, reading) {
  const { occasion, day, outings } = plan;
  const spans = occasion === "usual" ? [{ start: outings[0].start, end: day + DAY }] : outings;
  const spells = spellsWithin(form, spans, reading);
  const hours = hoursWithin(spans, reading.hours);
  if (!spells.length) return untimedFall(form, plan, hours, reading);
  const wet = hours.filter((hour) => hour.wet === form);
  return {
    kind: form,
    periods: spells,
    spells,
    ...sizeOf(form, spells, plan, reading),
    peak: wettest(wet),
    amountMm: amountOf(wet),
    isMet: spellsWithin(form, outings, reading).length > 0,
  };
}

/** The hours in which something may fall, though it is not likely. */
function doubtfulHours(hours) {
  const byAmount = amountOf(hours) >= POSSIBLE_FROM_MM;
  return hours.filter(
    (hour) => hour.rainChancePct >= POSSIBLE_FROM_PCT || (byAmount && hour.precipMm > 0),
  );
}

/** Showers that deserve a word but no umbrella, unless they only lead into a `likely` fall. */
export function possibleFall({ hours }, likely) {
  const doubtful = hours.some((hour) => hour.wet) ? [] : doubtfulHours(hours);
  if (!doubtful.length) return null;
  const leadMs = (likely?.periods[0]?.start ?? Infinity) - doubtful[0].wall;
  if (leadMs <= LEAD_IN_MS) return null;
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
