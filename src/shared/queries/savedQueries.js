import { hashKey, useQueries } from "@tanstack/react-query";
import { useEffect, useReducer } from "react";
import { useIsLaunched } from "../stores/launchStore";
import { readCached } from "../storage/cacheStorage";
import { queryClient } from "./queryClient";

// Each query is read from the device once, when something first needs it.
const reads = new Map();
const restored = new Set();

async function restoreQuery(query) {
  const { queryKey } = query;
  const saved = await readCached(query);
  if (saved && queryClient.getQueryData(queryKey) === undefined) {
    queryClient.setQueryData(queryKey, saved.data, { updatedAt: saved.savedAt });
  }
  restored.add(hashKey(queryKey));
}

export const restoreQueries = (queries) =>
  Promise.all(
    queries.map((query) => {
      const hash = hashKey(query.queryKey);
      if (!reads.has(hash)) reads.set(hash, restoreQuery(query));
      return reads.get(hash);
    }),
  );

export const answerOf = (query) => queryClient.getQueryData(query.queryKey);

const isRestored = (query) => restored.has(hashKey(query.queryKey));

/** Dozens of requests started in one go would hold up a tap or a scroll. */
const inOwnTask = (queryFn) => (context) =>
  new Promise((resolve) => setTimeout(resolve)).then(() => queryFn(context));

/** `useQueries` that looks on the device first, and polls only while `active`. */
export function useSavedQueries(queries, { active = true, combine } = {}) {
  const [, rerender] = useReducer((count) => count + 1, 0);
  const isLaunched = useIsLaunched();
  const waiting = queries.filter((query) => !isRestored(query));
  useEffect(() => {
    if (waiting.length) restoreQueries(waiting).then(rerender);
  });
  return useQueries({
    queries: queries.map((query) => ({
      ...query,
      queryFn: inOwnTask(query.queryFn),
      enabled: active && query.enabled !== false && !waiting.includes(query),
    })),
    combine,
    // Nothing is fetched until the saved answers are on show.
    subscribed: isLaunched,
  });
}
