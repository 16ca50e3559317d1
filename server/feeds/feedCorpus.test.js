import assert from "node:assert/strict";
import { test } from "node:test";
import { MAX_ARTICLES } from "../../contract/limits.js";
import { feedPath } from "../testing/allSources.js";
import { sourceFor, startBackend } from "../testing/backend.js";
import { NEEDS_RECORDINGS, recording } from "../testing/recordings.js";

const RECORDED_ORIGIN = "https://feeds.example";

const REFUSED = { "undeclared-latin1.rss": "undeclared_encoding" };

test("recorded feeds give their expected values", NEEDS_RECORDINGS, async (t) => {
  const source = await sourceFor(t, (url) => recording(`feeds${url.pathname}`));
  const backend = await startBackend(t, { FEED_ALLOW_HOSTS: "127.0.0.1" });

  for (const expected of JSON.parse(recording("feeds/expected.json"))) {
    await t.test(expected.file, async () => {
      const { status, body } = await backend.get(feedPath(`${source.url}/${expected.file}`));
      const cause = expected.isFeed ? REFUSED[expected.file] : "not_a_feed";
      assert.deepEqual([status, body.cause], [cause ? 422 : 200, cause]);
      if (cause) return;
      if ("title" in expected) assert.equal(body.title, expected.title);
      if ("itemCount" in expected) {
        assert.equal(body.items.length, Math.min(expected.itemCount, MAX_ARTICLES));
      }
      const items = body.items.map(({ title, link, publishedAt, imageUrl }) => ({
        title,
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
        assert.deepEqual(item, { ...item, ...wanted, link });
      }
    });
  }
});
