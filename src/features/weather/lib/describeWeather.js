import { conditionKind, conditionText } from "../../../../contract/conditions";
import { capitalise } from "../../../shared/i18n/createLocale";

/** The present conditions in lower case, or null where the source gave none. */
export function conditionWords({ conditionCode, isDay }, language) {
  if (conditionKind(conditionCode) === "unknown") return null;
  return conditionText(conditionCode, language, isDay);
}

function opening({ current, today, hoursLeft }, { t, temp, language }) {
  const condition = conditionWords(current, language);
  const now = t(condition ? "weather.say.now" : "weather.say.nowPlain", {
    condition,
    temp: temp(current.tempC),
  });
  if (!today) return capitalise(now);
  if (today.maxC - current.tempC < 1) return t("weather.say.atHigh", { now: capitalise(now) });
  const isRising = hoursLeft.some((hour) => today.maxC - hour.tempC < 1);
  return t(isRising ? "weather.say.rising" : "weather.say.high", {
    now: capitalise(now),
    high: temp(today.maxC),
  });
}

function precipitation({ hoursLeft, outlook, current }, { t, hour }) {
  const first = hoursLeft.find((each) => each.wet);
  if (!first) {
    const form = ["rain", "snow"].find((each) => outlook[each].likely);
    if (form) return t(`weather.say.${form}.likely`);
    const isSurelyDry = outlook.rain.chancePct !== null && !hoursLeft.some((each) => each.falls);
    return isSurelyDry && hoursLeft.length
      ? t(`weather.say.${current.isDay === false ? "dryNight" : "dry"}`)
      : null;
  }
  if (!first.isNow) return t(`weather.say.${first.wet}.starts`, { hour: hour(first.wall) });

  const dry = hoursLeft.find((each) => !each.wet);
  if (!dry) return t(`weather.say.${first.wet}.stays`);
  const again = hoursLeft.find((each) => each.wet && each.at > dry.at);
  const values = { hour: hour(dry.wall), again: again && hour(again.wall) };
  if (again?.wet === first.wet) return t(`weather.say.${first.wet}.pauses`, values);
  const stops = t(`weather.say.${first.wet}.stops`, values);
  return again ? `${stops} ${t(`weather.say.${again.wet}.starts`, { hour: values.again })}` : stops;
}

function comparison({ warmerThanYesterdayC: gap }, { t, tempGap }) {
  if (gap === null) return null;
  return t(gap > 0 ? "weather.say.warmer" : "weather.say.colder", { gap: tempGap(Math.abs(gap)) });
}

/** The day's weather as a person would say it, with *key words* marked. */
export function describeWeather(reading, locale) {
  const sentences = [
    `${opening(reading, locale)}.`,
    precipitation(reading, locale),
    comparison(reading, locale),
  ];
  return sentences.filter(Boolean).join(" ");
}
