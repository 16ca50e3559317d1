import { MAX_PLACE_RESULTS } from "../../contract/records/place.js";
import { fold } from "./fold.js";
import { bestMatches } from "./ranking.js";
import { readingsOf } from "./readings.js";
import { toLatin } from "./toLatin.js";

/** By the number of typos: the shortest name that may have so many. */
const SHORTEST = [0, 4, 8];
// Beside names that match as typed, a misspelt one must be this much larger, in powers of ten.
const CLEARLY_LARGER = 1.5;
const CITY_SIZE = 5;

function matchesOf(data, { spellings, areaWords }, typos, { withDistricts = typos === 0 } = {}) {
  const isInArea = data.areaFilter(areaWords, { withDistricts });
  if (!isInArea) return [];
  const nodes = spellings
    .filter(({ length }) => length >= SHORTEST[typos])
    .slice(0, typos > 1 ? 1 : undefined)
    .flatMap((name) => (typos ? data.index.misspelt(name, typos) : data.index.startingWith(name)));
  // With two typos, the start of some name matches almost any text.
  const accepts = (id, isWhole) => (isWhole || typos < 2) && isInArea(id, isWhole);
  return bestMatches(data, nodes, { length: spellings[0].length, accepts });
}

/** Among so many villages a typo often matches one, so a city that it may have meant is added. */
function withLikelyCities(data, reading, matches) {
  if (matches.length >= MAX_PLACE_RESULTS) return matches;
  const { sizes } = data.places;
  const least = Math.max(CITY_SIZE, sizes[matches[0].id] + CLEARLY_LARGER);
  const cities = matchesOf(data, reading, 1).filter(
    ({ id, isWhole }) => isWhole && sizes[id] >= least && !matches.some((each) => each.id === id),
  );
  const afterWholeNames = matches.findLastIndex(({ isWhole }) => isWhole) + 1;
  return matches.toSpliced(afterWholeNames, 0, ...cities);
}

/** `[text, typos]` from the likeliest to the least. */
function attemptsFor(text) {
  const parts = text.split(",");
  const folded = fold(text);
  const latin = toLatin(folded);
  const inLatin = (typos) => (latin === folded ? [] : [[latin, typos]]);
  const ifParts = (attempt) => (parts.length > 1 ? [attempt] : []);
  return [
    [text, 0],
    ...ifParts([parts.toReversed().join(" "), 0]),
    // A postcode, or a district's number.
    ...(/\d/.test(text) ? [[text.replace(/\d/g, ""), 0]] : []),
    ...inLatin(0),
    [text, 1],
    // What follows the name may be a street, or an area that the data does not know.
    ...ifParts([parts[0], 0]),
    ...inLatin(1),
    [text, 2],
  ];
}

/** "San Jose CA" starts a Mexican village's name, but is more likely a whole name and its state. */
function withWholeNames(data, reading, matches) {
  if (reading?.areaWords.length !== 1 || reading.areaWords[0].length !== 2) return matches;
  const isNew = ({ id, isWhole }) => isWhole && !matches.some((each) => each.id === id);
  const others = matchesOf(data, reading, 0, { withDistricts: false }).filter(isNew);
  return [...matches, ...others].sort((a, b) => b.score - a.score);
}

/** The ids of the places that `text` most likely means. */
export function findPlaces(data, text) {
  for (const [attempt, typos] of attemptsFor(text)) {
    // Two typos are slow to look for, so only in the whole text and in all but its last word.
    const readings = readingsOf(attempt).slice(0, typos > 1 ? 2 : undefined);
    for (const [index, reading] of readings.entries()) {
      const matches = matchesOf(data, reading, typos);
      if (matches.length === 0) continue;
      const found = typos
        ? matches
        : withLikelyCities(data, reading, withWholeNames(data, readings[index + 1], matches));
      return found.slice(0, MAX_PLACE_RESULTS).map(({ id }) => id);
    }
  }
  return [];
}
