import { useState } from "react";
import { ScrollView, View } from "react-native";
import Copy from "../../../shared/components/basics/Copy";
import { useLocale } from "../../../shared/i18n/LocaleProvider";
import { useTheme } from "../../../shared/styles/ThemeProvider";
import { hourName, spokenHour } from "../lib/words";
import ConditionIcon from "./ConditionIcon";
import TemperaturePlot from "./TemperaturePlot";

const HOURS_SHOWN = 12;
const LABEL_EVERY = 3;
const PLOT_HEIGHT = 56;

/** A label that may be wider than its column. One at the chart's edge starts there. */
const Wide = ({ isAtEdge, ...rest }) => (
  <View className={`h-scaled-16 w-scaled-72 ${isAtEdge ? "self-start" : ""}`}>
    <Copy variant="caption" className={isAtEdge ? "" : "text-center"} {...rest} />
  </View>
);

function HourColumn({ hour, isFirst, isPeak, showsTime, showsChance, hasLongFigures, isCramped }) {
  const locale = useLocale();
  const { temp, degrees, percent } = locale;
  const { palette } = useTheme();
  const chance = hour.rainChancePct === null ? null : percent(hour.rainChancePct);
  // The degree sign gives way before the figures run into each other.
  const figure = hasLongFigures || isCramped ? degrees(hour.tempC) : temp(hour.tempC);
  return (
    <View
      accessible
      role="img"
      aria-label={spokenHour(hour, locale)}
      className={`grow items-center gap-1 ${hasLongFigures ? "w-scaled-27" : "w-scaled-21"}`}
    >
      <Wide tone="muted" isAtEdge={isFirst}>
        {showsTime ? hourName(hour, locale) : ""}
      </Wide>
      <ConditionIcon
        code={hour.conditionCode}
        isDay={hour.isDay}
        size={isCramped ? 20 : 24}
        palette={palette}
      />
      <Wide tone={isPeak ? "accent" : "ink"}>{figure}</Wide>
      <View style={{ height: PLOT_HEIGHT }} />
      <View className="h-7 w-4 justify-end">
        <View
          className={`min-h-0.5 rounded-[4px] ${hour.wet ? "bg-accentFill" : "bg-line"}`}
          style={{ height: `${hour.rainChancePct ?? (hour.wet ? 50 : 0)}%` }}
        />
      </View>
      <Wide tone={hour.wet ? "accent" : "muted"}>{showsChance ? chance : ""}</Wide>
    </View>
  );
}

export default function HourlyChart({ reading }) {
  const { t, degrees } = useLocale();
  const [width, setWidth] = useState(0);
  const hours = reading.hours.slice(0, HOURS_SHOWN);
  const highest = (field) => hours.reduce((top, hour) => (hour[field] > top[field] ? hour : top));
  const peak = highest("tempC");
  const wettest = hours.indexOf(highest("rainChancePct"));
  // Twelve of "16" fit the narrowest phone; twelve of "−16" scroll there.
  const hasLongFigures = hours.some((hour) => degrees(hour.tempC).length > 2);
  const isCramped = width > 0 && width / hours.length < 25;
  return (
    <View className="overflow-hidden rounded-card border border-line py-gutter">
      <ScrollView
        horizontal
        tabIndex={0}
        role="group"
        aria-label={t("weather.nextHours")}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <View
          testID="weather-hours"
          className="mx-3 grow flex-row"
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          {hours.map((hour, index) => (
            <HourColumn
              key={hour.at}
              hour={hour}
              isFirst={index === 0}
              isPeak={hour === peak}
              hasLongFigures={hasLongFigures}
              isCramped={isCramped}
              showsTime={index % LABEL_EVERY === 0}
              showsChance={(index - wettest) % LABEL_EVERY === 0}
            />
          ))}
          {/* Laid over the gap in each column, above the bar and its figure. */}
          <View className="absolute bottom-scaled-16 mb-[36px]">
            <TemperaturePlot hours={hours} width={width} height={PLOT_HEIGHT} />
          </View>
        </View>
      </ScrollView>
    </View>
  );
}
