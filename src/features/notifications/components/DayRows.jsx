import { View } from "../../../shared/components/basics/elements";
import SwitchRow from "../../../shared/components/controls/SwitchRow";
import TimeRow from "../../../shared/components/controls/TimeRow";
import WeekdayChips from "../../../shared/components/controls/WeekdayChips";
import { useLocale } from "../../../shared/i18n/LocaleProvider";
import { WEEKDAYS } from "../../../shared/lib/wallClock";
import { toggledKeepingOne } from "../../../shared/storage/fieldRules";
import { changeSchedule, switchWeekendTime, useSchedule } from "../stores/scheduleStore";
import { showToast } from "../../../shared/stores/toastStore";
import { WEEKEND } from "../lib/planning/slots";

// Where seven thumb-sized chips do not fit one line, the week breaks before the weekend.
const DAY_ROWS = { week: WEEKDAYS.filter((day) => !WEEKEND.includes(day)), weekend: WEEKEND };

function toggleDay(day) {
  const notifyDays = toggledKeepingOne(WEEKDAYS, useSchedule.getState().notifyDays, day);
  if (notifyDays) changeSchedule({ notifyDays });
  else showToast({ key: "notifications.keepOneDay" });
}

export default function DayRows() {
  const { t } = useLocale();
  const notifyDays = useSchedule((schedule) => schedule.notifyDays);
  const weekendTime = useSchedule((schedule) => schedule.weekendTime);
  const hasWeekend = WEEKEND.some((day) => notifyDays.includes(day));

  return (
    <View>
      <View className="flex-row flex-wrap gap-1 py-2">
        {Object.entries(DAY_ROWS).map(([name, days]) => (
          <WeekdayChips
            key={name}
            label={t(`notifications.days.${name}`)}
            days={days}
            chosen={notifyDays}
            onPress={toggleDay}
          />
        ))}
      </View>
      {hasWeekend && (
        <SwitchRow
          label={t("notifications.weekendSwitch")}
          value={weekendTime !== null}
          onChange={switchWeekendTime}
        />
      )}
      {hasWeekend && weekendTime !== null && (
        <TimeRow
          label={t("notifications.weekendTime")}
          value={weekendTime}
          onChange={(time) => changeSchedule({ weekendTime: time })}
        />
      )}
    </View>
  );
}
