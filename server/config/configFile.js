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
  const first = await readBytes(path);
  let lastSeen = first.toString("latin1");
  const config = { current: parseConfig(first), close: () => clearInterval(timer) };

  /** Each save gets one line, also one that repeats the mistake of the last. */
  async function reload() {
    const before = lastSeen;
    try {
      const bytes = await readBytes(path).catch((error) => {
        lastSeen = error.message;
        throw error;
      });
      lastSeen = bytes.toString("latin1");
      if (lastSeen === before) return;
      config.current = parseConfig(bytes);
      onChange();
      log("CONFIG_FILE reloaded.");
    } catch (error) {
      if (lastSeen !== before) log(`${error.message} The last good config stays in use.`);
    }
  }

  const timer = path ? setInterval(reload, POLL_MS).unref() : undefined;
  return config;
}
