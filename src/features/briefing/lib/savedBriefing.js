import { removeCached } from "../../../shared/storage/cacheStorage";
import { queryClient } from "../../../shared/queries/queryClient";
import { restoreQueries } from "../../../shared/queries/savedQueries";
import { configQuery, currentConfig } from "../../../shared/queries/configQuery";
import { loadRecords } from "../../../shared/storage/createRecordStore";
import { useSettings } from "../../../shared/stores/settingsStore";
import { currentAssets, quotesQuery } from "../../markets/queries/quotesQuery";
import { useAssets } from "../../markets/stores/assetsStore";
import { categorySources } from "../../news/lib/subscriptions";
import { answeredFeeds, feedQuery } from "../../news/queries/feedQuery";
import { useFeeds } from "../../news/stores/feedsStore";
import { useVisit } from "../../news/stores/visitStore";
import { weatherQuery } from "../../weather/queries/weatherQuery";
import { choosePlace, usePosition } from "../../weather/stores/positionStore";

// The briefing's inputs outside React: for start-up, the notification and the background task.

export const BRIEFING_RECORDS = [useSettings, usePosition, useAssets, useFeeds, useVisit];

const EVERY_WIDGET = { weather: true, markets: true, news: true };

function favouriteSources() {
  const { favouriteCategories, language } = useSettings.getState();
  return categorySources(currentConfig(), favouriteCategories, language);
}

function placeQuery() {
  const place = choosePlace(useSettings.getState(), usePosition.getState().position);
  return place && weatherQuery(place);
}

/** The queries behind the widgets that are on. */
export const briefingQueries = (widgets = useSettings.getState().widgets) =>
  [
    widgets.weather && placeQuery(),
    widgets.markets && quotesQuery,
    ...(widgets.news ? favouriteSources().map(feedQuery) : []),
  ].filter(Boolean);

/** Reads from the device only what the briefing shows. False if a record could not be read. */
export async function loadSavedBriefing() {
  const [isWhole] = await Promise.all([
    loadRecords(BRIEFING_RECORDS),
    restoreQueries([configQuery]),
  ]);
  await restoreQueries(briefingQueries());
  return isWhole;
}

/** The `data` for `buildBriefing`, from memory. */
export function briefingData() {
  const cached = (query) => query && queryClient.getQueryData(query.queryKey);
  const sources = favouriteSources();
  return {
    snapshot: cached(placeQuery()) ?? null,
    assets: currentAssets(),
    quotes: cached(quotesQuery) ?? [],
    feeds: answeredFeeds(sources, sources.map(feedQuery).map(cached)),
    lastSeenAt: useVisit.getState().lastSeenAt,
  };
}

/** Forgets the answers for places and feeds that the reader no longer has. */
export function sweepCache() {
  const ownFeeds = useFeeds.getState().feeds.map(feedQuery);
  const wanted = [configQuery, ...briefingQueries(EVERY_WIDGET), ...ownFeeds];
  return removeCached({ except: wanted.map((query) => query.queryKey) });
}
