import { quotesQuery } from "../../markets/queries/quotesQuery";
import { trackedAssets } from "../../markets/stores/assetsStore";
import { answeredFeeds, categorySubscriptions } from "../../news/lib/subscriptions";
import { feedQuery } from "../../news/queries/feedQuery";
import { placeShown, placesOf } from "../../weather/lib/placeShown";
import { weatherQueries } from "../../weather/queries/weatherQuery";

/** What the reader follows. A widget that is off follows nothing. */
function followed({ settings, widgets, place, position, assets, categories }, config) {
  const favourites = widgets.news ? categories.favouriteCategories : [];
  return {
    places: widgets.weather ? placesOf(place, position) : [],
    assets: widgets.markets ? trackedAssets(assets.assets, config) : [],
    subscriptions: categorySubscriptions(config, favourites, settings.language),
  };
}

/** The queries that a reader's briefing needs, as a list for each widget. */
export function briefingQueries(records, config) {
  const { places, assets, subscriptions } = followed(records, config);
  return {
    weather: weatherQueries(places),
    markets: records.widgets.markets ? [quotesQuery(assets)] : [],
    news: subscriptions.map(feedQuery),
  };
}

/** Turns each list of `briefingQueries` into a list of something else. */
export const mapWidgets = (lists, convert) =>
  Object.fromEntries(Object.entries(lists).map(([widget, list]) => [widget, list.map(convert)]));

/** All that `buildBriefing` needs. `answers` has the shape of `briefingQueries`. */
export function briefingInputs(records, config, answers) {
  const { places, assets, subscriptions } = followed(records, config);
  return {
    ...placeShown(places, answers.weather),
    outfit: records.outfit,
    assets,
    quotes: answers.markets[0] ?? [],
    feeds: answeredFeeds(subscriptions, answers.news),
    lastSeenAt: records.visit.lastSeenAt,
  };
}
