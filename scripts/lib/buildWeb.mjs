import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { digestOf, filesUnder, unlessUnchanged } from "./files.mjs";
import { announce, ROOT, run } from "./run.mjs";
import { addFont } from "./webFont.mjs";

const INPUTS = [
  ...["src", "contract", "public", "index.js", "package-lock.json", "scripts/lib"],
  ...["app", "babel", "metro", "tailwind"].map((tool) => `${tool}.config.js`),
];

function fillPage(output) {
  const page = join(ROOT, output, "index.html");
  writeFileSync(page, readFileSync(page, "utf8").replace("<!-- fonts -->", addFont(output)));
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
    fillPage(output);
    fillServiceWorker(output);
  });
