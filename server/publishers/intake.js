import { setImmediate as nextTurn } from "node:timers/promises";
import { MAX_CUSTOM_FEEDS } from "../../contract/limits.js";
import { download } from "../sources/download.js";
import { createFairQueue } from "../sources/queue.js";
import { MEGABYTE } from "../sources/units.js";

const LARGE_BYTES = MEGABYTE;
const WAITING = { waiting: 256, busyMessage: "Too much is being read at once. Try again soon." };
// A reader's dead feeds must not keep their live ones waiting.
const DOWNLOADS = { limit: 96, limitEach: MAX_CUSTOM_FEEDS + 4, ...WAITING };
const LARGE_DOWNLOADS = { limit: 2, limitEach: 1, ...WAITING };

/**
 * Downloads what strangers name and hands it to `digest`, `digesters` at a time. Clients take
 * turns, and a download stops at a megabyte until there is room for a large one, so memory is
 * bounded and one client's load is its own.
 */
export function createIntake({ digesters }) {
  const enterDownload = createFairQueue(DOWNLOADS);
  const enterLarge = createFairQueue(LARGE_DOWNLOADS);
  const enterDigest = createFairQueue({ limit: digesters, limitEach: 1, ...WAITING });

  return async function take(url, { source, client, signal }, digest) {
    const exits = {};
    async function makeRoom(size) {
      if (size <= LARGE_BYTES) return;
      exits.large ??= await enterLarge(client, signal);
      // A fast line would otherwise deliver megabytes in one go, while other readers wait.
      await nextTurn();
    }
    async function digestInTurn(downloaded) {
      exits.digest = await enterDigest(client, signal);
      return digest(downloaded);
    }
    try {
      exits.download = await enterDownload(client, signal);
      return await download(url, { ...source, makeRoom }, signal, digestInTurn);
    } finally {
      for (const leave of Object.values(exits)) leave();
    }
  };
}
