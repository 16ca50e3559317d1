import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { MIN_PLACE_QUERY } from "../../../../contract/limits";
import { MINUTE } from "../../../../contract/time";
import { fetchPlaces } from "./weatherCalls";

/** Each text is its own query, so a late answer cannot replace a newer one. */
export function usePlaceSearch(typed, language) {
  const text = typed.trim();
  const enabled = text.length >= MIN_PLACE_QUERY;
  const result = useQuery({
    queryKey: ["places", language, text],
    queryFn: ({ signal }) => fetchPlaces(text, language, signal),
    enabled,
    placeholderData: keepPreviousData,
    staleTime: MINUTE,
    gcTime: MINUTE,
  });
  return enabled ? result : null;
}
