import Copy from "../basics/Copy";
import { View } from "../basics/elements";

export default function Header({ above, title, leading, children }) {
  return (
    <View className="min-h-16 flex-row flex-wrap items-center justify-between py-2 pl-margin pr-2.5">
      <View className="shrink grow basis-scaled-160 flex-row items-center">
        {leading && <View className="-ml-3">{leading}</View>}
        <View className="shrink">
          {above ? (
            <Copy variant="small" tone="muted">
              {above}
            </Copy>
          ) : null}
          <Copy role="heading" aria-level={1} variant="title">
            {title}
          </Copy>
        </View>
      </View>
      <View className="flex-row items-center">{children}</View>
    </View>
  );
}
