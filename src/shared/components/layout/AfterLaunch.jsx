import { View } from "react-native";
import { useIsLaunched } from "../../stores/launchStore";

/** Holds a place empty for the first frame, so that the briefing's words wait for nothing else. */
export default function AfterLaunch({ width, height, children }) {
  return useIsLaunched() ? children : <View style={{ width, height }} />;
}
