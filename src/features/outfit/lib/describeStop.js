import { nameOf } from "./describeOutfit";

/** A stop's rain or snow as `[shown, spoken]`. A low chance beside a forecast amount is still given. */
function fallWords({ form, chancePct, isWet, isDry }, { t, percent }) {
  if (isDry || (chancePct === null && isWet)) {
    const word = t(isDry ? "outfit.picture.dry" : `outfit.${form}.steady`);
    return [word, word];
  }
  if (chancePct === null) return [];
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
