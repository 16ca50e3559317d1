import { View } from "react-native";
import SwitchRow from "../../../shared/components/SwitchRow";
import TimeRow from "../../../shared/components/TimeRow";
import { useLocale } from "../../../shared/i18n/LocaleProvider";
import { changeSettings, useSettings } from "../../../shared/stores/settingsStore";
import { askForNotifications } from "../lib/permission";

export default function NotificationSettings() {
  const { t } = useLocale();
  const isOn = useSettings((settings) => settings.notifyEnabled);
  const time = useSettings((settings) => settings.notifyTime);
  return (
    <View>
      <SwitchRow
        label={t("notifications.switch")}
        value={isOn}
        onChange={(on) => (on ? askForNotifications() : changeSettings({ notifyEnabled: false }))}
      />
      <TimeRow
        label={t("notifications.time")}
        value={time}
        onChange={(notifyTime) => changeSettings({ notifyTime })}
      />
    </View>
  );
}
