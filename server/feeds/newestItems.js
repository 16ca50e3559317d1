import { MAX_ARTICLES } from "../../contract/limits.js";
import { parseFeedDate } from "./feedDate.js";

// More than are listed, since some may turn out to have no usable link.
const KEPT_ITEMS = 3 * MAX_ARTICLES;
const QUOTED_OR_ITEM_TAG =
  /<!\[CDATA\[[\s\S]*?(?:\]\]>|$)|<!--[\s\S]*?(?:-->|$)|<(\/?)(?:\w+:)?(?:item|entry)(?:\s[^<>]*)?(?<!\/)>/gi;
// In the order in which parseFeed trusts them.
const DATES = ["pubDate", "published", "issued", "updated", "date", "created", "modified"].map(
  (name) =>
    new RegExp(`<(?:atom:|dc:|dcterms:)?${name}[^<>]*>\\s*(?:<!\\[CDATA\\[)?([^<\\]]*)`, "i"),
);

function findItems(xml) {
  const items = [];
  let [start, depth] = [0, 0];
  for (const { 0: tag, 1: slash, index } of xml.matchAll(QUOTED_OR_ITEM_TAG)) {
    if (slash === "" && depth++ === 0) start = index;
    if (slash && depth > 0 && --depth === 0) items.push({ start, end: index + tag.length });
  }
  return items;
}

function timeOf(itemXml) {
  for (const date of DATES) {
    const time = parseFeedDate(date.exec(itemXml)?.[1]);
    if (time !== null) return time;
  }
  return 0;
}

/** The document without its oldest items. Parsing a podcast's whole archive takes 20 times its size. */
export function keepNewestItems(xml) {
  const items = findItems(xml);
  if (items.length <= KEPT_ITEMS) return xml;
  for (const item of items) item.time = timeOf(xml.slice(item.start, item.end));
  const kept = new Set(items.toSorted((a, b) => b.time - a.time).slice(0, KEPT_ITEMS));
  const parts = [];
  let from = 0;
  for (const { start, end } of items.filter((item) => !kept.has(item))) {
    parts.push(xml.slice(from, start));
    from = end;
  }
  return parts.join("") + xml.slice(from);
}
