import { LinearGradient } from "expo-linear-gradient";
import { conditionText } from "../../../../contract/conditions";
import Copy from "../../../shared/components/basics/Copy";
import { View } from "../../../shared/components/basics/elements";
import { capitalise } from "../../../shared/i18n/createLocale";
import { useLocale } from "../../../shared/i18n/LocaleProvider";
import { useTheme } from "../../../shared/styles/ThemeProvider";
import ConditionIcon from "./ConditionIcon";
import WeatherMark from "./WeatherMark";

export default function CurrentCard({ weather, reading }) {
  const { t, temp, language } = useLocale();
  const { palette } = useTheme();
  const { tempC, feelsLikeC, conditionCode, isDay } = reading.current;
  return (
    <View testID="weather-current" className="overflow-hidden rounded-card bg-accentFill">
      <LinearGradient colors={[palette.accentFill, palette.glow]} start={[0, 0]} end={[1, 1]}>
        <View className="p-margin">
          <View className="flex-row flex-wrap items-center justify-between">
            <Copy variant="figure" tone="onAccent">
              {temp(tempC)}
            </Copy>
            <ConditionIcon
              code={conditionCode}
              isDay={isDay}
              size={80}
              palette={palette}
              onAccent
            />
          </View>
          <Copy variant="heading" tone="onAccent">
            {capitalise(conditionText(conditionCode, language, isDay))}
          </Copy>
          <View className="flex-row flex-wrap items-center justify-between gap-x-3">
            {feelsLikeC !== null && (
              <Copy variant="small" tone="onAccent" className="shrink">
                {t("weather.feelsLike", { temp: temp(feelsLikeC) })}
              </Copy>
            )}
            <WeatherMark weather={weather} reading={reading} tone="onAccent" />
          </View>
        </View>
      </LinearGradient>
    </View>
  );
}
