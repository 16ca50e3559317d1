import { capitalise } from "../../../shared/i18n/createLocale";
import { nameOf } from "./describeOutfit";
import { findingPartOfDay, findingTime } from "./describeTime";

// A finding is one of an advice's `warnings` or `notes`.

function strengthOf({ kind, strength }, { occasion, warnings }) {
  if (!strength) return "steady";
  // Heavy rain that the reader meets is a warning, and with stated hours no other concerns them.
  const isSaid = occasion !== "usual" || warnings.some(({ mmAnHour }) => mmAnHour);
  return kind === "rain" && strength === "heavy" && isSaid ? "steady" : strength;
}

/** What a finding is, in lower case: "thunderstorm", "light rain", "showers possible". */
export function findingName(finding, advice, { t }) {
  const { kind, isLikely } = finding;
  if (kind === "rain" || kind === "snow") return t(`outfit.${kind}.${strengthOf(finding, advice)}`);
  return t(`outfit.name.${kind === "storm" && !isLikely ? "stormPossible" : kind}`);
}

function figuresOf(finding, { rainMm }, locale) {
  const { kind, feelsC, gustKph, amountMm, mmAnHour, isSoaking, planned, leaveAt } = finding;
  if (kind === "dodge") return { planned: locale.hour(planned), leaveAt: locale.hour(leaveAt) };
  if (kind === "gusts") return { wind: locale.wind(gustKph) };
  // With no hours stated, the amount is the day's, as the weather gives it.
  if (isSoaking) return { amount: locale.rain(rainMm ?? amountMm) };
  if (mmAnHour) return { amount: locale.rain(mmAnHour) };
  return feelsC === undefined ? {} : { temp: locale.temp(feelsC) };
}

function lineKey({ kind, isInRain, isSoaking, mmAnHour }, { wear, travel, rainMm }) {
  if (isSoaking) return rainMm === null ? "soaking" : "soakingDay";
  if (mmAnHour) return "downpour";
  if (kind === "gusts" && travel === "bike") return "gustsOnBike";
  if (kind === "gusts" && (isInRain || wear.some(({ id }) => id === "umbrella"))) {
    return "gustsInRain";
  }
  if (kind === "showers" || kind === "flurries") return "possible";
  return kind === "rain" || kind === "snow" ? "fall" : kind;
}

/** A finding's sentence, with its *key words* marked. */
export function findingLine(finding, advice, locale) {
  const line = locale.t(`outfit.line.${lineKey(finding, advice)}`, {
    ...figuresOf(finding, advice, locale),
    ...(finding.kind !== "dodge" && {
      name: findingName(finding, advice, locale),
      when: findingTime(finding, advice, locale),
    }),
    ...(finding.garment && { garment: nameOf(finding.garment, locale, "take") }),
  });
  return line.replace(/^\*?./, (start) => start.toUpperCase());
}

/** The same with no digit and no marks, for a forecast too old to be quoted. Null for a dodge. */
export function findingWithoutDigits(finding, advice, locale) {
  const { kind, garment } = finding;
  if (kind === "dodge") return null;
  const key = ["colder", "warmer", "hotter"].includes(kind) ? kind : "other";
  return capitalise(
    locale.t(`outfit.vague.${key}`, {
      name: findingName(finding, advice, locale),
      when: findingPartOfDay(finding, advice, locale),
      garment: garment && nameOf(garment, locale, "take"),
    }),
  );
}

/** The notes that the picture of the day leaves to be said. It shows a rise, but asks for nothing. */
export const unpicturedNotes = ({ notes, stops }) =>
  notes.filter(
    ({ kind, garment }) =>
      (kind !== "warmer" && kind !== "hotter") || !stops.some((stop) => stop.garment === garment),
  );
