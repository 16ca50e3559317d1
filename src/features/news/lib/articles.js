import { MAX_ARTICLE_AGE_MS, MAX_ARTICLES } from "../../../../contract/limits";

const HEADLINES = 3;

// Dates are kept as toISOString writes them, so comparing the text compares the time.
const iso = (at) => new Date(at).toISOString();
const newestFirst = (a, b) => (a.publishedAt < b.publishedAt) - (a.publishedAt > b.publishedAt);

/**
 * Gives each of a feed's items the date it is sorted by. One with no date, or a date in the future,
 * takes the time it was first seen, so that it sinks like any other.
 */
export function dateItems(items, known, now) {
  const firstSeen = new Map(known.map((item) => [item.link, item.publishedAt]));
  return items.flatMap((item) => {
    const published = Date.parse(item.publishedAt);
    if (now - published > MAX_ARTICLE_AGE_MS) return [];
    const publishedAt = published <= now ? iso(published) : (firstSeen.get(item.link) ?? iso(now));
    return { ...item, publishedAt };
  });
}

/** The newest articles of `feeds`, each `{subscription, answer}`: one per link, none over 7 days old. */
export function mergeArticles(feeds, now, limit = MAX_ARTICLES) {
  const oldest = iso(now - MAX_ARTICLE_AGE_MS);
  const byLink = new Map();
  for (const feed of feeds) {
    for (const item of feed.answer.items) {
      if (item.publishedAt >= oldest && !byLink.has(item.link))
        byLink.set(item.link, { item, feed });
    }
  }
  return [...byLink.values()]
    .sort((a, b) => newestFirst(a.item, b.item))
    .slice(0, limit)
    .map(({ item, feed: { subscription, answer } }) => ({
      ...item,
      source: subscription.title || answer.title || new URL(subscription.url).hostname,
      category: subscription.category,
      feedId: subscription.feedId ?? null,
      sample: answer.sample,
      stale: answer.stale,
      fetchedAt: answer.fetchedAt,
    }));
}

const perCategory = (feeds, now, limit) =>
  [...new Set(feeds.map(({ subscription }) => subscription.category))].map((category) =>
    mergeArticles(
      feeds.filter(({ subscription }) => subscription.category === category),
      now,
      limit,
    ),
  );

/** The newest of each category comes first, so that a busy one cannot take every headline. */
export function pickHeadlines(feeds, now) {
  const lists = perCategory(feeds, now, HEADLINES);
  const ranked = Array.from({ length: HEADLINES }, (_, rank) =>
    lists.flatMap((list) => list[rank] ?? []).sort(newestFirst),
  ).flat();
  return ranked
    .filter((article, index) => ranked.findIndex(({ link }) => link === article.link) === index)
    .slice(0, HEADLINES)
    .sort(newestFirst);
}

/** How many of the articles that the News tab would list came after `since`. */
export function countArticlesSince(feeds, since, now) {
  const fresh = perCategory(feeds, now)
    .flat()
    .filter((article) => Date.parse(article.publishedAt) > since);
  return new Set(fresh.map((article) => article.link)).size;
}
