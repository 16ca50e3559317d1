import { ScrollView } from "react-native";
import { View } from "../basics/elements";

export default function ScrollBody({ children, ...rest }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      // Lets a keyboard scroll a page that has no control on it.
      tabIndex={0}
      {...rest}
    >
      <View className="gap-6 px-margin pb-8 pt-1">{children}</View>
    </ScrollView>
  );
}
