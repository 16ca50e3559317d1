import { Platform } from "react-native";

/** A phone app carries its files; the web build has public/offline.js keep them. */
export function keepOffline() {
  if (Platform.OS !== "web" || __DEV__) return;
  // Absent on plain-http pages, which then simply need the network to open.
  navigator.serviceWorker?.register("/offline.js").catch(() => {});
}
