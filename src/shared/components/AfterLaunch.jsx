import { View } from "react-native";
import { useIsLaunched } from "../stores/launchStore";

/** Holds a picture's place for the first frame, so that the words do not wait for its drawing. */
export default function AfterLaunch({ width, height, children }) {
  return useIsLaunched() ? children : <View style={{ width, height }} />;
}
