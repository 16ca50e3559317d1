import { MAX_ARTICLES } from "../../contract/limits.js";
import { parseFeedDate } from "./feedDate.js";

// More than are listed, since some may turn out to have no usable link.
const KEPT_ITEMS = 3 * MAX_ARTICLES;
const WINDOW_BYTES = 64 * 1024;
const QUOTED_OR_ITEM_TAG =
  /<!\[CDATA\[[\s\S]*?(?:\]\]>|$)|<!--[\s\S]*?(?:-->|$)|<(\/?)(?:\w+:)?(?:item|entry)(?:\s[^<>]*)?(?<!\/)>/gi;
// In the order in which parseFeed trusts them.
const DATES = ["pubDate", "published", "issued", "updated", "date", "created", "modified"].map(
  (name) =>
    new RegExp(`<(?:atom:|dc:|dcterms:)?${name}[^<>]*>\\s*(?:<!\\[CDATA\\[)?([^<\\]]*)`, "i"),
);

function itemsIn(xml) {
  const items = [];
  let [start, depth] = [0, 0];
  for (const { 0: tag, 1: slash, index } of xml.matchAll(QUOTED_OR_ITEM_TAG)) {
    if (slash === "" && depth++ === 0) start = index;
    if (slash && depth > 0 && --depth === 0) items.push({ start, end: index + tag.length });
  }
  return items;
}

/** Looks through a window at a time, so that no text of the whole file's size is ever made. */
function findItems(bytes) {
  const items = [];
  let [from, size] = [0, WINDOW_BYTES];
  for (;;) {
    // In Latin-1 each byte is one character, so positions in the text are positions in the file.
    const found = itemsIn(bytes.toString("latin1", from, from + size));
    for (const { start, end } of found) items.push({ start: from + start, end: from + end });
    if (from + size >= bytes.length) return items;
    [from, size] = found.length > 0 ? [items.at(-1).end, WINDOW_BYTES] : [from, size * 2];
  }
}

function timeOf(itemXml) {
  for (const date of DATES) {
    const time = parseFeedDate(date.exec(itemXml)?.[1]);
    if (time !== null) return time;
  }
  return 0;
}

/** A feed's file without its oldest items. A podcast's whole archive takes seconds to parse. */
export function keepNewestItems(file) {
  if (file.length <= WINDOW_BYTES) return file;
  const bytes = Buffer.from(file.buffer, file.byteOffset, file.length);
  const items = findItems(bytes);
  if (items.length <= KEPT_ITEMS) return file;
  for (const item of items) item.time = timeOf(bytes.toString("utf8", item.start, item.end));
  const kept = new Set(items.toSorted((a, b) => b.time - a.time).slice(0, KEPT_ITEMS));
  const parts = [];
  let from = 0;
  for (const { start, end } of items.filter((item) => !kept.has(item))) {
    parts.push(bytes.subarray(from, start));
    from = end;
  }
  return Buffer.concat([...parts, bytes.subarray(from)]);
}
