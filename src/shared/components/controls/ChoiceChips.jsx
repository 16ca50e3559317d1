import { View } from "react-native";
import { useLocale } from "../../i18n/LocaleProvider";
import { changeSettings, useSettings } from "../../stores/settingsStore";
import Chips from "./Chips";
import Copy from "../basics/Copy";

/** One choice among `values` for a setting. Its words are under `choices.<setting>`. */
export default function SettingChips({ setting, values }) {
  const { t } = useLocale();
  const chosen = useSettings((settings) => settings[setting]);
  const label = t(`choices.${setting}.label`);
  return (
    <View className="gap-2 py-2">
      <Copy variant="lead">{label}</Copy>
      <Chips
        label={label}
        options={values.map((value) => ({ value, label: t(`choices.${setting}.${value}`) }))}
        chosen={chosen}
        layout="filling"
        onPress={(value) => changeSettings({ [setting]: value })}
      />
    </View>
  );
}
