import { useMemo } from "react";
import { FRESH_MS } from "../../../../contract/freshness";
import { useConfigQuery } from "../../../shared/queries/configQuery";
import { dataStatus } from "../../../shared/queries/dataStatus";
import { useSavedQueries } from "../../../shared/queries/savedQueries";
import { trackedAssets, useAssets } from "../stores/assetsStore";
import { quotesQuery } from "./quotesQuery";

export function marketsStatus(results, configResult) {
  const quotes = results[0]?.data;
  const status = dataStatus({
    results,
    shown: quotes ?? [],
    currentForMs: 2 * FRESH_MS.quotes,
    alsoRefresh: [configResult],
  });
  return { ...status, hasAnswer: quotes !== undefined };
}

/** For the Markets tab, which alone refreshes every minute, while it is `active`. */
export function useMarkets({ active }) {
  const configResult = useConfigQuery();
  const chosen = useAssets((state) => state.assets);
  const { config } = configResult;
  const assets = useMemo(() => trackedAssets(chosen, config), [chosen, config]);
  const results = useSavedQueries([quotesQuery(assets, FRESH_MS.quotesWatched)], { active });
  return { ...marketsStatus(results, configResult), assets, quotes: results[0].data ?? [] };
}
