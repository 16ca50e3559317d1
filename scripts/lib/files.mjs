import { createHash } from "node:crypto";
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from "node:fs";
import { join, sep } from "node:path";
import { ROOT } from "./run.mjs";

/** Every file at or under `paths`, relative to the project and with forward slashes. */
export const filesUnder = (...paths) =>
  paths
    .flatMap((path) =>
      statSync(join(ROOT, path)).isFile()
        ? path
        : readdirSync(join(ROOT, path), { recursive: true }).map((file) => join(path, file)),
    )
    .filter((file) => !file.includes("node_modules") && statSync(join(ROOT, file)).isFile())
    .map((file) => file.replaceAll(sep, "/"))
    .sort();

export function digestOf(files) {
  const hash = createHash("sha256");
  for (const file of files) hash.update(file).update(readFileSync(join(ROOT, file)));
  return hash.digest("hex").slice(0, 16);
}

/** Does `work` unless `stamp` shows that it was done for these very inputs. */
export function unlessUnchanged(stamp, inputs, work) {
  const path = join(ROOT, stamp);
  const digest = digestOf(filesUnder(...inputs));
  if (existsSync(path) && readFileSync(path, "utf8") === digest) return;
  work();
  writeFileSync(path, digest);
}
