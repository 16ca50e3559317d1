import assert from "node:assert/strict";
import { test } from "node:test";
import { MAX_ARTICLES } from "../../contract/limits.js";
import { feedPath } from "../testing/allSources.js";
import { sourceFor, startBackend } from "../testing/backend.js";
import { NEEDS_RECORDINGS, recording } from "../testing/recordings.js";

const RECORDED_ORIGIN = "https://feeds.example";

// A feed that names no encoding is read as UTF-8, so other encodings lose their accented letters.
// This file also counts an item with no title, link or text, which is no article.
const UNDECLARED_ENCODING = "undeclared-latin1.rss";
const asciiWords = (title) => title.match(/[!-~]+/g).join(" ");

test("recorded feeds give their expected values", NEEDS_RECORDINGS, async (t) => {
  const source = await sourceFor(t, (url) => recording(`feeds${url.pathname}`));
  const backend = await startBackend(t, { FEED_ALLOW_HOSTS: "127.0.0.1" });

  for (const expected of JSON.parse(recording("feeds/expected.json"))) {
    await t.test(expected.file, async () => {
      const { status, body } = await backend.get(feedPath(`${source.url}/${expected.file}`));
      assert.equal(status, expected.isFeed ? 200 : 422);
      if (!expected.isFeed) return;
      const isUndeclared = expected.file === UNDECLARED_ENCODING;
      const comparable = (title) => (isUndeclared ? asciiWords(title) : title);
      if ("title" in expected) assert.equal(body.title, expected.title);
      if ("itemCount" in expected) {
        const articles = expected.itemCount - (isUndeclared ? 1 : 0);
        assert.equal(body.items.length, Math.min(articles, MAX_ARTICLES));
      }
      const items = body.items.map(({ title, link, publishedAt, imageUrl }) => ({
        title: comparable(title),
        link: link.replace(source.url, RECORDED_ORIGIN),
        publishedAt,
        hasImage: imageUrl !== null,
      }));
      for (const wanted of expected.items) {
        const link = new URL(wanted.link).href;
        const [item] = items.splice(
          items.findIndex((found) => found.link === link),
          1,
        );
        const title = "title" in wanted ? comparable(wanted.title) : item.title;
        assert.deepEqual(item, { ...item, ...wanted, link, title });
      }
    });
  }
});
