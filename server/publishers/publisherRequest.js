import { CookieJar } from "tough-cookie";
import { PRODUCT } from "../sources/download.js";
import { publicAgents } from "./publicAgents.js";
import { refusal } from "./refusal.js";

const MAX_REDIRECTS = 5;
// These say "not now" rather than "no such thing".
const PASSING_STATUSES = [408, 429];
const GONE_STATUSES = [404, 410];

function explain({ status, errorCode }) {
  if (status < 500 && !PASSING_STATUSES.includes(status)) {
    const cause = GONE_STATUSES.includes(status) || status < 400 ? "gone" : "access_refused";
    return refusal(cause, `The publisher answered with status ${status}.`);
  }
  if (errorCode === "ERR_FR_TOO_MANY_REDIRECTS") {
    return refusal("too_many_redirects", `The address redirects more than ${MAX_REDIRECTS} times.`);
  }
  if (errorCode === "ERR_FR_REDIRECTION_FAILURE") {
    return refusal("address_refused", "The address redirects to one that is not http(s).");
  }
  return undefined;
}

/** Cookies live for one chain of redirects, so no publisher can follow the backend's readers. */
function createRedirectCookies() {
  let jar;
  return (next, { headers }, previous) => {
    jar ??= new CookieJar();
    for (const cookie of headers["set-cookie"] ?? []) {
      jar.setCookieSync(cookie, previous.url, { ignoreError: true });
    }
    delete next.headers.Cookie;
    const cookies = jar.getCookieStringSync(next.href);
    if (cookies) next.headers.Cookie = cookies;
  };
}

/** Gives `describe({accept, maxBytes, conditions})`: the `source` for one download from a stranger. */
export function createPublisherRequest({ feedAllowHosts, contact }) {
  const agents = publicAgents(feedAllowHosts);
  const userAgent = contact ? `${PRODUCT} (+${contact})` : PRODUCT;
  return ({ accept, maxBytes, conditions }) => ({
    name: "The publisher",
    maxBytes,
    explain,
    tooLarge: (message) => refusal("too_large", message),
    isConditional: conditions !== undefined,
    request: {
      ...agents,
      maxRedirects: MAX_REDIRECTS,
      beforeRedirect: createRedirectCookies(),
      headers: { Accept: accept, "User-Agent": userAgent, ...conditions },
    },
  });
}
