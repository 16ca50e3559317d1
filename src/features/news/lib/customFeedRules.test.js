import { checkNewFeed, obstacleTo } from "./customFeedRules";

const CLEAN = "https://site.example/rss";

test.each([
  ` ${CLEAN}\n`,
  "HTTPS://Site.Example/rss",
  "Https://site.example/rss#top",
  "site.example/rss",
  "//site.example/rss",
])("%j is its clean form, and a duplicate of it", (typed) => {
  expect(checkNewFeed(typed, [])).toEqual({ url: CLEAN });
  expect(checkNewFeed(typed, [{ url: CLEAN }])).toEqual({ problem: "duplicate" });
});

test("a port is no scheme", () => {
  expect(checkNewFeed("site.example:8080/rss", []).url).toBe("https://site.example:8080/rss");
});

test("a Cyrillic address is accepted", () => {
  expect(checkNewFeed("пример.рф/лента", []).url).toMatch(/^https:\/\/\S+\/%D0%BB/);
});

test.each(["", "ftp://site.example/rss", "javascript:alert(1)", "file:///rss.xml", "two words"])(
  "%j is refused",
  (typed) => {
    expect(checkNewFeed(typed, [])).toEqual({ problem: "notWebAddress" });
  },
);

test("the limits are 2,048 characters and 20 feeds", () => {
  expect(checkNewFeed(CLEAN.padEnd(2048, "x"), []).problem).toBeUndefined();
  expect(checkNewFeed(CLEAN.padEnd(2049, "x"), []).problem).toBe("tooLong");
  const feeds = (length) => Array.from({ length }, (_, n) => ({ url: CLEAN + n }));
  expect(checkNewFeed(CLEAN, feeds(19)).problem).toBeUndefined();
  expect(checkNewFeed(CLEAN, feeds(20)).problem).toBe("tooMany");
});

test.each([`${CLEAN}/`, "http://site.example/rss", `${CLEAN}/?utm_source=share`])(
  "%s is the saved feed",
  (typed) => {
    expect(checkNewFeed(typed, [{ url: CLEAN }])).toEqual({ problem: "duplicate" });
    expect(checkNewFeed(CLEAN, [{ url: typed }])).toEqual({ problem: "duplicate" });
  },
);

test.each([`${CLEAN}/2`, `${CLEAN}?tag=a`, `${CLEAN}?path=/`])("%s is another feed", (url) => {
  expect(checkNewFeed(url, [{ url: CLEAN }, { url: `${CLEAN}?path=` }])).toEqual({ url });
});

test("addresses that lead to one place are one feed", () => {
  const [short, old] = ["https://s.example/1", "https://old.example/rss"];
  expect(obstacleTo({ url: short, finalUrl: CLEAN }, [{ url: CLEAN }])).toBe("duplicate");
  expect(obstacleTo({ url: CLEAN }, [{ url: old, finalUrl: CLEAN }])).toBe("duplicate");
  expect(obstacleTo({ url: short, finalUrl: CLEAN }, [{ url: old, finalUrl: CLEAN }])).toBe(
    "duplicate",
  );
  expect(obstacleTo({ url: short, finalUrl: null }, [{ url: old, finalUrl: null }])).toBeNull();
});
