import { Linking } from "react-native";
import Copy from "../../../shared/components/basics/Copy";
import Touch from "../../../shared/components/basics/Touch";

export default function Credit({ text, url }) {
  const line = (
    <Copy variant="caption" tone="muted" className={url ? "underline" : ""}>
      {text}
    </Copy>
  );
  if (!url) return line;
  return (
    <Touch role="link" className="justify-center" onPress={() => Linking.openURL(url)}>
      {line}
    </Touch>
  );
}
