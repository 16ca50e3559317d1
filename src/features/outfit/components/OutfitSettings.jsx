import { View } from "react-native";
import Copy from "../../../shared/components/basics/Copy";
import ChoiceChips from "../../../shared/components/controls/ChoiceChips";
import TimeRow from "../../../shared/components/controls/TimeRow";
import { useLocale } from "../../../shared/i18n/LocaleProvider";
import { COMFORT_SHIFT_C } from "../lib/bands";
import { USUAL_HOURS } from "../lib/hoursOut";
import { COMFORTS, useOutfit } from "../stores/outfitStore";

export default function OutfitSettings() {
  const { t, tempGap } = useLocale();
  const hoursOut = useOutfit((outfit) => outfit.hoursOut) ?? USUAL_HOURS;
  return (
    <View className="gap-1">
      <ChoiceChips record={useOutfit} field="comfort" words="outfit.comfort" values={COMFORTS} />
      <Copy variant="small" tone="muted">
        {t("outfit.comfortHint", { gap: tempGap(COMFORT_SHIFT_C.runsCold) })}
      </Copy>
      {["from", "to"].map((edge) => (
        <TimeRow
          key={edge}
          label={t(`outfit.hoursOut.${edge}`)}
          value={hoursOut[edge]}
          onChange={(time) => useOutfit.setState({ hoursOut: { ...hoursOut, [edge]: time } })}
        />
      ))}
    </View>
  );
}
