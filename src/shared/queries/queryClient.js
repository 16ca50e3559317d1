import { QueryCache, QueryClient } from "@tanstack/react-query";
import { writeCached } from "../storage/cacheStorage";

/** A `savedQuery` is kept on the device; see savedQueries.js for the way back. */
export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    onSuccess: (data, query) => query.meta?.schema && writeCached(query, data),
  }),
  defaultOptions: {
    queries: {
      // Failing at once shows the offline bar or a retry card; a paused query would show neither.
      networkMode: "always",
      retry: false,
      refetchOnReconnect: true,
      gcTime: Infinity,
    },
  },
});

/** After a clock was set back, what it dated would stay fresh until the clock caught up. */
export const renewPostdated = () =>
  queryClient.invalidateQueries({ predicate: ({ state }) => state.dataUpdatedAt > Date.now() });
