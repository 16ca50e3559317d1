import { useNavigation } from "@react-navigation/native";
import { View } from "../../../shared/components/basics/elements";
import Row from "../../../shared/components/controls/Row";
import TimeRow from "../../../shared/components/controls/TimeRow";
import { useLocale } from "../../../shared/i18n/LocaleProvider";
import { changeSchedule, useSchedule } from "../stores/scheduleStore";
import MainSwitch from "./MainSwitch";

/** The Settings tab's part. The rest is on NotificationsScreen. */
export default function NotificationSettings() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const isOn = useSchedule((schedule) => schedule.notifyEnabled);
  const time = useSchedule((schedule) => schedule.notifyTime);
  return (
    <View>
      <MainSwitch />
      {isOn && (
        <>
          <TimeRow
            label={t("notifications.time")}
            value={time}
            onChange={(notifyTime) => changeSchedule({ notifyTime })}
          />
          <Row
            label={t("notifications.details")}
            testID="notification-details"
            onPress={() => navigation.navigate("Notifications")}
          />
        </>
      )}
    </View>
  );
}
