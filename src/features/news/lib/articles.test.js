import * as fc from "fast-check";
import { DAY, HOUR } from "../../../../contract/time";
import { countArticlesSince, dateItems, mergeArticles, pickHeadlines } from "./articles";

const NOW = Date.parse("2027-03-03T08:00:00Z");
const item = (link, hoursAgo) => ({
  link,
  publishedAt: hoursAgo === null ? null : new Date(NOW - hoursAgo * HOUR).toISOString(),
});
const feed = (category, items) => ({
  subscription: { category, url: "https://site.example/rss" },
  answer: { title: "", items },
});
const links = (articles) => articles.map(({ link }) => link);

test("a list is the 50 newest of the last 7 days, one per link", () => {
  const numbers = fc.array(
    fc.array(fc.integer({ min: 0, max: 240 }), { maxLength: 50, size: "max" }),
    { maxLength: 4 },
  );
  fc.assert(
    fc.property(numbers, (lists) => {
      const feeds = lists.map((ages) =>
        feed(
          "tech",
          ages.map((age) => item(age, age)),
        ),
      );
      const expected = [...new Set(lists.flat())].filter((age) => age <= 168).sort((a, b) => a - b);
      expect(links(mergeArticles(feeds, NOW))).toEqual(expected.slice(0, 50));
    }),
    { seed: 4 },
  );
});

test("an untitled feed is named by its host", () => {
  expect(mergeArticles([feed("tech", [item("a", 1)])], NOW)[0].source).toBe("site.example");
});

test.each([
  ["no date", null],
  ["a future date", -5000],
])("an item with %s sinks from when it was first seen", (_name, age) => {
  const first = dateItems([item("odd", age)], [], NOW - DAY);
  const later = dateItems([item("odd", age), item("new", 1)], first, NOW);
  expect(links(mergeArticles([feed("tech", later)], NOW))).toEqual(["new", "odd"]);
  const nextWeek = dateItems([item("odd", age)], later, NOW + 7 * DAY);
  expect(mergeArticles([feed("tech", nextWeek)], NOW + 7 * DAY)).toEqual([]);
});

describe("across categories", () => {
  const feeds = [
    feed("tech", [item("t1", 1), item("t2", 2), item("t3", 3)]),
    feed("world", [item("w1", 9)]),
    feed("politics", [item("t1", 1)]),
  ];

  test("each has a headline before any has two, and none repeats", () => {
    expect(links(pickHeadlines(feeds, NOW))).toEqual(["t1", "t2", "w1"]);
  });

  test("a new story counts once", () => {
    expect(countArticlesSince(feeds, NOW - 2.5 * HOUR, NOW)).toBe(2);
  });
});
