import { DAY, SECOND } from "./time.js";

export const REQUEST_TIMEOUT_MS = 10 * SECOND;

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
