import { ApiError } from "../errors.js";
import { download } from "../sources/download.js";
import { MAX_BYTES_IN_FLIGHT, MAX_FEED_BYTES, MAX_REDIRECTS } from "./limits.js";
import { createParserPool } from "./parserPool.js";
import { publicAgents } from "./publicAgents.js";

const ACCEPT = "application/rss+xml, application/atom+xml, application/xml;q=0.9, */*;q=0.5";
// These say "not now" rather than "no such feed".
const PASSING_STATUSES = [408, 429];

function explain({ status, errorCode }) {
  if (status < 500 && !PASSING_STATUSES.includes(status)) {
    return new ApiError("feed_unavailable", `The feed's publisher answered with status ${status}.`);
  }
  if (errorCode === "ERR_FR_TOO_MANY_REDIRECTS") {
    return new ApiError("feed_over_limit", `The feed redirects more than ${MAX_REDIRECTS} times.`);
  }
  if (errorCode === "ERR_FR_REDIRECTION_FAILURE") {
    return new ApiError("address_refused", "The feed redirects to an address that is not http(s).");
  }
  return undefined;
}

const publisher = (allowedHosts) => ({
  name: "The feed's publisher",
  maxBytes: MAX_FEED_BYTES,
  overLimitCode: "feed_over_limit",
  request: {
    ...publicAgents(allowedHosts),
    maxRedirects: MAX_REDIRECTS,
    headers: { Accept: ACCEPT },
  },
  explain,
});

/** Downloads and parses the feeds that strangers name. */
export function createFeedReader(allowedHosts) {
  const pool = createParserPool();
  const anyPublisher = publisher(allowedHosts);
  const ownPublisher = publisher(["127.0.0.1"]);
  let bytesInFlight = 0;

  async function readFrom(source, url, signal) {
    let held = 0;
    function hold(size) {
      held += size;
      bytesInFlight += size;
      if (bytesInFlight > MAX_BYTES_IN_FLIGHT) {
        throw new ApiError("source_failed", "Too many large feeds are being read. Try again soon.");
      }
    }
    try {
      const { bytes, contentType, finalUrl } = await download(url, source, signal, hold);
      const charset = /charset=["']?([\w-]+)/i.exec(contentType)?.[1];
      return await pool.parse({ bytes, charset, url: finalUrl }, signal);
    } finally {
      bytesInFlight -= held;
    }
  }

  return {
    read: (url, signal) => readFrom(anyPublisher, url, signal),
    /** Only for addresses that the backend itself made for its sample server. */
    readSample: (url, signal) => readFrom(ownPublisher, url, signal),
    close: pool.close,
  };
}
