import { readFile } from "node:fs/promises";
import { SECOND } from "../../contract/time.js";
import { SetupError } from "../errors.js";
import { parseConfig } from "./parseConfig.js";

const POLL_MS = SECOND / 2;

async function readBytes(path) {
  if (!path) return Buffer.from("{}");
  try {
    return await readFile(path);
  } catch (error) {
    throw new SetupError(`CONFIG_FILE cannot be read (${error.code}): ${path}`);
  }
}

export const readConfig = async (path) => parseConfig(await readBytes(path));

/**
 * Keeps `current` equal to the last good content of the file. It polls, since change events are
 * lost when an editor or a container mount replaces the file.
 */
export async function watchConfig(path, { log, onChange }) {
  let loadedBytes = await readBytes(path);
  let lastProblem = null;
  const config = { current: parseConfig(loadedBytes), close: () => clearInterval(timer) };

  async function reload() {
    try {
      const bytes = await readBytes(path);
      if (bytes.equals(loadedBytes) && !lastProblem) return;
      config.current = parseConfig(bytes);
      loadedBytes = bytes;
      lastProblem = null;
      onChange();
      log("CONFIG_FILE reloaded.");
    } catch (error) {
      if (error.message !== lastProblem) log(`${error.message} The last good config stays in use.`);
      lastProblem = error.message;
    }
  }

  const timer = path ? setInterval(reload, POLL_MS).unref() : undefined;
  return config;
}
