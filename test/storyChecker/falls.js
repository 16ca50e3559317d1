// Checks what is said of rain, snow and storms: their hours, their size and their amount.
import { figures, mayBe, most, reads, sum, surely } from "./facts.js";

const TIME = String.raw`(\d\d:\d\d)`;
const SPAN = new RegExp(
  `from ${TIME} to ${TIME}|until ${TIME}|around ${TIME}|from ${TIME}|` +
    "all day|for the rest of the day|through the night|\\bnow\\b",
  "g",
);

/** The first time after `notBefore` that the clock reads `text`. */
export function clockAt(text, notBefore) {
  const clock = Number(text.slice(0, 2)) + Number(text.slice(3)) / 60;
  return clock < notBefore ? clock + 24 : clock;
}

/** The spans in a text, each with whether it claims to give its own start and end. */
export function spansIn(text, { present }, horizon) {
  return [...text.matchAll(SPAN)].map(([words, from, to, until, around, onward]) => {
    const begins = from ?? around ?? onward;
    const start = begins ? clockAt(begins, present.clock) : present.clock;
    const ends = to ?? until;
    const isOneHour = around || words === "now";
    const end = ends ? clockAt(ends, start + 1) : isOneHour ? start + 1 : horizon;
    return { start, end, hasStart: Boolean(begins), hasEnd: Boolean(ends) };
  });
}

/** Whether `holds` all through the spans that a text gives, and `surelyHolds` at neither edge. */
export function spansAreTrue(text, facts, horizon, holds, surelyHolds = holds) {
  const spans = spansIn(text, facts, horizon);
  const spansHold = spans.every(({ start, end, hasStart, hasEnd }) => {
    const hours = facts.between(start, end);
    if (hasStart && facts.between(start - 1, start).some(surelyHolds)) return false;
    if (hasEnd && facts.between(end, end + 1).some(surelyHolds)) return false;
    return text.includes("on and off") ? hours.length > 2 && holds(hours[0]) : hours.every(holds);
  });
  return spans.length > 0 && spansHold;
}

export const isHeavyRain = (hours) =>
  most(hours, "precipMm") >= 4 ||
  sum(hours, "precipMm") >= 14.99 ||
  hours.some((hour) => hour.isPouring || (hour.precipMm === null && hour.conditionCode >= 65));

/** Whether the size and amount in a text fit the `form` that falls in `hours`. */
export function sizeIsTrue(text, form, hours) {
  const [sure, all] = [surely, mayBe].map((holds) => hours.filter(holds(form)));
  if (!all.length) return false;
  const [field, unit] = form === "snow" ? ["snowCm", "cm"] : ["precipMm", "mm"];
  const amount = new RegExp(`([\\d.]+) ${unit}`).exec(text)?.[1];
  const isAmountKnown = figures(all, field).length === all.length;
  if (amount && isAmountKnown) {
    if (amount < sum(sure, field) - 0.501 || amount > sum(all, field) + 0.501) return false;
  }
  if (/a few drops|light (rain|snow)/i.test(text)) return sum(sure, field) < 1;
  if (/freezing/i.test(text)) return all.some((hour) => hour.isGlazed);
  if (form === "snow") {
    const isDeep = most(all, field) >= 2 || sum(all, field) >= 9.99 || all[0].isPouring;
    return !/heavy/i.test(text) || isDeep;
  }
  if (/heavy/i.test(text)) return isHeavyRain(all);
  return !/steady/i.test(text) || (all.length > 3 && !isHeavyRain(sure));
}

export const formIn = (text) => (/snow/i.test(text) ? "snow" : "rain");

/** A clause such as "steady rain likely from 14:00 to 19:00 (6 mm)". */
export function fallIsTrue(clause, facts, horizon) {
  if (/rain and snow/i.test(clause)) {
    const hours = facts.between(0, horizon);
    const isLikely = (hour) => hour.isLikely;
    return (
      spansAreTrue(clause, facts, horizon, isLikely) &&
      ["rain", "snow"].every((form) => sizeIsTrue(clause, form, hours))
    );
  }
  const form = formIn(clause);
  const hours = spansIn(clause, facts, horizon).flatMap(({ start, end }) =>
    facts.between(start, end),
  );
  return (
    spansAreTrue(clause, facts, horizon, mayBe(form), surely(form)) &&
    sizeIsTrue(clause, form, hours)
  );
}

export function stormIsTrue(text, facts, horizon) {
  const isThundery = (hour) => hour.isThundery;
  const isLikely = facts.between(0, 48).some((hour) => hour.isThundery && hour.isLikely);
  return spansAreTrue(text, facts, horizon, isThundery) && (isLikely || /possible/.test(text));
}

export const chanceIsTrue = (chance, form, hours) =>
  hours.some((hour) => hour.forms.includes(form) && reads(chance, hour.rainChancePct)) &&
  reads(chance, most(hours, "rainChancePct"));
