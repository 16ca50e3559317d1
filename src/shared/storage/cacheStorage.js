import AsyncStorage from "@react-native-async-storage/async-storage";
import * as v from "valibot";

const PREFIX = "cache:";
const FORMAT = 1;
// Android cannot read back a value of about 2 MB.
const MAX_CHARACTERS = 300_000;

const keyOf = (queryKey) => PREFIX + queryKey.join(":");
const writes = new Set();

/** `{savedAt, data}`, or null for anything missing or damaged: a cache can be fetched again. */
export async function readCached({ queryKey, meta: { schema, savedAs } }) {
  try {
    const key = keyOf(savedAs);
    const { version, savedAt, askedAs = key, data } = JSON.parse(await AsyncStorage.getItem(key));
    if (version !== FORMAT) return null;
    // The answer to another question, or one dated ahead of the clock, shows but is asked again.
    const isDated = askedAs === keyOf(queryKey) && savedAt <= Date.now();
    return { savedAt: isDated ? Number(savedAt) : 0, data: v.parse(schema, data) };
  } catch {
    return null;
  }
}

export function writeCached({ queryKey, meta: { savedAs } }, data) {
  const text = JSON.stringify({
    version: FORMAT,
    savedAt: Date.now(),
    askedAs: keyOf(queryKey),
    data,
  });
  if (text.length > MAX_CHARACTERS) return;
  const write = AsyncStorage.setItem(keyOf(savedAs), text)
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
