import * as v from "valibot";
import { MAX_CUSTOM_FEEDS, MAX_FEEDS_PER_CATEGORY } from "../../../../contract/limits";
import { CATEGORIES } from "../../../../contract/records/config";
import { LANGUAGES, whole } from "../../../../contract/records/fields";
import { createRecordStore } from "../../../shared/storage/createRecordStore";
import { salvagedList } from "../../../shared/storage/fieldRules";

// As many as a reader can follow at once, in both languages.
const MAX_FEEDS = MAX_CUSTOM_FEEDS + CATEGORIES.length * LANGUAGES.length * MAX_FEEDS_PER_CATEGORY;

const feedEntry = v.object({ id: v.string(), times: v.record(v.string(), whole(0, Infinity)) });

/** When each feed's undated stories were first seen. No cache, since it cannot be fetched again. */
export const useFirstSeen = createRecordStore("firstSeen", {
  feeds: [salvagedList(feedEntry), []],
});

export const firstSeenIn = (id) =>
  useFirstSeen.getState().feeds.find((feed) => feed.id === id)?.times ?? {};

/** Replaces a feed's times, so that a story that has left the feed is forgotten. */
export function saveFirstSeen(id, times) {
  if (JSON.stringify(times) === JSON.stringify(firstSeenIn(id))) return;
  const others = useFirstSeen.getState().feeds.filter((feed) => feed.id !== id);
  useFirstSeen.setState({ feeds: [...others, { id, times }].slice(-MAX_FEEDS) });
}
