import { changeSchedule, useSchedule } from "../../stores/scheduleStore";
import { useStatus } from "../../stores/statusStore";
import { currentLocale } from "../wording/currentText";
import { notifier } from "./notifier";

export async function isPermitted({ ask = false } = {}) {
  const channelName = currentLocale().t("notifications.channel");
  const permission = await notifier.permission({ ask, channelName });
  useStatus.setState({ permission });
  return permission === "granted";
}

/** Turns the switch off if the permission is gone. */
export async function followPermission() {
  if (!(await isPermitted()) && useSchedule.getState().notifyEnabled) {
    // Android reads as denied until its prompt is answered.
    if (!useStatus.getState().isAsking) changeSchedule({ notifyEnabled: false });
  }
}

/** Prompts if the system still allows it, and sets the switch to the answer. */
export async function askForNotifications() {
  useStatus.setState({ isAsking: true });
  const notifyEnabled = await isPermitted({ ask: true }).catch(() => false);
  useStatus.setState({ isAsking: false });
  changeSchedule({ notifyEnabled });
}
