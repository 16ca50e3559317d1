import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";

const folders = [];
process.on("exit", () => folders.forEach((path) => rmSync(path, { recursive: true, force: true })));

/** A temporary folder that holds `files`, and is removed when the process ends. */
export function scratchFolder(files = {}) {
  const folder = mkdtempSync(join(tmpdir(), "daily-briefing-"));
  folders.push(folder);
  for (const [name, content] of Object.entries(files)) {
    mkdirSync(dirname(join(folder, name)), { recursive: true });
    writeFileSync(join(folder, name), content);
  }
  return folder;
}

/** The path of a temporary CONFIG_FILE. */
export const scratchConfig = (config) =>
  join(scratchFolder({ "config.json": JSON.stringify(config) }), "config.json");
