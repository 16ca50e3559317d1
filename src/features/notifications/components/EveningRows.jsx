import Copy from "../../../shared/components/basics/Copy";
import { View } from "../../../shared/components/basics/elements";
import SwitchRow from "../../../shared/components/controls/SwitchRow";
import TimeRow from "../../../shared/components/controls/TimeRow";
import { useLocale } from "../../../shared/i18n/LocaleProvider";
import { useBriefingInputs } from "../../briefing/queries/useBriefingInputs";
import { useDueWords, useUpcoming } from "../hooks/useUpcoming";
import { changeSchedule, useSchedule } from "../stores/scheduleStore";
import Banner from "./Banner";

function NextEvening() {
  const { t } = useLocale();
  const { evening } = useUpcoming();
  const due = useDueWords(evening);
  const { inputs } = useBriefingInputs();
  if (evening) {
    const { wall, title, body } = evening;
    return <Banner label={due} testID="evening-preview" {...{ wall, title, body }} />;
  }
  return (
    <Copy variant="small" tone="muted">
      {t(inputs.place ? "notifications.eveningNeedsForecast" : "notifications.eveningNeedsWeather")}
    </Copy>
  );
}

export default function EveningRows() {
  const { t } = useLocale();
  const isOn = useSchedule((schedule) => schedule.eveningEnabled);
  const time = useSchedule((schedule) => schedule.eveningTime);
  const due = useDueWords(useUpcoming().evening);
  return (
    <View className="gap-1">
      <SwitchRow
        label={t("notifications.eveningSwitch")}
        hint={(isOn && due) || t("notifications.eveningHint")}
        value={isOn}
        onChange={(eveningEnabled) => changeSchedule({ eveningEnabled })}
      />
      {isOn && (
        <>
          <TimeRow
            label={t("notifications.eveningTime")}
            value={time}
            onChange={(eveningTime) => changeSchedule({ eveningTime })}
          />
          <NextEvening />
        </>
      )}
    </View>
  );
}
