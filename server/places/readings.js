import { MIN_PLACE_QUERY } from "../../contract/limits.js";
import { fold } from "./fold.js";

const MAX_WORDS = 10;

const SAME_WORDS = [
  ["saint", "st", "sankt"],
  ["sainte", "ste"],
  ["santa", "sta"],
  ["fort", "ft"],
  ["mount", "mt"],
  ["port", "pt"],
  ["upon", "on"],
  ["санкт", "ст"],
];
// Folded, so й is и.
const KIND_OF_PLACE =
  /^(г|гор|город|с|село|д|дер|деревня|п|пос|поселок|пгт|рп|ст|ст ца|станица|х|хутор|аул|city of|town of|the) /;
const KIND_OF_AREA =
  / (г|обл|область|краи|респ|республика|р н|раион|штат|oblast|region|state|province|county|city)(?= |$)/g;

function spellingsOf(name) {
  const words = name.split(" ");
  const others = SAME_WORDS.flatMap((same) => {
    const at = words.findIndex((word) => same.includes(word));
    return at < 0 ? [] : same.map((word) => words.with(at, word).join(" "));
  });
  return [...new Set([name, ...others, name.replace(KIND_OF_PLACE, "")])];
}

/**
 * The ways to read a search, likeliest first: all of it as a name, then its last words as the area.
 * Each has the name's `spellings` and the `areaWords`.
 */
export function readingsOf(text) {
  const words = fold(text).split(" ").slice(0, MAX_WORDS);
  return words
    .map((_, count) => {
      const name = words.slice(0, words.length - count).join(" ");
      const area = ` ${words.slice(words.length - count).join(" ")}`.replace(KIND_OF_AREA, "");
      return {
        spellings: spellingsOf(name).filter(({ length }) => length >= MIN_PLACE_QUERY),
        areaWords: area.split(" ").filter(Boolean),
      };
    })
    .filter(({ spellings }) => spellings.length > 0);
}
