import { ScrollView } from "react-native";
import { View } from "../../../shared/components/basics/elements";
import Chips from "../../../shared/components/controls/Chips";

/** One line of chips that scrolls sideways. */
export default function ChipLine(props) {
  return (
    <View className="py-1">
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <View className="px-margin">
          <Chips layout="line" {...props} />
        </View>
      </ScrollView>
    </View>
  );
}
