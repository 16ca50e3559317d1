import { MINUTE } from "../../contract/time.js";
import { createSourceCache } from "../sources/sourceCache.js";
import { MEGABYTE } from "../sources/units.js";

const CACHE = { freshMs: 5 * MINUTE, maxBytes: 16 * MEGABYTE };

/** Sample stories are pages of this backend, at whatever address the reader reached it. */
function asSample(feed, origin) {
  const items = feed.items.map((item) => ({ ...item, link: origin + new URL(item.link).pathname }));
  return { ...feed, items, sample: true };
}

export function createFeedService({ settings, config, samples, feedReader, now }) {
  // No onFailure: whether a reader's feed works is not the log's business.
  const read = createSourceCache(CACHE, { ...settings, now });

  return async function getFeed({ url }, origin) {
    const sampleUrl = samples?.locateFeed(url);
    const { value, stamp, validUntil } = await read({
      key: url,
      load: (signal) =>
        sampleUrl ? feedReader.readSample(sampleUrl, signal) : feedReader.read(url, signal),
    });
    if (sampleUrl) return { body: { ...asSample(value, origin), ...stamp } };
    // A reader's own feed may be a private one, with a token in its address.
    const isPublic = config.current.listedFeedUrls.has(url);
    return { body: { ...value, ...stamp }, validUntil, isPublic };
  };
}
