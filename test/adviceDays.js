// Made-up days for tests of the advice, and its words as a reader sees them.
import { HOUR } from "../contract/time";
import { adviseOutfit, adviseTomorrow } from "../src/features/outfit/lib/adviseOutfit";
import { findingLine } from "../src/features/outfit/lib/describeFindings";
import { listKit, outfitHeadline } from "../src/features/outfit/lib/describeOutfit";
import { USUAL_READER } from "../src/features/outfit/lib/reader";
import { readWeather } from "../src/features/weather/lib/readWeather";
import { buildSnapshot, localeOf } from "./builders";

/** A Wednesday. */
export const MIDNIGHT = Date.parse("2027-03-03T00:00:00Z");
export const WET = { rainChancePct: 70, conditionCode: 61, precipMm: 1 };
export const SNOW = { rainChancePct: 70, conditionCode: 73, precipMm: 1, snowCm: 0.7 };

export const recordOf = (fields) => ({ ...USUAL_READER, ...fields });

/** Stated hours from spans such as "08:00-09:00", the same on every day. */
export function outAt(...spans) {
  const outings = spans.map((span) => ({ from: span.slice(0, 5), to: span.slice(6) }));
  return { outings: { workday: outings, dayOff: outings } };
}

/** Weather for the hours from `from` to `to`, counted from midnight. */
export const during = (from, to, values) => (n) => (n >= from && n < to ? values : {});

export const together =
  (...weathers) =>
  (n) =>
    Object.assign({}, ...weathers.map((weather) => weather(n)));

/** The advice read at the hour `at` by a `reader`, in the weather that `hour(n)` gives. */
export function advise(hour, { at = 8, reader, isTomorrow = false, ...snapshot } = {}) {
  const now = MIDNIGHT + Math.round(at * HOUR);
  const reading = readWeather(buildSnapshot({ now, hour, ...snapshot }), now);
  return (isTomorrow ? adviseTomorrow : adviseOutfit)(reading, recordOf(reader));
}

export const plain = (text) => text.replaceAll("*", "").replaceAll("\u00a0", " ");

/** The headline, warnings, kit and notes, in the order shown. */
export function wordsOf(advice, locale = localeOf("en")) {
  const lines = (findings) => findings.map((finding) => findingLine(finding, advice, locale));
  return [
    outfitHeadline(advice, locale),
    ...lines(advice.warnings),
    listKit(advice, locale),
    ...lines(advice.notes),
  ]
    .filter(Boolean)
    .map(plain);
}
