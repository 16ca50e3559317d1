import { useMemo } from "react";
import { View } from "../../../shared/components/basics/elements";
import Sentence from "../../../shared/components/basics/Sentence";
import Header from "../../../shared/components/layout/Header";
import IconButton from "../../../shared/components/controls/IconButton";
import TroubleBar from "../../../shared/components/dataState/TroubleBar";
import InSlices from "../../../shared/components/layout/InSlices";
import Screen from "../../../shared/components/layout/Screen";
import ScrollBody from "../../../shared/components/layout/ScrollBody";
import Section from "../../../shared/components/layout/Section";
import { useRefresh } from "../../../shared/hooks/useRefresh";
import { useSheet } from "../../../shared/hooks/useSheet";
import { useLocale } from "../../../shared/i18n/LocaleProvider";
import { useNow } from "../../../shared/stores/clockStore";
import Credit from "../components/Credit";
import CurrentCard from "../components/CurrentCard";
import DailyForecast from "../components/DailyForecast";
import DetailCards from "../components/DetailCards";
import HourlyChart from "../components/HourlyChart";
import NoWeather from "../components/NoWeather";
import PlaceMode from "../components/PlaceMode";
import PlaceNote from "../components/PlaceNote";
import PlaceSheet from "../components/PlaceSheet";
import { describeAhead } from "../lib/describeWeather";
import { readWeek } from "../lib/readWeather";
import { useWeather } from "../queries/useWeather";

function Present({ weather, reading }) {
  const ahead = describeAhead(reading, useLocale()) || null;
  return (
    <View className="gap-3">
      <CurrentCard weather={weather} reading={reading} />
      {ahead && <Sentence testID="weather-ahead">{ahead}</Sentence>}
    </View>
  );
}

function Forecast({ reading, snapshot: { credit, sample }, DayOutfit }) {
  const { t } = useLocale();
  return (
    <>
      {reading.hours.length > 0 && (
        <Section title={t("weather.nextHours")}>
          <HourlyChart reading={reading} />
        </Section>
      )}
      {reading.days.length > 0 && <DailyForecast reading={reading} DayOutfit={DayOutfit} />}
      <DetailCards reading={reading} />
      <View>
        {credit && !sample && <Credit {...credit} />}
        <Credit text={t("places.credit")} url="https://www.geonames.org/" />
      </View>
    </>
  );
}

/** `DayOutfit` draws what to wear on a `day` of the `reading`. */
export default function WeatherScreen({ DayOutfit }) {
  const { t, date, time } = useLocale();
  const now = useNow();
  const weather = useWeather();
  const { snapshot } = weather;
  const reading = useMemo(() => snapshot && readWeek(snapshot, now), [snapshot, now]);
  const refresh = useRefresh([weather]);
  const [placeSheet, chooseCity] = useSheet(PlaceSheet);

  return (
    <Screen>
      <Header
        above={reading && `${date(reading.wall)} · ${time(reading.wall)}`}
        title={weather.placeName ?? t("tabs.weather")}
      >
        {refresh.button}
        <IconButton icon="pin" label={t("places.changePlace")} onPress={chooseCity} />
      </Header>
      {weather.hasPlace && (
        <View className="px-margin pb-2">
          <PlaceMode />
        </View>
      )}
      <TroubleBar statuses={reading ? [weather] : []} />
      <ScrollBody refreshControl={refresh.control}>
        {reading ? (
          <>
            <PlaceNote weather={weather} />
            <Present weather={weather} reading={reading} />
            <InSlices>
              <Forecast reading={reading} snapshot={snapshot} DayOutfit={DayOutfit} />
            </InSlices>
          </>
        ) : (
          <NoWeather weather={weather} onChooseCity={chooseCity} />
        )}
      </ScrollBody>
      {placeSheet}
    </Screen>
  );
}
