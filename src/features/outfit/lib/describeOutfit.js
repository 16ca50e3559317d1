import { capitalise } from "../../../shared/i18n/createLocale";
import { listOf, momentWords } from "./describeTime";
import { GARMENTS, itemOf } from "./wardrobe";

const T_SHIRT = GARMENTS.indexOf("tShirt");

/** An item's name in lower case, in one of the wardrobe's forms. */
export function nameOf(id, { language }, form = "name") {
  const words = itemOf(id)[language];
  return words[form] ?? words.name;
}

const namesAt = (place, { wear, band }, locale, form = band.rank >= T_SHIRT ? "light" : "name") =>
  wear.filter((item) => item.place === place).map(({ id }) => nameOf(id, locale, form));

/** "jacket", "heavy coat, hat and gloves", "light clothing and sun protection". */
export function garmentWords(advice, locale) {
  const { garment, occasion, isDark } = advice;
  const isSunny = garment === GARMENTS.at(-1) && (occasion === "usual" || !isDark);
  const parts = isSunny ? [locale.t("outfit.sunProtection")] : namesAt("garment", advice, locale);
  return listOf([nameOf(garment, locale), ...parts], locale);
}

/** The headline in lower case: "jacket and umbrella"; "heavy coat, hat and gloves, plus umbrella". */
export function listOutfit(advice, locale) {
  const garment = garmentWords(advice, locale);
  const names = namesAt("headline", advice, locale);
  if (!names.length) return garment;
  // A name that holds "and" or "or" of its own cannot be joined by another.
  if (!new RegExp(locale.t("outfit.conjunctions")).test(garment)) {
    return listOf([garment, ...names], locale);
  }
  return locale.t("outfit.plus", { garment, items: listOf(names, locale) });
}

export const outfitHeadline = (advice, locale) => capitalise(listOutfit(advice, locale));

/** The headline where room is short, in lower case: "sweater, umbrella". */
export const shortOutfit = (advice, locale) =>
  [nameOf(advice.garment, locale, "short"), ...namesAt("headline", advice, locale, "short")].join(
    ", ",
  );

/** What completes the headline, in lower case: "hat, gloves and scarf". Empty on most mild days. */
export const listKit = (advice, locale) => listOf(namesAt("kit", advice, locale), locale);

/** What the headline dresses for, where that is not simply now. */
export function occasionWords({ occasion, departure, day, now }, locale) {
  const when = momentWords(departure, locale);
  if (occasion === "back" || occasion === "home") {
    const key = occasion === "home" && day > now ? "homeLater" : occasion;
    return locale.t(`outfit.occasion.${key}`, { when });
  }
  return departure.isNow ? null : locale.t("outfit.occasion.leaving", { when });
}

/** What a screen reader says of the figure in a look; see look.js. */
export function figureLabel(look, locale) {
  if (!look) return locale.t("outfit.figureWaiting");
  const names = [look.garment, ...look.items].map((id) => nameOf(id, locale));
  return locale.t("outfit.figure", { outfit: names.join(", ") });
}
