import { around, distance } from "geokdbush";
import { indexPoints } from "./indexPoints.js";
import { leastBy } from "./leastBy.js";

const NEAR_KM = 50;
const SAME_ZONE_KM = 400;
const NEIGHBOURS = 30;
// The largest places reach further than a position's nearest neighbours. They have the first ids.
const LARGE_PLACES = 5000;
const CLOSE_KM = 5;
const ACROSS_BORDER = 1.6;
const SURELY_INSIDE = 0.75;

const isSamePlace = (a, b) => a.lat === b.lat && a.lon === b.lon;

/**
 * How much further a place counts for a border that may lie in between. No borders are known, but
 * the `nearest` place is mostly on the position's side, the more surely the closer it is.
 */
function borderFactor(place, nearest) {
  if (place.region.country.en !== nearest.region.country.en) return Infinity;
  if (nearest.town && isSamePlace(nearest.town, place)) return 1;
  if (place.region.code !== nearest.region.code) {
    return nearest.km < CLOSE_KM ? Infinity : ACROSS_BORDER;
  }
  return place.district === nearest.district ? 1 : ACROSS_BORDER;
}

export function createPositionFinder(places) {
  const pointAt = (id) => ({ lat: places.lats[id], lon: places.lons[id] });
  const all = indexPoints(places.length, pointAt);
  const large = indexPoints(LARGE_PLACES, pointAt);

  /** The `town` that a position `isInside`, or else is near; null far from any. */
  function townAt(lat, lon) {
    const candidates = [all, large]
      .flatMap((points) => around(points, lon, lat, NEIGHBOURS, NEAR_KM))
      .map((id) => {
        const place = places.at(id);
        const km = distance(lon, lat, place.lon, place.lat);
        return { ...place, km, radius: places.radii[id] };
      });
    if (candidates.length === 0) return null;
    // In the place's own radii, so that a city outweighs a village but leaves it its own streets.
    const remoteness = (place) => (place.km / place.radius) * borderFactor(place, candidates[0]);
    const best = leastBy(candidates, remoteness);
    const isInside = remoteness(best) <= 1 || best.km <= best.radius * SURELY_INSIDE;
    return { town: best.town ?? best, isInside };
  }

  function timeZoneAt(lat, lon) {
    const [nearest] = around(all, lon, lat, 1, SAME_ZONE_KM);
    if (nearest !== undefined) return places.at(nearest).region.zone;
    // At sea. The signs of these names are the reverse of their offsets.
    return `Etc/GMT${lon > 0 ? "-" : "+"}${Math.abs(Math.round(lon / 15))}`;
  }

  return { townAt, timeZoneAt };
}
