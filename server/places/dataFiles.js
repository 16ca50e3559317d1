/** The gzipped, tab-separated tables in data/. A row is known by its number. */
export const COLUMNS = {
  regions: ["code", "zone", "en", "ru"],
  // prettier-ignore
  places: [
    "lat", "lon", "population", "radius", "region", "town",
    "en", "ru", "district", "detailEn", "detailRu",
  ],
  names: ["key", "place", "match"],
};

/** How a key of the names table leads to its place. */
export const MATCH = { name: 0, nickname: 1, alias: 2, ending: 3 };

export const dataFile = (table) => new URL(`data/${table}.tsv.gz`, import.meta.url);
