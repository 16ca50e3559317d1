import { Parser } from "htmlparser2";
import { refusal } from "../publishers/refusal.js";
import { MAX_NESTING } from "./limits.js";

const CDATA_OR_STRAY_BRACKET = /<!\[CDATA\[[\s\S]*?(?:\]\]>|$)|<(?![a-z_/!?])/gi;
const OFTEN_UNCLOSED = /^(?:br|hr|img|enclosure)$/i;

class ForgivingParser extends Parser {
  isVoidElement(name) {
    return OFTEN_UNCLOSED.test(name);
  }
}

const attributeText = ([name, value]) => ` ${name}="${value.replaceAll('"', "&quot;")}"`;

/**
 * The same document with every element closed and every stray closing tag dropped. `rewrite` may
 * change attributes and texts; it is given the open elements, the innermost last.
 */
export function balanceXml(xml, rewrite) {
  const parts = [];
  const open = [];
  const handlers = {
    onopentag(name, attributes) {
      if (open.push({ name, attributes }) > MAX_NESTING) {
        throw refusal("too_large", `The feed nests over ${MAX_NESTING} elements deep.`);
      }
      rewrite?.element(open);
      parts.push(`<${name}${Object.entries(attributes).map(attributeText).join("")}>`);
    },
    onclosetag(name) {
      open.pop();
      parts.push(`</${name}>`);
    },
    ontext: (text) => parts.push(rewrite?.text(text, open) ?? text),
    oncdatastart: () => parts.push("<![CDATA["),
    oncdataend: () => parts.push("]]>"),
  };
  const options = { xmlMode: true, decodeEntities: false, lowerCaseTags: true };
  new ForgivingParser(handlers, options).end(
    xml.replace(CDATA_OR_STRAY_BRACKET, (found) => (found === "<" ? "&lt;" : found)),
  );
  return parts.join("");
}
