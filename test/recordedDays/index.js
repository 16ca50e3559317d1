// Real days for tests and benches, from recordings that the project does not ship.
import * as v from "valibot";
import { weatherSnapshot } from "../../contract/records/weather.js";
import { DAY, HOUR, MINUTE } from "../../contract/time.js";
import { sunOn } from "../../server/samples/sun.js";
import { writeForecast } from "../../server/samples/writeForecast.js";
import { forecastAt } from "../../server/weather/forecastAt.js";
import { readForecast } from "../../server/weather/readForecast.js";
import { offsetReader } from "../../server/weather/zone.js";
import { issuedRows, pastRows } from "./tables.js";

export { hasRecordedDays } from "./tables.js";

const NEW_YORK = { lat: 40.71, lon: -74.01, timeZone: "America/New_York" };
const YEARS = {
  "berlin-2024": { lat: 52.55, lon: 13.41, timeZone: "Europe/Berlin", utcHours: 0 },
  "melbourne-2023": { lat: -37.81, lon: 144.96, timeZone: "Australia/Melbourne", utcHours: 11 },
  "montreal-2012": { lat: 45.51, lon: -73.59, timeZone: "America/Toronto", utcHours: -5 },
  "mumbai-2023": { lat: 19.07, lon: 72.88, timeZone: "Asia/Kolkata", utcHours: 5.5 },
  "newyork-2013": { ...NEW_YORK, utcHours: -5 },
  "seoul-2018": { lat: 37.57, lon: 126.98, timeZone: "Asia/Seoul", utcHours: 9 },
  "singapore-2023": { lat: 1.29, lon: 103.85, timeZone: "Asia/Singapore", utcHours: 8 },
  "toronto-2023": { lat: 43.71, lon: -79.4, timeZone: "America/Toronto", utcHours: -4 },
};

const iso = (at) => new Date(at).toISOString();

function recording(name, place, rows) {
  const offsetAt = offsetReader(place.timeZone);
  const wallOf = (at) => at + offsetAt(at) * MINUTE;
  const issuesAt = new Map();
  for (const row of rows) {
    issuesAt.set(row.time, [...(issuesAt.get(row.time) ?? []), row]);
  }
  const unknown = Object.fromEntries(Object.keys(rows[0].values).map((key) => [key, null]));
  const firstStamp = rows[0].time;

  /** The source's answer at `now`, from what had been issued by `issuedBy`. */
  function answerAt(now, issuedBy = now) {
    const valuesAt = (time) => {
      const issues = issuesAt.get(firstStamp + Math.floor((time - firstStamp) / HOUR) * HOUR) ?? [];
      return (issues.findLast((row) => row.issuedAt <= issuedBy) ?? issues[0])?.values ?? unknown;
    };
    const { timeZone } = place;
    return writeForecast({ now, timeZone, valuesAt, sunOn: (midnight) => sunOn(midnight, place) });
  }

  function instantOf(date, time) {
    const wall = Date.parse(`${date}T${time}Z`);
    return wall - offsetAt(wall - offsetAt(wall) * MINUTE) * MINUTE;
  }

  const stamps = [...issuesAt.keys()];
  const dayOf = (at) => Math.floor(wallOf(at) / DAY);
  const [firstDay, lastDay] = [Math.min(...stamps), Math.max(...stamps)].map(dayOf);
  // A day that is only forecast has no record of how it turned out.
  const isRecorded = (date) => {
    const noon = instantOf(date, "12:00");
    const issuedAt = issuesAt.get(noon)?.at(-1).issuedAt;
    return issuedAt === -Infinity || issuedAt > noon;
  };

  return {
    name,
    place,
    instantOf,
    answerAt,
    dates: Array.from({ length: lastDay - firstDay + 1 }, (_, index) =>
      iso((firstDay + index) * DAY).slice(0, 10),
    ).filter(isRecorded),

    /** What the backend would have sent at `now`, or null where that hour was not recorded. */
    snapshotAt(now) {
      const forecast = readForecast(answerAt(now));
      if (forecast.current.tempC === null) return null;
      return v.parse(weatherSnapshot, { ...forecastAt(forecast, now), fetchedAt: iso(now) });
    },

    /** The hours that overlap `from` to `to`, up to a week, as they turned out. */
    happened: (from, to) =>
      readForecast(answerAt(from, Infinity))
        .hours.filter(({ time }) => time + HOUR > from && time < to)
        .map(({ time, ...hour }) => ({ ...hour, at: time, wall: wallOf(time) })),
  };
}

/**
 * A year of forecasts as they were issued. A snapshot holds the newest issue for each hour. No issue
 * reaches past the third day, so later hours come from the first that does, and are too good.
 */
export const issuedForecasts = () =>
  recording("newyork-2024", NEW_YORK, issuedRows("newyork-2024", NEW_YORK.timeZone));

/** A year each of eight cities' past weather, as a perfect forecast that gives no chances. */
export const pastYears = () =>
  Object.entries(YEARS).map(([name, { utcHours, ...place }]) =>
    recording(name, place, pastRows(name, utcHours)),
  );
