import * as v from "valibot";
import { FRESH_MS } from "../../../../contract/freshness";
import { quote } from "../../../../contract/records/quote";
import { fetchQuotes } from "../../../shared/lib/backend";
import { currentConfig } from "../../../shared/queries/configQuery";
import { trackedAssets, useAssets } from "../stores/assetsStore";

export const currentAssets = () => trackedAssets(useAssets.getState().assets, currentConfig());

/** One key whatever the assets, so that editing the list offline keeps the known prices. */
export const quotesQuery = {
  queryKey: ["quotes"],
  queryFn() {
    const symbols = currentAssets().map((asset) => asset.symbol);
    return symbols.length ? fetchQuotes(symbols) : [];
  },
  staleTime: FRESH_MS.quotes,
  meta: { schema: v.array(quote) },
};
