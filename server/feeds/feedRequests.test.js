import assert from "node:assert/strict";
import { test } from "node:test";
import { HOUR, MINUTE } from "../../contract/time.js";
import { feedPath } from "../testing/allSources.js";
import { sourceFor, startBackend, startConfigured } from "../testing/backend.js";
import { rssBody } from "../testing/feedBody.js";
import { status } from "../testing/sourceServer.js";

const ALLOWED = { FEED_ALLOW_HOSTS: "127.0.0.1" };
const feed = (title = "One") => rssBody([`<title>${title}</title>`]);
const checkPath = (url) => `${feedPath(url)}&fresh=1`;

const VALIDATORS = {
  etag: ['W/"7"', "if-none-match"],
  "last-modified": ["Mon, 01 Jul 2024 12:00:00 GMT", "if-modified-since"],
};
for (const [validator, [value, condition]] of Object.entries(VALIDATORS)) {
  test(`an unchanged feed with ${validator} is downloaded once`, async (t) => {
    const statuses = [];
    const source = await sourceFor(t, (url, response) => {
      const isKnown = response.req.headers[condition] === value;
      statuses.push(response.writeHead(isKnown ? 304 : 200, { [validator]: value }).statusCode);
      return feed();
    });
    const backend = await startBackend(t, ALLOWED);
    const first = (await backend.get(feedPath(source.url))).body;
    for (const wait of [6 * MINUTE, 30 * HOUR]) {
      backend.time += wait;
      const fetchedAt = new Date(backend.time).toISOString();
      assert.deepEqual((await backend.get(feedPath(source.url))).body, { ...first, fetchedAt });
    }
    assert.deepEqual(statuses, [200, 304, 304]);
  });
}

test("a 304 from another address than before is not believed", async (t) => {
  let target = "/old";
  const source = await sourceFor(t, (url, response) => {
    if (url.pathname === "/") return status(302, { location: target })(url, response);
    response.writeHead(response.req.headers["if-none-match"] ? 304 : 200, { etag: '"1"' });
    return feed(url.pathname);
  });
  const backend = await startBackend(t, ALLOWED);
  await backend.get(feedPath(source.url));
  target = "/new";
  backend.time += 2 * HOUR;
  assert.equal((await backend.get(feedPath(source.url))).body.items[0].title, "/new");
});

test("a redirect's cookie goes back to its own host, and is then forgotten", async (t) => {
  const other = await sourceFor(t, (url, response) =>
    status(302, { location: source.url })(url, response),
  );
  const source = await sourceFor(t, (url, response) => {
    if (response.req.headers.cookie === "seen=1") return feed();
    const location = `http://localhost:${other.port}/`;
    return status(302, { location, "set-cookie": "seen=1; Path=/" })(url, response);
  });
  const backend = await startBackend(t, { FEED_ALLOW_HOSTS: "127.0.0.1,localhost" });
  for (const path of [feedPath(source.url), checkPath(source.url)]) {
    assert.equal((await backend.get(path)).status, 200);
  }
  const cookies = ({ requests }) => requests.map(({ headers }) => headers.cookie);
  assert.deepEqual(cookies(source), [undefined, "seen=1", undefined, "seen=1"]);
  assert.deepEqual(cookies(other), [undefined, undefined]);
});

test("publishers see the operator's contact, and no answer holds a password", async (t) => {
  const source = await sourceFor(t, () => feed());
  const backend = await startBackend(t, { ...ALLOWED, CONTACT: "ops@briefing.example" });
  const { body } = await backend.get(feedPath(source.url.replace("//", "//me:secret@")));
  const { headers } = source.requests[0];
  assert.equal(headers["user-agent"], "DailyBriefing/1.0 (+ops@briefing.example)");
  assert.equal(headers.authorization, `Basic ${btoa("me:secret")}`);
  assert.equal(body.url, `${source.url}/`);
});

test("a reader's own feed hides an outage behind its copy, but says when it is gone", async (t) => {
  const source = await sourceFor(t, () => feed());
  const backend = await startBackend(t, ALLOWED);
  await backend.get(feedPath(source.url));
  backend.time += HOUR;
  source.answer = status(500);
  assert.equal((await backend.get(feedPath(source.url))).body.stale, true);
  backend.time += HOUR;
  source.answer = status(404);
  assert.equal((await backend.get(feedPath(source.url))).body.cause, "gone");
});

test("fresh=1 asks the publisher now, and takes no copy for an answer", async (t) => {
  const { backend, source, healthy, paths } = await startConfigured(t);
  const check = () => backend.get(`${paths.feed}&fresh=1`);
  await backend.get(paths.feed);
  const { headers } = await check();
  assert.deepEqual(
    [source.requests.length, headers.get("cache-control")],
    [2, "private, no-store"],
  );
  source.answer = status(500);
  assert.deepEqual([(await check()).status, (await check()).status], [502, 502]);
  source.answer = healthy;
  assert.equal((await check()).status, 200);
});

test("fresh=1 is no way to hammer a publisher, or to lock others out", async (t) => {
  const source = await sourceFor(t, () => feed());
  const backend = await startBackend(t, { ...ALLOWED, TRUST_PROXY: "true" });
  const check = (url, from) => backend.get(checkPath(url), { "x-forwarded-for": from });
  let last;
  for (let n = 0; n < 20; n += 1) last = await check(`${source.url}?${n}`, "192.0.2.1");
  assert.deepEqual([source.requests.length, last.body.code], [6, "too_many_requests"]);
  assert.ok(last.headers.get("retry-after") > 0);

  source.answer = status(429, { "retry-after": "60" });
  for (let n = 0; n < 3; n += 1) assert.equal((await check(source.url, "192.0.2.2")).status, 502);
  assert.equal(source.requests.length, 7);
});
