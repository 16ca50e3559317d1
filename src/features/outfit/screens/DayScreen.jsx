import Copy from "../../../shared/components/basics/Copy";
import { View } from "../../../shared/components/basics/elements";
import Button from "../../../shared/components/controls/Button";
import ChoiceChips from "../../../shared/components/controls/ChoiceChips";
import WeekdayChips from "../../../shared/components/controls/WeekdayChips";
import Section from "../../../shared/components/layout/Section";
import SubScreen from "../../../shared/components/layout/SubScreen";
import { useLocale } from "../../../shared/i18n/LocaleProvider";
import { WEEKDAYS } from "../../../shared/lib/wallClock";
import { toggledKeepingOne } from "../../../shared/storage/fieldRules";
import { showToast } from "../../../shared/stores/toastStore";
import OutingList from "../components/OutingList";
import PresetButtons from "../components/PresetButtons";
import { PRESETS } from "../lib/outings";
import { RAIN_GEAR, TRAVELS, useOutfit } from "../stores/outfitStore";

/** Puts other hours in place of the reader's own, which a tap on the toast brings back. */
function replaceOutings(outings) {
  const before = useOutfit.getState().outings;
  useOutfit.setState({ outings, wasInvited: true });
  if (!before || before === outings) return;
  showToast({
    key: outings ? "outfit.day.replaced" : "outfit.day.cleared",
    action: { key: "outfit.day.undo", run: () => useOutfit.setState({ outings: before }) },
  });
}

function toggleWorkday(day) {
  const workdays = toggledKeepingOne(WEEKDAYS, useOutfit.getState().workdays, day);
  if (workdays) useOutfit.setState({ workdays });
  else showToast({ key: "outfit.day.lastWorkday" });
}

function StatedHours({ outings }) {
  const { t } = useLocale();
  const workdays = useOutfit((record) => record.workdays);
  return (
    <>
      {Object.keys(outings).map((kind) => (
        <OutingList
          key={kind}
          title={t(`outfit.day.${kind}`)}
          outings={outings[kind]}
          onChange={(list) => useOutfit.setState({ outings: { ...outings, [kind]: list } })}
        />
      ))}
      <Section title={t("outfit.day.workdays")}>
        <WeekdayChips label={t("outfit.day.workdays")} chosen={workdays} onPress={toggleWorkday} />
      </Section>
    </>
  );
}

export default function DayScreen() {
  const { t } = useLocale();
  const outings = useOutfit((record) => record.outings);
  const travel = useOutfit((record) => record.travel);
  return (
    <SubScreen title={t("outfit.day.title")}>
      <View className="gap-3">
        <Copy tone="muted">{t("outfit.day.about")}</Copy>
        <PresetButtons
          onPreset={replaceOutings}
          onOther={outings ? undefined : () => replaceOutings(PRESETS.allDay)}
        />
      </View>
      {outings && <StatedHours outings={outings} />}
      <View>
        <ChoiceChips record={useOutfit} field="travel" words="outfit.travel" values={TRAVELS} />
        {travel === "bike" ? (
          <Copy variant="small" tone="muted">
            {t("outfit.travel.hint")}
          </Copy>
        ) : (
          <ChoiceChips
            record={useOutfit}
            field="rainGear"
            words="outfit.rainGear"
            values={RAIN_GEAR}
          />
        )}
      </View>
      {outings && (
        <Button kind="outline" label={t("outfit.day.clear")} onPress={() => replaceOutings(null)} />
      )}
    </SubScreen>
  );
}
