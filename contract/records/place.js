import * as v from "valibot";
import { coordinates, perLanguage, unknownOr } from "./fields.js";

export const placeNames = unknownOr(v.object(perLanguage(v.string())));

export const place = v.object({
  name: v.string(),
  ...coordinates,
  names: placeNames,
  region: unknownOr(v.string()),
  country: unknownOr(v.string()),
});
