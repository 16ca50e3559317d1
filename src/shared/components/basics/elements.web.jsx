// A browser draws its own elements in a fraction of the time that the libraries' components take.
import { Text as FullText, View as FullView } from "react-native";

const IS_PLAIN = /^(children|role|aria-.*)$/;

/** Most views and texts carry only classes and labels. `baseClass` is in public/index.html. */
const plainOr = (Full, baseClass, baseProps) =>
  function Element(props) {
    const { className = "", testID, accessible, allowFontScaling, ...rest } = props;
    if (!Object.keys(rest).every((name) => IS_PLAIN.test(name))) return <Full {...props} />;
    return (
      <div {...baseProps} {...rest} className={`${baseClass} ${className}`} data-testid={testID} />
    );
  };

export const View = plainOr(FullView, "as-view");
export const Text = plainOr(FullText, "as-text", { dir: "auto" });

export const Circle = "circle";
export const G = "g";
export const Path = "path";
export const Svg = "svg";
