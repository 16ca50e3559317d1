import Constants from "expo-constants";
import { ActivityAction, startActivityAsync } from "expo-intent-launcher";
import { Linking, Platform } from "react-native";
import { onForeground } from "../../../../shared/lib/appState";
import { changeSchedule } from "../../stores/scheduleStore";
import { isPermitted } from "./permission";
import { REARM, syncSchedule } from "../syncSchedule";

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
  // Without the app's address, the system lists every app.
  const data = `package:${Constants.expoConfig.android.package}`;
  return startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, { data }).catch(() =>
    Linking.openSettings(),
  );
}
