import { View } from "react-native";
import { useLocale } from "../../i18n/LocaleProvider";
import { useIsOnline } from "../../lib/connectivity";
import { useNow } from "../../stores/clockStore";
import Copy from "../basics/Copy";

/** Shows the time of the oldest data on screen, when any of it could not be renewed. */
export default function OfflineBar({ sources }) {
  const { t, moment } = useLocale();
  const now = useNow();
  const isOnline = useIsOnline();
  const shown = sources.filter((source) => source.fetchedAt !== null);
  if (!shown.some((source) => !isOnline || source.isFailing)) return null;

  const oldest = Math.min(...shown.map((source) => source.fetchedAt));
  return (
    <View role="status" className="bg-fill px-margin py-1.5">
      <Copy variant="caption" className="text-center">
        {t("common.offline", { time: moment(oldest, now) })}
      </Copy>
    </View>
  );
}
