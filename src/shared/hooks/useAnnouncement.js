import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Has the screen reader say `message` when it appears or changes. Roles do not, on a phone. */
export function useAnnouncement(message) {
  useEffect(() => {
    // Queued, or iOS drops it while it reads out the control that was just pressed.
    if (message) AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message]);
}
