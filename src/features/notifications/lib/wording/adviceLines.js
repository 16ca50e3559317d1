import { findingLine, findingWithoutDigits } from "../../../outfit/lib/describeFindings";
import {
  listKit,
  listOutfit,
  occasionWords,
  outfitHeadline,
} from "../../../outfit/lib/describeOutfit";
import { listed, unmarked } from "../../../weather/lib/words";

const sentences = (parts) =>
  listed(
    parts.map((part) => part && `${part}.`),
    " ",
  );

function kitWords(advice, locale) {
  const kit = listKit(advice, locale);
  return kit && locale.t("notifications.kit", { kit });
}

/** "For going out at 11:00: jacket, feels like 9°", where the title does not dress for now. */
function occasionLine(advice, locale) {
  const occasion = occasionWords(advice, locale);
  const { isNow, feelsC } = advice.departure;
  const values = { occasion, outfit: listOutfit(advice, locale), temp: locale.temp(feelsC) };
  return occasion && locale.t(`notifications.occasion.${isNow ? "now" : "later"}`, values);
}

/** A line for each warning, then one for the rest of the advice, less what the `outfitTitle` told. */
export function adviceLines(advice, locale, { told, isPartial }) {
  const outfit = occasionLine(advice, locale) ?? (isPartial && outfitHeadline(advice, locale));
  const say = (finding) => unmarked(findingLine(finding, advice, locale));
  const notes = advice.notes.filter((note) => note !== told);
  return [
    ...advice.warnings.map((warning) => sentences([say(warning)])),
    sentences([outfit, kitWords(advice, locale), ...notes.map(say)]),
  ];
}

/** The advice of a forecast that is too old to be quoted: no digit, and whose word it is. */
export function adviceInWords(advice, locale, { place, daysAgo, weekday }) {
  const { t } = locale;
  const forecast = t(`notifications.forecastOf.${["today", "yesterday"][daysAgo] ?? weekday}`);
  const hasDownpour = advice.warnings.some(({ mmAnHour }) => mmAnHour);
  const say = (finding) => findingWithoutDigits(finding, advice, locale);
  return sentences([
    t("notifications.inWords", { place, forecast, outfit: listOutfit(advice, locale) }),
    ...advice.warnings.map(say),
    // With no hours to tell them apart, possible rain adds nothing to a downpour.
    ...advice.notes.filter(({ kind }) => kind !== "showers" || !hasDownpour).map(say),
    kitWords(advice, locale),
  ]);
}
