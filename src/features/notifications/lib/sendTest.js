import { dateOf, deviceWall } from "../../../shared/lib/wallClock";
import { showToast } from "../../../shared/stores/toastStore";
import { currentWriter } from "./currentText";
import { notifier } from "./device/notifier";
import { followPermission } from "./device/permission";

/** Delivers the present briefing at once, beside the schedule, which it leaves as it is. */
export async function sendTest() {
  try {
    // The system would take it and show nothing. The hint that replaces the button says why.
    if (!(await followPermission())) return;
    const at = Date.now();
    const delivery = { id: "test", date: dateOf(deviceWall(at)), at };
    await notifier.show(delivery, currentWriter(deviceWall).textFor(delivery, { isNext: true }));
    showToast({ key: "notifications.testSent" });
  } catch {
    showToast({ key: "notifications.testFailed" });
  }
}
