import { FRESH_MS } from "../../../../contract/freshness";
import { weatherSnapshot } from "../../../../contract/records/weather";
import { savedQuery } from "../../../shared/queries/savedQuery";
import { unlessPoorer } from "../lib/unlessPoorer";
import { chosenPlaces } from "../stores/placeStore";
import { fetchWeather } from "./weatherCalls";

/** Keyed by place alone: an answer serves both languages, so switching works offline. */
export const weatherQuery = ({ lat, lon }) =>
  savedQuery({
    queryKey: ["weather", lat, lon],
    queryFn: async ({ client, queryKey }) =>
      unlessPoorer(await fetchWeather({ lat, lon }), client.getQueryData(queryKey)),
    schema: weatherSnapshot,
    freshForMs: FRESH_MS.weather,
  });

/** For `placesOf`. A place that the reader has left is read from the device, and never renewed. */
export const weatherQueries = (places) =>
  places.map((place, index) => ({ ...weatherQuery(place), enabled: index === 0 }));

/** For every place that the reader can go back to with one tap. */
export const keptWeatherQueries = (choice, { position, former }) =>
  [...chosenPlaces(choice), position, former].filter(Boolean).map(weatherQuery);
