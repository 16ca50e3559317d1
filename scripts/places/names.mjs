import { fold } from "../../server/places/fold.js";
import { leastBy } from "../../server/places/leastBy.js";
import { toLatin } from "../../server/places/toLatin.js";
import { RUSSIAN_PLACE_NAMES } from "./corrections.mjs";

const RUSSIAN_SPEAKING = ["RU", "BY", "KZ", "UA"];
// Below this, other Latin spellings are mostly machine transliterations that no one types.
const MANY_SPELLINGS_FROM = 100_000;

// Ukrainian, Belarusian and Bulgarian names can be written in Russian letters too.
const SPELLING_SIGNS = [
  [/[сзц]ьк|[еэ]ць|[’']|сьц|шч/, 3],
  [/(ая|ое|ый)( |$)/, -2.5],
  [/ё/, -1.5],
  [/тс$|[а-я]э/, 0.5],
  [/[ьйыэЭ]/, -0.1],
];

const isRussian = (name = "") => /^[А-ЯЁ][А-ЯЁа-яё\d .()’'-]*$/.test(name);
const isLatinName = (name) => /^\p{Lu}[\p{Script=Latin}\P{L}]*$/u.test(name) && /[a-z]/.test(name);

function editDistance(a, b) {
  let above = Array.from({ length: b.length + 1 }, (_, index) => index);
  for (let i = 0; i < a.length; i += 1) {
    const row = [i + 1];
    for (let j = 0; j < b.length; j += 1) {
      row.push(Math.min(row[j] + 1, above[j + 1] + 1, above[j] + Number(a[i] !== b[j])));
    }
    above = row;
  }
  return above.at(-1);
}

/** The untagged Cyrillic name that sounds most like the main one. */
function guessRussian({ name, country, otherNames }) {
  if (!RUSSIAN_SPEAKING.includes(country)) return undefined;
  const difference = (other) =>
    editDistance(toLatin(fold(other)), fold(name)) +
    SPELLING_SIGNS.reduce((sum, [sign, cost]) => sum + (sign.test(other) ? cost : 0), 0);
  return leastBy([name, ...otherNames].filter(isRussian), difference);
}

/** The newer name where it only drops marks ("Bhopāl"), or where the English tag agrees with it. */
function englishName({ name, newer }, tag) {
  const isPlainer = newer && /[āīū]/i.test(name) && fold(newer.name) === fold(name);
  return isPlainer || (tag && newer?.name === tag) ? newer.name : name;
}

const languageOf = (country) => new Intl.Locale("und", { region: country }).maximize().language;

/** Adds `en`, `ru` (undefined where unknown) and the `aliases` that serve search only. */
export function withNames(places, { tagged }) {
  const countries = new Set(places.map(({ country }) => country));
  const languages = new Map([...countries].map((country) => [country, languageOf(country)]));
  return places.map((place) => {
    const { id, name, ascii, newer, country, otherNames, population } = place;
    const tags = ["en", "ru", languages.get(country)].map((language) => tagged(language, id));
    const aliases = [
      ...[name, ascii, newer?.name, ...tags],
      ...otherNames.filter(isRussian),
      ...(population >= MANY_SPELLINGS_FROM ? otherNames.filter(isLatinName) : []),
    ];
    const ru = RUSSIAN_PLACE_NAMES[id] ?? (/[а-я]/.test(tags[1] ?? "") && tags[1]);
    return {
      ...place,
      en: englishName(place, tags[0]),
      ru: ru || guessRussian(place),
      aliases: aliases.filter(Boolean),
    };
  });
}
