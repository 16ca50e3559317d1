import { memo } from "react";
import Copy from "../../../shared/components/basics/Copy";
import { View } from "../../../shared/components/basics/elements";
import { useByFrames } from "../../../shared/hooks/useByFrames";
import { useLocale } from "../../../shared/i18n/LocaleProvider";
import { useTheme } from "../../../shared/styles/ThemeProvider";
import { hourAmount, hourName, spokenHour } from "../lib/words";
import ConditionIcon from "./ConditionIcon";

const SCREENFUL = 8;
const UNKNOWN = "–";
// Large text puts one half under the other, so every figure names itself.
const HALF = "grow basis-scaled-128 flex-row";

const Cell = ({ note, tone = "muted", className, children }) => (
  <View className={`basis-0 ${className}`}>
    {children}
    {note && (
      <Copy variant="caption" tone={tone}>
        {note}
      </Copy>
    )}
  </View>
);

const HourRow = memo(function HourRow({ hour }) {
  const locale = useLocale();
  const { t, temp, percent, wind, speed } = locale;
  const { palette } = useTheme();
  const { tempC, feelsLikeC, rainChancePct, windKph, gustKph } = hour;
  const tone = hour.wet ? "accent" : "muted";
  return (
    <View
      accessible
      role="img"
      aria-label={spokenHour(hour, locale)}
      className="flex-row flex-wrap gap-y-1 border-t border-line py-2"
    >
      <View className={HALF}>
        <Copy variant="small" tone="muted" className="grow-[3] basis-0">
          {hourName(hour, locale)}
        </Copy>
        <Cell
          className="grow-[5]"
          note={feelsLikeC !== null && t("weather.day.feelsShort", { temp: temp(feelsLikeC) })}
        >
          <View className="flex-row items-center gap-1.5">
            <ConditionIcon
              code={hour.conditionCode}
              isDay={hour.isDay}
              size={20}
              palette={palette}
            />
            <Copy variant="label">{temp(tempC)}</Copy>
          </View>
        </Cell>
      </View>
      <View className={HALF}>
        <Cell className="grow-[3] items-end" tone={tone} note={hourAmount(hour, locale)}>
          <Copy variant="small" tone={tone}>
            {rainChancePct === null ? UNKNOWN : percent(rainChancePct)}
          </Copy>
        </Cell>
        <Cell
          className="grow-[5] items-end"
          note={gustKph !== null && t("weather.day.gustsShort", { speed: speed(gustKph) })}
        >
          <Copy variant="small">{windKph === null ? UNKNOWN : wind(windKph)}</Copy>
        </Cell>
      </View>
    </View>
  );
});

export default function HourTable({ hours }) {
  const drawn = useByFrames(hours, SCREENFUL);
  return (
    <View testID="day-hours">
      {drawn.map((hour) => (
        <HourRow key={hour.at} hour={hour} />
      ))}
    </View>
  );
}
