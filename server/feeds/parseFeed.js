import { MAX_ARTICLES, MAX_TITLE_LENGTH } from "../../contract/limits.js";
import { parseFeedDate } from "./feedDate.js";
import { notAFeed, parseFeedDocument } from "./feedDocument.js";
import { decodeFeed, refuseUnreadable } from "./feedText.js";
import { findThumbnail } from "./findThumbnail.js";
import { keepNewestItems } from "./newestItems.js";
import { htmlToText, tidyLine, titleToText } from "./plainText.js";
import { baseInside, webLink } from "./webLink.js";

const MAX_EXCERPT_LENGTH = 100;
const ABSOLUTE = /^https?:\/\//i;

// RSS gives a text as a string, and Atom as {value, type}.
const asText = (field) => (typeof field === "string" ? { value: field } : field);
const atomLinks = (element) => element.links ?? element.atom?.links ?? [];

function readTitle(element) {
  const title = asText(element.title ?? element.dc?.titles?.[0] ?? element.media?.title);
  if (!title?.value) return "";
  const isPlain = /^(?:text|text\/plain)$/.test(title.type);
  return tidyLine(isPlain ? title.value : titleToText(title.value), MAX_TITLE_LENGTH);
}

function pageLinks(element) {
  const alternates = atomLinks(element).filter(({ rel = "alternate" }) => rel === "alternate");
  const pages = alternates.filter(({ type = "html" }) => type.includes("html"));
  return [element.link, ...[...pages, ...alternates].map(({ href }) => href)];
}

function attachmentsOf(item) {
  const linked = atomLinks(item).filter(({ rel }) => rel === "enclosure");
  return [...(item.enclosures ?? []), ...linked.map(({ href, type }) => ({ url: href, type }))];
}

/** Where an item leads. One that names no address at all leads to the publisher's site. */
function readLink(item, base, siteLink) {
  const id = item.guid?.value ?? item.id ?? item.rdf?.about;
  const idLink = ABSOLUTE.test(id) || (item.guid?.isPermaLink && id?.startsWith("/")) ? id : null;
  const written = [
    ...pageLinks(item),
    item.guid?.isPermaLink === false ? null : idLink,
    ...attachmentsOf(item).map(({ url }) => url),
    idLink,
  ].filter(Boolean);
  if (written.length === 0) return siteLink;
  return written.map((link) => webLink(link, base)).find(Boolean);
}

function readTime(item) {
  const { dc, dcterms, atom = item } = item;
  const written = [item.pubDate, atom.published, dcterms?.issued, atom.updated, dc?.dates];
  for (const date of [...written, dcterms?.created, dcterms?.modified].flat()) {
    const time = parseFeedDate(date);
    if (time !== null) return time;
  }
  return null;
}

function readItem({ item, time }, feedBase, siteLink) {
  const base = baseInside(item, feedBase);
  const link = readLink(item, base, siteLink);
  const bodies = [item.description, item.summary, item.content?.encoded ?? item.content]
    .map(asText)
    .filter((body) => body?.value);
  const excerpts = () => bodies.map(({ value }) => tidyLine(htmlToText(value), MAX_EXCERPT_LENGTH));
  const title = readTitle(item) || excerpts().find(Boolean);
  if (!link || !(title || link !== siteLink)) return null;
  const pictures = {
    ...item,
    attachments: attachmentsOf(item),
    artwork: item.itunes?.image,
    bodies,
  };
  return {
    title: title ?? tidyLine(link.replace(ABSOLUTE, ""), MAX_EXCERPT_LENGTH),
    link,
    publishedAt: time === null ? null : new Date(time).toISOString(),
    imageUrl: findThumbnail(pictures, base),
  };
}

/** A feed's bytes as `{title, items}`: the newest items, then undated ones in their own order. */
export function parseFeed({ bytes, charset, url }) {
  const text = decodeFeed(keepNewestItems(bytes), charset);
  const { feed, items: written } = parseFeedDocument(text, url);
  if (written.length === 0) throw notAFeed("it has no items");
  const base = baseInside(feed, url);
  const siteLink = webLink(pageLinks(feed).find(Boolean), base) ?? webLink(url);
  const newestFirst = written
    .map((item) => ({ item, time: readTime(item) }))
    .sort((a, b) => (b.time ?? 0) - (a.time ?? 0));

  const items = [];
  for (const dated of newestFirst) {
    const item = readItem(dated, base, siteLink);
    if (item && items.push(item) === MAX_ARTICLES) break;
  }
  if (items.length === 0) throw notAFeed("none of its items has a web link");
  refuseUnreadable(items.map(({ title }) => title));
  return { title: readTitle(feed) || new URL(url).hostname, items };
}
