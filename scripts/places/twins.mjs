import { around } from "geokdbush";
import { formatCoordinates } from "../../contract/coordinates.js";
import { LANGUAGES } from "../../contract/records/fields.js";
import { fold } from "../../server/places/fold.js";
import { indexPoints } from "../../server/places/indexPoints.js";
import { groupBy, kmBetween } from "./lists.mjs";

const SAME_PLACE_KM = 3;
const LANDMARK = { from: 10_000, withinKm: 150 };
// Russian would have to decline the name after a preposition.
const NEAR = { en: (name) => `near ${name}`, ru: (name) => `рядом ${name}` };

const nameIn = (language, named) => named[language] ?? named.en;

function landmarkFinder(places) {
  const towns = places.filter(
    (each) => each.population >= LANDMARK.from && each.town === undefined,
  );
  const points = indexPoints(towns.length, (index) => towns[index]);
  return (place) => {
    const isOther = (index) => towns[index].en !== place.en && towns[index].code === place.code;
    return towns[around(points, place.lon, place.lat, 1, LANDMARK.withinKm, isOther)[0]];
  };
}

/** Gives each twin the first of the `ways` in which it differs from all the others. */
function tellApart(twins, ways) {
  const details = new Map();
  for (const way of ways) {
    const open = twins.filter((place) => !details.has(place));
    const taken = new Set(details.values());
    for (const [detail, alike] of groupBy(open, way)) {
      if (detail && alike.length === 1 && !taken.has(detail)) details.set(alike[0], detail);
    }
  }
  return details;
}

/**
 * Adds `detailEn` and `detailRu` where a region has several places of one name. A second record of
 * the same place `isDuplicate`.
 */
export function withDetails(places, regions) {
  const landmarkOf = landmarkFinder(places);
  const twinsIn = (language, among) => {
    const label = (place) => {
      const region = nameIn(language, regions[place.region]) ?? "";
      return `${fold(nameIn(language, place))}|${fold(region)}|${place.country}`;
    };
    return [...groupBy(among, label).values()].filter((group) => group.length > 1);
  };

  const isSecondRecord = (place, index, group) =>
    group.slice(0, index).some((larger) => kmBetween(larger, place) < SAME_PLACE_KM);
  const duplicates = new Set(twinsIn("en", places).flatMap((all) => all.filter(isSecondRecord)));
  const distinct = places.filter((place) => !duplicates.has(place));

  const [en, ru] = LANGUAGES.map((language) => {
    const near = (town) => town && NEAR[language](nameIn(language, town));
    const byDistrict = (place) => place.district;
    const byLandmark = (place) => near(landmarkOf(place));
    const waysFor = ([first]) => [
      ({ town }) => town !== undefined && nameIn(language, places[town]),
      // Districts have no Russian names.
      ...(language === "ru" && first.ru ? [byLandmark, byDistrict] : [byDistrict, byLandmark]),
      formatCoordinates,
      ({ id }) => `#${id}`,
    ];
    const groups = twinsIn(language, distinct);
    // A town among villages of its name needs no explaining.
    const lesser = (all) => (all[0].population >= all[1].population * 10 ? all.slice(1) : all);
    return new Map(groups.flatMap((all) => [...tellApart(lesser(all), waysFor(all))]));
  });
  return places.map((place) => ({
    ...place,
    detailEn: en.get(place),
    detailRu: ru.get(place),
    isDuplicate: duplicates.has(place),
  }));
}
