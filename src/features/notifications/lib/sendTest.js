import { dateOf, deviceWall } from "../../../shared/lib/wallClock";
import { showToast } from "../../../shared/stores/toastStore";
import { currentLocale, textAt } from "./wording/currentText";
import { notifier } from "./device/notifier";

/** Delivers the present text at once, beside the schedule, which it leaves as it is. */
export async function sendTest() {
  const at = Date.now();
  const { title, body } = textAt(at, currentLocale());
  try {
    await notifier.show({ id: "test", date: dateOf(deviceWall(at)), at }, { title, body });
    showToast({ key: "notifications.testSent" });
  } catch {
    showToast({ key: "notifications.testFailed" });
  }
}
