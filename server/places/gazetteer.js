import { around, distance } from "geokdbush";
import KDBush from "kdbush";
import { MIN_PLACE_QUERY } from "../../contract/limits.js";
import { cityNames, readCityTable } from "./cityTable.js";
import { fold } from "./fold.js";

const MAX_RESULTS = 10;
const NEAR_KM = 50;

/** Tries the whole text as a name, then its last words as the area: "Springfield, Illinois". */
function findCities({ findIds, areas }, text) {
  const words = fold(text).split(" ");
  for (let count = words.length; count > 0; count -= 1) {
    const name = words.slice(0, count).join(" ");
    if (name.length < MIN_PLACE_QUERY) break;
    const areaWords = words.slice(count).map((word) => ` ${word}`);
    const isInArea = (id) => areaWords.every((word) => areas[id].words.includes(word));
    const ids = findIds(name, MAX_RESULTS, isInArea);
    if (ids.length > 0) return ids;
  }
  return [];
}

function createGazetteer(cities) {
  const { lats, lons, populations, areas } = cities;
  const points = new KDBush(lats.length);
  lats.forEach((lat, id) => points.add(lons[id], lat));
  points.finish();

  return {
    search: (text, lang) =>
      findCities(cities, text).map((id) => ({
        name: cities.names[lang].at(id),
        lat: lats[id],
        lon: lons[id],
        region: areas[id].region?.[lang] ?? null,
        country: areas[id].country[lang],
        names: cityNames(cities, id),
      })),

    timeZoneAt: (lat, lon) => `Etc/GMT${lon > 0 ? "-" : "+"}${Math.abs(Math.round(lon / 15))}`,

    // Weighed by size, or the middle of a big city would be named after the suburb next to it.
    namesNear(lat, lon) {
      let best = null;
      for (const id of around(points, lon, lat, Infinity, NEAR_KM)) {
        const km = distance(lon, lat, lons[id], lats[id]);
        const remoteness = (km + 1) / Math.sqrt(populations[id] + 1);
        if (!best || remoteness < best.remoteness) best = { id, remoteness };
      }
      return best && cityNames(cities, best.id);
    },
  };
}

let gazetteer;

/** Built once, and shared by every server in the process. */
export const loadGazetteer = () => (gazetteer ??= createGazetteer(readCityTable()));
