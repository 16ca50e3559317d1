import { parseAtomFeed, parseRdfFeed, parseRssFeed } from "feedsmith";
import { refusal } from "../publishers/refusal.js";
import { balanceXml } from "./balanceXml.js";
import { hasInnerBase, resolvingBases } from "./xmlBase.js";

const PARSERS = { rss: parseRssFeed, rdf: parseRdfFeed, feed: parseAtomFeed };
// Room for licence comments, entity lists and a script's warnings before the root element.
const MAX_PROLOGUE = 64 * 1024;
const COMMENT_OR_ROOT = /<!--[\s\S]*?(?:-->|$)|<(?:\w+:)?(rss|rdf|feed|html)[\s>]/gi;
const ENTITY_MADE_OF_ENTITIES = /<!ENTITY\s[^<>]*&(?!(?:amp|lt|gt|quot|apos);)[a-z_][\w.-]*;/i;
const ITEM_END = /<\/(?:\w+:)?(?:item|entry)\s*>/gi;

export const notAFeed = (reason) => refusal("not_a_feed", `Not a news feed: ${reason}.`);

function findRoot(text) {
  for (const { 1: name, index } of text.slice(0, MAX_PROLOGUE).matchAll(COMMENT_OR_ROOT)) {
    if (name?.toLowerCase() === "html") throw notAFeed("it is a web page");
    if (name) return { parse: PARSERS[name.toLowerCase()], start: index };
  }
  throw notAFeed("it is neither RSS nor Atom");
}

function tryParse(parse, xml) {
  try {
    const feed = parse(xml);
    return { feed, items: feed.items ?? feed.entries ?? [] };
  } catch {
    return { feed: null, items: [] };
  }
}

/** The text of an RSS, RDF or Atom document, as feedsmith's `{feed, items}`. */
export function parseFeedDocument(text, url) {
  const { parse, start } = findRoot(text);
  if (ENTITY_MADE_OF_ENTITIES.test(text.slice(0, start))) {
    throw refusal("too_large", "The feed defines entities made of other entities.");
  }
  // Without the prologue there is no DTD, so no entity is ever expanded or fetched.
  const xml = text.slice(start);
  const itemEnds = Array.from(xml.matchAll(ITEM_END), (end) => end.index + end[0].length);
  const wholeItems = xml.slice(0, itemEnds.at(-1));
  if (hasInnerBase(xml)) return tryParse(parse, balanceXml(wholeItems, resolvingBases(url)));
  const asWritten = tryParse(parse, xml);
  if (asWritten.feed && asWritten.items.length >= itemEnds.length) {
    // An item that a truncated file leaves open may hold half a link.
    return { ...asWritten, items: asWritten.items.slice(0, itemEnds.length) };
  }
  // One unclosed tag can hide every item after it.
  const repaired = tryParse(parse, balanceXml(wholeItems));
  return repaired.items.length > asWritten.items.length ? repaired : asWritten;
}
