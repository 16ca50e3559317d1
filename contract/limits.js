export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const REQUEST_TIMEOUT_MS = 10 * SECOND;

export const FRESH_MS = {
  weather: 30 * MINUTE,
  quotesWatched: 60 * SECOND,
  quotes: 5 * MINUTE,
  news: 15 * MINUTE,
  config: 15 * MINUTE,
};

export const MAX_URL_LENGTH = 2048;
export const MAX_TITLE_LENGTH = 300;
export const MAX_ARTICLES = 50;
export const MAX_ARTICLE_AGE_MS = 7 * DAY;
export const MAX_CUSTOM_FEEDS = 20;
export const MAX_FEEDS_PER_CATEGORY = 10;
export const MAX_TRACKED_ASSETS = 10;
export const MAX_CATALOGUE_ASSETS = 200;
export const MIN_PLACE_QUERY = 2;
export const MAX_PLACE_QUERY = 100;

/** About a kilometre: all that ever leaves the phone of a position. */
export const roundCoordinate = (degrees) => Math.round(degrees * 100) / 100 + 0;
