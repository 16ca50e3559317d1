import { View } from "react-native";
import { DAY } from "../../../../contract/time";
import Chips from "../../../shared/components/controls/Chips";
import SwitchRow from "../../../shared/components/controls/SwitchRow";
import TimeRow from "../../../shared/components/controls/TimeRow";
import { useLocale } from "../../../shared/i18n/LocaleProvider";
import {
  changeSettings,
  toggledKeepingOne,
  useSettings,
  WEEKDAYS,
} from "../../../shared/stores/settingsStore";
import { showToast } from "../../../shared/stores/toastStore";
import { WEEKEND } from "../lib/planning/slots";

const A_SUNDAY = Date.UTC(2026, 0, 4);
// Where seven thumb-sized chips do not fit one line, the week breaks before the weekend.
const DAY_ROWS = { week: WEEKDAYS.filter((day) => !WEEKEND.includes(day)), weekend: WEEKEND };

function toggleDay(day) {
  const notifyDays = toggledKeepingOne(WEEKDAYS, useSettings.getState().notifyDays, day);
  if (notifyDays) changeSettings({ notifyDays });
  else showToast({ key: "notifications.keepOneDay" });
}

export default function ScheduleRows() {
  const { t, weekday } = useLocale();
  const notifyTime = useSettings((settings) => settings.notifyTime);
  const notifyDays = useSettings((settings) => settings.notifyDays);
  const weekendTime = useSettings((settings) => settings.weekendTime);
  const hasWeekend = WEEKEND.some((day) => notifyDays.includes(day));

  return (
    <View>
      <TimeRow
        label={t("notifications.time")}
        value={notifyTime}
        onChange={(time) => changeSettings({ notifyTime: time })}
      />
      <View className="flex-row flex-wrap gap-1 py-2">
        {Object.entries(DAY_ROWS).map(([name, days]) => (
          <Chips
            key={name}
            label={t(`notifications.days.${name}`)}
            options={days.map((day) => ({
              value: day,
              label: t(`notifications.day.${day}`),
              spoken: weekday(A_SUNDAY + day * DAY),
            }))}
            chosen={notifyDays}
            layout="round"
            onPress={toggleDay}
          />
        ))}
      </View>
      {hasWeekend && (
        <SwitchRow
          label={t("notifications.weekendSwitch")}
          value={weekendTime !== null}
          onChange={(on) => changeSettings({ weekendTime: on ? notifyTime : null })}
        />
      )}
      {hasWeekend && weekendTime !== null && (
        <TimeRow
          label={t("notifications.weekendTime")}
          value={weekendTime}
          onChange={(time) => changeSettings({ weekendTime: time })}
        />
      )}
    </View>
  );
}
