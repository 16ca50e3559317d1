import { readFileSync } from "node:fs";
import { gunzipSync } from "node:zlib";
import { dataFile } from "./dataFiles.js";

const NEWLINE = 10;
// Larger than any table, so that it is unpacked in place and not joined from copies.
const CHUNK_BYTES = 2 ** 24;

/** A table left as the bytes of its file, at a fraction of the memory that objects would take. */
export function readTable(name) {
  const bytes = gunzipSync(readFileSync(dataFile(name)), { chunkSize: CHUNK_BYTES });
  let lines = 0;
  for (let at = 0; at < bytes.length; at += 1) if (bytes[at] === NEWLINE) lines += 1;
  // The first line is the header.
  const starts = new Uint32Array(lines);
  for (let at = 0, row = 0; at < bytes.length; at += 1) {
    if (bytes[at] === NEWLINE) starts[row++] = at + 1;
  }
  return {
    length: lines - 1,
    bytes,
    starts,
    cells: (row, count) =>
      bytes.toString("utf8", starts[row], starts[row + 1] - 1).split("\t", count),
  };
}
