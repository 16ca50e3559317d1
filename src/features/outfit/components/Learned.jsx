import Copy from "../../../shared/components/basics/Copy";
import { View } from "../../../shared/components/basics/elements";
import Touch from "../../../shared/components/basics/Touch";
import { useLocale } from "../../../shared/i18n/LocaleProvider";
import { COMFORT_SHIFT_C, shiftOf } from "../lib/bands";
import { NOTHING_LEARNED } from "../lib/learning";
import { useOutfit } from "../stores/outfitStore";

/** What the reader's answers have moved, and the way back. */
export default function Learned() {
  const { t, tempGap } = useLocale();
  const learnedC = useOutfit((record) => shiftOf(record) - COMFORT_SHIFT_C[record.comfort]);
  const words = learnedC > 0 ? "warmer" : learnedC < 0 ? "lighter" : "nothing";
  return (
    <View className="min-h-11 flex-row items-center justify-between gap-3">
      <Copy aria-live="polite" variant="small" tone="muted" className="shrink">
        {t(`outfit.learn.${words}`, { gap: tempGap(Math.abs(learnedC)), step: tempGap(1) })}
      </Copy>
      {learnedC !== 0 && (
        <Touch onPress={() => useOutfit.setState(NOTHING_LEARNED)} className="justify-center">
          <Copy variant="label" tone="accent">
            {t("outfit.learn.undo")}
          </Copy>
        </Touch>
      )}
    </View>
  );
}
