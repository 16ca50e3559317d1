import { memo } from "react";
import { ScrollView, View } from "react-native";
import Copy from "../../../shared/components/basics/Copy";
import { useLocale } from "../../../shared/i18n/LocaleProvider";
import { useTheme } from "../../../shared/styles/ThemeProvider";
import { hourAmount, hourName, listed, spokenHour } from "../lib/words";
import ConditionIcon from "./ConditionIcon";

const UNKNOWN = "–";
const CELL = "border-t border-line py-2";

const known = (value, format) => (value === null ? null : format(value));

const FIGURES = {
  temp: { variant: "label", text: (hour, { temp }) => temp(hour.tempC) },
  feels: { tone: () => "muted", text: (hour, { temp }) => known(hour.feelsLikeC, temp) },
  chance: {
    tone: (hour) => (hour.wet ? "accent" : "muted"),
    text: (hour, locale) =>
      listed([known(hour.rainChancePct, locale.percent), hourAmount(hour, locale)], " "),
  },
  wind: {
    text: (hour, { speed }) =>
      listed([known(hour.windKph, speed), known(hour.gustKph, (kph) => `(${speed(kph)})`)], " "),
  },
};

function Heading({ name, className }) {
  const { t, unit } = useLocale();
  return (
    <View className="h-scaled-34 justify-end">
      <Copy variant="caption" tone="muted" className={className}>
        {name && t(`weather.day.column.${name}`, { unit: unit("wind") })}
      </Copy>
    </View>
  );
}

function FigureColumn({ name, hours }) {
  const locale = useLocale();
  const { variant = "small", tone, text } = FIGURES[name];
  return (
    <View aria-hidden className="grow">
      <Heading name={name} className="pl-2 text-right" />
      {hours.map((hour) => (
        <Copy
          key={hour.at}
          variant={variant}
          tone={tone?.(hour)}
          className={`${CELL} pl-2 text-right`}
        >
          {text(hour, locale) || UNKNOWN}
        </Copy>
      ))}
    </View>
  );
}

/**
 * Laid out by column, so that each is as wide as its longest figure in any unit and text size.
 * A screen reader gets each whole row from its time.
 */
function HourTable({ hours }) {
  const locale = useLocale();
  const { palette } = useTheme();
  return (
    <ScrollView
      horizontal
      testID="day-hours"
      tabIndex={0}
      role="group"
      aria-label={locale.t("weather.day.hours")}
      contentContainerStyle={{ flexGrow: 1 }}
    >
      <View>
        <Heading />
        {hours.map((hour) => (
          <Copy
            key={hour.at}
            role="img"
            aria-label={spokenHour(hour, locale)}
            variant="small"
            tone="muted"
            className={`${CELL} pr-1.5`}
          >
            {hourName(hour, locale)}
          </Copy>
        ))}
      </View>
      <View>
        <Heading />
        {hours.map((hour) => (
          <View key={hour.at} className="grow basis-0 justify-center border-t border-line">
            <ConditionIcon code={hour.conditionCode} isDay={hour.isDay} palette={palette} />
          </View>
        ))}
      </View>
      {Object.keys(FIGURES).map((name) => (
        <FigureColumn key={name} name={name} hours={hours} />
      ))}
    </ScrollView>
  );
}

export default memo(HourTable);
