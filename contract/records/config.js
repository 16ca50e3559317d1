import * as v from "valibot";
import { MAX_CATALOGUE_ASSETS, MAX_FEEDS_PER_CATEGORY } from "../limits.js";
import { assetSymbol, listOf, perLanguage, webUrl, whole } from "./fields.js";

export const CATEGORIES = ["tech", "sports", "cybersport", "politics", "finance", "world"];
export const REWARD_THEMES = ["cyberpunk", "neonLime", "goldLuxury"];

export const asset = v.object({
  symbol: assetSymbol,
  name: v.pipe(v.string(), v.nonEmpty(), v.maxLength(60)),
});

export const remoteConfig = v.object({
  categoryFeeds: v.record(
    v.picklist(CATEGORIES),
    v.object(perLanguage(v.optional(listOf(webUrl, MAX_FEEDS_PER_CATEGORY)))),
  ),
  assetCatalogue: listOf(asset, MAX_CATALOGUE_ASSETS),
  streakRewards: listOf(v.object({ themeId: v.string(), days: whole(1, 3650) }), 20),
  adEveryN: whole(1, 1000),
});
