import { MAX_URL_LENGTH } from "../../contract/limits.js";

/** An absolute http(s) address that the app may open, or null. */
export function webLink(written, base) {
  const url = written?.trim() ? URL.parse(written, base) : null;
  if (!url || !/^https?:$/.test(url.protocol)) return null;
  // A relative link would inherit the password of a private feed.
  url.username = url.password = "";
  return url.href.length <= MAX_URL_LENGTH ? url.href : null;
}

/** The base address inside an element, which may set its own with xml:base. */
export const baseInside = (element, outerBase) =>
  webLink(element?.xml?.base, outerBase) ?? outerBase;
