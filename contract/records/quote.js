import * as v from "valibot";
import { assetSymbol, figure, flag, instant, unknownOr } from "./fields.js";

export const quote = v.object({
  symbol: assetSymbol,
  priceUsd: v.pipe(figure, v.gtValue(0)),
  change24hPct: unknownOr(figure),
  sample: flag,
  stale: flag,
  fetchedAt: instant,
});
