import { Text } from "react-native";
import Copy from "./Copy";

/** One of the app's own sentences, with its *key words* in the accent. Not for text from feeds. */
export default function Sentence({ children, ...rest }) {
  return (
    <Copy {...rest}>
      {children.split("*").map((part, index) =>
        index % 2 ? (
          <Text key={index} className="font-semibold text-accent">
            {part}
          </Text>
        ) : (
          part
        ),
      )}
    </Copy>
  );
}
