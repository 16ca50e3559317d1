import { DEFAULT_CONFIG } from "../../../../contract/defaultConfig";
import { topMovers } from "../lib/movers";
import { quotesQuery } from "../queries/quotesQuery";
import { trackedAssets } from "./assetsStore";

const EDITED = [
  { symbol: "TON", name: "Toncoin", order: 0 },
  { symbol: "OLD", name: "Oldcoin", order: 1 },
];
const tracked = trackedAssets(EDITED, { assetCatalogue: [{ symbol: "TON", name: "Gram" }] });

test("an edited list follows the operator's names, and marks what is withdrawn", () => {
  expect(tracked).toEqual([
    { symbol: "TON", name: "Gram", order: 0 },
    { symbol: "OLD", name: "Oldcoin", order: 1, isWithdrawn: true },
  ]);
});

test("a withdrawn asset is not asked for, and its saved price is no move", () => {
  expect(quotesQuery(tracked).queryKey).toEqual(["quotes", "TON"]);
  expect(topMovers(tracked, [{ symbol: "OLD", change24hPct: -90 }])).toEqual([]);
});

test("without the operator's config nothing counts as withdrawn", () => {
  expect(trackedAssets(EDITED, { ...DEFAULT_CONFIG, isBundled: true })).toEqual(EDITED);
});
