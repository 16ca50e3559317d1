/** About a kilometre: all that ever leaves the phone of a position. */
export const roundCoordinate = (degrees) => Math.round(degrees * 100) / 100 + 0;

export const formatCoordinates = ({ lat, lon }) => `${lat.toFixed(2)}, ${lon.toFixed(2)}`;

const SIDES = [
  [/с\.?\s?ш\.?/g, "n"],
  [/ю\.?\s?ш\.?/g, "s"],
  [/в\.?\s?д\.?/g, "e"],
  [/з\.?\s?д\.?/g, "w"],
];

const plainSigns = (text) =>
  SIDES.reduce((plain, [words, letter]) => plain.replace(words, letter), text.toLowerCase())
    .replace(/[−–—]/g, "-")
    .replace(/[′’‘]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/[º˚]/g, "°")
    .replace(/^\s*geo:|[()[\]]/g, "")
    .replace(/\s+/g, " ")
    .trim();

const NUMBER = String.raw`(\d{1,3}(?:[.,]\d+)?)`;
const ANGLE = String.raw`([-+]?)${NUMBER}(?: ?°(?: ?${NUMBER} ?'(?: ?${NUMBER} ?")?)?)?`;
const GAP = String.raw`(?: ?[,;/] ?| )`;
const SIDE_AFTER = new RegExp(`^${ANGLE} ?([nsew])${GAP}?${ANGLE} ?([nsew])$`);
const SIDE_BEFORE = new RegExp(`^([nsew]) ?${ANGLE}${GAP}?([nsew]) ?${ANGLE}$`);
const SIGNED = new RegExp(`^${ANGLE}${GAP}${ANGLE}$`);
// "55,75" is half a position with a decimal comma, far more often than a whole one.
const ONE_NUMBER = /^[-+]?\d+,\d+$/;

const numberOf = (digits = "0") => Number(digits.replace(",", "."));

function degreesOf([sign, degrees, minutes, seconds], side) {
  const size = numberOf(degrees) + numberOf(minutes) / 60 + numberOf(seconds) / 3600;
  return sign === "-" || side === "s" || side === "w" ? -size : size;
}

/** Two `[side, degrees]`, or null. */
function anglesIn(text) {
  const angle = (parts, side) => [side, degreesOf(parts, side)];
  const after = SIDE_AFTER.exec(text);
  if (after) return [angle(after.slice(1), after[5]), angle(after.slice(6), after[10])];
  const before = SIDE_BEFORE.exec(text);
  if (before) return [angle(before.slice(2), before[1]), angle(before.slice(7), before[6])];
  const signed = !ONE_NUMBER.test(text) && SIGNED.exec(text);
  return signed ? [angle(signed.slice(1), "n"), angle(signed.slice(5), "e")] : null;
}

/** The rounded `{lat, lon}` in text such as `47.56, 13.65`, `55,75 37,62` or `47°33′N 13°39′E`. */
export function parseCoordinates(text) {
  const angles = anglesIn(plainSigns(text));
  const towards = (sides) => angles?.find(([side]) => sides.includes(side))?.[1];
  const [lat, lon] = [towards("ns"), towards("ew")];
  if (!(Math.abs(lat) <= 90 && Math.abs(lon) <= 180)) return null;
  return { lat: roundCoordinate(lat), lon: roundCoordinate(lon) };
}

/** Whether text is, or may be on its way to, a position and not a name. */
export const looksLikeCoordinates = (text) =>
  /^[nsew]? ?[-+]?\d[-+\d.,;/°'" nsewсшювдз]*$|\d[.,]\d{3}|\d ?°/.test(plainSigns(text));
