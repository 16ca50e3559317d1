import { createNavigationContainerRef } from "@react-navigation/native";
import { closeSheets } from "../../shared/hooks/useSheet";
import { useSettings } from "../../shared/stores/settingsStore";

export const navigationRef = createNavigationContainerRef();

/** Before navigation is ready there is nothing to do: the app starts on the Briefing. */
export function showBriefing() {
  if (navigationRef.isReady() && useSettings.getState().onboarded) {
    closeSheets();
    const params = { tappedAt: Date.now() };
    navigationRef.navigate("Tabs", { screen: "Briefing", params }, { pop: true });
  }
}
