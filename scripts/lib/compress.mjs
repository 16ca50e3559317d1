import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { brotliCompressSync, constants, gzipSync } from "node:zlib";
import { filesUnder } from "./files.mjs";
import { ROOT } from "./run.mjs";

const COMPRESSIBLE = /\.(?:html|js|css|json|svg|ttf|otf|ico)$/;

const COMPRESSORS = {
  // The two higher qualities take many times as long, for a few per cent.
  br: (bytes) => brotliCompressSync(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }),
  gz: (bytes) => gzipSync(bytes, { level: 9 }),
};

/** Writes the .br and .gz twins that the backend serves. It must be the build's last step. */
export function compressBuild(output) {
  for (const file of filesUnder(output).filter((name) => COMPRESSIBLE.test(name))) {
    const bytes = readFileSync(join(ROOT, file));
    for (const [extension, compress] of Object.entries(COMPRESSORS)) {
      writeFileSync(join(ROOT, `${file}.${extension}`), compress(bytes));
    }
  }
}
