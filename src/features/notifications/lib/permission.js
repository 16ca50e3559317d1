import { changeSettings } from "../../../shared/stores/settingsStore";
import { notifier } from "./notifier";

export async function askForNotifications() {
  changeSettings({ notifyEnabled: (await notifier.permission({ ask: true })) === "granted" });
}
