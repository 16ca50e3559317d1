import { webLink } from "./webLink.js";

const INNER_BASE = /<(?:channel|(?:\w+:)?link|enclosure|media:\w+)\s[^<>]*\bxml:base/i;
const ADDRESS_ATTRIBUTES = ["href", "url"];

/** Whether xml:base stands where feedsmith drops it. It keeps those of the root, items and texts. */
export const hasInnerBase = (xml) => INNER_BASE.test(xml);

/** A `rewrite` for balanceXml that makes links absolute, and tells each element its base. */
export const resolvingBases = (url) => ({
  element(open) {
    const element = open.at(-1);
    const { name, attributes } = element;
    const outerBase = open.at(-2)?.base ?? url;
    element.base = webLink(attributes["xml:base"], outerBase) ?? outerBase;
    if (name === "item" || "xml:base" in attributes) attributes["xml:base"] = element.base;
    for (const key of ADDRESS_ATTRIBUTES.filter((address) => address in attributes)) {
      attributes[key] = webLink(attributes[key], element.base) ?? attributes[key];
    }
  },
  text: (text, open) => (open.at(-1)?.name === "link" ? webLink(text, open.at(-1).base) : text),
});
