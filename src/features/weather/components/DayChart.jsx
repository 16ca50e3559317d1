import Card from "../../../shared/components/basics/Card";
import Copy from "../../../shared/components/basics/Copy";
import { Path, Svg, View } from "../../../shared/components/basics/elements";
import { useLocale } from "../../../shared/i18n/LocaleProvider";
import { useTheme } from "../../../shared/styles/ThemeProvider";
import { highest, lowest } from "../lib/figures";
import { hourName, rangeWords } from "../lib/words";
import TemperaturePlot, { FEELS_DASH } from "./TemperaturePlot";
import { useWidth } from "./useWidth";

const PLOT_HEIGHT = 96;
const BARS_HEIGHT = 32;
/** An hour of heavy rain fills a bar, so that a drizzle never looks like a downpour. */
const FULL_BAR_MM = 4;
const LEAST_BAR = 2;
const MOST_LABELS = 4;

function Key({ colour, dash, children }) {
  return (
    <View className="flex-row items-center gap-2">
      <Svg width={22} height={4} aria-hidden>
        <Path
          d="M2 2h19"
          stroke={colour}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeDasharray={dash}
        />
      </Svg>
      <Copy variant="small" className="shrink">
        {children}
      </Copy>
    </View>
  );
}

function AmountBars({ hours, width }) {
  const { palette } = useTheme();
  const step = width / hours.length;
  const full = Math.max(FULL_BAR_MM, highest(hours, "precipMm"));
  const bar = (hour) => {
    const height = Math.max(LEAST_BAR, (BARS_HEIGHT * hour.precipMm) / full);
    return `M${(hours.indexOf(hour) + 0.5) * step} ${BARS_HEIGHT}v${-height}`;
  };
  const bars = (some, colour) =>
    some.length > 0 && (
      <Path d={some.map(bar).join("")} stroke={colour} strokeWidth={Math.min(step - 2, 16)} />
    );
  return (
    <Svg width={width} height={BARS_HEIGHT} aria-hidden>
      {bars(
        hours.filter((hour) => hour.wet),
        palette.accentFill,
      )}
      {bars(
        hours.filter((hour) => hour.falls && !hour.wet),
        palette.faint,
      )}
    </Svg>
  );
}

function TimeAxis({ hours, width }) {
  const locale = useLocale();
  const [figureRoom, measureFigure] = useWidth();
  const labels = Math.max(1, Math.min(MOST_LABELS, Math.floor(width / (figureRoom * 2 || 1))));
  const every = Math.ceil(hours.length / labels);
  const labelled = hours.filter((_, index) => index % every === 0);
  return (
    <View aria-hidden className="flex-row">
      <View className="absolute w-scaled-23" onLayout={measureFigure} />
      {labelled.map((hour, index) => {
        const columns = Math.min(every, hours.length - index * every);
        return (
          <View key={hour.at} className="basis-0 overflow-hidden" style={{ flexGrow: columns }}>
            {columns === every && (
              <Copy variant="caption" tone="muted" className="border-l border-line pl-1">
                {hourName(hour, locale)}
              </Copy>
            )}
          </View>
        );
      })}
    </View>
  );
}

/** The shape of a day: air and feels-like as curves, over bars for what falls. */
export default function DayChart({ hours }) {
  const locale = useLocale();
  const { palette } = useTheme();
  const [width, measure] = useWidth();
  const range = (field) => rangeWords(lowest(hours, field), highest(hours, field), locale);
  return (
    <Card testID="day-chart" className="gap-1">
      <Key colour={palette.faint}>{locale.t("weather.day.air", { range: range("tempC") })}</Key>
      {highest(hours, "feelsLikeC") !== null && (
        <Key colour={palette.accent} dash={FEELS_DASH}>
          {locale.t("weather.day.feels", { range: range("feelsLikeC") })}
        </Key>
      )}
      <View onLayout={measure}>
        <TemperaturePlot hours={hours} width={width} height={PLOT_HEIGHT} showsFeelsLike />
        {hours.some((hour) => hour.wet || hour.falls) && <AmountBars hours={hours} width={width} />}
      </View>
      <TimeAxis hours={hours} width={width} />
    </Card>
  );
}
