/** Each asset with its `quote`, or null where there is none. A withdrawn one shows no saved price. */
export const withQuotes = (assets, quotes) =>
  assets.map((asset) => ({
    ...asset,
    quote: (!asset.isWithdrawn && quotes.find((quote) => quote.symbol === asset.symbol)) || null,
  }));

/** The three largest moves, up or down. An unknown change is no move. */
export const topMovers = (assets, quotes) =>
  withQuotes(assets, quotes)
    .filter(({ quote }) => quote !== null && quote.change24hPct !== null)
    .sort((a, b) => Math.abs(b.quote.change24hPct) - Math.abs(a.quote.change24hPct))
    .slice(0, 3);
