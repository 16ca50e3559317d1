import assert from "node:assert/strict";
import { randomBytes } from "node:crypto";
import { test } from "node:test";
import { HOUR } from "../../contract/time.js";
import { MEGABYTE } from "../sources/units.js";
import { feedPath } from "../testing/allSources.js";
import { startConfigured } from "../testing/backend.js";
import { eventually } from "../testing/eventually.js";
import { longFeedBody, rssBody } from "../testing/feedBody.js";
import { status } from "../testing/sourceServer.js";

const GREEDY = { "x-forwarded-for": "192.0.2.1" };
const OTHER = { "x-forwarded-for": "192.0.2.2" };
const times = (count, make) => Array.from({ length: count }, (_, n) => make(n));

/** One reader asks for `count` feeds that `answer` never ends; everyone else is then served. */
async function assertOthersAreServed(t, count, answer, expectedRequests) {
  const { backend, source, healthy, paths } = await startConfigured(t, { TRUST_PROXY: "true" });
  const large = longFeedBody(2000);
  source.answer = (url, response) => {
    if (url.pathname === "/stuck") return answer(response);
    return url.pathname === "/large" ? large : healthy(url);
  };
  let answered = 0;
  const stuck = times(count, (n) =>
    backend.get(feedPath(`${source.url}/stuck?${n}`), GREEDY).then(() => (answered += 1)),
  );
  await eventually(() => assert.equal(source.requests.length, expectedRequests));
  const others = await Promise.all([
    backend.get(paths.feed, GREEDY),
    backend.get(feedPath(`${source.url}/small`), OTHER),
    backend.get(feedPath(`${source.url}/large`), OTHER),
  ]);
  assert.deepEqual([others.map((other) => other.status), answered], [[200, 200, 200], 0]);
  await source.close();
  await Promise.all(stuck);
}

test("one reader's nine endless podcasts hold up no listed feed and no other reader", (t) => {
  const start = Buffer.alloc(10 * MEGABYTE, " ");
  return assertOthersAreServed(t, 9, (response) => void response.write(start), 9);
});

test("one reader's 150 silent feeds take only that reader's share of connections", (t) =>
  assertOthersAreServed(t, 150, () => undefined, 24));

test("large feeds that run out of time while they wait their turn end cleanly", async (t) => {
  const { backend, source } = await startConfigured(t, { SOURCE_TIMEOUT_MS: "500" });
  source.answer = (url, response) => {
    response.writeHead(200, { "content-length": 10 * MEGABYTE }).write("<rss>");
  };
  const answers = await Promise.all(times(4, (n) => backend.get(feedPath(`${source.url}/${n}`))));
  assert.deepEqual(new Set(answers.map(({ status }) => status)), new Set([504]));
});

test("a reader's large feeds take turns, and are all read", async (t) => {
  const { backend, source } = await startConfigured(t);
  const large = longFeedBody(1500);
  source.answer = () => large;
  const answers = await Promise.all(times(9, (n) => backend.get(feedPath(`${source.url}/${n}`))));
  assert.deepEqual(new Set(answers.map(({ body }) => body.items.length)), new Set([50]));
});

test("readers' own feeds never push a listed feed's copy out", async (t) => {
  const { backend, source, paths } = await startConfigured(t);
  const ownPath = (n) => feedPath(`${source.url}/${n}`);
  await backend.get(paths.feed);
  // Links that do not compress, so that a few hundred feeds overfill the cache.
  const noise = () => `https://site.example/${randomBytes(1500).toString("base64url")}`;
  const heavy = rssBody(
    times(50, () => `<title>One</title><link>${noise()}</link><media:thumbnail url="${noise()}"/>`),
  );
  source.answer = () => heavy;
  for (let n = 0; n < 120; n += 1) await backend.get(ownPath(n));

  source.answer = status(500);
  backend.time += HOUR;
  assert.equal((await backend.get(ownPath(0))).status, 502);
  assert.equal((await backend.get(paths.feed)).body.stale, true);
});
