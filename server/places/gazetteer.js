import { formatCoordinates, parseCoordinates } from "../../contract/coordinates.js";
import { createAreaFilters } from "./areaFilter.js";
import { readNameIndex } from "./nameIndex.js";
import { inEachLanguage, readPlaceTable } from "./placeTable.js";
import { createPositionFinder } from "./positions.js";
import { findPlaces } from "./search.js";

// Russian would have to decline the name after a preposition.
const NEAR = { en: (name) => `Near ${name}`, ru: (name) => `${name} (окрестности)` };

const listed = (parts) => [...new Set(parts)].filter(Boolean).join(", ");

/** What tells a place from its namesakes stands in `region`, which every version of the app shows. */
function placeRecord({ lat, lon, names, region, town, details }, lang) {
  const within = (each) => [details?.[each], town?.names[each], region?.names[each]];
  return {
    name: names[lang],
    lat,
    lon,
    region: listed(within(lang)) || null,
    country: region?.country[lang] ?? null,
    names,
    areaNames: inEachLanguage((each) => listed([...within(each), region?.country[each]])),
  };
}

const positionNames = ({ town, isInside }) =>
  isInside ? town.names : inEachLanguage((lang) => NEAR[lang](town.names[lang]));

function createGazetteer() {
  const places = readPlaceTable();
  const searched = { places, index: readNameIndex(), areaFilter: createAreaFilters(places) };
  const { townAt, timeZoneAt } = createPositionFinder(places);

  function placeAt(position) {
    const found = townAt(position.lat, position.lon);
    const figures = inEachLanguage(() => formatCoordinates(position));
    if (!found) return { ...position, names: figures };
    return {
      ...position,
      names: positionNames(found),
      region: found.town.region,
      details: figures,
    };
  }

  return {
    search(text, lang) {
      const position = parseCoordinates(text);
      const found = position ? [placeAt(position)] : findPlaces(searched, text).map(places.at);
      return found.map((place) => placeRecord(place, lang));
    },

    /** `{en, ru}`: the town that a position is in, or "Near …". Null far from any. */
    namesNear(lat, lon) {
      const found = townAt(lat, lon);
      return found && positionNames(found);
    },

    timeZoneAt,
  };
}

let gazetteer;

/** Built once, and shared by every server in the process. */
export const loadGazetteer = () => (gazetteer ??= createGazetteer());
