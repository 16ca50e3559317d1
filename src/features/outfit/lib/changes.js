import { bandAt } from "./bands";
import { highest } from "./exposure";
import { GARMENTS } from "./wardrobe";

const BAND_MARGIN_C = 2;
const T_SHIRT = GARMENTS.indexOf("tShirt");

/** The farthest band reached in one direction, and when; layers cover those in between. */
function farthest(sign, { exposure, edges, band }) {
  const beyond = exposure.moments.filter(({ feelsC }) =>
    sign > 0 ? feelsC >= band.to + BAND_MARGIN_C : feelsC <= band.from - BAND_MARGIN_C,
  );
  if (!beyond.length) return null;
  const reached = bandAt(highest(beyond, ({ feelsC }) => sign * feelsC).feelsC, edges);
  const at = beyond.find(({ feelsC }) => bandAt(feelsC, edges).rank === reached.rank);
  return { at, feelsC: at.feelsC, band: reached, garment: GARMENTS[reached.rank] };
}

/** A fall that asks for a warmer garment. Nobody packs a t-shirt against the evening. */
export function colder(day) {
  const change = farthest(-1, day);
  return change && change.band.rank < T_SHIRT ? { kind: "colder", ...change } : null;
}

/** A rise: layers to shed, or only heat where there are none. */
export function warmer(day) {
  const change = farthest(1, day);
  return change && { kind: day.band.rank < T_SHIRT ? "warmer" : "hotter", ...change };
}
