import { readFileSync } from "node:fs";
import { tsvParse } from "d3-dsv";
import { LANGUAGES } from "../../contract/records/fields.js";
import { fold } from "./fold.js";
import { createNameIndex } from "./nameIndex.js";
import { packTexts } from "./packedTexts.js";

const SHORT_COUNTRY_NAMES = { US: "USA США", GB: "UK", AE: "UAE", RU: "РФ" };

const readTable = (name) =>
  tsvParse(readFileSync(new URL(`data/${name}`, import.meta.url), "utf8"));
const namesOf = (row) => ({ en: row.name, ru: row.name_ru || row.name });
const perLanguage = (valueIn) => Object.fromEntries(LANGUAGES.map((lang) => [lang, valueIn(lang)]));

/** Gives one shared `{region, country, words}` for all the cities of a region. */
function createAreaLookup() {
  const regions = new Map(readTable("regions.tsv").map((row) => [row.code, namesOf(row)]));
  const countries = perLanguage((lang) => new Intl.DisplayNames(lang, { type: "region" }));
  const areas = new Map();
  return ({ country: countryCode, admin1 }) => {
    const code = `${countryCode}.${admin1}`;
    if (!areas.has(code)) {
      const region = regions.get(code);
      const country = perLanguage((lang) => countries[lang].of(countryCode));
      const names = [region, country].flatMap((inLanguages) => Object.values(inLanguages ?? {}));
      const words = fold([...names, code, SHORT_COUNTRY_NAMES[countryCode]].join(" "));
      areas.set(code, { region, country, words: ` ${words}` });
    }
    return areas.get(code);
  };
}

const searchable = (row) => ({
  names: [...new Set(Object.values(namesOf(row)))],
  aliases: row.aliases ? row.aliases.split("|") : [],
  population: Number(row.population),
});

const numbers = (rows, column) => Float64Array.from(rows, (row) => Number(row[column]));
const packNames = (rows) => perLanguage((lang) => packTexts(rows.map((row) => namesOf(row)[lang])));

/** The cities as columns, each indexed by a city's id, with the search index over them. */
export function readCityTable() {
  const rows = readTable("cities.tsv");
  return {
    names: packNames(rows),
    lats: numbers(rows, "lat"),
    lons: numbers(rows, "lon"),
    populations: numbers(rows, "population"),
    areas: rows.map(createAreaLookup()),
    findIds: createNameIndex(rows.map(searchable)),
  };
}

export const cityNames = ({ names }, id) => perLanguage((lang) => names[lang].at(id));
