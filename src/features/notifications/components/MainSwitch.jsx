import { Platform } from "react-native";
import { View } from "../../../shared/components/basics/elements";
import SwitchRow from "../../../shared/components/controls/SwitchRow";
import Notice from "../../../shared/components/dataState/Notice";
import { useLocale } from "../../../shared/i18n/LocaleProvider";
import { useDueWords, useUpcoming } from "../hooks/useUpcoming";
import { askForNotifications } from "../lib/device/permission";
import { openNotificationSettings } from "../lib/device/systemSettings";
import { syncSchedule } from "../lib/syncSchedule";
import { changeSchedule, useSchedule } from "../stores/scheduleStore";
import { useStatus } from "../stores/statusStore";

function PermissionHint() {
  const { t } = useLocale();
  const permission = useStatus((status) => status.permission);
  if (permission === "unsupported") return <Notice message={t("notifications.unsupported")} />;
  if (permission !== "denied") return null;
  if (Platform.OS === "web") return <Notice message={t("notifications.deniedInBrowser")} />;
  return (
    <Notice
      message={t("notifications.denied")}
      action={t("notifications.openSettings")}
      onPress={openNotificationSettings}
    />
  );
}

function FailureHint() {
  const { t } = useLocale();
  const hasFailed = useStatus((status) => status.hasFailed);
  if (!hasFailed) return null;
  return (
    <Notice
      message={t("notifications.failed")}
      action={t("common.retry")}
      onPress={() => syncSchedule()}
    />
  );
}

/** The switch, with when the next one is due, or what stands in its way. */
export default function MainSwitch() {
  const { t } = useLocale();
  const isOn = useSchedule((schedule) => schedule.notifyEnabled);
  const due = useDueWords(useUpcoming().morning);
  return (
    <View className="gap-1">
      <SwitchRow
        label={t("notifications.switch")}
        hint={isOn && due}
        value={isOn}
        onChange={(on) => (on ? askForNotifications() : changeSchedule({ notifyEnabled: false }))}
      />
      {isOn ? <FailureHint /> : <PermissionHint />}
    </View>
  );
}
