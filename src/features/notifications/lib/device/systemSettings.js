import { Linking, Platform } from "react-native";
import { onForeground } from "../../../../shared/lib/appState";
import { changeSchedule } from "../../stores/scheduleStore";
import { isPermitted } from "./permission";
import { REARM, syncSchedule } from "../planning/syncSchedule";

const ANDROID_12 = 31;

export const hasExactAlarmSetting = () =>
  Platform.OS === "android" && Platform.Version >= ANDROID_12;

function onceBack(run) {
  const stop = onForeground(() => {
    stop();
    run();
  });
}

/** A reader who allows notifications there wants them, so the switch follows. */
export function openNotificationSettings() {
  onceBack(async () => (await isPermitted()) && changeSchedule({ notifyEnabled: true }));
  return Linking.openSettings();
}

/** The answer cannot be read, and alarms that are already set keep their old precision. */
export function openExactAlarmSetting() {
  onceBack(() => syncSchedule(REARM.all));
  return Linking.sendIntent("android.settings.REQUEST_SCHEDULE_EXACT_ALARM").catch(() =>
    Linking.openSettings(),
  );
}
