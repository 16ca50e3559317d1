// The recorded tables as the weather source's own variables, stamped as the source stamps them.
import { existsSync, readFileSync } from "node:fs";
import { resolve } from "node:path";
import { SNOW_CM_PER_MM } from "../../contract/conditions.js";
import { HOUR, MINUTE } from "../../contract/time.js";
import { offsetReader } from "../../server/weather/zone.js";

// From the project's root, where tests and benches run: Jest has no `import.meta`.
const FOLDER = resolve("../shared/data");

export const hasRecordedDays = ["forecasts", "years"].every((name) =>
  existsSync(`${FOLDER}/${name}`),
);

/** Rows of a text and then figures, of which an empty one is unknown. */
const rowsOf = (path) =>
  readFileSync(`${FOLDER}/${path}.csv`, "utf8")
    .trim()
    .split("\n")
    .slice(1)
    .map((line) => line.trim().split(","))
    .map(([label, ...cells]) => [label, ...cells.map((cell) => (cell ? Number(cell) : null))]);

const rounded = (value, digits) => Number(value.toFixed(digits));
const stepOf = (value, steps) => steps.findLast(([from]) => value >= from)?.[1];

/** The tables hold no codes, so they are worked out by the thresholds that the source uses. */
function codeOf({ millimetres, snowCm, cloudPct = null }) {
  const snow = [
    [0.01, 71],
    [0.2, 73],
    [0.8, 75],
  ];
  const rain = [
    [0.1, 51],
    [0.5, 53],
    [1, 55],
    [1.3, 61],
    [2.5, 63],
    [7.6, 65],
  ];
  const cloud = [
    [0, 0],
    [20, 1],
    [50, 2],
    [80, 3],
  ];
  const dry = cloudPct === null ? null : stepOf(cloudPct, cloud);
  return stepOf(snowCm, snow) ?? stepOf(millimetres, rain) ?? dry;
}

/** Each `{time, issuedAt, values}` of a table of forecasts. */
export function issuedRows(name, timeZone) {
  const offsetAt = offsetReader(timeZone);
  const offsets = new Map();
  return rowsOf(`forecasts/${name}`).map((row) => {
    const [issued, hour, temp, feels, humidity, chance, rain, snowCm, cloudPct, wind, gust] = row;
    const issuedWall = Date.parse(`${issued}:00Z`);
    if (!offsets.has(issued)) {
      offsets.set(issued, offsetAt(issuedWall - offsetAt(issuedWall) * MINUTE) * MINUTE);
    }
    const millimetres = rain === null ? null : rounded(rain + snowCm / SNOW_CM_PER_MM, 2);
    return {
      time: Date.parse(issued.slice(0, 10)) + hour * HOUR - offsets.get(issued),
      issuedAt: issuedWall - offsets.get(issued),
      values: {
        temperature_2m: temp,
        apparent_temperature: feels,
        relative_humidity_2m: humidity,
        precipitation_probability: chance,
        precipitation: millimetres,
        snowfall: snowCm,
        weather_code: codeOf({ millimetres, snowCm, cloudPct }),
        wind_speed_10m: wind,
        wind_gusts_10m: gust,
      },
    };
  });
}

/** The source's formula for a feels-like out of the sun. */
function feelsLike(temp, humidity, windKph) {
  if ([temp, humidity, windKph].includes(null)) return null;
  const vapour = (humidity / 100) * 6.105 * Math.exp((17.27 * temp) / (237.7 + temp));
  return rounded(temp + 0.348 * vapour - (0.525 * windKph) / 3.6 - 4.25, 1);
}

/** The same for a table of past weather, whose times are `utcHours` east of UTC. */
export const pastRows = (name, utcHours) =>
  rowsOf(`years/${name}`).map(([time, temp, humidity, wind, gust, millimetres]) => {
    const snowCm = millimetres && (temp <= 0 ? rounded(millimetres * SNOW_CM_PER_MM, 2) : 0);
    return {
      time: Date.parse(`${time}Z`) - utcHours * HOUR,
      issuedAt: -Infinity,
      values: {
        temperature_2m: temp,
        apparent_temperature: feelsLike(temp, humidity, wind),
        relative_humidity_2m: humidity,
        precipitation: millimetres,
        snowfall: snowCm,
        weather_code: codeOf({ millimetres, snowCm }),
        wind_speed_10m: wind,
        wind_gusts_10m: gust,
      },
    };
  });
