import * as v from "valibot";
import { DAY, HOUR, MINUTE } from "../contract/time";
import { weatherSnapshot } from "../contract/records/weather";
import { createLocale } from "../src/shared/i18n/createLocale";

const iso = (at) => new Date(at).toISOString();

export const localeOf = (language, more) =>
  createLocale({ language, tempUnit: "C", windUnit: "kph", uses24Hours: true, ...more });

const MILD = {
  tempC: 7,
  feelsLikeC: 5,
  conditionCode: 3,
  windKph: 10,
  humidity: 70,
  isDay: true,
};

/**
 * A snapshot of four days, fetched at `now`, in a zone `offset` minutes from UTC. `hour(n)` gives what
 * differs in the hour that starts n hours after the place's last midnight; `day(n)` likewise.
 */
export function buildSnapshot({ now, offset = 0, hour = () => ({}), day = () => ({}), ...more }) {
  const shift = offset * MINUTE;
  const midnight = Math.floor((now + shift) / DAY) * DAY - shift;
  const thisHour = Math.floor((now - midnight) / HOUR);
  const hours = (from, to) =>
    Array.from({ length: to - from }, (_, index) => ({
      ...MILD,
      rainChancePct: 0,
      precipMm: 0,
      uvIndex: 1,
      time: iso(midnight + (from + index) * HOUR),
      ...hour(from + index),
    }));
  const dayRow = (index) => ({
    date: iso(midnight + shift + index * DAY).slice(0, 10),
    minC: 3,
    maxC: 9,
    rainChancePct: 0,
    conditionCode: 3,
    uvIndexMax: 1,
    sunrise: iso(midnight + index * DAY + 7 * HOUR),
    sunset: iso(midnight + index * DAY + 17 * HOUR),
    ...day(index),
  });
  return v.parse(weatherSnapshot, {
    ...MILD,
    ...hour(thisHour),
    placeName: "Berlin",
    placeNames: { en: "Berlin", ru: "Берлин" },
    utcOffsets: [{ from: iso(midnight - DAY), minutes: offset }],
    pastHours: hours(thisHour - 24, thisHour),
    hourly: hours(thisHour, 96),
    daily: [0, 1, 2, 3].map(dayRow),
    yesterday: dayRow(-1),
    fetchedAt: iso(now),
    ...more,
  });
}
