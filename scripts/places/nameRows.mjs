import { MATCH } from "../../server/places/dataFiles.js";
import { fold } from "../../server/places/fold.js";
import { NICKNAMES } from "./corrections.mjs";

// Smaller places would fill the index with "de la" and "am see".
const PARTS_FROM = 3000;
const SHORTEST_PART = 4;

/** "nizhniy novgorod" is also "novgorod" and "n novgorod". */
function shortForms(name) {
  const words = name.split(" ");
  if (words.length === 1) return [];
  const endings = words.slice(1).map((_, index) => words.slice(index + 1).join(" "));
  return [
    ...endings.filter(({ length }) => length >= SHORTEST_PART).map((key) => [key, MATCH.ending]),
    [`${name[0]} ${endings[0]}`, MATCH.alias],
  ];
}

/** Each text that leads to the place, and how. A later entry overrides an earlier one. */
function keysOf({ id, en, ru, aliases, population }) {
  const names = [en, ru ?? en].map(fold);
  return new Map([
    ...(population >= PARTS_FROM ? names.flatMap(shortForms) : []),
    ...aliases.map((alias) => [fold(alias), MATCH.alias]),
    ...(NICKNAMES[id] ?? []).map((nickname) => [fold(nickname), MATCH.nickname]),
    ...names.map((name) => [name, MATCH.name]),
  ]);
}

/** The search index, sorted here so that the backend need not. */
export function nameRows(places) {
  return places
    .filter((place) => !place.isDuplicate)
    .flatMap((place) =>
      [...keysOf(place)].map(([key, match]) => ({ key, place: place.row, match })),
    )
    .filter(({ key }) => key)
    .sort((a, b) => (a.key === b.key ? a.place - b.place : a.key < b.key ? -1 : 1));
}
