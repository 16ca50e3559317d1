import Copy from "../../../shared/components/basics/Copy";
import { View } from "../../../shared/components/basics/elements";
import Icon from "../../../shared/components/basics/Icon";
import { capitalise } from "../../../shared/i18n/createLocale";
import { useLocale } from "../../../shared/i18n/LocaleProvider";
import { describeStop } from "../lib/describeStop";
import { iconOf } from "./icons";

function Stop({ stop }) {
  const { when, garment, temp, fall, spoken } = describeStop(stop, useLocale());
  const fallTone = stop.isWet ? "accent" : "muted";
  return (
    <View accessible role="img" aria-label={spoken} className="flex-1 items-center">
      <Copy variant="caption" tone="muted">
        {when}
      </Copy>
      <View className="flex-row flex-wrap items-center justify-center gap-x-0.5 py-0.5">
        <Icon paths={iconOf(stop.garment)} size={24} tone="accent" />
        <Copy variant="label">{temp}</Copy>
      </View>
      <Copy variant="caption" className="grow text-center">
        {capitalise(garment)}
      </Copy>
      <View className="flex-row items-center gap-0.5">
        {fall && !stop.isDry && <Icon paths={iconOf(stop.form)} size={12} tone={fallTone} />}
        <Copy variant="caption" tone={fallTone}>
          {fall}
        </Copy>
      </View>
    </View>
  );
}

/** The day in up to four stops. They stand in pairs, so that large text folds them two by two. */
export default function DayPicture({ stops, travel }) {
  const { t } = useLocale();
  const pairs = [stops.slice(0, 2), stops.slice(2)].filter((pair) => pair.length);
  return (
    <View testID="day-picture" className="gap-1 rounded-button border border-line px-1 py-2">
      <View className="flex-row flex-wrap gap-y-2">
        {pairs.map((pair) => (
          <View
            key={pair[0].wall}
            className={`flex-row ${pair.length > 1 ? "grow-[2] basis-scaled-128" : "grow basis-scaled-72"}`}
          >
            {pair.map((stop) => (
              <Stop key={stop.wall} stop={stop} />
            ))}
          </View>
        ))}
      </View>
      <Copy aria-hidden variant="caption" tone="muted" className="text-center">
        {t(travel === "bike" ? "outfit.picture.feelsRiding" : "outfit.picture.feels")}
      </Copy>
    </View>
  );
}
