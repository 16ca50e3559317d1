import { decodeBuffer } from "encoding-sniffer";
import { SetupError } from "../errors.js";

const TRAILING_COMMA = /,\s*[\]}][^\n]*\n$/;

// Pasted values often bring a space along, and no field has a use for one.
const trimmed = (key, value) => (typeof value === "string" ? value.trim() : value);

/** Whether no further text could make this valid JSON. */
function isBeyondRepair(start) {
  try {
    JSON.parse(start);
    return false;
  } catch ({ message }) {
    const position = /at position (\d+)/.exec(message)?.[1];
    return position ? position < start.length : !message.startsWith("Unexpected end");
  }
}

// JSON.parse names no position for some mistakes, and its messages quote text that may be a key.
function describeMistake(lines) {
  let start = "";
  const index = lines.findIndex((line) => isBeyondRepair((start += `${line}\n`)));
  if (start.trim() === "") return "is empty. Write {} for the defaults";
  if (index < 0) return "ends before its JSON does. Look for a missing bracket";
  return (
    `is not valid JSON at line ${index + 1}. ` +
    (TRAILING_COMMA.test(start)
      ? "Remove the comma before the closing bracket"
      : "Look there and just before for a missing comma, a comment or a wrong quote")
  );
}

/** The config file's bytes as JSON, or an error that names the line at fault. */
export function readJson(bytes) {
  const text = decodeBuffer(bytes, { defaultEncoding: "utf-8" });
  const lines = text.split(/\r\n?|\n/);
  const garbled = lines.findIndex((line) => line.includes("\ufffd"));
  if (garbled >= 0) {
    throw new SetupError(`CONFIG_FILE is not UTF-8 at line ${garbled + 1}. Save it as UTF-8.`);
  }
  try {
    return JSON.parse(text, trimmed);
  } catch {
    throw new SetupError(`CONFIG_FILE ${describeMistake(lines)}.`);
  }
}
