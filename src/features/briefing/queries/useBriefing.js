import { useMemo } from "react";
import { useShallow } from "zustand/react/shallow";
import { useNow } from "../../../shared/stores/clockStore";
import { useSettings } from "../../../shared/stores/settingsStore";
import { useMarkets } from "../../markets/queries/useMarkets";
import { useNews } from "../../news/queries/useNews";
import { useWeather } from "../../weather/queries/useWeather";
import { buildBriefing } from "../lib/buildBriefing";

const NO_CATEGORIES = [];

/** The briefing, kept current, with the state of each source behind it. */
export function useBriefing() {
  const now = useNow();
  const settings = useSettings(
    useShallow(({ widgets, favouriteCategories, hoursOut, comfort }) => ({
      widgets,
      favouriteCategories,
      hoursOut,
      comfort,
    })),
  );
  const { widgets } = settings;
  const weather = useWeather({ enabled: widgets.weather });
  const markets = useMarkets({ enabled: widgets.markets });
  const news = useNews(widgets.news ? settings.favouriteCategories : NO_CATEGORIES);

  const { snapshot } = weather;
  const { assets, quotes } = markets;
  const { feeds } = news;
  const briefing = useMemo(
    () => buildBriefing(settings, { snapshot, assets, quotes, feeds }, now),
    [settings, snapshot, assets, quotes, feeds, now],
  );
  return {
    briefing,
    widgets,
    weather,
    markets,
    news,
    newsSource: news.describe(briefing.headlines),
  };
}
