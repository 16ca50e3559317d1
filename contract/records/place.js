import * as v from "valibot";
import { coordinates, perLanguage, unknownOr } from "./fields.js";

export const MAX_PLACE_RESULTS = 10;

const inEachLanguage = v.object(perLanguage(v.string()));

export const placeNames = unknownOr(inEachLanguage);

export const place = v.object({
  name: v.string(),
  ...coordinates,
  names: placeNames,
  region: unknownOr(v.string()),
  country: unknownOr(v.string()),
  /** Region and country as one line, so that a saved place follows the language. */
  areaNames: v.optional(inEachLanguage),
});
