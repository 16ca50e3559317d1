import AsyncStorage from "@react-native-async-storage/async-storage";
import { showToast } from "../stores/toastStore";
import { removeCached } from "./cacheStorage";

export const versionAfter = (migrations) => migrations.length + 1;

// A record that was never read is never written, or defaults would replace what is there.
const opened = new Set();

async function setMakingRoom(key, text) {
  try {
    await AsyncStorage.setItem(key, text);
  } catch {
    await removeCached();
    await AsyncStorage.setItem(key, text);
  }
}

function parse(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

async function read(key) {
  try {
    return await AsyncStorage.getItem(key);
  } catch (error) {
    // Android's answer to an over-full value, which no later try will read either.
    if (/too big/i.test(error.message)) return null;
    throw error;
  }
}

/** The state in today's shape, or null where `saved` is damaged or from a newer release. */
function migrate(saved, migrations) {
  const isKnown = Number.isInteger(saved?.version) && saved.version >= 1;
  if (!isKnown || saved.version > versionAfter(migrations)) return null;
  try {
    return migrations.slice(saved.version - 1).reduce((state, step) => step(state), saved.state);
  } catch {
    return null;
  }
}

/**
 * The storage behind zustand's `persist`, for one of the reader's own records. Opening writes
 * nothing over what it read, so a migration is safe to be killed in.
 */
export const recordStorage = ({ migrations, formerKey }) => ({
  async getItem(key) {
    const own = await read(key);
    const saved = parse(own ?? (formerKey ? await read(formerKey) : null));
    const migrated = migrate(saved, migrations);
    if (own !== null && !migrated) {
      // Set aside whole, then read as far as it goes.
      await setMakingRoom(`${key}:set-aside`, own).catch(() => {});
    }
    opened.add(key);
    const state = migrated ?? saved?.state;
    return state ? { state, version: versionAfter(migrations) } : null;
  },

  async setItem(key, value) {
    try {
      if (!opened.has(key)) throw new Error("The record was not read first");
      await setMakingRoom(key, JSON.stringify(value));
    } catch {
      showToast({ key: "common.saveFailed" });
    }
  },

  removeItem: (key) => AsyncStorage.removeItem(key),
});
