import { Circle, Path, Svg } from "../../../shared/components/basics/elements";
import { useTheme } from "../../../shared/styles/ThemeProvider";
import { highest, lowest, topOf } from "../lib/figures";

const MARGIN = 8;
// So that a steady day draws a flat line, not a mountain range.
const LEAST_SPAN_C = 6;
const ROUND = { fill: "none", strokeLinecap: "round", strokeLinejoin: "round" };

export const FEELS_DASH = "1 5";

/** A dot for each hour in the middle of its column, with the warmest of `scaleHours` in the accent. */
export default function TemperaturePlot({
  hours,
  scaleHours = hours,
  width,
  height,
  showsFeelsLike = false,
}) {
  const { palette } = useTheme();
  const feelsHours = showsFeelsLike ? hours.filter((hour) => hour.feelsLikeC !== null) : [];
  const drawn = [...scaleHours, ...feelsHours.map((hour) => ({ tempC: hour.feelsLikeC }))];
  const [low, high] = [lowest(drawn, "tempC"), highest(drawn, "tempC")];
  const perDegree = (height - 2 * MARGIN) / Math.max(high - low, LEAST_SPAN_C);
  const x = (hour) => ((hours.indexOf(hour) + 0.5) * width) / hours.length;
  const y = (celsius) => height / 2 - (celsius - (low + high) / 2) * perDegree;
  const points = (some, field) => some.map((hour) => `${x(hour)} ${y(hour[field])}`);

  const air = points(hours, "tempC");
  const peak = topOf(scaleHours, "tempC");
  const grid = [MARGIN, height / 2, height - MARGIN].map((level) => `M0 ${level}H${width}`);
  return (
    <Svg width={width} height={height} aria-hidden>
      <Path d={grid.join("")} stroke={palette.line} strokeDasharray="4 4" />
      {feelsHours.length > 0 && (
        <Path
          d={`M${points(feelsHours, "feelsLikeC").join("L")}`}
          stroke={palette.accent}
          strokeWidth={2.5}
          strokeDasharray={FEELS_DASH}
          {...ROUND}
        />
      )}
      <Path d={`M${air.join("L")}`} stroke={palette.faint} strokeWidth={2} {...ROUND} />
      <Path
        d={air.map((point) => `M${point}h.01`).join("")}
        stroke={palette.faint}
        strokeWidth={showsFeelsLike ? 4.5 : 6}
        {...ROUND}
      />
      {hours.includes(peak) && (
        <Circle cx={x(peak)} cy={y(peak.tempC)} r={5.5} fill={palette.accent} />
      )}
    </Svg>
  );
}
