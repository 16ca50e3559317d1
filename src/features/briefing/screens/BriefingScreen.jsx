import { useNavigation, useRoute } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import Header from "../../../shared/components/layout/Header";
import Notice from "../../../shared/components/dataState/Notice";
import TroubleBar from "../../../shared/components/dataState/TroubleBar";
import Screen from "../../../shared/components/layout/Screen";
import ScrollBody from "../../../shared/components/layout/ScrollBody";
import { useRefresh } from "../../../shared/hooks/useRefresh";
import { useLocale } from "../../../shared/i18n/LocaleProvider";
import Advice from "../../outfit/components/Advice";
import AdviceQuestion from "../../outfit/components/AdviceQuestion";
import { useShownAdvice } from "../../outfit/hooks/useShownAdvice";
import StreakBadge from "../../streak/components/StreakBadge";
import WeatherMark from "../../weather/components/WeatherMark";
import HeadlinesBlock from "../components/HeadlinesBlock";
import Hero from "../components/Hero";
import MoversBlock from "../components/MoversBlock";
import WeatherBlock from "../components/WeatherBlock";
import { useBriefing } from "../queries/useBriefing";

/** A tapped notification leads to the advice, wherever the page was left. */
function useTopOnTap() {
  const tappedAt = useRoute().params?.tappedAt;
  const page = useRef(null);
  useEffect(() => {
    if (tappedAt) page.current.scrollTo({ y: 0, animated: false });
  }, [tappedAt]);
  return page;
}

export default function BriefingScreen() {
  const { t, date } = useLocale();
  const navigation = useNavigation();
  const { briefing, widgets, weather, markets, news } = useBriefing();
  const page = useTopOnTap();
  const { reading } = briefing;
  const { day, advice } = useShownAdvice(briefing);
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
      <ScrollBody ref={page} refreshControl={refresh.control}>
        <Hero advice={advice} dayOfYear={briefing.dayOfYear} />
        {reading && (
          <Advice
            testID="briefing-outfit"
            day={day}
            advice={advice}
            mark={<WeatherMark weather={weather} reading={reading} />}
          />
        )}
        {widgets.weather && (
          <WeatherBlock weather={weather} reading={reading} told={advice?.toldSpells} />
        )}
        {reading && <AdviceQuestion />}
        {widgets.markets && <MoversBlock markets={markets} movers={briefing.movers} />}
        {widgets.news && <HeadlinesBlock news={news} headlines={briefing.headlines} />}
        {!Object.values(widgets).includes(true) && (
          <Notice
            message={t("briefing.noWidgets")}
            action={t("briefing.openSettings")}
            onPress={() => navigation.navigate("Settings", { section: "widgets" })}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
