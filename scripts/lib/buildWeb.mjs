import { cpSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { digestOf, filesUnder, unlessUnchanged } from "./files.mjs";
import { announce, ROOT, run } from "./run.mjs";

const INPUTS = [
  ...["src", "contract", "public", "index.js", "package-lock.json", "scripts/lib/buildWeb.mjs"],
  ...["app", "babel", "metro", "tailwind"].map((tool) => `${tool}.config.js`),
];

function copyFonts(output) {
  for (const weight of ["Regular", "Medium", "SemiBold", "Bold"]) {
    const file = `PretendardStd-${weight}.woff2`;
    const from = join(ROOT, "node_modules/pretendard-std/dist/web/static/woff2", file);
    cpSync(from, join(ROOT, output, "fonts", file));
  }
}

/** Tells the service worker which files make up this build. */
function fillServiceWorker(output) {
  const worker = join(ROOT, output, "offline.js");
  const files = filesUnder(output).filter((file) => /\.(html|js|css|woff2|ico)$/.test(file));
  const build = {
    version: digestOf(files),
    paths: files.map((file) => file.slice(output.length)).filter((path) => path !== "/offline.js"),
  };
  writeFileSync(worker, `self.BUILD = ${JSON.stringify(build)};\n${readFileSync(worker, "utf8")}`);
}

export const buildWeb = (output = "dist") =>
  unlessUnchanged(`${output}/.built`, INPUTS, () => {
    announce("Building the web app (about a minute the first time)");
    run("npx", ["expo", "export", "--platform", "web", "--output-dir", output]);
    copyFonts(output);
    fillServiceWorker(output);
  });
