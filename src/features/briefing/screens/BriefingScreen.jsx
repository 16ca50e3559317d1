import { useNavigation } from "@react-navigation/native";
import { memo, useDeferredValue } from "react";
import Header from "../../../shared/components/layout/Header";
import Notice from "../../../shared/components/dataState/Notice";
import TroubleBar from "../../../shared/components/dataState/TroubleBar";
import Screen from "../../../shared/components/layout/Screen";
import ScrollBody from "../../../shared/components/layout/ScrollBody";
import { useRefresh } from "../../../shared/hooks/useRefresh";
import { useLocale } from "../../../shared/i18n/LocaleProvider";
import Advice from "../../outfit/components/Advice";
import StreakBadge from "../../streak/components/StreakBadge";
import WeatherMark from "../../weather/components/WeatherMark";
import HeadlinesBlock from "../components/HeadlinesBlock";
import Hero from "../components/Hero";
import MoversBlock from "../components/MoversBlock";
import WeatherBlock from "../components/WeatherBlock";
import { useBriefing } from "../queries/useBriefing";

const Briefing = memo(function Briefing({ briefing, widgets, weather, markets, news }) {
  const { t, date } = useLocale();
  const navigation = useNavigation();
  const { reading, advice } = briefing;
  const refresh = useRefresh([...(widgets.weather ? [weather] : []), markets, news]);

  return (
    <Screen>
      <Header above={date(briefing.wall)} title={t(`briefing.greeting.${briefing.partOfDay}`)}>
        {refresh.button}
        <StreakBadge
          testID="briefing-streak"
          onPress={() => navigation.navigate("Settings", { section: "streak" })}
        />
      </Header>
      <TroubleBar statuses={[...(reading ? [weather] : []), markets, news]} />
      <ScrollBody refreshControl={refresh.control}>
        <Hero briefing={briefing} />
        {advice && (
          <Advice
            testID="briefing-outfit"
            advice={advice}
            mark={<WeatherMark weather={weather} reading={reading} />}
          />
        )}
        {widgets.weather && <WeatherBlock weather={weather} reading={reading} />}
        {widgets.markets && <MoversBlock markets={markets} movers={briefing.movers} />}
        {widgets.news && <HeadlinesBlock news={news} headlines={briefing.headlines} />}
        {!Object.values(widgets).includes(true) && (
          <Notice
            message={t("briefing.noWidgets")}
            action={t("briefing.openSettings")}
            onPress={() => navigation.navigate("Settings")}
          />
        )}
      </ScrollBody>
    </Screen>
  );
});

export default function BriefingScreen() {
  // Deferred, so that an answer that arrives never blocks a tap or a scroll.
  return <Briefing {...useDeferredValue(useBriefing())} />;
}
