import { CryptoDigestAlgorithm, digestStringAsync } from "expo-crypto";
import * as v from "valibot";
import { FRESH_MS } from "../../../../contract/freshness";
import { feedAnswer } from "../../../../contract/records/feed";
import { instant } from "../../../../contract/records/fields";
import { removeCached } from "../../../shared/storage/cacheStorage";
import { queryClient } from "../../../shared/queries/queryClient";
import { savedQuery } from "../../../shared/queries/savedQuery";
import { dateItems } from "../lib/articles";
import { fetchProblem } from "../lib/customFeedRules";
import { updateFeed } from "../stores/feedsStore";
import { fetchFeed } from "./newsCalls";

const ALL_FEEDS = ["feed"];

const isText = (value) => typeof value === "string";
// Lighter than the contract's schema, which every item met on arrival: start-up reads hundreds.
const isSavedItem = (item) =>
  [item?.id, item?.title, item?.link, item?.publishedAt].every(isText) &&
  (item.imageUrl === null || isText(item.imageUrl));

const savedFeed = v.object({
  ...feedAnswer.entries,
  items: v.custom((items) => Array.isArray(items) && items.every(isSavedItem)),
  fetchedAt: instant,
});

// A browser offers no digest on a plain-http page, where the link serves as its own id.
const idOf = (link) =>
  digestStringAsync(CryptoDigestAlgorithm.SHA256, link).then(
    (hash) => hash.slice(0, 16),
    () => link,
  );

async function loadFeed({ queryKey }) {
  const [, url] = queryKey;
  const answer = await fetchFeed(url).catch((error) => {
    updateFeed(url, { lastError: fetchProblem(error) });
    throw error;
  });
  const now = Date.now();
  const fetchedAt = answer.fetchedAt ?? new Date(now).toISOString();
  updateFeed(url, { lastFetchedAt: fetchedAt, lastError: answer.stale ? "noResponse" : null });

  const known = queryClient.getQueryData(queryKey)?.items ?? [];
  const items = await Promise.all(
    dateItems(answer.items, known, now).map(async (item) => ({
      ...item,
      id: await idOf(item.link),
    })),
  );
  return { ...answer, items, fetchedAt };
}

/** One query a feed, so that a dead or slow one holds up no other. */
export const feedQuery = ({ url }) =>
  savedQuery({
    queryKey: [...ALL_FEEDS, url],
    queryFn: loadFeed,
    schema: savedFeed,
    freshForMs: FRESH_MS.news,
  });

export function clearNewsCache() {
  queryClient.removeQueries({ queryKey: ALL_FEEDS });
  return removeCached({ queryKey: ALL_FEEDS });
}
