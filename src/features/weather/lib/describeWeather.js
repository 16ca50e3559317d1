import { DAY, HOUR } from "../../../../contract/time";
import { startOfDay } from "../../../shared/lib/wallClock";
import { describeSpells, sentence } from "./describeSpells";
import { FORMS } from "./precipitation";
import { horizonOf, isEvening, isMorning, notableFeelsLike } from "./temperature";
import { conditionWords, listed, unmarked } from "./words";

function opening({ current }, { t, temp, language }) {
  const condition = conditionWords(current, language);
  const now = t(condition ? "weather.say.now" : "weather.say.nowPlain", {
    condition,
    temp: temp(current.tempC),
  });
  const feels = notableFeelsLike(current);
  return sentence(feels === null ? now : t("weather.say.feels", { now, feels: temp(feels) }));
}

const trendPhrase = ({ trend }, { t, temp }) =>
  trend && t(`weather.say.${trend.direction}`, { temp: temp(trend.tempC) });

function trendSentence(reading, locale) {
  const { trend, today, current, wall } = reading;
  const { t, temp, hour } = locale;
  if (!trend) {
    const isAtHigh = isMorning(wall) && today && temp(today.maxC) === temp(current.tempC);
    return isAtHigh && t("weather.say.noWarmer");
  }
  const phrase = trendPhrase(reading, locale);
  if (trend.wall === null) return sentence(phrase);
  return sentence(t("weather.say.by", { trend: phrase, hour: hour(trend.wall) }));
}

const comparisonPhrase = ({ warmerThanYesterdayC: gap }, { t, tempGap }) =>
  gap && t(gap > 0 ? "weather.say.warmer" : "weather.say.colder", { gap: tempGap(Math.abs(gap)) });

function periodAhead({ wall, hours }) {
  const end = horizonOf(wall);
  const daytime = isMorning(wall) ? "day" : "restOfDay";
  return {
    hours: hours.filter((hour) => hour.wall < end),
    start: wall,
    end,
    name: isEvening(wall) ? "night" : daytime,
  };
}

/** Where the hours carry no chances, the day's own figure is all that is known. */
function unplacedSentence({ outlook, current, hoursLeft }, { t }) {
  const isUnplaced = (form) =>
    outlook[form].likely && current.falls !== form && !hoursLeft.some(({ wet }) => wet === form);
  const form = FORMS.find(isUnplaced);
  return form && t(`weather.say.likelyToday.${form}`);
}

/** What is still to come, as a person would say it, with *key words* marked. */
export function describeAhead(reading, locale, told) {
  const { current } = reading;
  const unplaced = unplacedSentence(reading, locale);
  const comparison = comparisonPhrase(reading, locale);
  const saysDry = !unplaced && !current.falls;
  return listed(
    [
      trendSentence(reading, locale),
      unplaced,
      ...describeSpells(periodAhead(reading), locale, { current, told, saysDry }),
      comparison && locale.t("weather.say.today", { comparison }),
    ],
    " ",
  );
}

/** The present, then what is to come. `told` are spells whose hours the advice has given. */
export const describeWeather = (reading, locale, told) =>
  listed([opening(reading, locale), describeAhead(reading, locale, told)], " ");

/** One day's rain, snow, storms and gusts with their hours; empty on a calm, dry day. */
export function describeDay(day, { current, wall }, locale) {
  const isToday = day.wall === startOfDay(wall);
  const period = {
    hours: day.hours,
    start: day.wall,
    end: day.wall + DAY,
    name: isToday && wall >= day.wall + HOUR ? "restOfDay" : "day",
  };
  return listed(describeSpells(period, locale, { current }), " ");
}

const asPlainWords = (phrase) => (reading, locale) =>
  unmarked(phrase(reading, locale) || "") || null;

/** "warming to 9°" or "falling to −3°", or null where the temperature holds. */
export const trendWords = asPlainWords(trendPhrase);

/** "4° colder than yesterday", or null where nobody would notice. */
export const comparisonWords = asPlainWords(comparisonPhrase);
