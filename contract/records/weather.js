import * as v from "valibot";
import {
  between,
  calendarDate,
  figure,
  flag,
  instant,
  listOf,
  unknownOr,
  webUrl,
} from "./fields.js";
import { placeNames } from "./place.js";

/** Code, chance, amounts, gust and UV describe the hour that starts at `time`. */
const weatherHour = v.object({
  time: instant,
  tempC: figure,
  feelsLikeC: unknownOr(figure),
  conditionCode: unknownOr(figure),
  rainChancePct: unknownOr(between(0, 100)),
  precipMm: unknownOr(figure),
  snowCm: unknownOr(figure),
  windKph: unknownOr(figure),
  gustKph: unknownOr(figure),
  humidity: unknownOr(between(0, 100)),
  uvIndex: unknownOr(figure),
  isDay: unknownOr(v.boolean()),
});

export const weatherHours = listOf(weatherHour, 120);

const weatherDay = v.object({
  date: calendarDate,
  minC: figure,
  maxC: figure,
  rainChancePct: unknownOr(between(0, 100)),
  conditionCode: unknownOr(figure),
  uvIndexMax: unknownOr(figure),
  sunrise: unknownOr(instant),
  sunset: unknownOr(instant),
  polar: unknownOr(v.picklist(["day", "night"])),
});

export const weatherSnapshot = v.object({
  placeName: unknownOr(v.string()),
  placeNames,
  tempC: figure,
  feelsLikeC: unknownOr(figure),
  conditionCode: unknownOr(figure),
  conditionText: v.optional(v.string(), ""),
  windKph: unknownOr(figure),
  humidity: unknownOr(between(0, 100)),
  isDay: unknownOr(v.boolean()),
  timeZone: unknownOr(v.string()),
  // The place's offsets over the forecast, oldest first, so that a phone needs no zone database.
  utcOffsets: v.optional(listOf(v.object({ from: instant, minutes: between(-900, 900) }), 8), []),
  pastHours: v.optional(listOf(weatherHour, 24), []),
  hourly: weatherHours,
  // The rest of the week. Only the Weather tab reads it, and holds it to `weatherHours` then.
  laterHours: v.optional(listOf(v.unknown(), 120), []),
  daily: listOf(weatherDay, 16),
  yesterday: unknownOr(weatherDay),
  credit: unknownOr(v.object({ text: v.string(), url: unknownOr(webUrl) })),
  sample: flag,
  stale: flag,
  fetchedAt: instant,
});
