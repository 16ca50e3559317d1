import { memo } from "react";
import Copy from "../../../shared/components/basics/Copy";
import { View } from "../../../shared/components/basics/elements";
import { useLocale } from "../../../shared/i18n/LocaleProvider";
import { useTheme } from "../../../shared/styles/ThemeProvider";
import { topOf } from "../lib/figures";
import { hourName, spokenHour } from "../lib/words";
import ConditionIcon from "./ConditionIcon";
import TemperaturePlot from "./TemperaturePlot";
import { useWidth } from "./useWidth";

const HOURS_SHOWN = 12;
const PLOT_HEIGHT = 56;
/** Hours to a row, and which of them carry a time and a chance. The first that fits is used. */
const LAYOUTS = [
  { perRow: 12, labelEvery: 3 },
  { perRow: 6, labelEvery: 2 },
  { perRow: 4, labelEvery: 2 },
];
// As multiples of the room for a figure such as "16".
const ROOM_FOR_LONG_FIGURE = 1.2;
const ROOM_FOR_DEGREE_SIGN = 1.22;

/** A label that may be wider than its column. One at the chart's edge starts there. */
const Wide = ({ isAtEdge, ...rest }) => (
  <View
    className={`h-scaled-16 w-scaled-72 ${isAtEdge ? "items-start self-start" : "items-center"}`}
  >
    <Copy variant="caption" {...rest} />
  </View>
);

const HourColumn = memo(function HourColumn({
  hour,
  isFirst,
  isPeak,
  showsTime,
  showsChance,
  isCramped,
}) {
  const locale = useLocale();
  const { temp, degrees, percent } = locale;
  const { palette } = useTheme();
  const chance = showsChance && hour.rainChancePct !== null ? percent(hour.rainChancePct) : "";
  return (
    <View
      accessible
      role="img"
      aria-label={spokenHour(hour, locale)}
      className="flex-1 items-center gap-1"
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
      {/* The degree sign gives way before the figures run into each other. */}
      <Wide tone={isPeak ? "accent" : "ink"}>{(isCramped ? degrees : temp)(hour.tempC)}</Wide>
      <View style={{ height: PLOT_HEIGHT }} />
      <View className="h-7 w-4 justify-end">
        <View
          className={`min-h-0.5 rounded-[4px] ${hour.wet ? "bg-accentFill" : "bg-line"}`}
          style={{ height: `${hour.rainChancePct ?? (hour.wet ? 50 : 0)}%` }}
        />
      </View>
      <Wide tone={hour.wet ? "accent" : "muted"}>{chance}</Wide>
    </View>
  );
});

function ChartRow({ hours, allHours, labelEvery, width, isCramped }) {
  const peak = topOf(allHours, "tempC");
  const wettest = hours.indexOf(topOf(hours, "rainChancePct"));
  return (
    <View className="flex-row">
      {hours.map((hour, index) => (
        <HourColumn
          key={hour.at}
          hour={hour}
          isFirst={index === 0}
          isPeak={hour === peak}
          isCramped={isCramped}
          showsTime={index % labelEvery === 0}
          showsChance={(index - wettest) % labelEvery === 0}
        />
      ))}
      {/* Laid over the gap in each column, above the bar and its figure. */}
      <View className="absolute bottom-scaled-16 mb-[36px]">
        <TemperaturePlot hours={hours} scaleHours={allHours} width={width} height={PLOT_HEIGHT} />
      </View>
    </View>
  );
}

/** The next twelve hours, in as many rows as their figures need. */
function HourlyChart({ reading }) {
  const { degrees } = useLocale();
  const [width, measure] = useWidth();
  const [figureRoom, measureFigure] = useWidth();
  const hours = reading.hours.slice(0, HOURS_SHOWN);
  const hasLongFigures = hours.some((hour) => degrees(hour.tempC).length > 2);
  const least = figureRoom * (hasLongFigures ? ROOM_FOR_LONG_FIGURE : 1);
  const fits = ({ perRow }) => !width || perRow * least <= width;
  const { perRow, labelEvery } = LAYOUTS.find(fits) ?? LAYOUTS.at(-1);
  const rows = Array.from({ length: Math.ceil(hours.length / perRow) }, (_, index) =>
    hours.slice(index * perRow, (index + 1) * perRow),
  );
  return (
    <View className="overflow-hidden rounded-card border border-line px-2 py-gutter">
      <View className="w-scaled-21" onLayout={measureFigure} />
      <View testID="weather-hours" className="gap-5" onLayout={measure}>
        {rows.map((row) => (
          <ChartRow
            key={row[0].at}
            hours={row}
            allHours={hours}
            labelEvery={labelEvery}
            width={width}
            isCramped={width > 0 && width / perRow < least * ROOM_FOR_DEGREE_SIGN}
          />
        ))}
      </View>
    </View>
  );
}

export default memo(HourlyChart);
