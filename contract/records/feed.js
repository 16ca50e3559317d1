import * as v from "valibot";
import { MAX_ARTICLES } from "../limits.js";
import { flag, instant, listOf, unknownOr, webUrl } from "./fields.js";

export const feedItem = v.object({
  title: v.string(),
  link: webUrl,
  publishedAt: unknownOr(instant),
  imageUrl: unknownOr(webUrl),
});

export const feedAnswer = v.object({
  // Where redirects led, without any password: for telling feeds apart, not for fetching.
  url: unknownOr(webUrl),
  title: v.string(),
  items: listOf(feedItem, MAX_ARTICLES),
  sample: flag,
  stale: flag,
  fetchedAt: unknownOr(instant),
});
