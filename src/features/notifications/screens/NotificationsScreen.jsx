import { Platform } from "react-native";
import Copy from "../../../shared/components/basics/Copy";
import Button from "../../../shared/components/controls/Button";
import Row from "../../../shared/components/controls/Row";
import Section from "../../../shared/components/layout/Section";
import SubScreen from "../../../shared/components/layout/SubScreen";
import { useLocale } from "../../../shared/i18n/LocaleProvider";
import DayRows from "../components/DayRows";
import EveningRows from "../components/EveningRows";
import MainSwitch from "../components/MainSwitch";
import Preview from "../components/Preview";
import { useUpcoming } from "../hooks/useUpcoming";
import { hasExactAlarmSetting, openExactAlarmSetting } from "../lib/device/systemSettings";
import { sendTest } from "../lib/sendTest";
import { useSchedule } from "../stores/scheduleStore";
import { useStatus } from "../stores/statusStore";

function Delivery() {
  const { t } = useLocale();
  return (
    <Section title={t("notifications.deliveryTitle")}>
      {hasExactAlarmSetting() && (
        <Row
          label={t("notifications.exact")}
          hint={t("notifications.exactHint")}
          onPress={openExactAlarmSetting}
        />
      )}
      {Platform.OS === "web" && <Copy variant="small">{t("notifications.webNote")}</Copy>}
      <Button kind="outline" label={t("notifications.sendTest")} onPress={sendTest} />
    </Section>
  );
}

/** Each preview stands under its controls, so that it moves nothing under the finger as it grows. */
export default function NotificationsScreen() {
  const { t } = useLocale();
  const isOn = useSchedule((schedule) => schedule.notifyEnabled);
  const hasFailed = useStatus((status) => status.hasFailed);
  const { morning } = useUpcoming();
  return (
    <SubScreen title={t("notifications.title")}>
      {(!isOn || hasFailed) && <MainSwitch />}
      {isOn && (
        <>
          <Section title={t("notifications.daysTitle")}>
            <DayRows />
          </Section>
          {morning && <Preview entry={morning} />}
          <Section title={t("notifications.eveningTitle")}>
            <EveningRows />
          </Section>
          <Delivery />
        </>
      )}
    </SubScreen>
  );
}
