import Copy from "../../../shared/components/basics/Copy";
import { View } from "../../../shared/components/basics/elements";
import { useLocale } from "../../../shared/i18n/LocaleProvider";

/** The one place an ad appears. It is a fixed box: the product takes no ad service. */
export default function AdSlot() {
  const { t } = useLocale();
  return (
    <View testID="ad-slot" className="min-h-16 items-center justify-center rounded-button bg-fill">
      <Copy variant="caption" tone="muted">
        {t("common.ad")}
      </Copy>
    </View>
  );
}
