import * as fc from "fast-check";
import { HOUR } from "../../../../contract/time";
import { countArticlesSince, mergeArticles, pickHeadlines, shareArticles } from "./articles";
import { identitiesOf } from "./stories";

const NOW = Date.parse("2027-03-03T08:00:00Z");
const item = (title, hoursAgo, link = `https://site.example/${title}`) => ({
  title,
  link,
  publishedAt: new Date(NOW - hoursAgo * HOUR).toISOString(),
});
function feed(items, category = "tech") {
  const ids = identitiesOf(items);
  return {
    subscription: { category, url: "https://site.example/rss" },
    answer: { title: "", items: items.map((each, index) => ({ ...each, id: ids[index] })) },
  };
}
const titles = (articles) => articles.map(({ title }) => title);
const listed = (...lists) =>
  titles(
    mergeArticles(
      lists.map((items) => feed(items)),
      NOW,
    ),
  );
const ageLists = (maxLength, oldest) =>
  fc.array(fc.array(fc.nat(oldest), { maxLength: 50, size: "max" }), { maxLength, size: "max" });

test("a list is the 50 newest of the last 7 days, one per link", () => {
  fc.assert(
    fc.property(ageLists(4, 240), (lists) => {
      const expected = [...new Set(lists.flat())].filter((age) => age <= 168).sort((a, b) => a - b);
      expect(listed(...lists.map((ages) => ages.map((age) => item(age, age))))).toEqual(
        expected.slice(0, 50),
      );
    }),
    { seed: 4 },
  );
});

test("an untitled feed is named by its host", () => {
  expect(mergeArticles([feed([item("a", 1)])], NOW)[0].source).toBe("site.example");
});

describe("one story", () => {
  const SITE = "https://site.example/";
  const variants = [`${SITE}a?utm_source=rss`, `${SITE}a#top`, "http://site.example/a"];

  test("has links that differ in tracking, fragment or scheme", () => {
    expect(listed(variants.map((link) => item("A", 1, link)))).toEqual(["A"]);
    expect(listed(...variants.map((link, n) => [item(`Wording ${n}`, 1, link)]))).toHaveLength(1);
  });

  test("is not every item that has the site's link, in one feed or in two", () => {
    const linkless = (...names) => names.map((name) => item(name, 1, SITE));
    expect(listed(linkless("A", "B"), linkless("C", "D"))).toEqual(["A", "B", "C", "D"]);
    expect(listed(linkless("A", "B"), linkless("A"))).toEqual(["A", "B"]);
  });

  test("is not two pages with one headline", () => {
    expect(listed([item("A", 1, `${SITE}?id=1`), item("A", 2, `${SITE}?id=2`)])).toHaveLength(2);
  });
});

describe("the reader's own feeds", () => {
  test("a blog from yesterday is listed beside a busy feed", () => {
    const busy = feed(Array.from({ length: 50 }, (_, n) => item(`busy${n}`, n / 10)));
    const shown = titles(shareArticles([busy, feed([item("post1", 20), item("post2", 21)])], NOW));
    expect(shown.slice(46)).toEqual(["busy46", "busy47", "post1", "post2"]);
  });

  test("each gets its share of the 50, and no place stays empty", () => {
    fc.assert(
      fc.property(ageLists(20, 168), (lists) => {
        const feeds = lists.map((ages, f) => feed(ages.map((age, n) => item(`${f}-${n}`, age))));
        const articles = shareArticles(feeds, NOW);
        const dates = articles.map(({ publishedAt }) => publishedAt);
        expect(dates).toHaveLength(Math.min(50, lists.flat().length));
        expect(dates).toEqual([...dates].sort().reverse());
        lists.forEach((ages, f) => {
          const own = titles(articles).filter((title) => title.startsWith(`${f}-`));
          expect(own.length).toBeGreaterThanOrEqual(
            Math.min(ages.length, Math.floor(50 / lists.length)),
          );
        });
      }),
      { seed: 6, numRuns: 40 },
    );
  });
});

describe("across categories", () => {
  const feeds = [
    feed([item("t1", 1), item("t2", 2), item("t3", 3)], "tech"),
    feed([item("w1", 9)], "world"),
    feed([item("t1", 1, "http://site.example/t1?utm_medium=feed")], "politics"),
  ];

  test("each has a headline before any has two, and none repeats", () => {
    expect(titles(pickHeadlines(feeds, NOW))).toEqual(["t1", "t2", "w1"]);
  });

  test("a new story counts once", () => {
    expect(countArticlesSince(feeds, NOW - 2.5 * HOUR, NOW)).toBe(2);
  });
});
