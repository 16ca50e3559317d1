import { Pressable } from "./elements";
import { raiseShield } from "./TapShield";

// A switch, chip or tab stays where it is and shows its state, so a second tap on it is harmless.
const ACTIONS = ["button", "link"];

/**
 * Anything that can be tapped: a thumb-sized target that shows the press. A double tap on a button
 * counts once, unless it `repeats`, as a stepper does.
 */
export default function Touch({
  role = "button",
  className = "",
  onPress,
  disabled,
  repeats,
  ...rest
}) {
  const press = (event) => {
    if (ACTIONS.includes(role) && !repeats) raiseShield(event);
    onPress?.(event);
  };
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={press}
      className={`min-h-11 min-w-11 active:opacity-60 ${disabled ? "opacity-40" : ""} ${className}`}
      {...rest}
    />
  );
}
