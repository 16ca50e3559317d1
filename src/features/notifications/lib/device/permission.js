import { changeSchedule, useSchedule } from "../../stores/scheduleStore";
import { useStatus } from "../../stores/statusStore";
import { currentLocale } from "../currentText";
import { notifier } from "./notifier";

export async function isPermitted({ ask = false } = {}) {
  const channelName = currentLocale().t("notifications.channel");
  const permission = await notifier.permission({ ask, channelName });
  useStatus.setState({ permission });
  return permission === "granted";
}

/** Turns the switch off if the permission is gone. Resolves to whether it is still there. */
export async function followPermission() {
  if (await isPermitted()) return true;
  // Android reads as denied until its prompt is answered.
  if (useSchedule.getState().notifyEnabled && !useStatus.getState().isAsking) {
    changeSchedule({ notifyEnabled: false });
  }
  return false;
}

/** Prompts if the system still allows it, and sets the switch to the answer. */
export async function askForNotifications() {
  useStatus.setState({ isAsking: true });
  const notifyEnabled = await isPermitted({ ask: true }).catch(() => false);
  useStatus.setState({ isAsking: false });
  changeSchedule({ notifyEnabled });
}
