/** A source is `{url, category}`; the reader's own also have their `feedId` and `title`. */
export function categorySources(config, categories, language) {
  const sources = categories.flatMap((category) =>
    (config.categoryFeeds[category]?.[language] ?? []).map((url) => ({ url, category })),
  );
  // A feed listed twice is asked for once.
  return sources.filter(
    ({ url }, index) => sources.findIndex((each) => each.url === url) === index,
  );
}

export const customSources = (feeds) =>
  feeds
    .filter((feed) => feed.active)
    .map(({ id, url, title }) => ({ url, category: "custom", feedId: id, title }));
