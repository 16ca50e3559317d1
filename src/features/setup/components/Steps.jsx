import { Keyboard } from "react-native";
import { LANGUAGES } from "../../../../contract/records/fields";
import Copy from "../../../shared/components/basics/Copy";
import { View } from "../../../shared/components/basics/elements";
import Icon from "../../../shared/components/basics/Icon";
import ChoiceChips from "../../../shared/components/controls/ChoiceChips";
import TimeRow from "../../../shared/components/controls/TimeRow";
import { useLocale } from "../../../shared/i18n/LocaleProvider";
import { APPEARANCES, useSettings } from "../../../shared/stores/settingsStore";
import CategoryChips from "../../news/components/CategoryChips";
import { changeSchedule, useSchedule } from "../../notifications/stores/scheduleStore";
import PlacePicker from "../../weather/components/PlacePicker";
import { useWeather } from "../../weather/queries/useWeather";

export function WelcomeStep() {
  return (
    <View>
      <ChoiceChips record={useSettings} field="language" values={LANGUAGES} />
      <ChoiceChips record={useSettings} field="appearance" values={APPEARANCES} />
    </View>
  );
}

/** `ref.current.confirm()` resolves to whether the step may be left. */
export function PlaceStep({ ref }) {
  // Also fetches the weather, so that the first briefing opens with it.
  const { placeName } = useWeather();
  return (
    <View className="gap-3">
      {placeName && (
        <View
          testID="setup-place"
          role="status"
          className="flex-row items-center gap-2 rounded-button bg-soft p-gutter"
        >
          <Icon name="check" tone="accent" />
          <Copy variant="heading" className="shrink">
            {placeName}
          </Copy>
        </View>
      )}
      <PlacePicker ref={ref} locateTestID="setup-use-location" onChosen={Keyboard.dismiss} />
    </View>
  );
}

export function InterestsStep() {
  const { t } = useLocale();
  const notifyTime = useSchedule((schedule) => schedule.notifyTime);
  return (
    <View className="gap-4">
      <CategoryChips />
      <TimeRow
        label={t("setup.notifyAt")}
        value={notifyTime}
        onChange={(time) => changeSchedule({ notifyTime: time })}
      />
    </View>
  );
}
