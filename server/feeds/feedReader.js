import { createIntake } from "../publishers/intake.js";
import { createPublisherRequest } from "../publishers/publisherRequest.js";
import { MAX_FEED_BYTES } from "./limits.js";
import { createParserPool } from "./parserPool.js";
import { webLink } from "./webLink.js";

const ACCEPT = "application/rss+xml, application/atom+xml, application/xml;q=0.9, */*;q=0.5";

/** The headers that ask whether an answer has changed, if it allows the question. */
function conditionsOf({ etag, "last-modified": lastModified }) {
  if (!etag && !lastModified) return undefined;
  return { "If-None-Match": etag, "If-Modified-Since": lastModified };
}

/** Queues and parser threads that no other lane shares. */
function createLane(threads) {
  const pool = createParserPool(threads);
  const take = createIntake({ digesters: threads });

  async function read(describe, url, { client = url, signal, previous }) {
    const { conditions } = previous ?? {};
    const source = describe({ accept: ACCEPT, maxBytes: MAX_FEED_BYTES, conditions });
    const answer = await take(url, { source, client, signal }, async (downloaded) => {
      const { bytes, isUnchanged, headers, finalUrl } = downloaded;
      const address = webLink(finalUrl) ?? webLink(url);
      if (isUnchanged) return address === previous.feed.url ? previous : null;
      const charset = /charset=["']?([\w-]+)/i.exec(headers["content-type"])?.[1];
      const feed = await pool.parse({ bytes, charset, url: address }, signal);
      return { feed: { url: address, ...feed }, conditions: conditionsOf(headers) };
    });
    // "Unchanged" was said of another document: the redirect now leads elsewhere.
    return answer ?? read(describe, url, { client, signal });
  }

  return { read, close: pool.close };
}

/**
 * Downloads and parses feeds, as `{feed, conditions}`. Given the `previous` result, a publisher
 * may answer that nothing has changed.
 */
export function createFeedReader(settings) {
  const anyPublisher = createPublisherRequest(settings);
  const samplePublisher = createPublisherRequest({ feedAllowHosts: ["127.0.0.1"] });
  const listed = createLane(1);
  // With two threads, one reader's slow feed holds up no other reader's.
  const own = createLane(2);
  return {
    readListed: (url, options) => listed.read(anyPublisher, url, options),
    readOwn: (url, options) => own.read(anyPublisher, url, options),
    /** Only for addresses that the backend itself made for its sample server. */
    readSample: (url, options) => listed.read(samplePublisher, url, options),
    close: () => Promise.all([listed.close(), own.close()]),
  };
}
