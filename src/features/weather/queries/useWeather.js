import { useUnhurried } from "../../../shared/hooks/useUnhurried";
import { useLocale } from "../../../shared/i18n/LocaleProvider";
import { dataStatus } from "../../../shared/queries/dataStatus";
import { useSavedQueries } from "../../../shared/queries/savedQueries";
import { followPosition } from "../lib/locate";
import { placeName, placeShown, placesOf } from "../lib/placeShown";
import { OBSERVED_FOR_MS } from "../lib/readWeather";
import { usePlace } from "../stores/placeStore";
import { useLocating, usePosition } from "../stores/positionStore";
import { weatherQueries } from "./weatherQuery";

/** What a screen needs of the `placeShown`, given the results of its `weatherQueries`. */
export function useWeatherStatus(shown, results) {
  const locale = useLocale();
  const { place, snapshot, isFormerPlace } = shown;
  const awaitsPlace = useLocating((state) => state.isLocating && !place);
  const status = dataStatus({
    results: results.slice(0, 1),
    shown: snapshot ? [snapshot] : [],
    currentForMs: OBSERVED_FOR_MS,
  });
  return {
    ...status,
    snapshot,
    isFormerPlace,
    placeName: placeName(shown, locale),
    hasPlace: Boolean(place),
    needsPlace: !place && !awaitsPlace,
    isLoading: status.isLoading || awaitsPlace,
    refresh() {
      // Not awaited: a GPS can take far longer than the weather.
      followPosition();
      return status.refresh();
    },
  };
}

export function useWeather() {
  const places = placesOf(useUnhurried(usePlace), useUnhurried(usePosition));
  const results = useSavedQueries(weatherQueries(places));
  const snapshots = results.map((result) => result.data);
  return useWeatherStatus(placeShown(places, snapshots), results);
}

/** False also where location is on but has given nothing, so that a chosen city stands in. */
export function useFollowsReader() {
  const wantsTo = useUnhurried(usePlace).locationMode === "gps";
  const { position } = useUnhurried(usePosition);
  return wantsTo && position !== null;
}
