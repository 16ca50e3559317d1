import { MAX_URL_LENGTH } from "./limits.js";

// "example.com:8080/rss" has a port, not a scheme.
const HAS_SCHEME = /^[a-z][a-z0-9+.-]*:(?!\d+(?:[/?#]|$))/i;

/** A feed's address as people paste it, in its one clean form: `{url}` or `{problem}`. */
export function cleanFeedUrl(typed) {
  const text = typed.trim();
  if (text.length > MAX_URL_LENGTH) return { problem: "tooLong" };
  let url;
  try {
    url = new URL(HAS_SCHEME.test(text) ? text : `https://${text.replace(/^\/\//, "")}`);
  } catch {
    return { problem: "notWebAddress" };
  }
  // Browsers escape a space in a host name where other parsers refuse it.
  if (!/^https?:$/.test(url.protocol) || url.hostname.includes("%")) {
    return { problem: "notWebAddress" };
  }
  url.hash = "";
  return url.href.length > MAX_URL_LENGTH ? { problem: "tooLong" } : { url: url.href };
}
