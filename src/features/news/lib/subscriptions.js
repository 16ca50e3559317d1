/** A subscription is `{url, category}`; the reader's own also have their `feedId` and `title`. */
export function categorySubscriptions(config, categories, language) {
  const listed = categories.flatMap((category) =>
    (config.categoryFeeds[category]?.[language] ?? []).map((url) => ({ url, category })),
  );
  // A feed listed twice is asked for once.
  return listed.filter(({ url }, index) => listed.findIndex((each) => each.url === url) === index);
}

export const ownSubscriptions = (feeds) =>
  feeds
    .filter((feed) => feed.active)
    .map(({ id, url, title }) => ({ url, category: "custom", feedId: id, title }));

/** The `{subscription, answer}` of each that has an answer. */
export const answeredFeeds = (subscriptions, answers) =>
  subscriptions.flatMap((subscription, index) =>
    answers[index] ? { subscription, answer: answers[index] } : [],
  );
