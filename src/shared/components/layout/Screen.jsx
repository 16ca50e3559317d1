import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** The page, clear of the status bar; `alone` where no tab bar keeps it off the home bar. */
export default function Screen({ alone = false, children }) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View
      role="main"
      className="flex-1 bg-page"
      style={{ paddingTop: top, paddingBottom: alone ? bottom : 0 }}
    >
      <View className="w-full max-w-[560px] flex-1 self-center">{children}</View>
    </View>
  );
}
