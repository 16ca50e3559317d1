import { CryptoDigestAlgorithm, digestStringAsync } from "expo-crypto";
import { loadRecords } from "../../../shared/storage/createRecordStore";
import { dateItems, identitiesOf, isDated, storyKey } from "../lib/stories";
import { firstSeenIn, saveFirstSeen, useFirstSeen } from "../stores/firstSeenStore";

// A browser offers no digest on a plain-http page, where a text serves as its own.
const hashOf = (text) =>
  digestStringAsync(CryptoDigestAlgorithm.SHA256, text).then(
    (hash) => hash.slice(0, 16),
    () => text,
  );

/** Notes when a feed's undated items were first seen, and gives the way to look one up. */
async function noteFirstSeen({ url, undated, cached, now }) {
  const keys = undated.map(storyKey);
  const [feedId, ...hashes] = await Promise.all([url, ...keys].map(hashOf));
  const isOpen = await loadRecords([useFirstSeen]);
  const noted = firstSeenIn(feedId);
  const shown = new Map(cached.map((item) => [storyKey(item), Date.parse(item.publishedAt)]));
  const times = keys.map((key, index) =>
    Math.min(noted[hashes[index]] ?? shown.get(key) ?? now, now),
  );
  if (isOpen)
    saveFirstSeen(feedId, Object.fromEntries(hashes.map((hash, index) => [hash, times[index]])));
  return (item) => times[undated.indexOf(item)];
}

/** A feed's items with their ids and dates. `cached` are its stories as they were last shown. */
export async function toStories({ url, items, cached, now }) {
  const ids = await Promise.all(identitiesOf(items).map(hashOf));
  const stories = items.map((item, index) => ({ ...item, id: ids[index] }));
  const undated = stories.filter((story) => !isDated(story, now));
  const firstSeen = undated.length > 0 && (await noteFirstSeen({ url, undated, cached, now }));
  return dateItems(stories, firstSeen, now);
}
