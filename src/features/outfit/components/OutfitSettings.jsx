import { View } from "react-native";
import Copy from "../../../shared/components/basics/Copy";
import SettingChips from "../../../shared/components/controls/ChoiceChips";
import TimeRow from "../../../shared/components/controls/TimeRow";
import { useLocale } from "../../../shared/i18n/LocaleProvider";
import { changeSettings, COMFORTS, useSettings } from "../../../shared/stores/settingsStore";
import { COMFORT_SHIFT_C } from "../lib/bands";

export default function OutfitSettings() {
  const { t, tempGap } = useLocale();
  const hoursOut = useSettings((settings) => settings.hoursOut);
  return (
    <View className="gap-1">
      <SettingChips setting="comfort" values={COMFORTS} />
      <Copy variant="small" tone="muted">
        {t("outfit.comfortHint", { gap: tempGap(COMFORT_SHIFT_C.runsCold) })}
      </Copy>
      {["from", "to"].map((edge) => (
        <TimeRow
          key={edge}
          label={t(`outfit.hoursOut.${edge}`)}
          value={hoursOut[edge]}
          onChange={(time) => changeSettings({ hoursOut: { ...hoursOut, [edge]: time } })}
        />
      ))}
    </View>
  );
}
