import NetInfo from "@react-native-community/netinfo";
import { onlineManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";
import { Platform } from "react-native";

export function watchConnectivity() {
  // The query library already follows a browser's events, but starts out assuming a connection.
  if (Platform.OS === "web") {
    onlineManager.setOnline(navigator.onLine);
    return () => {};
  }
  // Before any listener, or iOS probes a Google address every minute.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) =>
    onlineManager.setOnline(isConnected !== false),
  );
}

const subscribe = (listener) => onlineManager.subscribe(listener);

export const useIsOnline = () => useSyncExternalStore(subscribe, () => onlineManager.isOnline());
