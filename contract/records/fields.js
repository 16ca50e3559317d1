import * as v from "valibot";
import { MAX_URL_LENGTH } from "../limits.js";

export const LANGUAGES = ["en", "ru"];

export const between = (min, max) => v.pipe(v.number(), v.minValue(min), v.maxValue(max));
export const whole = (min, max) => v.pipe(between(min, max), v.integer());
export const listOf = (item, max) => v.pipe(v.array(item), v.maxLength(max));
export const perLanguage = (schema) => Object.fromEntries(LANGUAGES.map((lang) => [lang, schema]));
/** Absent and null both mean "unknown", which is never 0. */
export const unknownOr = (schema) => v.nullish(schema, null);

export const figure = v.pipe(v.number(), v.finite());
export const flag = v.optional(v.boolean(), false);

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
