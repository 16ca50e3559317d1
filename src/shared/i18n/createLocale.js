import dayjs from "dayjs";
import "dayjs/locale/ru";
import utc from "dayjs/plugin/utc";
import { DAY, HOUR, MINUTE } from "../../../contract/time";
import { deviceWall, startOfDay } from "../lib/wallClock";
import { i18n } from "./index";
import { formatNumber, formatPercentChange, formatPrice } from "./numbers";

dayjs.extend(utc);

const KPH_PER = { kph: 1, mps: 3.6, mph: 1.609344 };
const MM_PER_INCH = 25.4;

export const capitalise = (text) => text.charAt(0).toUpperCase() + text.slice(1);

/** Every word and figure that the reader sees goes through one of these. Times are wall values. */
export function createLocale({
  language,
  tempUnit,
  windUnit = "kph",
  uses24Hours,
  t = i18n.getFixedT(language),
}) {
  const imperial = tempUnit === "F";
  const format = (wall, pattern) => dayjs.utc(wall).locale(language).format(pattern);
  const number = (value, digits = 0) => formatNumber(value, language, digits);
  const degrees = (celsius, digits) => {
    const text = number(imperial ? celsius * 1.8 + 32 : celsius, digits);
    // Russian forecasts sign both sides of zero, and a dash before a bare figure reads as a minus.
    return language === "ru" && !imperial && /^[\d,]*[1-9]/.test(text) ? `+${text}` : text;
  };
  const speed = (kph, digits) => number(kph / KPH_PER[windUnit], digits);
  /** A depth to as many decimals as matter at its size, and never rounded away to nothing. */
  const depth = (value, finest) =>
    number(value > 0 ? Math.max(value, 10 ** -finest) : 0, value < 1 ? finest : finest - 1);
  const rainDepth = (mm) => (imperial ? depth(mm / MM_PER_INCH, 2) : depth(mm, 1));
  const snowDepth = (cm) => depth(imperial ? (cm * 10) / MM_PER_INCH : cm, 1);
  const units = { wind: windUnit, rain: imperial ? "inch" : "mm", snow: imperial ? "inch" : "cm" };
  const unit = (measure) => t(`formats.unit.${units[measure]}`);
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
    dayAndMonth: (wall) => format(wall, language === "ru" ? "D MMMM" : "MMMM D"),
    shortWeekday: (wall) => capitalise(format(wall, language === "ru" ? "dd" : "ddd")),
    weekday: (wall) => capitalise(format(wall, "dddd")),
    degrees,
    temp: (celsius, digits) => `${degrees(celsius, digits)}°`,
    tempGap: (celsius) => `${number(imperial ? celsius * 1.8 : celsius)}°`,
    unit,
    speed,
    rainDepth,
    snowDepth,
    wind: (kph, digits) => `${speed(kph, digits)}\u00a0${unit("wind")}`,
    rain: (mm) => `${rainDepth(mm)}\u00a0${unit("rain")}`,
    snow: (cm) => `${snowDepth(cm)}\u00a0${unit("snow")}`,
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
