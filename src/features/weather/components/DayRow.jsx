import Copy from "../../../shared/components/basics/Copy";
import { View } from "../../../shared/components/basics/elements";
import Icon from "../../../shared/components/basics/Icon";
import Touch from "../../../shared/components/basics/Touch";
import { useSheet } from "../../../shared/hooks/useSheet";
import { capitalise } from "../../../shared/i18n/createLocale";
import { useLocale } from "../../../shared/i18n/LocaleProvider";
import { useTheme } from "../../../shared/styles/ThemeProvider";
import { dayNotes, dayName, spokenDay } from "../lib/words";
import ConditionIcon from "./ConditionIcon";
import DaySheet from "./DaySheet";

function Range({ day, low, high }) {
  const { temp } = useLocale();
  const share = (degrees) => `${(100 * degrees) / (high - low || 1)}%`;
  return (
    <View className="grow basis-scaled-96 flex-row items-center gap-1.5">
      <Copy variant="small" tone="muted" className="min-w-scaled-34 text-right">
        {temp(day.minC)}
      </Copy>
      {/* Room at the end for the dot of a day that stays at the week's high. */}
      <View className="h-1.5 flex-1 rounded-full bg-fill pr-1.5">
        <View>
          <View
            className={`absolute h-1.5 rounded-full ${day.daysAhead ? "bg-faint" : "bg-accentFill"}`}
            style={{ left: share(day.minC - low), right: share(high - day.maxC), marginRight: -6 }}
          />
        </View>
      </View>
      <Copy variant="label" className="min-w-scaled-34 text-right">
        {temp(day.maxC)}
      </Copy>
    </View>
  );
}

/** `low` and `high` are the ends of the scale that all rows share. */
export default function DayRow({ reading, day, low, high, DayOutfit }) {
  const locale = useLocale();
  const { palette } = useTheme();
  const [sheet, open] = useSheet(DaySheet, { reading, day, DayOutfit });
  const tone = day.isLikely ? "accent" : "muted";
  const chance = day.chancePct === null ? "–" : locale.percent(day.chancePct);
  return (
    <>
      <Touch className="justify-center py-2" onPress={open}>
        <View role="img" aria-label={spokenDay(day, locale)}>
          <View className="flex-row flex-wrap items-center gap-x-1">
            <Copy variant="label" className="min-w-scaled-96">
              {dayName(day, locale)}
            </Copy>
            <ConditionIcon code={day.conditionCode} isDay={day.isDay} size={28} palette={palette} />
            <Range day={day} low={low} high={high} />
          </View>
          <View className="flex-row gap-1">
            <View className="h-scaled-16 justify-center">
              <Icon name={day.form === "snow" ? "snow" : "drop"} size={13} tone={tone} />
            </View>
            <Copy variant="caption" tone={tone} className="flex-1">
              {day.isRestOfDay && `${capitalise(locale.t("weather.fromNow"))}: `}
              {[chance, ...dayNotes(day, locale)].join("\u00a0· ")}
            </Copy>
            <Icon name="forward" size={16} tone="muted" />
          </View>
        </View>
      </Touch>
      {sheet}
    </>
  );
}
