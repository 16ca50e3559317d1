import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { APP_INPUTS } from "./appInputs.mjs";
import { compressBuild } from "./compress.mjs";
import { digestOf, filesUnder, unlessUnchanged } from "./files.mjs";
import { announce, ROOT, run } from "./run.mjs";
import { addFont } from "./webFont.mjs";

/** Puts the styles in the page itself: the script cannot start while a stylesheet is on its way. */
function fillPage(output) {
  const read = (path) => readFileSync(join(ROOT, output, path), "utf8");
  const page = read("index.html")
    .replace("<!-- fonts -->", addFont(output))
    .replace(/<link rel="preload" href="[^"]+" as="style">/, "")
    .replace(
      /<link rel="stylesheet" href="([^"]+)">/,
      (link, path) => `<style>${read(path)}</style>`,
    );
  writeFileSync(join(ROOT, output, "index.html"), page);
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
  unlessUnchanged(`${output}/.built`, APP_INPUTS, () => {
    announce("Building the web app (about a minute the first time)");
    run("npx", ["expo", "export", "--platform", "web", "--output-dir", output]);
    fillPage(output);
    fillServiceWorker(output);
    compressBuild(output);
  });
