import AsyncStorage from "@react-native-async-storage/async-storage";
import * as v from "valibot";

const PREFIX = "cache:";
const FORMAT = 1;
// Android cannot read back a value of about 2 MB.
const MAX_CHARACTERS = 300_000;

const keyOf = (queryKey) => PREFIX + queryKey.join(":");
const writes = new Set();

/** `{savedAt, data}`, or null for anything missing or damaged: a cache can be fetched again. */
export async function readCached(queryKey, schema) {
  try {
    const { version, savedAt, data } = JSON.parse(await AsyncStorage.getItem(keyOf(queryKey)));
    if (version !== FORMAT) return null;
    // A time in the future would keep the entry fresh until the clock caught up.
    return { savedAt: savedAt <= Date.now() ? Number(savedAt) : 0, data: v.parse(schema, data) };
  } catch {
    return null;
  }
}

export function writeCached(queryKey, data) {
  const text = JSON.stringify({ version: FORMAT, savedAt: Date.now(), data });
  if (text.length > MAX_CHARACTERS) return;
  const write = AsyncStorage.setItem(keyOf(queryKey), text)
    // On a full disk the answer still lives in memory.
    .catch(() => {})
    .finally(() => writes.delete(write));
  writes.add(write);
}

/** A background run waits for this, since the system may stop it as soon as it returns. */
export const cacheWritesSettled = () => Promise.all(writes);

/** Removes every entry under `queryKey` (by default all), but those in `except`. */
export async function removeCached({ queryKey = [], except = [] } = {}) {
  const kept = new Set(except.map(keyOf));
  try {
    const keys = await AsyncStorage.getAllKeys();
    await AsyncStorage.multiRemove(
      keys.filter((key) => key.startsWith(keyOf(queryKey)) && !kept.has(key)),
    );
  } catch {
    // The next start sweeps again.
  }
}
