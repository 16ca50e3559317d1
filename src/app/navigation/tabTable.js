import BriefingScreen from "../../features/briefing/screens/BriefingScreen";
import { deferredScreen } from "./deferred";

/** `id` names the icon, the label's key and the testID. */
export const TABS = [
  { name: "Briefing", id: "briefing", component: BriefingScreen },
  { name: "Weather", id: "weather", component: deferredScreen("Weather") },
  { name: "Markets", id: "markets", component: deferredScreen("Markets") },
  { name: "News", id: "news", component: deferredScreen("News") },
  { name: "Settings", id: "settings", component: deferredScreen("Settings") },
];
