import { Pressable } from "react-native";

/** Anything that can be tapped: a thumb-sized target that shows the press. */
export default function Touch({ role = "button", className = "", onPress, disabled, ...rest }) {
  // react-native-web presses only buttons on Space, though these roles promise it too.
  const onKeyDown = (event) => {
    if (event.key !== " " || role === "button" || disabled) return;
    event.preventDefault();
    onPress();
  };
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={onPress}
      onKeyDown={onKeyDown}
      className={`min-h-11 min-w-11 active:opacity-60 ${disabled ? "opacity-40" : ""} ${className}`}
      {...rest}
    />
  );
}
