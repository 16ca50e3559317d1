import { fold } from "./fold.js";

const CODE_LENGTH = 2;
const START_LENGTH = 4;

/** Filters for the words after a name. A word may be unfinished, unless it is a code such as IL. */
export function createAreaFilters(places) {
  const words = new Set(places.regions.flatMap((region) => region.words.trim().split(" ")));
  const starts = new Set(
    [...words].flatMap((word) =>
      Array.from({ length: START_LENGTH }, (_, n) => word.slice(0, n + 1)),
    ),
  );
  const isCode = (word) => word.length === CODE_LENGTH && words.has(word);
  const mayBeRegion = (word) => starts.has(word.slice(0, START_LENGTH));

  function wordsAround(id) {
    const { region, district, details, town } = places.at(id);
    const nearby = [district, details.en, details.ru, town?.names.en, town?.names.ru];
    return `${region.words}${fold(nearby.join(" "))} `;
  }

  /**
   * Gives `(id, isWhole)`, or null where no place can pass. Districts are slow to read, so they
   * count only `withDistricts`, and only for a place whose whole name was typed.
   */
  return function areaFilter(areaWords, { withDistricts }) {
    if (areaWords.length === 0) return () => true;
    const isRegion = areaWords.every(mayBeRegion);
    if (!isRegion && !withDistricts) return null;

    const wanted = areaWords.map((word) => (isCode(word) ? ` ${word} ` : ` ${word}`));
    const holdsAll = (text) => wanted.every((word) => text.includes(word));
    const verdicts = new Array(places.regions.length);
    const isInRegion = (row) => (verdicts[row] ??= holdsAll(places.regions[row].words));
    return (id, isWhole) =>
      (isRegion && isInRegion(places.regionIds[id])) ||
      (withDistricts && isWhole && holdsAll(wordsAround(id)));
  };
}
