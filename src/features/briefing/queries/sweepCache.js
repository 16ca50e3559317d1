import { configQuery, currentConfig } from "../../../shared/queries/configQuery";
import { removeCached } from "../../../shared/storage/cacheStorage";
import { feedQuery } from "../../news/queries/feedQuery";
import { useFeeds } from "../../news/stores/feedsStore";
import { keptWeatherQueries } from "../../weather/queries/weatherQuery";
import { briefingQueries } from "../lib/briefingInputs";
import { currentRecords } from "../stores/briefingRecords";
import { useWidgets } from "../stores/widgetsStore";

/** Forgets the answers for places and feeds that the reader no longer has. */
export function sweepCache() {
  // A widget that is off still has its tab.
  const records = { ...currentRecords(), widgets: useWidgets.getInitialState() };
  const wanted = [
    configQuery,
    ...Object.values(briefingQueries(records, currentConfig())).flat(),
    ...keptWeatherQueries(records.place, records.position),
    ...useFeeds.getState().feeds.map(feedQuery),
  ];
  return removeCached({ except: wanted.map((query) => query.meta.savedAs) });
}
