import { Parser } from "htmlparser2";

// More than any title needs, and a bound on the work for a hostile one.
const MAX_TITLE_SOURCE = 4000;
const MAX_BODY_SOURCE = 20_000;
const UNSEEN_ELEMENT = /^(?:script|style|template)$/;
const BREAKING_ELEMENT = /^(?:br|hr|p|div|li|tr|td|h[1-6]|blockquote|figcaption)$/;
const TAG_OR_BRACKET = /<\/?([a-z][\w:-]*)([^<>]*)>|</gi;

/** One line of at most `maxLength` characters, without control or direction-changing codes. */
export function tidyLine(text, maxLength) {
  const line = text
    .slice(0, MAX_BODY_SOURCE)
    .replace(/[\u202a-\u202e\u2066-\u2069]/g, "")
    .replace(/[\s\p{Cc}]+/gu, " ")
    .trim();
  if (line.length <= maxLength) return line.toWellFormed();
  const cut = line.slice(0, maxLength - 1).replace(/ \S{0,20}$|[\ud800-\udbff]$/, "");
  return `${cut.toWellFormed()}…`;
}

export function htmlToText(html) {
  let text = "";
  let isUnseen = false;
  const onTag = (opens) => (name) => {
    if (UNSEEN_ELEMENT.test(name)) isUnseen = opens;
    if (BREAKING_ELEMENT.test(name)) text += " ";
  };
  new Parser({
    onopentagname: onTag(true),
    onclosetag: onTag(false),
    ontext: (part) => (text += isUnseen ? "" : part),
  }).end(html.slice(0, MAX_BODY_SOURCE));
  return text;
}

/**
 * A title that may or may not be HTML. A tag is markup if it is closed, has attributes or is a
 * line break; a lone one, as in "Why <dialog> matters", is a word of the title.
 */
export function titleToText(title) {
  const source = title.slice(0, MAX_TITLE_SOURCE);
  const lowerCase = source.toLowerCase();
  const isMarkup = (name, rest) =>
    name === "br" || /=|\/$/.test(rest) || lowerCase.includes(`</${name}>`);
  const html = source
    .replace(/&(?!#?\w+;)/g, "&amp;")
    .replace(TAG_OR_BRACKET, (tag, name, rest) =>
      name && isMarkup(name.toLowerCase(), rest) ? tag : `&lt;${tag.slice(1)}`,
    );
  return htmlToText(html);
}
