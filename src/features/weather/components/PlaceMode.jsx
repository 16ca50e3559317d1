import Copy from "../../../shared/components/basics/Copy";
import { View } from "../../../shared/components/basics/elements";
import Icon from "../../../shared/components/basics/Icon";
import { useLocale } from "../../../shared/i18n/LocaleProvider";
import { useFollowsReader } from "../queries/useWeather";
import { useLocating } from "../stores/positionStore";

/** Whether the weather on show follows the reader, or stays with a place that they chose. */
export default function PlaceMode() {
  const { t } = useLocale();
  const follows = useFollowsReader();
  const isLocating = useLocating((state) => state.isLocating);
  const following = isLocating ? "places.locating" : "places.mode.follows";
  return (
    <View testID="place-mode" className="flex-row items-center gap-1.5">
      <Icon name={follows ? "locate" : "pin"} size={16} tone="muted" />
      <Copy variant="caption" tone="muted" className="shrink">
        {t(follows ? following : "places.mode.chosen")}
      </Copy>
    </View>
  );
}
