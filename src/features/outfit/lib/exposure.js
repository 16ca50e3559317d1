import { HOUR } from "../../../../contract/time";
import { clamp } from "./bands";
import { overlap } from "./outings";

export const highest = (list, figure) =>
  list.reduce((best, each) => (figure(each) > figure(best) ? each : best), list[0]);

export const sum = (list, figure) => list.reduce((total, each) => total + figure(each), 0);

/** To a tenth, as forecasts come, so that a sum or a blend can meet a threshold exactly. */
export const tenths = (value) => Math.round(value * 10) / 10;

export const spanOf = ({ wall }) => ({ start: wall, end: wall + HOUR });

/** What riding adds to the wind chill: 3 °C at freezing, 5 at most, and nothing from 24 °C. */
const ridingChillC = (feelsLikeC) => clamp(3 - feelsLikeC / 8, 0, 5);

/** The hours that `spans` touch, each with the `share` of it that they cover. */
export function hoursWithin(spans, hours) {
  const [{ start }, { end }] = [spans[0], spans.at(-1)];
  return hours
    .filter(({ wall }) => wall + HOUR > start && wall < end)
    .flatMap((hour) => {
      const share = sum(spans, (span) => overlap(span, spanOf(hour))) / HOUR;
      return share ? { ...hour, share } : [];
    });
}

/** The forecast as readings at instants: the present, then each later hour. */
function readingsOf({ wall, current, hours }, until) {
  const later = hours.filter((hour) => hour.wall > wall && hour.wall < until + 2 * HOUR);
  return [{ ...current, wall, isNow: true }, ...later];
}

/** The reading at any minute, blended from those on either side; null outside the forecast. */
function readingAt(wall, readings) {
  const index = readings.findLastIndex((each) => each.wall <= wall);
  const [before, after] = [readings[index], readings[index + 1]];
  if (!before || wall - before.wall > HOUR) return null;
  if (before.wall === wall) return before;
  const blend = (field) => {
    if (before[field] === null || (after?.[field] ?? null) === null) return before[field];
    const share = (wall - before.wall) / (after.wall - before.wall);
    return tenths(before[field] + (after[field] - before[field]) * share);
  };
  return {
    wall,
    tempC: blend("tempC"),
    feelsLikeC: blend("feelsLikeC"),
    windKph: blend("windKph"),
  };
}

/**
 * The weather that a plan meets, or null where the forecast ends before it starts.
 *
 * Temperature and wind are `moments`: leaving, coming back, and each hour between. A moment's
 * `feelsC` is what this reader feels, `airFeelsC` the forecast's own figure. Rain, gusts and sun
 * fill `hours`, so the hour that begins at the front door does not count.
 */
export function exposureOf({ outings }, reading, { travel }) {
  const readings = readingsOf(reading, outings.at(-1).end);
  const momentAt = (wall) => {
    const found = readingAt(wall, readings);
    if (!found) return null;
    const airFeelsC = found.feelsLikeC ?? found.tempC;
    return {
      wall,
      isNow: wall === reading.wall,
      tempC: found.tempC,
      windKph: found.windKph,
      airFeelsC,
      feelsC: travel === "bike" ? tenths(airFeelsC - ridingChillC(airFeelsC)) : airFeelsC,
      // Air temperature stands in only for a source with no feels-like, so like meets like.
      isComparable: found.feelsLikeC !== null || reading.current.feelsLikeC === null,
    };
  };

  const departure = momentAt(outings[0].start);
  if (!departure) return null;
  const moments = outings
    .flatMap(({ start, end }) => {
      const between = readings.filter(({ wall }) => wall > start && wall < end);
      return [start, ...between.map(({ wall }) => wall), end];
    })
    .map(momentAt)
    .filter((moment) => moment?.isComparable || moment?.wall === departure.wall);
  return {
    departure,
    moments,
    hours: hoursWithin(outings, reading.hours),
    isCovered: momentAt(outings.at(-1).end) !== null,
  };
}
