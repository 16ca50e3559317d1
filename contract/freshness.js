import { MINUTE, SECOND } from "./time.js";

/** How long the app keeps an answer before it asks again. */
export const FRESH_MS = {
  weather: 30 * MINUTE,
  quotesWatched: 60 * SECOND,
  quotes: 5 * MINUTE,
  news: 15 * MINUTE,
  config: 15 * MINUTE,
};
