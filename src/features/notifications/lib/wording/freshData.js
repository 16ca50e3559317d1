import { HOUR, MINUTE } from "../../../../../contract/time";

export const ALL_FIGURES_MS = 90 * MINUTE;
export const FORECAST_MS = 8 * HOUR;

/**
 * The part of the briefing's data that may be shown at `at`, by the source's own `fetchedAt`.
 * The forecast lasts longer if a background run fetched it, which it did at `forecastAt`.
 */
export function freshData({ snapshot, quotes, feeds, ...rest }, at, forecastAt = null) {
  // Either way round, since a wrong clock makes old data look like the future's.
  const isWithin = (limit, instant) => Math.abs(at - instant) <= limit;
  const isFresh = (answer, limit = ALL_FIGURES_MS) => isWithin(limit, Date.parse(answer.fetchedAt));
  const weatherLimit = isWithin(FORECAST_MS, forecastAt) ? FORECAST_MS : ALL_FIGURES_MS;
  return {
    ...rest,
    snapshot: snapshot && isFresh(snapshot, weatherLimit) ? snapshot : null,
    quotes: quotes.filter((quote) => isFresh(quote)),
    feeds: feeds.filter(({ answer }) => isFresh(answer)),
  };
}
