import { focusManager } from "@tanstack/react-query";
import { useEffect } from "react";
import { sweepCache } from "../features/briefing/queries/sweepCache";
import { clearNewsCache } from "../features/news/queries/feedQuery";
import { recordVisit } from "../features/news/stores/visitStore";
import { startNotifications } from "../features/notifications/lib/startNotifications";
import { useStreakUpkeep } from "../features/streak/hooks/useStreakUpkeep";
import { recordOpen } from "../features/streak/stores/streakStore";
import { followOnReconnect, followPosition } from "../features/weather/lib/locate";
import { isInFront, onBackground, onForeground } from "../shared/lib/appState";
import { watchConnectivity } from "../shared/lib/connectivity";
import { renewPostdated } from "../shared/queries/queryClient";
import { startClock } from "../shared/stores/clockStore";
import { useSettings } from "../shared/stores/settingsStore";
import { keepOffline } from "./keepOffline";
import { showBriefing } from "./navigation/navigationRef";

function onOpen() {
  recordOpen(Date.now());
  recordVisit(Date.now());
  renewPostdated();
  focusManager.setFocused(true);
  followPosition();
}

function onLeave() {
  recordVisit(Date.now());
  focusManager.setFocused(false);
}

function startUpkeep() {
  // iOS mounts the app for a background run too, and that is not an open.
  if (isInFront()) onOpen();
  sweepCache();
  keepOffline();
  const stops = [
    startClock(),
    onForeground(onOpen),
    onBackground(onLeave),
    watchConnectivity(),
    followOnReconnect(),
    useSettings.subscribe((now, before) => now.language !== before.language && clearNewsCache()),
    startNotifications({ onTap: showBriefing }),
  ];
  return () => stops.forEach((stop) => stop());
}

/** What goes on behind the screens for as long as the app is open. */
export default function Upkeep() {
  useEffect(() => startUpkeep(), []);
  useStreakUpkeep();

  return null;
}
