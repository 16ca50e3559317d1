import { fold } from "./fold.js";
import { packTexts } from "./packedTexts.js";

// Scores are in powers of ten of population.
const EXACT_BONUS = 1.5;
const ALIAS_PENALTY = 1.5;
const LATER_WORD_PENALTY = 1;
const MIN_EXACT_LENGTH = 3;

const withOtherSaint = (name) =>
  name.replace(/^(saint|st) /, (_, word) => (word === "st" ? "saint " : "st "));

/** Every text that leads to a place, with its penalty. */
function searchKeys({ names, aliases }) {
  const keys = new Map(aliases.map((alias) => [fold(alias), ALIAS_PENALTY]));
  const folded = names.map(fold);
  for (const name of folded) {
    for (let space = name.indexOf(" "); space >= 0; space = name.indexOf(" ", space + 1)) {
      keys.set(name.slice(space + 1), LATER_WORD_PENALTY);
    }
  }
  for (const name of folded) keys.set(name, 0).set(withOtherSaint(name), 0);
  return keys;
}

function firstAtOrAfter(sorted, text) {
  let [low, high] = [0, sorted.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (sorted.at(middle) < text) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Adds a match to `best`, which stays sorted, short, and free of repeated places. */
function keepBest(best, match, limit) {
  const earlier = best.find(({ id }) => id === match.id);
  if (earlier) earlier.score = Math.max(earlier.score, match.score);
  else best.push(match);
  best.sort((a, b) => b.score - a.score || a.id - b.id).splice(limit);
}

function sortedEntries(places) {
  const entries = places.flatMap((place, id) => {
    const size = Math.log10(place.population + 1);
    return Array.from(searchKeys(place), ([key, penalty]) => ({ key, id, score: size - penalty }));
  });
  return entries.sort((a, b) => (a.key < b.key ? -1 : a.key > b.key ? 1 : 0));
}

/** Prefix search over `{names, aliases, population}` records. A place's id is its position. */
export function createNameIndex(places) {
  const entries = sortedEntries(places);
  const keys = packTexts(entries.map(({ key }) => key));
  const ids = Uint32Array.from(entries, ({ id }) => id);
  const scores = Float32Array.from(entries, ({ score }) => score);

  return function findIds(prefix, limit, accepts) {
    const exactEnd = prefix.length >= MIN_EXACT_LENGTH ? firstAtOrAfter(keys, `${prefix} `) : 0;
    const end = firstAtOrAfter(keys, `${prefix}\uffff`);
    const best = [];
    for (let at = firstAtOrAfter(keys, prefix); at < end; at += 1) {
      const score = scores[at] + (at < exactEnd ? EXACT_BONUS : 0);
      const couldRank = best.length < limit || score > best.at(-1).score;
      if (couldRank && accepts(ids[at])) keepBest(best, { id: ids[at], score }, limit);
    }
    return best.map(({ id }) => id);
  };
}
