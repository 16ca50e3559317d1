import { DAY, HOUR } from "../../../../contract/time";
import { capitalise } from "../../../shared/i18n/createLocale";
import { startOfDay } from "../../../shared/lib/wallClock";
import { highest, topOf } from "./figures";
import { FORMS, LIKELY_PCT, POSSIBLE_PCT } from "./precipitation";
import { GUSTY_FROM_KPH, SHOWER_LASTS_HOURS, sizeOf, sizesOf, spellsOf } from "./spells";
import { chanceWords, gustWords, listed, sizeAmount, sizeName } from "./words";

// A `period` is `{hours, start, end, name}`, named "day", "restOfDay" or "night".

const SURE_FROM_PCT = 70;

export const sentence = (text) => text && `${capitalise(text)}.`;
const hoursOf = (spells) => spells.flatMap((spell) => spell.hours);

/** From the start of `first` to the end of `last`. */
function span(first, last, period, { t, hour }) {
  const times = { start: hour(first.start), end: hour(last.end) };
  const isUnderWay = first.isNow || first.start <= period.start;
  if (last.end >= period.end && isUnderWay) return t(`weather.when.${period.name}`);
  if (last.isOpenEnded) return isUnderWay ? "" : t("weather.when.from", times);
  if (isUnderWay) return t("weather.when.until", times);
  return t(`weather.when.${last.end - first.start > HOUR ? "between" : "around"}`, times);
}

function timing(spells, period, locale) {
  const [first, second] = spells.slice(0, 2).map((spell) => span(spell, spell, period, locale));
  if (spells.length === 1) return first;
  if (spells.length === 2) return locale.t("weather.when.twice", { first, second });
  return locale.t("weather.when.onAndOff", {
    when: span(spells[0], spells.at(-1), period, locale),
  });
}

/** Spells of one form in a row belong to one clause. */
const runsOfOneKind = (spells) =>
  spells.reduce((runs, spell) => {
    if (runs.at(-1)?.[0].kind === spell.kind) runs.at(-1).push(spell);
    else runs.push([spell]);
    return runs;
  }, []);

function nameOfRun(spells, size, isFalling, locale) {
  const [{ kind, hours }] = spells;
  if (size.isFreezing) return sizeName(size, locale);
  // The present has its own words, and not every hour of a long or broken spell is heavy.
  const isOneBurst = !isFalling && spells.length === 1 && hours.length <= SHOWER_LASTS_HOURS;
  if (size.strength === "heavy" && !isOneBurst)
    return locale.t(`weather.size.${kind}.heavyAtTimes`);
  if (isFalling || spells.length > 2) return locale.t(`weather.size.${kind}.plain`);
  return sizeName(size, locale);
}

function withAmounts(text, sizes, locale) {
  const amounts = listed(
    sizes.map((size) => sizeAmount(size, locale)),
    ` ${locale.t("weather.say.and")} `,
  );
  return amounts ? `${text} (${amounts})` : text;
}

function clause(spells, { period, isFalling, isHedged }, locale) {
  const [size] = sizesOf(hoursOf(spells));
  const when = timing(spells, period, locale);
  if (!when && isFalling) return null;
  const what = nameOfRun(spells, size, isFalling, locale);
  const text = locale.t(isHedged ? "weather.say.likely" : "weather.say.certain", { what, when });
  return withAmounts(text.trim(), [size], locale);
}

function timedSentence(spells, period, current, locale) {
  if (!spells.length) return null;
  const { t } = locale;
  const runs = runsOfOneKind(spells);
  if (runs.length > 2) {
    const when = timing(spells, period, locale);
    const text = t("weather.say.certain", { what: t("weather.size.mixed"), when });
    return sentence(withAmounts(text.trim(), sizesOf(hoursOf(spells)), locale));
  }
  const isFalling = spells[0].isNow && current?.falls === spells[0].kind;
  const isUnsure = spells[0].isNow || (highest(runs[0], "chancePct") ?? 100) < SURE_FROM_PCT;
  const first = clause(runs[0], { period, isFalling, isHedged: !isFalling && isUnsure }, locale);
  const second = runs[1] && clause(runs[1], { period }, locale);
  return sentence(first && second ? t("weather.say.then", { first, second }) : (first ?? second));
}

/** For spells whose hours the reader has just been given: only how much they bring, if that is much. */
function sizeSentence(spells, period, locale) {
  const sizes = sizesOf(hoursOf(spells))
    .filter((size) => sizeAmount(size, locale))
    .map((size) => withAmounts(sizeName(size, locale), [size], locale));
  const what = listed(sizes, ` ${locale.t("weather.say.and")} `);
  // The advice and today's row stop at midnight, so a greater size must say how far it runs.
  const passesMidnight = spells.some(({ end }) => end > startOfDay(period.start) + DAY);
  const key = passesMidnight ? "expectByMorning" : "expect";
  return what && sentence(locale.t(`weather.say.${key}`, { what }));
}

/** Dry is promised only where every hour is known, and none has even a small chance. */
function drySentence({ hours, end, name }, locale) {
  const possible = hours.filter((hour) => hour.possible);
  const chancePct = highest(possible, "rainChancePct");
  if (chancePct >= POSSIBLE_PCT) {
    const chance = chanceWords(topOf(possible, "rainChancePct").form, chancePct, locale);
    return sentence(
      locale.t(`weather.say.chance.${name === "night" ? "night" : "day"}`, { chance }),
    );
  }
  if (possible.length) {
    return locale.t(`weather.say.smallChance.${topOf(possible, "precipMm").form}`);
  }
  const isKnown =
    hours.at(-1)?.wall >= end - HOUR && hours.every((hour) => hour.rainChancePct !== null);
  return isKnown ? locale.t(`weather.say.dry.${name}`) : null;
}

function stormSentence(storms, period, locale) {
  if (!storms.length) return null;
  const { t } = locale;
  const { strength, chancePct } = sizeOf("storm", hoursOf(storms));
  const key = (chancePct ?? 100) >= LIKELY_PCT ? "likelyStorm" : "possibleStorm";
  const values = {
    what: t(`weather.size.storm.${strength}`),
    when: timing(storms, period, locale),
  };
  return sentence(t(`weather.say.${key}`, values).trim());
}

function gustSentence(winds, locale) {
  const peak = winds.length > 0 && topOf(hoursOf(winds), "gustKph");
  if (!peak || peak.gustKph < GUSTY_FROM_KPH) return null;
  const when = !peak.isNow && locale.t("weather.when.around", { start: locale.hour(peak.wall) });
  return sentence(listed([gustWords(peak.gustKph, locale), when], " "));
}

/**
 * The rain, snow, storms and gusts of a period, as sentences. `told` are spells whose hours stand
 * elsewhere on the screen. With `saysDry`, a period without rain or snow is called dry.
 */
export function describeSpells(period, locale, { current, told = [], saysDry = false } = {}) {
  const spells = spellsOf(period.hours);
  const isTold = ({ kind, start, end }) =>
    told.some((each) => each.kind === kind && each.start < end && start < each.end);
  const untold = (...kinds) =>
    spells.filter((spell) => kinds.includes(spell.kind) && !isTold(spell));
  const wet = spells.filter(({ kind }) => FORMS.includes(kind));
  const falls = [
    sizeSentence(wet.filter(isTold), period, locale),
    timedSentence(untold(...FORMS), period, current, locale),
  ];
  return [
    saysDry && !wet.length && drySentence(period, locale),
    ...(wet.length && isTold(wet[0]) ? falls : falls.reverse()),
    stormSentence(untold("storm"), period, locale),
    gustSentence(untold("wind"), locale),
  ].filter(Boolean);
}
