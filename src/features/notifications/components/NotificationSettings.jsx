import { Platform, View } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { DAY } from "../../../../contract/time";
import Button from "../../../shared/components/controls/Button";
import Copy from "../../../shared/components/basics/Copy";
import Notice from "../../../shared/components/dataState/Notice";
import Row from "../../../shared/components/controls/Row";
import SwitchRow from "../../../shared/components/controls/SwitchRow";
import { useLocale } from "../../../shared/i18n/LocaleProvider";
import { startOfDay } from "../../../shared/lib/wallClock";
import { useNow } from "../../../shared/stores/clockStore";
import { changeSchedule, useSchedule } from "../stores/scheduleStore";
import { askForNotifications } from "../lib/device/permission";
import { sendTest } from "../lib/sendTest";
import { syncSchedule } from "../lib/planning/syncSchedule";
import {
  hasExactAlarmSetting,
  openExactAlarmSetting,
  openNotificationSettings,
} from "../lib/device/systemSettings";
import { useStatus } from "../stores/statusStore";
import Preview from "./Preview";
import ScheduleRows from "./ScheduleRows";

const isWeb = Platform.OS === "web";

function useNextDue() {
  const { t, date, time } = useLocale();
  const now = useNow();
  const next = useStatus(useShallow(({ upcoming }) => upcoming.find(({ at }) => at > now)));
  if (!next) return null;
  const daysAhead = (startOfDay(next.wall) - startOfDay(next.wall - (next.at - now))) / DAY;
  const day = ["today", "tomorrow"][daysAhead] ?? "later";
  return t(`notifications.next.${day}`, { date: date(next.wall), time: time(next.wall) });
}

function PermissionHint() {
  const { t } = useLocale();
  const permission = useStatus((status) => status.permission);
  if (permission === "unsupported") return <Notice message={t("notifications.unsupported")} />;
  if (permission !== "denied") return null;
  if (isWeb) return <Notice message={t("notifications.deniedInBrowser")} />;
  return (
    <Notice
      message={t("notifications.denied")}
      action={t("notifications.openSettings")}
      onPress={openNotificationSettings}
    />
  );
}

function Details() {
  const { t } = useLocale();
  const hasFailed = useStatus((status) => status.hasFailed);
  return (
    <View className="gap-3">
      {hasFailed && (
        <Notice
          message={t("notifications.failed")}
          action={t("common.retry")}
          onPress={() => syncSchedule()}
        />
      )}
      <View>
        <ScheduleRows />
        {hasExactAlarmSetting() && (
          <Row
            label={t("notifications.exact")}
            hint={t("notifications.exactHint")}
            onPress={openExactAlarmSetting}
          />
        )}
      </View>
      <Preview />
      <Button kind="outline" label={t("notifications.sendTest")} onPress={sendTest} />
      {isWeb && (
        <Copy variant="small" tone="muted">
          {t("notifications.webNote")}
        </Copy>
      )}
    </View>
  );
}

export default function NotificationSettings() {
  const { t } = useLocale();
  const isOn = useSchedule((schedule) => schedule.notifyEnabled);
  const nextDue = useNextDue();
  return (
    <View className="gap-1">
      <SwitchRow
        label={t("notifications.switch")}
        hint={isOn && nextDue}
        value={isOn}
        onChange={(on) => (on ? askForNotifications() : changeSchedule({ notifyEnabled: false }))}
      />
      {isOn ? <Details /> : <PermissionHint />}
    </View>
  );
}
