import { View } from "react-native";
import Card from "../../../shared/components/basics/Card";
import Copy from "../../../shared/components/basics/Copy";
import Icon from "../../../shared/components/basics/Icon";
import { useLocale } from "../../../shared/i18n/LocaleProvider";
import { useTheme } from "../../../shared/styles/ThemeProvider";
import { conditionWords } from "../lib/describeWeather";
import ConditionIcon from "./ConditionIcon";

const DAY_NAMES = ["weather.today", "weather.tomorrow"];

function DayRow({ day, low, high }) {
  const { t, temp, percent, weekday, language } = useLocale();
  const { palette } = useTheme();
  const name = DAY_NAMES[day.daysAhead] ? t(DAY_NAMES[day.daysAhead]) : weekday(day.wall);
  // Likely rain always shows, since the umbrella goes by this figure.
  const form = !day.rain.likely && day.snow.chancePct > day.rain.chancePct ? "snow" : "rain";
  const chance = day[form].chancePct === null ? null : percent(day[form].chancePct);
  const tone = day[form].likely ? "accent" : "muted";
  const share = (degrees) => `${(100 * degrees) / (high - low || 1)}%`;
  const spoken = [
    name,
    conditionWords({ ...day, isDay: true }, language),
    t("weather.range", { min: temp(day.minC), max: temp(day.maxC) }),
    chance && t(`weather.chanceOf.${form}`, { chance }),
  ];

  return (
    <View
      accessible
      role="img"
      aria-label={spoken.filter(Boolean).join(", ")}
      className="flex-row flex-wrap items-center gap-x-1"
    >
      <View className="w-scaled-96">
        <Copy variant="label">{name}</Copy>
        <View className="flex-row items-center gap-1">
          <Icon name={form === "snow" ? "snow" : "drop"} size={13} tone={tone} />
          <Copy variant="caption" tone={tone}>
            {chance ?? "–"}
          </Copy>
        </View>
      </View>
      <ConditionIcon
        code={day.conditionCode}
        isDay={day.polar !== "night"}
        size={28}
        palette={palette}
      />
      <View className="grow basis-scaled-112 flex-row items-center gap-1.5">
        <Copy variant="small" tone="muted" className="w-scaled-34 text-right">
          {temp(day.minC)}
        </Copy>
        <View className="h-1.5 flex-1 rounded-full bg-fill">
          <View
            className={`absolute h-1.5 min-w-1.5 rounded-full ${day.daysAhead ? "bg-faint" : "bg-accent"}`}
            style={{ left: share(day.minC - low), width: share(day.maxC - day.minC) }}
          />
        </View>
        <Copy variant="label" className="w-scaled-34 text-right">
          {temp(day.maxC)}
        </Copy>
      </View>
    </View>
  );
}

export default function DailyForecast({ days }) {
  const low = Math.min(...days.map((day) => day.minC));
  const high = Math.max(...days.map((day) => day.maxC));
  return (
    <Card testID="weather-days" className="gap-3">
      {days.map((day) => (
        <DayRow key={day.date} day={day} low={low} high={high} />
      ))}
    </Card>
  );
}
