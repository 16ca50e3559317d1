import { MAX_ARTICLE_AGE_MS } from "../../../../contract/limits";
import { linkKey } from "../../../../contract/linkKey";

/** The same for two items with one link and one headline. */
export const storyKey = ({ link, title }) => `${linkKey(link)}\n${title}`;

/**
 * What tells each of one feed's items from every other story: its link. Where the feed gives
 * several headlines one link, as it does when its items have none, the headline counts too.
 */
export function identitiesOf(items) {
  const titlesByLink = new Map();
  for (const { link, title } of items) {
    const key = linkKey(link);
    titlesByLink.set(key, (titlesByLink.get(key) ?? new Set()).add(title));
  }
  return items.map((item) => {
    const key = linkKey(item.link);
    return titlesByLink.get(key).size > 1 ? storyKey(item) : `https://${key}`;
  });
}

/** A date in the future is no date. */
export const isDated = (item, now) => Date.parse(item.publishedAt) <= now;

/**
 * The items of the last 7 days, each with the date it is sorted by. One without a date takes
 * `firstSeen(item)`, so that it sinks like any other.
 */
export const dateItems = (items, firstSeen, now) =>
  items.flatMap((item) => {
    const at = isDated(item, now) ? Date.parse(item.publishedAt) : firstSeen(item);
    return now - at > MAX_ARTICLE_AGE_MS
      ? []
      : { ...item, publishedAt: new Date(at).toISOString() };
  });
