import { MINUTE } from "../../contract/time.js";
import { createRateLimit } from "../http/rateLimit.js";
import { createSourceCache } from "../sources/sourceCache.js";
import { MEGABYTE } from "../sources/units.js";

const FRESH_MS = 5 * MINUTE;
// A reader can do nothing about a listed feed that breaks, but should hear of their own.
const LISTED_CACHE = { freshMs: FRESH_MS, maxBytes: 4 * MEGABYTE, hides: () => true };
const OWN_CACHE = { freshMs: FRESH_MS, maxBytes: 16 * MEGABYTE };
const MAX_CHECKS_A_MINUTE = 6;

/** Sample stories are pages of this backend, at whatever address the reader reached it. */
function asSample(feed, url, origin) {
  const items = feed.items.map((item) => ({ ...item, link: origin + new URL(item.link).pathname }));
  return { ...feed, url, items, sample: true };
}

export function createFeedService({ settings, config, samples, feedReader, now }) {
  // No onFailure: whether a reader's feed works is not the log's business.
  const listedCache = createSourceCache(LISTED_CACHE, { ...settings, now });
  const ownCache = createSourceCache(OWN_CACHE, { ...settings, now });
  const checks = createRateLimit(MAX_CHECKS_A_MINUTE, "checks of one feed");

  return async function getFeed({ url, fresh }, { origin, client }) {
    // Without the query, which would make any number of addresses out of one feed.
    if (fresh) checks.enforce(`${client} ${url.split("?")[0]}`);
    const sampleUrl = samples?.locateFeed(url);
    const isListed = config.current.listedFeedUrls.has(url);

    function load(signal, lastGood) {
      const options = { signal, previous: lastGood?.read() };
      if (sampleUrl) return feedReader.readSample(sampleUrl, options);
      if (isListed) return feedReader.readListed(url, options);
      return feedReader.readOwn(url, { ...options, client });
    }

    const read = isListed ? listedCache : ownCache;
    const { value, stamp, validUntil } = await read({ key: url, load, mustAsk: fresh });
    if (sampleUrl) return { body: { ...asSample(value.feed, url, origin), ...stamp } };
    const body = { ...value.feed, ...stamp };
    // A reader's own feed may be a private one, with a token in its address.
    return fresh ? { body } : { body, validUntil, isPublic: isListed };
  };
}
