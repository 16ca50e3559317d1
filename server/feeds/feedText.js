import { decodeBuffer } from "encoding-sniffer";
import { refusal } from "../publishers/refusal.js";

const WHITE_SPACE = [0x09, 0x0a, 0x0d, 0x20];
const HEADLINES_PER_STRAY_BYTE = 5;

// Publishers' templates put blank lines before the XML declaration, which must come first.
const trimStart = (bytes) => bytes.subarray(bytes.findIndex((byte) => !WHITE_SPACE.includes(byte)));

export function decodeFeed(bytes, charset) {
  const encoding = { transportLayerEncodingLabel: charset, defaultEncoding: "utf-8" };
  try {
    return decodeBuffer(trimStart(bytes), encoding);
  } catch {
    throw refusal("unsupported_encoding", "The feed declares an encoding that is not supported.");
  }
}

/** A wrong encoding loses most letters outside ASCII, where stray bytes lose only a few. */
export function refuseUnreadable(headlines) {
  const count = (letters) => headlines.join("").match(letters)?.length ?? 0;
  const lost = count(/\ufffd/g);
  const kept = count(/(?![a-zA-Z])\p{L}/gu);
  if (lost > Math.max(kept, 1, headlines.length / HEADLINES_PER_STRAY_BYTE)) {
    throw refusal(
      "undeclared_encoding",
      "The feed's headlines are unreadable: it is written in an undeclared encoding.",
    );
  }
}
