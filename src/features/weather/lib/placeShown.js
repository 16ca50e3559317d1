/** The reader's place, then the one whose saved weather stands in until that has its own. */
export function placesOf({ locationMode, manualPlace }, { position, former }) {
  const places = locationMode === "gps" && position ? [position, former] : [manualPlace];
  return places.filter(Boolean);
}

/** Which of `places` shows, given the snapshot of each. */
export function placeShown(places, snapshots) {
  const index = Math.max(0, snapshots.findIndex(Boolean));
  return {
    place: places[index] ?? null,
    snapshot: snapshots[index] ?? null,
    isFormerPlace: index > 0,
  };
}

/** A chosen city's own name, else the backend's for the position. */
export const placeName = ({ place, snapshot }, { t, language }) =>
  place?.names?.[language] ??
  place?.name ??
  snapshot?.placeNames?.[language] ??
  snapshot?.placeName ??
  (place && t("places.here"));

/** A chosen city's region and country. */
export const placeArea = (place, language) =>
  place.areaNames?.[language] ?? [place.region, place.country].filter(Boolean).join(", ");
