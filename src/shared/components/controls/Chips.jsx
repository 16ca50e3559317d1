import Copy from "../basics/Copy";
import { View } from "../basics/elements";
import Touch from "../basics/Touch";

const LAYOUTS = {
  wrapped: { row: "flex-wrap gap-2", chip: "px-4" },
  line: { row: "gap-2", chip: "px-4" },
  // For labels that others wrote, which may be of any length.
  names: { row: "gap-2", chip: "px-4", text: "max-w-scaled-160", clamp: { numberOfLines: 1 } },
  filling: { row: "flex-wrap gap-2", chip: "grow px-2" },
  round: { row: "shrink flex-wrap gap-1", chip: "px-1" },
};

/** `options` are `{value, label, spoken?}`. An array for `chosen` lets several be on at once. */
export default function Chips({ label, options, chosen, onPress, layout = "wrapped" }) {
  const { row, chip, text = "max-w-full", clamp } = LAYOUTS[layout];
  const several = Array.isArray(chosen);
  return (
    <View role={several ? "group" : "radiogroup"} aria-label={label} className={`flex-row ${row}`}>
      {options.map((option) => {
        const on = several ? chosen.includes(option.value) : chosen === option.value;
        return (
          <Touch
            key={option.value}
            role={several ? "checkbox" : "radio"}
            aria-checked={on}
            aria-label={option.spoken}
            onPress={() => onPress(option.value)}
            className={`max-w-full items-center justify-center rounded-chip py-1 ${chip} ${on ? "bg-accentFill" : "bg-fill"}`}
          >
            <Copy variant="label" tone={on ? "onAccent" : "ink"} className={text} {...clamp}>
              {option.label}
            </Copy>
          </Touch>
        );
      })}
    </View>
  );
}
