// A browser draws its own elements in a fraction of the time that the libraries' components take.
import { Pressable as FullPressable, Text as FullText, View as FullView } from "react-native";

const IS_PLAIN = /^(children|disabled|role|aria-.*)$/;

/** Most elements carry only classes and labels. `baseClass` is in public/index.html. */
const plainOr = (Full, Tag, baseClass, baseProps) =>
  function Element(props) {
    const { className = "", testID, onPress, accessible, allowFontScaling, ...rest } = props;
    if (!Object.keys(rest).every((name) => IS_PLAIN.test(name))) return <Full {...props} />;
    return (
      <Tag
        {...baseProps}
        {...rest}
        className={`${baseClass} ${className}`}
        data-testid={testID}
        onClick={onPress}
      />
    );
  };

export const Pressable = plainOr(FullPressable, "button", "as-view as-pressable");
export const Text = plainOr(FullText, "div", "as-text", { dir: "auto" });
export const View = plainOr(FullView, "div", "as-view");

export const Circle = "circle";
export const G = "g";
export const Line = "line";
export const Path = "path";
export const Svg = "svg";
