import { capitalise } from "../../../../shared/i18n/createLocale";
import { findingTime, listOutfit, outfitHeadline } from "../../../outfit/lib/describeOutfit";
import { conditionWords } from "../../../weather/lib/words";

/** About what a locked phone shows of a line. */
export const LINE_LENGTH = 40;

const line = (...parts) => parts.filter(Boolean).join(" · ");

/** "rain from 17:00": the most important thing that the day still holds. */
function dayNote([finding], locale) {
  if (!finding) return null;
  const { kind, hour, until, feelsLikeC } = finding;
  return locale.t(`notifications.note.${kind}`, {
    // Of a spell that is still ahead, there is room only for the start.
    when: findingTime({ hour, until: hour.isNow ? until : null }, locale),
    hour: locale.hour(hour.wall),
    temp: finding.band && locale.temp(feelsLikeC),
  });
}

/** The screen's own words where they fit, else shorter ones: no item may fall past the cut. */
function outfitTitle(advice, locale) {
  const note = dayNote(advice.findings, locale);
  const full = outfitHeadline(advice, locale);
  const names = [advice.band.id, ...advice.items].map((id) =>
    locale.t(`notifications.short.${id}`),
  );
  const short = capitalise(names.join(", "));
  const fits = (text) => text.length <= LINE_LENGTH;
  const wholeLine = [full, short].map((outfit) => line(outfit, note)).find(fits);
  return wholeLine ?? line(fits(full) ? full : short, note);
}

const weatherPart = ({ current }, { temp, language }) =>
  [temp(current.tempC), conditionWords(current, language)].filter(Boolean).join(", ");

function inWords(advice, locale, { place, daysAgo, weekday }) {
  const { t } = locale;
  const day = ["today", "yesterday"][daysAgo] ?? weekday;
  const forecast = t(`notifications.forecastOf.${day}`);
  return t("notifications.inWords", { place, forecast, outfit: listOutfit(advice, locale) });
}

export function eveningText({ advice }, locale, origin) {
  if (!advice?.tomorrow) return null;
  const title = locale.t("notifications.tomorrow", { outfit: listOutfit(advice.tomorrow, locale) });
  return { title, body: origin ? inWords(advice.tomorrow, locale, origin) : "", hasFigures: false };
}

export const plainText = ({ t }, { isLast } = {}) => ({
  title: t("notifications.ready"),
  body: t(isLast ? "notifications.lastOne" : "notifications.tapToOpen"),
  hasFigures: false,
});

/** A briefing as `{title, body, hasFigures}`. */
export function morningText({ reading, advice, movers, headlines, newStories }, locale, origin) {
  if (origin && advice) return { ...plainText(locale), body: inWords(advice, locale, origin) };
  const { t, change } = locale;
  const [mover] = movers;
  const figures = line(
    reading && weatherPart(reading, locale),
    mover && `${mover.symbol} ${change(mover.quote.change24hPct)}`,
    newStories && t("notifications.newStories", { count: newStories }),
  );
  if (!figures) return plainText(locale);

  const shown = [reading, mover?.quote, ...(newStories ? headlines : [])];
  return {
    title: advice ? outfitTitle(advice, locale) : t("notifications.ready"),
    // The mark leads, so that no cut can pass a sample off as real.
    body: line(shown.some((part) => part?.sample) && t("common.sample"), figures),
    hasFigures: true,
  };
}
