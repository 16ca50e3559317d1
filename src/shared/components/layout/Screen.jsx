import { useSafeAreaInsets } from "react-native-safe-area-context";
import { View } from "../basics/elements";
import AboveKeyboard from "./AboveKeyboard";

/** The page, clear of the status bar. One that stands `alone`, without tabs, may hold a form. */
export default function Screen({ alone = false, children }) {
  const { top, bottom } = useSafeAreaInsets();
  const page = (
    <View
      role="main"
      className="flex-1 bg-page"
      style={{ paddingTop: top, paddingBottom: alone ? bottom : 0 }}
    >
      <View className="w-full max-w-[560px] flex-1 self-center">{children}</View>
    </View>
  );
  return alone ? <AboveKeyboard>{page}</AboveKeyboard> : page;
}
