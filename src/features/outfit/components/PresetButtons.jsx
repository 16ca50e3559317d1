import Copy from "../../../shared/components/basics/Copy";
import { View } from "../../../shared/components/basics/elements";
import Touch from "../../../shared/components/basics/Touch";
import { useLocale } from "../../../shared/i18n/LocaleProvider";
import { PRESETS } from "../lib/outings";

/** A pill for each preset, and one for other hours where `onOther` is given. */
export default function PresetButtons({ onPreset, onOther }) {
  const { t } = useLocale();
  const pills = [
    ...Object.entries(PRESETS).map(([id, outings]) => [`preset.${id}`, () => onPreset(outings)]),
    ...(onOther ? [["otherHours", onOther]] : []),
  ];
  return (
    <View className="flex-row flex-wrap gap-2">
      {pills.map(([words, onPress]) => (
        <Touch
          key={words}
          onPress={onPress}
          className="max-w-full justify-center rounded-chip bg-fill px-4 py-1"
        >
          <Copy variant="label">{t(`outfit.day.${words}`)}</Copy>
        </Touch>
      ))}
    </View>
  );
}
