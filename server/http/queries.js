import * as v from "valibot";
import { cleanFeedUrl } from "../../contract/feedUrl.js";
import { roundCoordinate } from "../../contract/coordinates.js";
import {
  MAX_CATALOGUE_ASSETS,
  MAX_PLACE_QUERY,
  MAX_URL_LENGTH,
  MIN_PLACE_QUERY,
} from "../../contract/limits.js";
import { assetSymbol, coordinates, LANGUAGES } from "../../contract/records/fields.js";
import { ApiError } from "../errors.js";

const degrees = (range) =>
  v.pipe(
    v.string(),
    v.trim(),
    v.regex(/^[+-]?(?:\d+\.?\d*|\.\d+)$/),
    v.transform(Number),
    range,
    v.transform(roundCoordinate),
  );

// Each parameter has one fixed description, so that no error repeats what a client sent.
const PARAMETERS = {
  lat: [degrees(coordinates.lat), "a number from -90 to 90"],
  lon: [degrees(coordinates.lon), "a number from -180 to 180"],
  lang: [v.optional(v.picklist(LANGUAGES), "en"), LANGUAGES.join(" or ")],
  q: [
    v.pipe(v.string(), v.trim(), v.minLength(MIN_PLACE_QUERY), v.maxLength(MAX_PLACE_QUERY)),
    `${MIN_PLACE_QUERY} to ${MAX_PLACE_QUERY} characters long`,
  ],
  symbols: [
    v.pipe(
      v.string(),
      v.transform((text) => text.toUpperCase().match(/[^\s,]+/g)),
      v.array(assetSymbol),
      v.maxLength(MAX_CATALOGUE_ASSETS),
    ),
    `1 to ${MAX_CATALOGUE_ASSETS} asset symbols with commas between them, such as BTC,ETH`,
  ],
  fresh: [
    v.pipe(
      v.optional(v.picklist(["0", "1"])),
      v.transform((text) => text === "1"),
    ),
    "0 or 1",
  ],
  url: [
    v.pipe(
      v.string(),
      v.transform((text) => cleanFeedUrl(text).url),
      v.string(),
    ),
    `an http(s) address of at most ${MAX_URL_LENGTH} characters`,
  ],
};

/** The named parameters of a query string, cleaned, or a 400 that names the first bad one. */
export function readQuery(query, names) {
  const entries = names.map((name) => {
    const [schema, description] = PARAMETERS[name];
    const { success, output } = v.safeParse(schema, query[name]);
    if (success) return [name, output];
    const rule = Array.isArray(query[name]) ? "given once" : description;
    throw new ApiError("bad_query", `"${name}" must be ${rule}.`);
  });
  return Object.fromEntries(entries);
}
