import { View } from "../basics/elements";
import Row from "./Row";

/** The whole row is the switch, which makes a larger target than the system's own. */
export default function SwitchRow({ value, onChange, ...rest }) {
  return (
    <Row role="switch" aria-checked={value} onPress={() => onChange(!value)} {...rest}>
      <View
        className={`h-7 w-12 justify-center rounded-full px-1 ${value ? "items-end bg-accentFill" : "items-start bg-faint"}`}
      >
        <View className="h-5 w-5 rounded-full bg-page" />
      </View>
    </Row>
  );
}
