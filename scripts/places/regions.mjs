import { fold } from "../../server/places/fold.js";
import { REGION_NAMES } from "./corrections.mjs";
import { groupBy } from "./lists.mjs";

const KIND_OF_AREA = /(?<= )(Область|Край|Район|Округ|Автономный|Автономная)(?= |$)/g;
const ENGLISH_KIND = / (Province|Region|Governorate|Prefecture|County|District|Department|City)$/;

function namesOf(code, places, { areaNames, tagged }) {
  const en = REGION_NAMES[code]?.en ?? areaNames.get(code);
  // The tags are older than the codes, so one may name the region that had this code before.
  const isSameRegion = places.some(({ formerCode }) => formerCode === code);
  const tag = isSameRegion && tagged("ru", code);
  const bareName = en && fold(en.replace(ENGLISH_KIND, ""));
  const ru =
    REGION_NAMES[code]?.ru ??
    (tag
      ? tag.replace(KIND_OF_AREA, (word) => word.toLowerCase())
      : places.find((place) => fold(place.en) === bareName)?.ru);
  return en ? { en, ru } : {};
}

/** A row for each region and time zone, and the places with their `region` row and `district`. */
export function withRegions(places, sources) {
  const byCode = groupBy(places, ({ code }) => code);
  const keyOf = ({ code, zone }) => `${code} ${zone}`;
  const groups = [...groupBy(places, keyOf)];
  const rows = new Map(groups.map(([key], row) => [key, row]));
  return {
    regions: groups.map(([, [{ code, zone }]]) => ({
      code,
      zone,
      ...namesOf(code, byCode.get(code), sources),
    })),
    places: places.map((place) => ({
      ...place,
      region: rows.get(keyOf(place)),
      district: sources.areaNames.get(place.districtCode),
    })),
  };
}
