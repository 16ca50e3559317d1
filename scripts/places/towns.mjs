import { leastBy } from "../../server/places/leastBy.js";
import { CITY_DISTRICTS } from "./corrections.mjs";
import { groupBy, kmBetween } from "./lists.mjs";
import { isGone, isSeat } from "./updates.mjs";

// GeoNames has no outlines, so a town is a disc whose radius grows with its population.
const RADIUS = { km: 0.035, power: 0.42, maxKm: 28 };
const SPRAWLING = { countries: ["US", "CA", "AU", "NZ"], factor: 1.6 };
const DENSE = { zones: /^(Asia|Africa|America)\//, except: ["RU", "KZ", "ZA"], factor: 0.8 };
// Both the town's centre and the reader's position are rounded.
const ROUNDING_KM = 0.6;

const SMALLEST_PARENT = 15_000;
const TIMES_LARGER = 8;
// There, a listed place inside a city is mostly a municipality of its own.
const OWN_MUNICIPALITIES = ["US", "CA", "BR"];

function radiusOf({ population, country, zone }) {
  const isDense = DENSE.zones.test(zone) && !DENSE.except.includes(country);
  const usualFactor = isDense ? DENSE.factor : 1;
  const factor = SPRAWLING.countries.includes(country) ? SPRAWLING.factor : usualFactor;
  const km = Math.min(RADIUS.km * population ** RADIUS.power * factor, RADIUS.maxKm);
  return Number((km + ROUNDING_KM).toFixed(1));
}

const isQuarter = (place) => place.kind === "PPLX" || isGone(place);
const differAt = (a, b, level) =>
  Boolean(a.admin[level] && b.admin[level] && a.admin[level] !== b.admin[level]);
const depthIn = (town, place) => kmBetween(place, town) / town.radius;

/** Many quarters are listed as places of their own; their area codes and position give them away. */
function isPartOf(place, town) {
  if (isQuarter(place)) {
    const isTownSized = place.population >= 100_000;
    return !differAt(place, town, 1) && depthIn(town, place) < (isTownSized ? 0.8 : 1.4);
  }
  if (town.population < place.population * TIMES_LARGER) return false;
  if (OWN_MUNICIPALITIES.includes(place.country)) return false;
  if ([1, 2, 3].some((level) => differAt(place, town, level))) return false;
  const sharesMunicipality = place.admin[2] && place.admin.join() === town.admin.join();
  if (sharesMunicipality && !isSeat(place)) return depthIn(town, place) < 1;
  return depthIn(town, place) < (isSeat(place) ? 0.4 : 0.6);
}

/** Adds each place's `radius` in km, and for a quarter the row of its `town`. */
export function withTowns(allPlaces) {
  const places = allPlaces.map((place) => ({ ...place, radius: radiusOf(place) }));
  const towns = groupBy(
    places.filter((place) => place.population >= SMALLEST_PARENT && !isQuarter(place)),
    ({ code }) => code,
  );
  const byId = new Map(places.map((place) => [place.id, place]));
  const parents = places.map((place) => {
    const around = (towns.get(place.code) ?? []).filter(
      (town) => town.row < place.row && isPartOf(place, town),
    );
    const city = byId.get(CITY_DISTRICTS[place.districtCode]);
    return city && city !== place ? city : leastBy(around, (town) => depthIn(town, place));
  });
  const outermost = (town) => (parents[town.row] ? outermost(parents[town.row]) : town);
  return places.map((place) => ({
    ...place,
    town: parents[place.row] && outermost(place).row,
  }));
}
