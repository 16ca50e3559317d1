import { fileURLToPath } from "node:url";
import Piscina from "piscina";
import { MINUTE } from "../../contract/time.js";
import { refusal } from "../publishers/refusal.js";
import { timedOut } from "../sources/download.js";
import { MAX_PARSER_HEAP_MB } from "./limits.js";

export const WORKER_FILE = fileURLToPath(new URL("parseWorker.cjs", import.meta.url));

/** Parses on other threads, where a huge feed delays no answer and a hostile one can be stopped. */
export function createParserPool(maxThreads) {
  const pool = new Piscina({
    filename: WORKER_FILE,
    minThreads: 0,
    maxThreads,
    idleTimeout: MINUTE,
    resourceLimits: { maxOldGenerationSizeMb: MAX_PARSER_HEAP_MB, maxYoungGenerationSizeMb: 4 },
  });
  // A worker that dies between tasks is replaced; an unheard error would end the process.
  pool.on("error", () => {});

  return {
    async parse(task, signal) {
      const options = { signal, transferList: [task.bytes.buffer] };
      const { feed, refused } = await pool.run(task, options).catch((error) => {
        if (signal.aborted) throw timedOut("The feed");
        if (error.code !== "ERR_WORKER_OUT_OF_MEMORY") throw error;
        throw refusal("too_large", "The feed needs too much memory to read.");
      });
      if (refused) throw refusal(...refused);
      return feed;
    },
    close: () => pool.destroy(),
  };
}
