import { View } from "react-native";
import Copy from "./Copy";
import Touch from "./Touch";

/** `options` are `{value, label, spoken?}`. An array for `chosen` lets several be on at once. */
export default function Chips({ label, options, chosen, onPress, wrap = true }) {
  const several = Array.isArray(chosen);
  return (
    <View
      role={several ? "group" : "radiogroup"}
      aria-label={label}
      className={`flex-row gap-2 ${wrap ? "flex-wrap" : ""}`}
    >
      {options.map((option) => {
        const on = several ? chosen.includes(option.value) : chosen === option.value;
        return (
          <Touch
            key={option.value}
            role={several ? "checkbox" : "radio"}
            aria-checked={on}
            aria-label={option.spoken}
            onPress={() => onPress(option.value)}
            className={`max-w-full items-center justify-center rounded-chip px-4 py-1 ${on ? "bg-accent" : "bg-fill"}`}
          >
            <Copy variant="label" tone={on ? "onAccent" : "ink"} className="max-w-full">
              {option.label}
            </Copy>
          </Touch>
        );
      })}
    </View>
  );
}
