import { useIsFocused } from "@react-navigation/native";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useLocale } from "../../i18n/LocaleProvider";
import { useIsOnline } from "../../lib/connectivity";
import { useNow } from "../../stores/clockStore";
import Copy from "../basics/Copy";
import { View } from "../basics/elements";

function useTrouble(statuses) {
  const { t, moment } = useLocale();
  const now = useNow();
  const isOnline = useIsOnline();
  if (statuses.some((status) => status.isClockWrong)) return t("common.wrongClock");
  const shown = statuses.filter((status) => status.fetchedAt !== null);
  if (!shown.some((status) => !isOnline || status.isUnreachable)) return null;
  const oldest = Math.min(...shown.map((status) => status.fetchedAt));
  return t("common.offline", { time: moment(oldest, now) });
}

/** For what spoils a whole screen: no backend, or a wrong clock. One failing source has a DataMark. */
export default function TroubleBar({ statuses }) {
  const trouble = useTrouble(statuses);
  // Every tab has a bar, and only the one in front may speak.
  useAnnouncement(useIsFocused() ? trouble : null);
  if (!trouble) return null;
  return (
    <View role="status" className="bg-fill px-margin py-1.5">
      <Copy variant="caption" className="text-center">
        {trouble}
      </Copy>
    </View>
  );
}
