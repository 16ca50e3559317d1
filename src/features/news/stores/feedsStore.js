import * as v from "valibot";
import { instant, webUrl } from "../../../../contract/records/fields";
import { createRecordStore } from "../../../shared/storage/createRecordStore";
import { salvagedList } from "../../../shared/storage/fieldRules";
import { obstacleTo } from "../lib/customFeedRules";
import { CAUSES } from "../lib/feedProblems";

const customFeed = v.object({
  id: v.string(),
  url: webUrl,
  // Where redirects led, which tells a second address of the same feed.
  finalUrl: v.fallback(v.nullable(webUrl), null),
  title: v.fallback(v.string(), ""),
  active: v.fallback(v.boolean(), true),
  addedAt: v.fallback(instant, () => new Date().toISOString()),
  lastFetchedAt: v.fallback(v.nullable(instant), null),
  lastError: v.fallback(v.nullable(v.picklist(["notFeed", "noResponse"])), null),
  lastCause: v.fallback(v.nullable(v.picklist(CAUSES)), null),
});

export const useFeeds = createRecordStore("feeds", { feeds: [salvagedList(customFeed), []] });

export const allFeeds = () => useFeeds.getState().feeds;

/** Keeps the order in which feeds were added, also after an Undo. Returns any `obstacleTo` it. */
export function saveFeed(feed) {
  const obstacle = obstacleTo(feed, allFeeds());
  if (obstacle) return obstacle;
  const feeds = [...allFeeds(), feed].sort((a, b) => Date.parse(a.addedAt) - Date.parse(b.addedAt));
  useFeeds.setState({ feeds });
  return null;
}

/** A new feed starts active, as of now. */
export const addFeed = (feed) =>
  saveFeed(v.parse(customFeed, { ...feed, id: Date.now().toString(36) }));

/** Does nothing for an address that is not one of the reader's feeds. */
export function updateFeed(url, changes) {
  if (!allFeeds().some((feed) => feed.url === url)) return;
  useFeeds.setState({
    feeds: allFeeds().map((feed) => (feed.url === url ? { ...feed, ...changes } : feed)),
  });
}

export const deleteFeed = (url) =>
  useFeeds.setState({ feeds: allFeeds().filter((feed) => feed.url !== url) });
