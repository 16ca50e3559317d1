import dayjs from "dayjs";
import "dayjs/locale/ru";
import utc from "dayjs/plugin/utc";
import { DAY, HOUR, MINUTE } from "../../../contract/time";
import { deviceWall, startOfDay } from "../lib/wallClock";
import { i18n } from "./index";
import { formatNumber, formatPercentChange, formatPrice } from "./numbers";

dayjs.extend(utc);

const KPH_PER_MPH = 1.609344;

export const capitalise = (text) => text.charAt(0).toUpperCase() + text.slice(1);

/** Every word and figure that the reader sees goes through one of these. Times are wall values. */
export function createLocale({ language, tempUnit, uses24Hours, t = i18n.getFixedT(language) }) {
  const imperial = tempUnit === "F";
  const format = (wall, pattern) => dayjs.utc(wall).locale(language).format(pattern);
  const number = (value, digits = 0) => formatNumber(value, language, digits);
  const degrees = (celsius, digits) => number(imperial ? celsius * 1.8 + 32 : celsius, digits);
  const time = (wall) => format(wall, uses24Hours ? "HH:mm" : "h:mm\u00a0A");
  const date = (wall) => format(wall, t("formats.date"));

  return {
    language,
    uses24Hours,
    t,
    number,
    time,
    date,
    hour: (wall) => (uses24Hours || wall % HOUR ? time(wall) : format(wall, "h\u00a0A")),
    weekday: (wall) => capitalise(format(wall, "dddd")),
    degrees,
    temp: (celsius, digits) => `${degrees(celsius, digits)}°`,
    tempGap: (celsius) => `${number(imperial ? celsius * 1.8 : celsius)}°`,
    wind: (kph, digits) =>
      imperial
        ? t("formats.mph", { value: number(kph / KPH_PER_MPH, digits) })
        : t("formats.kph", { value: number(kph, digits) }),
    percent: (value) => `${number(value)}%`,
    change: (value) => formatPercentChange(value, language),
    price: (usd) => formatPrice(usd, language),

    /** An instant on the device's clock, with its date unless that is today. */
    moment(at, now) {
      const wall = deviceWall(at);
      const isToday = startOfDay(wall) === startOfDay(deviceWall(now));
      return isToday ? time(wall) : `${date(wall)}, ${time(wall)}`;
    },

    age(at, now) {
      const age = now - at;
      if (age < MINUTE) return t("formats.justNow");
      if (age < HOUR) return t("formats.minutes", { value: Math.floor(age / MINUTE) });
      if (age < DAY) return t("formats.hours", { value: Math.floor(age / HOUR) });
      return t("formats.days", { value: Math.floor(age / DAY) });
    },
  };
}
