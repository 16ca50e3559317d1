import { readTable } from "./readTable.js";

const TAB = 9;
const SPACE = 32;
// By a letter's first byte: Latin, Greek and others, Cyrillic.
const ALPHABETS = [
  [0x00, 0x7f],
  [0x80, 0xcf],
  [0xd0, 0xd3],
];
// A letter's first byte in UTF-8 tells how many it has.
const bytesInLetter = (first) => (first < 0xc0 ? 1 : first < 0xe0 ? 2 : first < 0xf0 ? 3 : 4);

/**
 * The sorted names, walked as a trie. A node `{from, to, depth}` is the rows whose keys share their
 * first `depth` bytes. A tab ends each key, so whole keys come first in a node, then whole words.
 */
export function readNameIndex() {
  const table = readTable("names");
  const { bytes, starts, length } = table;
  const placeIds = new Uint32Array(length);
  const matches = new Uint8Array(length);
  for (let row = 0; row < length; row += 1) {
    const [, place, match] = table.cells(row);
    placeIds[row] = Number(place);
    matches[row] = Number(match);
  }

  function firstAbove(byte, from, to, depth) {
    while (from < to) {
      const middle = (from + to) >>> 1;
      if (bytes[starts[middle] + depth] > byte) to = middle;
      else from = middle + 1;
    }
    return from;
  }

  /** The node under `node` for the bytes of `text` from `start` to `end`, or null. */
  function follow(node, text, start = 0, end = text.length) {
    let { from, to, depth } = node;
    for (let at = start; at < end && from < to; at += 1, depth += 1) {
      from = firstAbove(text[at] - 1, from, to, depth);
      to = firstAbove(text[at], from, to, depth);
    }
    return from < to ? { from, to, depth } : null;
  }

  const endOfWholeKeys = ({ from, to, depth }) => firstAbove(TAB, from, to, depth);
  const endOfWholeWords = ({ from, to, depth }) => firstAbove(SPACE, from, to, depth);

  function children(node) {
    const found = [];
    for (let from = endOfWholeKeys(node); from < node.to; from = found.at(-1).to) {
      const start = starts[from] + node.depth;
      const rest = { from, to: node.to, depth: node.depth };
      found.push(follow(rest, bytes, start, start + bytesInLetter(bytes[start])));
    }
    return found;
  }

  const root = { from: 0, to: length, depth: 0 };

  // Chinese alone has thousands of first letters to try.
  function keysInAlphabetOf(first) {
    const [low, high] = ALPHABETS.find(([, last]) => first <= last) ?? [first, first];
    return {
      from: firstAbove(low - 1, 0, length, 0),
      to: firstAbove(high, 0, length, 0),
      depth: 0,
    };
  }

  /** The nodes that `text` reaches with `typos` letters added, dropped, changed or swapped. */
  function misspelt(text, typos) {
    const typed = Buffer.from(text);
    const after = (at) => at + bytesInLetter(typed[at]);
    const found = [];
    function walk(node, at, left) {
      if (!node) return;
      if (left === 0) return void found.push(follow(node, typed, at));
      if (at === typed.length) return;
      const next = after(at);
      walk(follow(node, typed, at, next), next, left);
      // Few get the first letter wrong and another too, and trying it costs the most.
      if (at === 0 && left > 1) return;
      walk(node, next, left - 1);
      if (next < typed.length) {
        const second = follow(node, typed, next, after(next));
        walk(second && follow(second, typed, at, next), after(next), left - 1);
      }
      for (const child of children(node)) {
        walk(child, next, left - 1);
        walk(child, at, left - 1);
      }
    }
    walk(keysInAlphabetOf(typed[0]), 0, typos);
    return found.filter(Boolean);
  }

  return {
    placeIds,
    matches,
    endOfWholeKeys,
    endOfWholeWords,
    startingWith: (text) => [follow(root, Buffer.from(text))].filter(Boolean),
    misspelt,
  };
}
