// Short phrases that the sentence, the charts and their labels for screen readers all share.
import { conditionKind, conditionText } from "../../../../contract/conditions";
import { GUSTY_FROM_KPH, LIGHT_BELOW } from "./spells";

const DAY_NAMES = ["weather.today", "weather.tomorrow"];

export const listed = (parts, separator = ", ") => parts.filter(Boolean).join(separator);

/** A sentence without the marks around its *key words*. */
export const unmarked = (text) => text.replaceAll("*", "");

/** The conditions in lower case, or null where the source gave none. */
export function conditionWords({ conditionCode, isDay }, language) {
  if (conditionKind(conditionCode) === "unknown") return null;
  return conditionText(conditionCode, language, isDay);
}

export const dayName = ({ daysAhead, wall }, { t, weekday }) =>
  DAY_NAMES[daysAhead] ? t(DAY_NAMES[daysAhead]) : weekday(wall);

export const hourName = ({ isNow, wall }, { t, hour }) => (isNow ? t("weather.now") : hour(wall));

export const rangeWords = (minC, maxC, { t, temp }) =>
  temp(minC) === temp(maxC) ? temp(minC) : t("weather.range", { min: temp(minC), max: temp(maxC) });

export const chanceWords = (form, chancePct, { t, percent }) =>
  chancePct === null ? null : t(`weather.chanceOf.${form}`, { chance: percent(chancePct) });

export const gustWords = (kph, { t, wind }) => t("weather.gusts", { speed: wind(kph) });

/** Rain as water and snow as its depth, or null below `least` of either. */
function depthWords(form, { rainMm, snowCm }, locale, least) {
  const depth = form === "snow" ? snowCm : rainMm;
  return depth >= least ? locale[form](depth) : null;
}

export const hourAmount = ({ falls, precipMm, snowCm }, locale) =>
  falls && depthWords(falls, { rainMm: precipMm, snowCm }, locale, Number.MIN_VALUE);

/** A spell's or a day's amount, where that is more than its name already says. */
export const sizeAmount = ({ form, totalMm, snowCm }, locale) =>
  depthWords(form, { rainMm: totalMm, snowCm }, locale, LIGHT_BELOW);

/** "steady rain": the name for the `size` of some wet hours. */
export function sizeName({ form, strength, isFreezing }, { t }) {
  return t(`weather.size.${form}.${isFreezing ? "freezing" : (strength ?? "plain")}`);
}

export function spokenHour(hour, locale) {
  const { t, temp, wind, language } = locale;
  return listed([
    hourName(hour, locale),
    temp(hour.tempC),
    conditionWords(hour, language),
    chanceWords(hour.form, hour.rainChancePct, locale),
    hourAmount(hour, locale),
    hour.feelsLikeC !== null && t("weather.feelsLike", { temp: temp(hour.feelsLikeC) }),
    hour.windKph !== null && t("weather.windOf", { speed: wind(hour.windKph) }),
    hour.gustKph !== null && gustWords(hour.gustKph, locale),
  ]);
}

/** What a day's row says after its chance: the size of what falls, and strong gusts. */
export function dayNotes({ sizes, gustKph }, locale) {
  return [
    ...sizes.map((size) => listed([sizeName(size, locale), sizeAmount(size, locale)])),
    gustKph >= GUSTY_FROM_KPH && gustWords(gustKph, locale),
  ].filter(Boolean);
}

export function spokenDay(day, locale) {
  const isNamedBySize = day.size && conditionKind(day.conditionCode) !== "thunderstorm";
  return listed([
    dayName(day, locale),
    day.isRestOfDay && locale.t("weather.fromNow"),
    !isNamedBySize && conditionWords(day, locale.language),
    rangeWords(day.minC, day.maxC, locale),
    chanceWords(day.form, day.chancePct, locale),
    ...dayNotes(day, locale),
  ]);
}
