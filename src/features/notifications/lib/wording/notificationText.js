import { capitalise } from "../../../../shared/i18n/createLocale";
import { momentWords } from "../../../outfit/lib/describeTime";
import { comparisonWords, trendWords } from "../../../weather/lib/describeWeather";
import { notableFeelsLike } from "../../../weather/lib/temperature";
import { conditionWords, listed, rangeWords } from "../../../weather/lib/words";
import { adviceInWords, adviceLines } from "./adviceLines";
import { dotted, outfitTitle } from "./outfitTitle";

// A text is `{title, body, hasFigures}`. An `origin` says that the forecast is too old for figures.

/** The mark leads, so that no cut can pass a sample off as real. */
const bodyOf = (lines, shown, { t }) =>
  dotted(shown.some((part) => part?.sample) && t("common.sample"), listed(lines, "\n"));

export const plainText = ({ t }, { isLast } = {}) => ({
  title: t("notifications.ready"),
  body: t(isLast ? "notifications.lastOne" : "notifications.tapToOpen"),
  hasFigures: false,
});

/** "7°, light rain · BTC +2.1% · 3 new stories". */
function summaryLine({ reading, movers: [mover], newStories }, { t, temp, change, language }) {
  return dotted(
    reading && listed([temp(reading.current.tempC), conditionWords(reading.current, language)]),
    mover && `${mover.symbol} ${change(mover.quote.change24hPct)}`,
    newStories && t("notifications.newStories", { count: newStories }),
  );
}

function feelsWords({ current }, { t, temp }) {
  const feelsLikeC = notableFeelsLike(current);
  return feelsLikeC === null ? null : t("notifications.feels", { temp: temp(feelsLikeC) });
}

/** Next to a feels-like of 29°, "warming to 28°" would read as a mistake. */
function aheadWords(reading, locale, isBesideFeels) {
  if (!isBesideFeels || !reading.trend) return trendWords(reading, locale);
  const { direction, tempC } = reading.trend;
  return locale.t(`notifications.airTrend.${direction}`, { temp: locale.temp(tempC) });
}

/** Why the outfit may not match the temperature under it. */
function reasonWords({ departure, occasion }, feels, locale) {
  if (departure.isNow) return feels;
  const when = momentWords(departure, locale);
  return occasion === "home" ? null : locale.t("notifications.leaving", { when });
}

/** The title, and the lines that follow the summary, for a fresh forecast. */
function freshWeather({ reading, advice }, locale) {
  const feels = feelsWords(reading, locale);
  const title = outfitTitle(advice, locale, { aside: reasonWords(advice, feels, locale) });
  const untoldFeels = feels && !title.text.endsWith(feels) && feels;
  const outlook = dotted(
    untoldFeels,
    aheadWords(reading, locale, untoldFeels || advice.notes.some((note) => "feelsC" in note)),
    comparisonWords(reading, locale),
  );
  return { title: title.text, lines: [capitalise(outlook), ...adviceLines(advice, locale, title)] };
}

export function morningText(briefing, locale, origin) {
  const { reading, advice, movers, headlines } = briefing;
  const words = origin && advice?.isCovered && adviceInWords(advice, locale, origin);
  const fresh = !origin && advice ? freshWeather(briefing, locale) : null;
  const summary = summaryLine({ ...briefing, reading: fresh && reading }, locale);
  const [story] = headlines;
  const headline = story && dotted(story.title, story.source);
  if (!words && !summary && !headline) return plainText(locale);

  const shown = [(words || fresh) && reading, movers[0]?.quote, ...headlines];
  return {
    title: fresh?.title ?? locale.t("notifications.ready"),
    body: bodyOf([words, summary, ...(fresh?.lines ?? []), headline], shown, locale),
    hasFigures: Boolean(summary || headline),
  };
}

/** `advice` is tomorrow's. Null where the forecast does not cover that. */
export function eveningText({ reading, advice }, locale, origin) {
  const { t, language } = locale;
  const day = reading?.days.find(({ daysAhead }) => daysAhead === 1);
  if (!day || !advice?.isCovered) return null;
  if (origin) {
    const body = bodyOf([adviceInWords(advice, locale, origin)], [reading], locale);
    return { title: t("notifications.tomorrowInWords"), body, hasFigures: false };
  }
  const frame = (outfit) => t("notifications.tomorrow", { outfit });
  const title = outfitTitle(advice, locale, { frame });
  const range = listed([rangeWords(day.minC, day.maxC, locale), conditionWords(day, language)]);
  const lines = [capitalise(range), ...adviceLines(advice, locale, title)];
  return { title: title.text, body: bodyOf(lines, [reading], locale), hasFigures: true };
}
