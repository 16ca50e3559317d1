import assert from "node:assert/strict";
import { test } from "node:test";
import sharp from "sharp";
import { MEGABYTE } from "../sources/units.js";
import { thumbnailPath } from "../testing/allSources.js";
import { sourceFor, startBackend } from "../testing/backend.js";
import { plainPicture } from "../testing/pictures.js";
import { status } from "../testing/sourceServer.js";

const ALLOWED = { FEED_ALLOW_HOSTS: "127.0.0.1" };

test("each raster format comes back as a 216-pixel square without its metadata", async (t) => {
  const source = await sourceFor(t, (url) =>
    plainPicture(640, 360)
      .withExif({ IFD0: { Artist: "Somebody" } })
      .toFormat(url.search.slice(1))
      .toBuffer(),
  );
  const backend = await startBackend(t, ALLOWED);
  for (const original of ["jpeg", "png", "webp", "gif", "avif"]) {
    const { headers, body } = await backend.get(thumbnailPath(`${source.url}?${original}`));
    const { format, width, height, exif } = await sharp(body).metadata();
    assert.deepEqual([format, width, height, exif], ["webp", 216, 216, undefined], original);
    assert.equal(headers.get("content-type"), "image/webp");
  }
});

test("the publisher is asked once, and learns nothing of the readers", async (t) => {
  const source = await sourceFor(t, () => plainPicture(64, 64).png().toBuffer());
  const backend = await startBackend(t, { ...ALLOWED, TRUST_PROXY: "true" });
  const reader = {
    "user-agent": "secret",
    "accept-language": "secret",
    cookie: "secret=1",
    referer: "https://secret.example/",
    "x-forwarded-for": "192.0.2.7",
  };
  const get = () => backend.get(thumbnailPath(source.url), reader);
  const [first] = await Promise.all([get(), get()]);
  assert.deepEqual((await get()).body, first.body);
  assert.equal(source.requests.length, 1);
  assert.doesNotMatch(JSON.stringify(source.requests[0].headers), /secret|192\.0/);
});

test("what is no raster picture, or breaks a limit, is refused with its cause", async (t) => {
  const cases = {
    svg: [() => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>', "not_a_picture"],
    tiff: [() => plainPicture(9, 9).tiff().toBuffer(), "not_a_picture"],
    page: [() => "<html>Hello</html>", "not_a_picture"],
    empty: [() => "", "not_a_picture"],
    pixels: [() => plainPicture(4097, 4096).png().toBuffer(), "too_large"],
    bytes: [() => Buffer.alloc(8 * MEGABYTE + 1), "too_large"],
    missing: [status(404), "gone"],
  };
  const source = await sourceFor(t);
  const backend = await startBackend(t, ALLOWED);
  for (const [name, [answer, cause]] of Object.entries(cases)) {
    source.answer = answer;
    const { status, body } = await backend.get(thumbnailPath(`${source.url}/${name}`));
    assert.deepEqual([status, body.cause], [422, cause], name);
  }
});

test("a private address is refused, also behind a redirect", async (t) => {
  const inner = await sourceFor(t, () => "");
  const hidden = `http://localhost:${inner.port}/`;
  const outer = await sourceFor(t, status(302, { location: hidden }));
  const backend = await startBackend(t, ALLOWED);
  for (const url of [hidden, outer.url]) {
    assert.equal((await backend.get(thumbnailPath(url))).body.code, "address_refused");
  }
  assert.equal(inner.requests.length, 0);
});

test("thumbnails have a rate limit of their own", async (t) => {
  const source = await sourceFor(t, () => plainPicture(9, 9).png().toBuffer());
  const backend = await startBackend(t, { ...ALLOWED, RATE_LIMIT: "1" });
  const statuses = [];
  for (const path of [thumbnailPath(source.url), thumbnailPath(source.url), "/config"]) {
    statuses.push((await backend.get(path)).status);
  }
  assert.deepEqual(statuses, [200, 429, 200]);
});
