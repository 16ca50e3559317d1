import { readFileSync } from "node:fs";
import { tsvParse } from "d3-dsv";
import { around, distance } from "geokdbush";
import KDBush from "kdbush";
import { MIN_PLACE_QUERY } from "../../contract/limits.js";
import { LANGUAGES } from "../../contract/records.js";
import { fold } from "./fold.js";
import { createNameIndex } from "./nameIndex.js";

const MAX_RESULTS = 10;
const NEAR_KM = 50;
const SHORT_COUNTRY_NAMES = { US: "USA США", GB: "UK", AE: "UAE", RU: "РФ" };

const readTable = (name) =>
  tsvParse(readFileSync(new URL(`data/${name}`, import.meta.url), "utf8"));
const namesOf = (row) => ({ en: row.name, ru: row.name_ru || row.name });

/** Gives one shared `{region, country, words}` for all the cities of a region. */
function createAreaLookup() {
  const regions = new Map(readTable("regions.tsv").map((row) => [row.code, namesOf(row)]));
  const countries = LANGUAGES.map((lang) => [
    lang,
    new Intl.DisplayNames(lang, { type: "region" }),
  ]);
  const areas = new Map();
  return ({ country: countryCode, admin1 }) => {
    const code = `${countryCode}.${admin1}`;
    if (!areas.has(code)) {
      const region = regions.get(code);
      const country = Object.fromEntries(
        countries.map(([lang, names]) => [lang, names.of(countryCode)]),
      );
      const names = [
        ...Object.values(region ?? {}),
        ...Object.values(country),
        code,
        SHORT_COUNTRY_NAMES[countryCode],
      ];
      areas.set(code, { region, country, words: ` ${fold(names.join(" "))}` });
    }
    return areas.get(code);
  };
}

function readCities() {
  const rows = readTable("cities.tsv");
  const areaOf = createAreaLookup();
  const cities = rows.map((row) => ({
    names: namesOf(row),
    lat: Number(row.lat),
    lon: Number(row.lon),
    population: Number(row.population),
    area: areaOf(row),
  }));
  const searchable = cities.map(({ names, population }, id) => ({
    names: [...new Set(Object.values(names))],
    aliases: rows[id].aliases ? rows[id].aliases.split("|") : [],
    population,
  }));
  return { cities, searchable };
}

function createGazetteer(cities, findIds) {
  const points = new KDBush(cities.length);
  for (const { lon, lat } of cities) points.add(lon, lat);
  points.finish();

  /** Tries the whole text as a name, then its last words as the area: "Springfield, Illinois". */
  function findCities(text) {
    const words = fold(text).split(" ");
    for (let count = words.length; count > 0; count -= 1) {
      const name = words.slice(0, count).join(" ");
      if (name.length < MIN_PLACE_QUERY) break;
      const areaWords = words.slice(count).map((word) => ` ${word}`);
      const isInArea = (id) => areaWords.every((word) => cities[id].area.words.includes(word));
      const ids = findIds(name, MAX_RESULTS, isInArea);
      if (ids.length > 0) return ids.map((id) => cities[id]);
    }
    return [];
  }

  return {
    search: (text, lang) =>
      findCities(text).map(({ names, lat, lon, area }) => ({
        name: names[lang],
        lat,
        lon,
        region: area.region?.[lang] ?? null,
        country: area.country[lang],
        names,
      })),

    // Weighed by size, or the middle of a big city would be named after the suburb next to it.
    namesNear(lat, lon) {
      let best = { names: null, remoteness: Infinity };
      for (const id of around(points, lon, lat, Infinity, NEAR_KM)) {
        const city = cities[id];
        const km = distance(lon, lat, city.lon, city.lat);
        const remoteness = (km + 1) / Math.sqrt(city.population + 1);
        if (remoteness < best.remoteness) best = { names: city.names, remoteness };
      }
      return best.names;
    },
  };
}

let gazetteer;

/** Built once, and shared by every server in the process. */
export function loadGazetteer() {
  if (!gazetteer) {
    const { cities, searchable } = readCities();
    gazetteer = createGazetteer(cities, createNameIndex(searchable));
  }
  return gazetteer;
}
