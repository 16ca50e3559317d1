import { roundCoordinate } from "../../contract/coordinates.js";
import { leastBy } from "../../server/places/leastBy.js";
import { groupBy, kmBetween } from "./lists.mjs";

const SAME_PLACE_KM = 15;
const VILLAGE = 500;
// GeoNames gives no population for some 30,000 seats of government.
const USUAL_POPULATION = { PPLC: 20_000, PPLA: 20_000, PPLA2: 3000 };
const COPIED = { from: 10_000, within: 0.15 };
const KEPT_CODE_SHARE = 0.98;

export const isSeat = ({ kind }) => /^PPL[AC]\d?$/.test(kind);
export const isGone = ({ kind }) => ["PPLH", "PPLQ", "PPLW"].includes(kind);
const nameKey = ({ country, name }) => `${country} ${name}`;
const regionCode = ({ country, admin }) => `${country}.${admin[0]}`;

/** The newer extract has no ids, so a place is known by its exact position, or by its name. */
function newerFinder(newer) {
  const pointKey = ({ lat, lon }) => `${lat} ${lon}`;
  const [byPoint, byName] = [groupBy(newer, pointKey), groupBy(newer, nameKey)];
  return (place) => {
    const namesake = leastBy(byName.get(nameKey(place)) ?? [], (each) => kmBetween(place, each));
    const isSame = namesake && kmBetween(place, namesake) < SAME_PLACE_KM;
    return isSame ? namesake : byPoint.get(pointKey(place))?.[0];
  };
}

/** Where a region was split or renumbered, a place with no newer record goes with its neighbour. */
function withCurrentCodes(region) {
  const known = region.filter((place) => place.newer);
  const kept = known.filter((place) => place.newer.admin1 === place.admin[0]);
  const hasChanged = kept.length < known.length * KEPT_CODE_SHARE;
  return region.map((place) => {
    const guide = hasChanged && !place.newer && leastBy(known, (each) => kmBetween(place, each));
    const admin1 = (guide || place).newer?.admin1 ?? place.admin[0];
    const admin2 = place.newer?.admin2 ?? place.admin[1];
    const code = `${place.country}.${admin1}`;
    return { ...place, code, formerCode: regionCode(place), districtCode: `${code}.${admin2}` };
  });
}

/** A village is sometimes given the population of the town of its name. */
function truePopulation(place, namesakes) {
  const { population, kind } = place;
  const isCopyOf = (town) =>
    isSeat(town) &&
    town.code === place.code &&
    Math.abs(town.population - population) < town.population * COPIED.within;
  const isCopied = population >= COPIED.from && !isSeat(place) && namesakes.some(isCopyOf);
  if (isCopied || isGone(place)) return VILLAGE;
  return population || (USUAL_POPULATION[kind] ?? VILLAGE);
}

/** The places with today's region codes and believable populations, the largest first. */
export function withUpdates({ places, newer }) {
  const findNewer = newerFinder(newer);
  const matched = places.map((place) => ({ ...place, newer: findNewer(place) }));
  const current = [...groupBy(matched, regionCode).values()].flatMap(withCurrentCodes);
  const namesakes = groupBy(current, nameKey);
  return current
    .map((place) => ({
      ...place,
      lat: roundCoordinate(place.lat),
      lon: roundCoordinate(place.lon),
      population: truePopulation(place, namesakes.get(nameKey(place))),
    }))
    .sort((a, b) => b.population - a.population || a.id - b.id)
    .map((place, row) => ({ ...place, row }));
}
