// The schemas inside apps installed from version 1.0.0. They are frozen: never edit this file.
import * as v from "valibot";

const MAX_ARTICLES = 50;
const MAX_CATALOGUE_ASSETS = 200;
const MAX_FEEDS_PER_CATEGORY = 10;
const MAX_URL_LENGTH = 2048;

export const LANGUAGES = ["en", "ru"];
export const CATEGORIES = ["tech", "sports", "cybersport", "politics", "finance", "world"];
export const REWARD_THEMES = ["cyberpunk", "neonLime", "goldLuxury"];

const between = (min, max) => v.pipe(v.number(), v.minValue(min), v.maxValue(max));
const whole = (min, max) => v.pipe(between(min, max), v.integer());
const listOf = (item, max) => v.pipe(v.array(item), v.maxLength(max));
const perLanguage = (schema) => Object.fromEntries(LANGUAGES.map((lang) => [lang, schema]));
/** Absent and null both mean "unknown", which is never 0. */
const unknownOr = (schema) => v.nullish(schema, null);

const figure = v.pipe(v.number(), v.finite());
const flag = v.optional(v.boolean(), false);

export const instant = v.pipe(
  v.string(),
  v.check((text) => !Number.isNaN(Date.parse(text)), "Expected an ISO date and time"),
);
export const calendarDate = v.pipe(
  v.string(),
  v.isoDate(),
  v.check((date) => new Date(date).toJSON()?.startsWith(date), "Expected a date that exists"),
);
export const webUrl = v.pipe(
  v.string(),
  v.maxLength(MAX_URL_LENGTH),
  v.regex(/^https?:\/\/\S+$/i, "Expected an http(s) address"),
);
export const assetSymbol = v.pipe(
  v.string(),
  v.regex(/^[A-Z0-9]{1,15}$/, "Expected 1 to 15 capital letters or digits"),
);
export const coordinates = { lat: between(-90, 90), lon: between(-180, 180) };

export const asset = v.object({
  symbol: assetSymbol,
  name: v.pipe(v.string(), v.nonEmpty(), v.maxLength(60)),
});

export const remoteConfig = v.object({
  categoryFeeds: v.record(
    v.picklist(CATEGORIES),
    v.object(perLanguage(v.optional(listOf(webUrl, MAX_FEEDS_PER_CATEGORY)))),
  ),
  assetCatalogue: listOf(asset, MAX_CATALOGUE_ASSETS),
  streakRewards: listOf(v.object({ themeId: v.string(), days: whole(1, 3650) }), 20),
  adEveryN: whole(1, 1000),
});

const placeNames = unknownOr(v.object(perLanguage(v.string())));

export const place = v.object({
  name: v.string(),
  ...coordinates,
  names: placeNames,
  region: unknownOr(v.string()),
  country: unknownOr(v.string()),
});

/** Chance, amount and UV describe the hour that starts at `time`. */
const weatherHour = v.object({
  time: instant,
  tempC: figure,
  feelsLikeC: unknownOr(figure),
  conditionCode: unknownOr(figure),
  rainChancePct: unknownOr(between(0, 100)),
  precipMm: unknownOr(figure),
  windKph: unknownOr(figure),
  humidity: unknownOr(between(0, 100)),
  uvIndex: unknownOr(figure),
  isDay: unknownOr(v.boolean()),
});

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
  hourly: listOf(weatherHour, 120),
  daily: listOf(weatherDay, 16),
  yesterday: unknownOr(weatherDay),
  credit: unknownOr(v.object({ text: v.string(), url: unknownOr(webUrl) })),
  sample: flag,
  stale: flag,
  fetchedAt: instant,
});

export const quote = v.object({
  symbol: assetSymbol,
  priceUsd: v.pipe(figure, v.gtValue(0)),
  change24hPct: unknownOr(figure),
  sample: flag,
  stale: flag,
  fetchedAt: instant,
});

export const feedItem = v.object({
  title: v.string(),
  link: webUrl,
  publishedAt: unknownOr(instant),
  imageUrl: unknownOr(webUrl),
});

export const feedAnswer = v.object({
  title: v.string(),
  items: listOf(feedItem, MAX_ARTICLES),
  sample: flag,
  stale: flag,
  fetchedAt: unknownOr(instant),
});
