import { useNavigation } from "@react-navigation/native";
import Copy from "../../../shared/components/basics/Copy";
import { View } from "../../../shared/components/basics/elements";
import Icon from "../../../shared/components/basics/Icon";
import Touch from "../../../shared/components/basics/Touch";

/** A labelled block that opens its tab. What has taps of its own goes `below`, outside the button. */
export default function Block({ testID, tab, title, mark, children, below }) {
  const navigation = useNavigation();
  return (
    <View testID={testID}>
      <Touch onPress={() => navigation.navigate(tab)} className="justify-center gap-2">
        <View className="flex-row items-center gap-2">
          <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
            <Copy variant="small" tone="muted" className="shrink">
              {title}
            </Copy>
            {mark}
          </View>
          <Icon name="forward" size={16} tone="muted" />
        </View>
        {children}
      </Touch>
      {below}
    </View>
  );
}
