import * as v from "valibot";
import { FRESH_MS } from "../../../../contract/freshness";
import { feedAnswer } from "../../../../contract/records/feed";
import { instant } from "../../../../contract/records/fields";
import { removeCached } from "../../../shared/storage/cacheStorage";
import { isUnreachable } from "../../../shared/queries/dataStatus";
import { queryClient } from "../../../shared/queries/queryClient";
import { savedQuery } from "../../../shared/queries/savedQuery";
import { fetchProblem } from "../lib/feedProblems";
import { updateFeed } from "../stores/feedsStore";
import { fetchFeed } from "./newsCalls";
import { toStories } from "./toStories";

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

function noteFailure(url, error) {
  // A request that never reached the backend says nothing about the feed.
  if (isUnreachable(error)) return;
  const { problem, cause } = fetchProblem(error);
  updateFeed(url, { lastError: problem, lastCause: cause });
}

async function loadFeed({ queryKey }) {
  const [, url] = queryKey;
  const answer = await fetchFeed(url).catch((error) => {
    noteFailure(url, error);
    throw error;
  });
  const now = Date.now();
  const fetchedAt = answer.fetchedAt ?? new Date(now).toISOString();
  updateFeed(url, {
    finalUrl: answer.url,
    lastFetchedAt: fetchedAt,
    lastError: answer.stale ? "noResponse" : null,
    lastCause: null,
  });

  const cached = queryClient.getQueryData(queryKey)?.items ?? [];
  const items = await toStories({ url, items: answer.items, cached, now });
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
