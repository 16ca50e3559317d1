import { memo } from "react";
import Copy from "../../../shared/components/basics/Copy";
import { View } from "../../../shared/components/basics/elements";
import Icon from "../../../shared/components/basics/Icon";
import Touch from "../../../shared/components/basics/Touch";
import { useSheet } from "../../../shared/hooks/useSheet";
import { useLocale } from "../../../shared/i18n/LocaleProvider";
import { occasionWords } from "../lib/describeOutfit";
import { showAdviceFor } from "../stores/shownDayStore";
import AdviceBody from "./AdviceBody";
import WhySheet from "./WhySheet";

const DaySwitch = memo(function DaySwitch({ shown }) {
  const { t } = useLocale();
  return (
    <View role="radiogroup" aria-label={t("outfit.title")} className="shrink flex-row flex-wrap">
      {["today", "tomorrow"].map((day) => (
        <Touch
          key={day}
          role="radio"
          aria-checked={day === shown}
          onPress={() => showAdviceFor(day)}
          className="justify-center"
        >
          <View className={`rounded-chip px-3 py-1.5 ${day === shown ? "bg-soft" : ""}`}>
            <Copy variant="label" tone={day === shown ? "ink" : "muted"}>
              {t(`outfit.${day}`)}
            </Copy>
          </View>
        </Touch>
      ))}
    </View>
  );
});

/** The Briefing's block, for the `day` and `advice` of `useShownAdvice`. */
export default function Advice({ day, advice, mark, testID }) {
  const locale = useLocale();
  const [whySheet, openWhy] = useSheet(WhySheet, { advice, day });
  return (
    <View testID={testID}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <DaySwitch shown={day} />
        {advice && (
          <Touch onPress={openWhy} className="flex-row items-center">
            <Copy variant="label" tone="accent">
              {locale.t("outfit.why.open")}
            </Copy>
            <Icon name="forward" size={16} tone="accent" />
          </Touch>
        )}
      </View>
      {advice ? (
        <Touch onPress={openWhy} className="gap-1.5">
          <View className="-mb-1 flex-row flex-wrap items-center justify-between gap-x-2">
            <Copy variant="small" tone="muted" className="shrink">
              {occasionWords(advice, locale) ?? locale.t("outfit.title")}
            </Copy>
            {mark}
          </View>
          <AdviceBody advice={advice} />
        </Touch>
      ) : (
        <Copy tone="muted">{locale.t("outfit.noForecast")}</Copy>
      )}
      {advice && whySheet}
    </View>
  );
}
