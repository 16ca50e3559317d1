import { memo, useState } from "react";
import { View } from "../../../shared/components/basics/elements";
import Button from "../../../shared/components/controls/Button";
import Section from "../../../shared/components/layout/Section";
import { useLocale } from "../../../shared/i18n/LocaleProvider";
import { highest, lowest } from "../lib/figures";
import { NEAR_DAYS } from "../lib/readWeather";
import DayRow from "./DayRow";

function DailyForecast({ reading, DayOutfit }) {
  const { t } = useLocale();
  const [showsWeek, setShowsWeek] = useState(false);
  const days = showsWeek ? reading.days : reading.days.slice(0, NEAR_DAYS);
  const scale = { low: lowest(days, "minC"), high: highest(days, "maxC") };
  return (
    <Section title={t(showsWeek ? "weather.week" : "weather.nextDays")}>
      <View testID="weather-days" className="rounded-card border border-line px-gutter py-2">
        {days.map((day) => (
          <DayRow key={day.date} reading={reading} day={day} DayOutfit={DayOutfit} {...scale} />
        ))}
      </View>
      {reading.days.length > NEAR_DAYS && (
        <Button
          kind="outline"
          icon={showsWeek ? "up" : "down"}
          label={t(showsWeek ? "weather.hideWeek" : "weather.showWeek")}
          aria-expanded={showsWeek}
          onPress={() => setShowsWeek(!showsWeek)}
        />
      )}
    </Section>
  );
}

export default memo(DailyForecast);
