import { startTransition, useEffect, useReducer } from "react";
import { Image, View } from "react-native";
import Copy from "../../../shared/components/basics/Copy";
import { useLocale } from "../../../shared/i18n/LocaleProvider";
import { useNow } from "../../../shared/stores/clockStore";
import { watchInputs } from "../../briefing/queries/savedBriefing";
import { textAt } from "../lib/wording/currentText";

const APP_ICON = require("../../../shared/assets/images/favicon.png");

/** The notification as it would read if it came now. */
export default function Preview() {
  const locale = useLocale();
  const { t } = locale;
  const [, rerender] = useReducer((count) => count + 1, 0);
  useEffect(() => watchInputs(() => startTransition(rerender)), []);
  const { title, body } = textAt(useNow(), locale);

  return (
    <View className="gap-2">
      <View
        role="group"
        aria-label={t("notifications.preview")}
        testID="notification-preview"
        className="gap-1 rounded-card bg-fill p-gutter"
      >
        <View className="flex-row items-center gap-2">
          <Image source={APP_ICON} aria-hidden style={{ width: 20, height: 20, borderRadius: 5 }} />
          <Copy variant="caption" tone="muted" className="shrink">
            {t("notifications.sender")}
          </Copy>
        </View>
        <Copy variant="heading">{title}</Copy>
        <Copy variant="small">{body}</Copy>
      </View>
      <Copy variant="small" tone="muted">
        {t("notifications.previewHint")}
      </Copy>
    </View>
  );
}
