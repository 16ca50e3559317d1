import { cleanFeedUrl } from "../../../../contract/feedUrl";
import { MAX_CUSTOM_FEEDS } from "../../../../contract/limits";
import { linkKey } from "../../../../contract/linkKey";

export const MAX_FEED_NAME = 80;

/** The address that the reader gave and the one it led to, each without a closing slash. */
const addressesOf = ({ url, finalUrl }) =>
  [url, finalUrl ?? url].map((address) => linkKey(address).replace(/^([^?]*?)\/+(?=\?|$)/, "$1"));

/** Why `feed` cannot join `feeds`: "tooMany" or "duplicate". Else null. */
export function obstacleTo(feed, feeds) {
  const taken = feeds.flatMap(addressesOf);
  if (addressesOf(feed).some((address) => taken.includes(address))) return "duplicate";
  return feeds.length >= MAX_CUSTOM_FEEDS ? "tooMany" : null;
}

/** `{url}` for an address that may be added, else `{problem}`. */
export function checkNewFeed(typed, feeds) {
  const cleaned = cleanFeedUrl(typed);
  const problem = cleaned.problem ?? obstacleTo(cleaned, feeds);
  return problem ? { problem } : cleaned;
}
