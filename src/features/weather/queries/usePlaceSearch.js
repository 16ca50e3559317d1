import { useQuery } from "@tanstack/react-query";
import {
  formatCoordinates,
  looksLikeCoordinates,
  parseCoordinates,
} from "../../../../contract/coordinates";
import { MIN_PLACE_QUERY } from "../../../../contract/limits";
import { MINUTE } from "../../../../contract/time";
import { queryClient } from "../../../shared/queries/queryClient";
import { fetchPlaces } from "./weatherCalls";

/** The `text` to search for, or a `hint` on what to type. A position is sent only once rounded. */
function searchFor(typed) {
  const position = parseCoordinates(typed);
  if (position) return { text: formatCoordinates(position) };
  if (looksLikeCoordinates(typed)) return { hint: "coordinates" };
  const text = typed.trim();
  return text.length >= MIN_PLACE_QUERY ? { text } : { hint: "hint" };
}

function stateOf({ data, isError, isFetching }) {
  if (data) return data.length ? "found" : "none";
  return isError && !isFetching ? "failed" : "searching";
}

/** Each text is its own query, so no text ever has another's `places`. */
export function usePlaceSearch(typed, language) {
  const { text, hint } = searchFor(typed);
  const query = {
    queryKey: ["places", language, text],
    queryFn: ({ signal }) => fetchPlaces(text, language, signal),
    staleTime: MINUTE,
    gcTime: MINUTE,
  };
  const result = useQuery({ ...query, enabled: !hint });
  return {
    state: hint ?? stateOf(result),
    places: result.data ?? [],
    retry: () => result.refetch(),
    /** Waits for the answer if need be. Undefined where there is no match, or no answer. */
    bestMatch: async () => (hint ? [] : await queryClient.fetchQuery(query).catch(() => []))[0],
  };
}
