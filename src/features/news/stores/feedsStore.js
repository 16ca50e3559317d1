import * as v from "valibot";
import { instant, webUrl } from "../../../../contract/records/fields";
import { createRecordStore } from "../../../shared/storage/createRecordStore";
import { salvagedList } from "../../../shared/storage/fieldRules";
import { checkNewFeed } from "../lib/customFeedRules";

const customFeed = v.object({
  id: v.string(),
  url: webUrl,
  title: v.fallback(v.string(), ""),
  active: v.fallback(v.boolean(), true),
  addedAt: v.fallback(instant, () => new Date().toISOString()),
  lastFetchedAt: v.fallback(v.nullable(instant), null),
  lastError: v.fallback(v.nullable(v.picklist(["notFeed", "noResponse"])), null),
});

export const useFeeds = createRecordStore("feeds", { feeds: [salvagedList(customFeed), []] });

const allFeeds = () => useFeeds.getState().feeds;

/** Keeps the order in which feeds were added, also for one that comes back after a delete. */
export function saveFeed(feed) {
  if (checkNewFeed(feed.url, allFeeds()).problem) return;
  const feeds = [...allFeeds(), feed].sort((a, b) => Date.parse(a.addedAt) - Date.parse(b.addedAt));
  useFeeds.setState({ feeds });
}

/** Does nothing for an address that is not one of the reader's feeds. */
export function updateFeed(url, changes) {
  if (!allFeeds().some((feed) => feed.url === url)) return;
  useFeeds.setState({
    feeds: allFeeds().map((feed) => (feed.url === url ? { ...feed, ...changes } : feed)),
  });
}

export const deleteFeed = (url) =>
  useFeeds.setState({ feeds: allFeeds().filter((feed) => feed.url !== url) });
