import { fileURLToPath } from "node:url";
import Piscina from "piscina";
import { MINUTE } from "../../contract/time.js";
import { ApiError } from "../errors.js";
import { timedOut } from "../sources/download.js";
import { MAX_PARSER_HEAP_MB } from "./limits.js";

export const WORKER_FILE = fileURLToPath(new URL("parseWorker.cjs", import.meta.url));

/** Parses on other threads, where a huge feed delays no answer and a hostile one can be stopped. */
export function createParserPool() {
  const pool = new Piscina({
    filename: WORKER_FILE,
    minThreads: 0,
    // With two, one large feed does not hold up the small ones.
    maxThreads: 2,
    idleTimeout: MINUTE,
    resourceLimits: { maxOldGenerationSizeMb: MAX_PARSER_HEAP_MB, maxYoungGenerationSizeMb: 8 },
  });
  // A worker that dies between tasks is replaced; an unheard error would end the process.
  pool.on("error", () => {});

  return {
    async parse(task, signal) {
      const { feed, refusal } = await pool.run(task, { signal }).catch((error) => {
        if (signal.aborted) throw timedOut("The feed");
        if (error.code !== "ERR_WORKER_OUT_OF_MEMORY") throw error;
        throw new ApiError("feed_over_limit", "The feed needs too much memory to read.");
      });
      if (refusal) throw new ApiError(refusal.code, refusal.message);
      return feed;
    },
    close: () => pool.destroy(),
  };
}
