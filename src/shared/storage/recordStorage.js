import AsyncStorage from "@react-native-async-storage/async-storage";
import { showToast } from "../stores/toastStore";
import { removeCached } from "./cacheStorage";

export const RECORD_FORMAT = 1;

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

/** The storage behind zustand's `persist`, for the reader's own records. */
export const recordStorage = {
  async getItem(key) {
    const text = await read(key);
    const saved = parse(text);
    if (text !== null && saved?.version !== RECORD_FORMAT) {
      // Damaged, or from a newer release: set aside whole, then read as far as it goes.
      await setMakingRoom(`${key}:set-aside`, text).catch(() => {});
    }
    opened.add(key);
    return saved?.state ? { state: saved.state, version: RECORD_FORMAT } : null;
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
};
