import { cleanFeedUrl } from "../../../../contract/feedUrl";
import { MAX_CUSTOM_FEEDS } from "../../../../contract/limits";

export const MAX_FEED_NAME = 80;

// An address typed without its scheme may be either, so the scheme tells no two feeds apart.
const withoutScheme = (url) => url.replace(/^https?:/, "");

/** `{url}` for an address that may be added, else `{problem}`. */
export function checkNewFeed(typed, feeds) {
  if (feeds.length >= MAX_CUSTOM_FEEDS) return { problem: "tooMany" };
  const cleaned = cleanFeedUrl(typed);
  const isDuplicate = (feed) => withoutScheme(feed.url) === withoutScheme(cleaned.url);
  return cleaned.url && feeds.some(isDuplicate) ? { problem: "duplicate" } : cleaned;
}

export function fetchProblem(error) {
  const status = error.response?.status;
  return status >= 400 && status < 500 && status !== 429 ? "notFeed" : "noResponse";
}
