import { useLocale } from "../../i18n/LocaleProvider";
import { View } from "../basics/elements";
import Notice from "./Notice";

/** Stands where a block has nothing to show: still bars while it loads, else the retry card. */
export default function Awaiting({ status, failure }) {
  const { t } = useLocale();
  if (!status.isLoading) {
    return (
      <Notice
        message={status.isClockWrong ? t("common.wrongClock") : failure}
        action={t("common.retry")}
        onPress={() => status.refresh()}
      />
    );
  }
  return (
    <View role="progressbar" aria-label={t("common.loading")} className="gap-3 py-2">
      <View className="h-5 w-3/4 rounded-full bg-fill" />
      <View className="h-5 rounded-full bg-fill" />
      <View className="h-5 w-1/2 rounded-full bg-fill" />
    </View>
  );
}
