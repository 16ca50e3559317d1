import { nameOf } from "./describeOutfit";
import { POSSIBLE_FROM_PCT } from "./wetness";

/** A stop's rain or snow as `[shown, spoken]`. An amount says more than a chance of next to none. */
function fallWords({ form, chancePct, precipMm, isWet, isDry }, { t, percent, rain }) {
  const both = (words) => [words, words];
  if (isDry) return both(t("outfit.picture.dry"));
  if (chancePct === null) return isWet ? both(t(`outfit.${form}.steady`)) : [];
  if (chancePct < POSSIBLE_FROM_PCT && precipMm) return both(rain(precipMm));
  const chance = percent(chancePct);
  return [chance, t(`outfit.picture.${form}`, { chance })];
}

/** The words of one stop in the picture of the day, and all of them as one `spoken` phrase. */
export function describeStop(stop, locale) {
  const { t } = locale;
  const words = {
    when: stop.isNow ? t("outfit.now") : locale.hour(stop.wall),
    garment: nameOf(stop.garment, locale, "short"),
    temp: locale.temp(stop.feelsC),
  };
  const [fall, spokenFall] = fallWords(stop, locale);
  const spoken = [t("outfit.picture.stop", words), spokenFall].filter(Boolean).join(", ");
  return { ...words, fall, spoken };
}
