import Copy from "../../../shared/components/basics/Copy";
import { View } from "../../../shared/components/basics/elements";
import Chips from "../../../shared/components/controls/Chips";
import { useLocale } from "../../../shared/i18n/LocaleProvider";
import { useToday } from "../hooks/useToday";
import { verdictOn, VERDICTS, withVerdict } from "../lib/learning";
import { useOutfit } from "../stores/outfitStore";

/** The question about the last advice, and today's answer to it. */
export default function VerdictChips() {
  const { t } = useLocale();
  const today = useToday();
  const chosen = useOutfit((record) => verdictOn(record, today));
  const label = t("outfit.learn.ask");
  return (
    <View className="gap-2">
      <Copy variant="lead">{label}</Copy>
      <Chips
        label={label}
        options={VERDICTS.map((value) => ({ value, label: t(`outfit.learn.${value}`) }))}
        chosen={chosen}
        layout="filling"
        onPress={(verdict) => useOutfit.setState((record) => withVerdict(record, verdict, today))}
      />
    </View>
  );
}
