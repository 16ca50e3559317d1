import { topMovers } from "./movers";

test("movers are the three largest known changes among the reader's assets", () => {
  const changes = { A: 1, B: -9, C: null, D: 4, E: -2, UNTRACKED: 50 };
  const quotes = Object.entries(changes).map(([symbol, change24hPct]) => ({
    symbol,
    change24hPct,
  }));
  const movers = (symbols) =>
    topMovers(
      [...symbols].map((symbol) => ({ symbol })),
      quotes,
    ).map(({ symbol }) => symbol);
  expect(movers("ABCDEF")).toEqual(["B", "D", "E"]);
  expect(movers("ACF")).toEqual(["A"]);
});
