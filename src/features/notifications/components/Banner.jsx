import { Image } from "react-native";
import Copy from "../../../shared/components/basics/Copy";
import { View } from "../../../shared/components/basics/elements";
import { useLocale } from "../../../shared/i18n/LocaleProvider";

const APP_ICON = require("../../../shared/assets/images/favicon.png");

/** A notification, drawn much as a phone would when it is expanded. `label` says which it is. */
export default function Banner({ label, wall, title, body, testID }) {
  const { t, time } = useLocale();
  return (
    <View
      role="group"
      aria-label={label}
      testID={testID}
      className="gap-1 rounded-card bg-fill p-gutter"
    >
      <View className="flex-row items-center gap-2">
        <Image source={APP_ICON} aria-hidden style={{ width: 20, height: 20, borderRadius: 5 }} />
        <Copy variant="caption" tone="muted" className="shrink">
          {t("notifications.sender", { time: time(wall) })}
        </Copy>
      </View>
      <Copy variant="heading">{title}</Copy>
      <Copy variant="small">{body}</Copy>
    </View>
  );
}
