import { HOUR, MINUTE } from "../../../../../contract/time";

// How old data may be at delivery, by the source's own `fetchedAt`.
export const ALL_FIGURES_MS = 90 * MINUTE;
export const FORECAST_FIGURES_MS = 8 * HOUR;
export const FORECAST_WORDS_MS = 75 * HOUR;

// Data dated further ahead of the phone's clock shows that the clock is wrong.
const CLOCK_TOLERANCE_MS = 90 * MINUTE;

/**
 * The part of the briefing's inputs that a delivery at `at` may use, and whether its forecast is
 * too old for figures. Only the next delivery has any. The forecast's last longer if a background
 * run fetched it, which it did at `forecastAt`.
 */
export function usableData(inputs, at, { now, forecastAt, isNext }) {
  const isWithin = (limit, instant) => instant - now <= CLOCK_TOLERANCE_MS && at - instant <= limit;
  const lasts = (limit) => (answer) => isWithin(limit, Date.parse(answer.fetchedAt));
  const isFresh = (answer, limit = ALL_FIGURES_MS) => isNext && lasts(limit)(answer);
  const isFromRun = forecastAt !== null && isWithin(FORECAST_FIGURES_MS, forecastAt);

  const saved = inputs.isFormerPlace ? null : inputs.snapshot;
  const snapshot = saved && lasts(FORECAST_WORDS_MS)(saved) ? saved : null;
  return {
    ...inputs,
    snapshot,
    isForecastOld:
      snapshot !== null && !isFresh(snapshot, isFromRun ? FORECAST_FIGURES_MS : ALL_FIGURES_MS),
    quotes: inputs.quotes.filter((quote) => isFresh(quote)),
    feeds: inputs.feeds.filter(({ answer }) => isFresh(answer)),
  };
}
