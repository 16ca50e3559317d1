import { MAX_ARTICLE_AGE_MS, MAX_ARTICLES } from "../../../../contract/limits";
import { storyKey } from "./stories";

const HEADLINES = 3;

// Dates are kept as toISOString writes them, so comparing the text compares the time.
const newestFirst = (a, b) => (a.publishedAt < b.publishedAt) - (a.publishedAt > b.publishedAt);

/** A list for each feed, of its stories from the last 7 days that no earlier feed has. */
function distinctStories(feeds, now) {
  const oldest = new Date(now - MAX_ARTICLE_AGE_MS).toISOString();
  const seen = new Set();
  const isNew = (item) => {
    // The id alone misses a story whose link is its own in one feed and shared in another.
    const key = storyKey(item);
    return !seen.has(item.id) && !seen.has(key) && seen.add(item.id).add(key);
  };
  return feeds.map((feed) =>
    feed.answer.items
      .filter((item) => item.publishedAt >= oldest && isNew(item))
      .map((item) => ({ publishedAt: item.publishedAt, item, feed })),
  );
}

/** The first of every list, then the second of every list, and so on. */
function inTurns(lists) {
  const turns = Math.max(0, ...lists.map((list) => list.length));
  return Array.from({ length: turns }, (_, turn) =>
    lists.flatMap((list) => list[turn] ?? []).sort(newestFirst),
  ).flat();
}

const asArticle = ({ item, feed: { subscription, answer } }) => ({
  ...item,
  source: subscription.title || answer.title || new URL(subscription.url).hostname,
  category: subscription.category,
  feedId: subscription.feedId ?? null,
  sample: answer.sample,
  stale: answer.stale,
  fetchedAt: answer.fetchedAt,
});

/** The newest articles of `feeds`, each `{subscription, answer}`: every story once. */
export const mergeArticles = (feeds, now, limit = MAX_ARTICLES) =>
  distinctStories(feeds, now).flat().sort(newestFirst).slice(0, limit).map(asArticle);

/** The same, but the feeds take the places in turns, so that a busy one crowds out no other. */
export const shareArticles = (feeds, now) =>
  inTurns(distinctStories(feeds, now).map((stories) => stories.sort(newestFirst)))
    .slice(0, MAX_ARTICLES)
    .sort(newestFirst)
    .map(asArticle);

const perCategory = (feeds, now, limit) =>
  [...new Set(feeds.map(({ subscription }) => subscription.category))].map((category) =>
    mergeArticles(
      feeds.filter(({ subscription }) => subscription.category === category),
      now,
      limit,
    ),
  );

/** The newest of each category comes first, so that a busy one cannot take every headline. */
export const pickHeadlines = (feeds, now) =>
  inTurns(perCategory(feeds, now, HEADLINES))
    .filter((article, index, all) => all.findIndex(({ id }) => id === article.id) === index)
    .slice(0, HEADLINES)
    .sort(newestFirst);

/** How many of the articles that the News tab would list came after `since`. */
export function countArticlesSince(feeds, since, now) {
  const fresh = perCategory(feeds, now)
    .flat()
    .filter((article) => Date.parse(article.publishedAt) > since);
  return new Set(fresh.map((article) => article.id)).size;
}
