import { FRESH_MS } from "../../../../contract/freshness";
import { weatherSnapshot } from "../../../../contract/records/weather";
import { fetchWeather } from "../../../shared/lib/backend";
import { useSettings } from "../../../shared/stores/settingsStore";

/** Keyed by place alone: an answer serves both languages, so switching works offline. */
export const weatherQuery = (place) => ({
  queryKey: ["weather", place.lat, place.lon],
  queryFn: () => fetchWeather(place, useSettings.getState().language),
  staleTime: FRESH_MS.weather,
  meta: { schema: weatherSnapshot },
});
