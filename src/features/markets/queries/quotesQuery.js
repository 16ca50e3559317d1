import { FRESH_MS } from "../../../../contract/freshness";
import { savedQuery } from "../../../shared/queries/savedQuery";
import { fetchQuotes, quoteList } from "./marketsCalls";

export function quotesQuery(assets, freshForMs = FRESH_MS.quotes) {
  const symbols = assets
    .filter((asset) => !asset.isWithdrawn)
    .map((asset) => asset.symbol)
    .sort();
  return savedQuery({
    queryKey: ["quotes", ...symbols],
    queryFn: () => (symbols.length ? fetchQuotes(symbols) : []),
    schema: quoteList,
    freshForMs,
    // Whatever the assets, so that editing the list offline keeps the known prices.
    savedAs: ["quotes"],
  });
}
