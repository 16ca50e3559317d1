import Copy from "./Copy";
import { Text } from "./elements";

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
