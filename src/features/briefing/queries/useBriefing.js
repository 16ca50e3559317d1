import { useMemo } from "react";
import { useNow } from "../../../shared/stores/clockStore";
import { marketsStatus } from "../../markets/queries/useMarkets";
import { newsStatus } from "../../news/queries/useNews";
import { useWeatherStatus } from "../../weather/queries/useWeather";
import { buildBriefing, readSky } from "../lib/buildBriefing";
import { useBriefingInputs } from "./useBriefingInputs";

/** The briefing, kept current, with the status of each widget's data. */
export function useBriefing() {
  const now = useNow();
  const { inputs, widgets, results, configResult } = useBriefingInputs();
  // Answers come one by one. Prices and news must not have the advice made and drawn again.
  const { snapshot, outfit } = inputs;
  const sky = useMemo(() => readSky({ snapshot, outfit }, now), [snapshot, outfit, now]);
  const briefing = useMemo(() => buildBriefing(inputs, now, sky), [inputs, now, sky]);
  return {
    briefing,
    widgets,
    weather: useWeatherStatus(inputs, results.weather),
    markets: marketsStatus(results.markets, configResult),
    news: newsStatus({ results: results.news, configResult }, briefing.headlines),
  };
}
