import { useMemo } from "react";
import { FRESH_MS } from "../../../../contract/freshness";
import { describeSource } from "../../../shared/queries/dataStatus";
import { queryClient } from "../../../shared/queries/queryClient";
import { useSavedQueries } from "../../../shared/queries/savedQueries";
import { useConfigQuery } from "../../../shared/queries/configQuery";
import { trackedAssets, useAssets } from "../stores/assetsStore";
import { currentAssets, quotesQuery } from "./quotesQuery";

const NO_QUOTES = [];

/** `watched` is the Markets tab in front, which alone refreshes every minute. */
export function useMarkets({ enabled = true, active = true, watched = false } = {}) {
  const { config } = useConfigQuery();
  const chosen = useAssets((state) => state.assets);
  const assets = useMemo(() => trackedAssets(chosen, config), [chosen, config]);
  const query = watched ? { ...quotesQuery, staleTime: FRESH_MS.quotesWatched } : quotesQuery;
  const results = useSavedQueries(enabled ? [query] : [], { active });
  const quotes = results[0]?.data ?? NO_QUOTES;
  const source = describeSource({ results, answers: quotes, currentForMs: 2 * FRESH_MS.quotes });
  return { ...source, assets, quotes, hasAnswer: results[0]?.data !== undefined };
}

/** Fetches again when an asset joins the list, by the reader's hand or the operator's. */
export function watchAssets() {
  const symbolsNow = () => currentAssets().map((asset) => asset.symbol);
  let known = symbolsNow();
  const check = async () => {
    const symbols = symbolsNow();
    const hasNew = symbols.some((symbol) => !known.includes(symbol));
    known = symbols;
    if (!hasNew) return;
    // A first request still under way would otherwise be kept, with the old list.
    await queryClient.cancelQueries(quotesQuery);
    await queryClient.invalidateQueries({ queryKey: quotesQuery.queryKey });
  };
  const stops = [
    useAssets.subscribe(check),
    queryClient.getQueryCache().subscribe(({ query }) => query.queryKey[0] === "config" && check()),
  ];
  return () => stops.forEach((stop) => stop());
}
