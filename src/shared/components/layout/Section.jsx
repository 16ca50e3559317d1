import Copy from "../basics/Copy";
import { View } from "../basics/elements";

/** A small grey label over its content; `aside` stands at the label's right. */
export default function Section({ title, aside, children, ...rest }) {
  return (
    <View className="gap-2" {...rest}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Copy role="heading" aria-level={2} variant="small" tone="muted" className="shrink">
          {title}
        </Copy>
        {aside}
      </View>
      {children}
    </View>
  );
}
