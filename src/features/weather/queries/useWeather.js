import { useLocale } from "../../../shared/i18n/LocaleProvider";
import { describeSource } from "../../../shared/queries/dataStatus";
import { useSavedQueries } from "../../../shared/queries/savedQueries";
import { useSettings } from "../../../shared/stores/settingsStore";
import { followPosition } from "../lib/locate";
import { OBSERVED_FOR_MS } from "../lib/readWeather";
import { choosePlace, useLocating, usePosition } from "../stores/positionStore";
import { weatherQuery } from "./weatherQuery";

export function useWeather({ enabled = true } = {}) {
  const { t, language } = useLocale();
  const position = usePosition((state) => state.position);
  const place = useSettings((settings) => choosePlace(settings, position));
  const awaitsPlace = useLocating((state) => state.isLocating && !place);
  const results = useSavedQueries(enabled && place ? [weatherQuery(place)] : []);
  const snapshot = results[0]?.data ?? null;
  const source = describeSource({
    results,
    answers: snapshot ? [snapshot] : [],
    currentForMs: OBSERVED_FOR_MS,
  });

  const placeName =
    place?.names?.[language] ??
    place?.name ??
    snapshot?.placeNames?.[language] ??
    snapshot?.placeName ??
    (place && t("weather.here"));

  return {
    ...source,
    snapshot,
    placeName,
    needsPlace: !place && !awaitsPlace,
    isLoading: source.isLoading || awaitsPlace,
    refresh() {
      // Not awaited: a GPS can take far longer than the weather.
      if (enabled) followPosition();
      return source.refresh();
    },
  };
}
