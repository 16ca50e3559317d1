import * as fc from "fast-check";
import { linkKey } from "./linkKey";

const STORY = "https://site.example/news?id=1";

test.each([
  "http://site.example/news?id=1",
  "https://site.example/news?id=1#comments",
  "https://site.example/news?id=1#a?id=2",
  "https://site.example/news?utm_source=rss&id=1&UTM_Medium=feed",
  "https://site.example/news?id=1&at_medium=RSS&at_campaign=rss&fbclid=x&from=rss&",
])("%s is the same story", (link) => {
  expect(linkKey(link)).toBe(linkKey(STORY));
});

test.each([
  "https://site.example/news?id=2",
  "https://site.example/News?id=1",
  "https://site.example/news",
  "https://other.example/news?id=1",
  "https://site.example/news?id=1&from=2020",
  "https://site.example/news?id=1&smidgen=1",
])("%s is another story", (link) => {
  expect(linkKey(link)).not.toBe(linkKey(STORY));
});

test("tracking and a fragment never change a key", () => {
  const holds = (link) => {
    const tracked = `${link}${link.includes("?") ? "&" : "?"}utm_campaign=daily#top`;
    expect(linkKey(tracked)).toBe(linkKey(link));
  };
  fc.assert(fc.property(fc.webUrl({ withQueryParameters: true }), holds), { seed: 1 });
});
