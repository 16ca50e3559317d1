import { memo } from "react";
import { View } from "../../../shared/components/basics/elements";
import Sentence from "../../../shared/components/basics/Sentence";
import { useSheet } from "../../../shared/hooks/useSheet";
import { useLocale } from "../../../shared/i18n/LocaleProvider";
import { useTheme } from "../../../shared/styles/ThemeProvider";
import ConditionIcon from "../../weather/components/ConditionIcon";
import NoWeather from "../../weather/components/NoWeather";
import PlaceNote from "../../weather/components/PlaceNote";
import PlaceSheet from "../../weather/components/PlaceSheet";
import WeatherMark from "../../weather/components/WeatherMark";
import { describeWeather } from "../../weather/lib/describeWeather";
import Block from "./Block";

const ICON = 48;

const Summary = memo(function Summary({ reading, told }) {
  const locale = useLocale();
  const { palette } = useTheme();
  return (
    <View className="flex-row flex-wrap items-center gap-x-3">
      <ConditionIcon
        code={reading.current.conditionCode}
        isDay={reading.current.isDay}
        size={ICON}
        palette={palette}
      />
      <Sentence className="shrink grow basis-scaled-192">
        {describeWeather(reading, locale, told)}
      </Sentence>
    </View>
  );
});

/** `told` are the spells whose hours the advice above has given. */
export default function WeatherBlock({ weather, reading, told }) {
  const { t } = useLocale();
  const [placeSheet, chooseCity] = useSheet(PlaceSheet);
  return (
    <>
      <Block
        testID="briefing-weather"
        tab="Weather"
        title={[t("tabs.weather"), weather.placeName].filter(Boolean).join(" · ")}
        mark={<WeatherMark weather={weather} reading={reading} />}
        below={!reading && <NoWeather weather={weather} onChooseCity={chooseCity} />}
      >
        {reading && <PlaceNote weather={weather} />}
        {reading && <Summary reading={reading} told={told} />}
      </Block>
      {placeSheet}
    </>
  );
}
