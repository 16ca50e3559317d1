import { DEFAULT_CATEGORY_FEEDS } from "./defaultFeeds.js";

export const DEFAULT_CONFIG = {
  categoryFeeds: DEFAULT_CATEGORY_FEEDS,
  assetCatalogue: [
    { symbol: "BTC", name: "Bitcoin" },
    { symbol: "ETH", name: "Ethereum" },
    { symbol: "SOL", name: "Solana" },
    { symbol: "BNB", name: "BNB" },
    { symbol: "XRP", name: "XRP" },
    { symbol: "ADA", name: "Cardano" },
    { symbol: "DOGE", name: "Dogecoin" },
    { symbol: "TRX", name: "TRON" },
    { symbol: "TON", name: "Toncoin" },
    { symbol: "AVAX", name: "Avalanche" },
    { symbol: "LINK", name: "Chainlink" },
    { symbol: "DOT", name: "Polkadot" },
    { symbol: "LTC", name: "Litecoin" },
    { symbol: "SHIB", name: "Shiba Inu" },
  ],
  streakRewards: [
    { themeId: "cyberpunk", days: 3 },
    { themeId: "neonLime", days: 7 },
    { themeId: "goldLuxury", days: 14 },
  ],
  adEveryN: 8,
};

/** Lays a partial config over the defaults. A feed list replaces only its own category and language. */
export function withDefaults(partial) {
  const categoryFeeds = Object.fromEntries(
    Object.entries(DEFAULT_CATEGORY_FEEDS).map(([category, lists]) => [
      category,
      { ...lists, ...partial.categoryFeeds?.[category] },
    ]),
  );
  return { ...DEFAULT_CONFIG, ...partial, categoryFeeds };
}
