import { MAX_PLACE_RESULTS } from "../../contract/records/place.js";
import { MATCH } from "./dataFiles.js";

// Scores are in powers of ten of population.
const QUARTER_PENALTY = 0.7;
/** By how a key leads to its place: the bonus for a whole key, for whole words, and for a start. */
const BONUSES = {
  [MATCH.name]: [2.4, 1.5, 0],
  [MATCH.nickname]: [2.4, -1.5, -1.5],
  [MATCH.alias]: [0.6, -1.5, -2],
  [MATCH.ending]: [0, -0.5, -1.5],
};
const [WHOLE_KEY, WHOLE_WORDS, START] = [0, 1, 2];
// Two letters are rarely a whole name, though "Ho" and "As" are.
const SHORTEST_WHOLE_NAME = 3;

/** Adds a match to `best`, which stays sorted, short, and free of repeated places. */
function keep(best, match) {
  const earlier = best.find(({ id }) => id === match.id);
  if (!earlier) best.push(match);
  else if (match.score > earlier.score) Object.assign(earlier, match);
  best.sort((a, b) => b.score - a.score || a.id - b.id).splice(MAX_PLACE_RESULTS);
}

/** The best `{id, score, isWhole}` under the index's `nodes` that `accepts(id, isWhole)`. */
export function bestMatches({ places, index }, nodes, { length, accepts }) {
  const best = [];
  for (const node of nodes) {
    const [keysEnd, wordsEnd] = [index.endOfWholeKeys(node), index.endOfWholeWords(node)];
    for (let row = node.from; row < node.to; row += 1) {
      const id = index.placeIds[row];
      const match = index.matches[row];
      const extent = row < keysEnd ? WHOLE_KEY : row < wordsEnd ? WHOLE_WORDS : START;
      const counts = length >= SHORTEST_WHOLE_NAME || match === MATCH.nickname;
      const bonus = BONUSES[match][counts ? extent : START];
      const score = places.sizes[id] + bonus - places.isQuarter[id] * QUARTER_PENALTY;
      if (best.length === MAX_PLACE_RESULTS && score <= best[MAX_PLACE_RESULTS - 1].score) continue;
      const isWhole = extent === WHOLE_KEY;
      if (accepts(id, isWhole)) keep(best, { id, score, isWhole });
    }
  }
  return best;
}
