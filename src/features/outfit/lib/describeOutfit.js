import { capitalise } from "../../../shared/i18n/createLocale";

export const FINDING_ICONS = {
  thunder: "bolt",
  ice: "ice",
  rain: "umbrella",
  snow: "snow",
  colder: "colder",
  wind: "wind",
  warmer: "warmer",
  sun: "sun",
};

/** "jacket and umbrella"; "heavy coat, hat and gloves, plus umbrella". */
export function listOutfit({ band, items }, { t }) {
  const garment = t(`outfit.band.${band.id}`);
  const names = items.map((item) => t(`outfit.item.${item}`));
  if (!names.length) return garment;

  // A name that holds "and" or "or" of its own cannot be joined by another.
  const isCompound = (name) => new RegExp(t("outfit.conjunctions")).test(name);
  const join = (parts) => {
    if (parts.length === 1 || parts.some(isCompound)) return parts.join(", ");
    return t("outfit.and", { first: parts.slice(0, -1).join(", "), last: parts.at(-1) });
  };
  if (!isCompound(garment)) return join([garment, ...names]);
  return t("outfit.plus", { garment, items: join(names) });
}

export const outfitHeadline = (advice, locale) => capitalise(listOutfit(advice, locale));

/** "from 17:00", "now", "until 11:00" or "from 13:00 to 15:00". */
export function findingTime({ hour, until }, locale) {
  const values = { from: locale.hour(hour.wall), to: until && locale.hour(until.wall) };
  if (hour.isNow) return locale.t(until ? "outfit.when.until" : "outfit.when.now", values);
  return locale.t(until ? "outfit.when.between" : "outfit.when.from", values);
}

function findingLine(finding, locale) {
  const { t, temp, wind, number } = locale;
  const { kind, hour, peak, band, timing } = finding;
  const values = { when: findingTime(finding, locale), hour: locale.hour(hour.wall) };
  if (timing) return t(`outfit.line.${timing}`, { ...values, what: t(`outfit.falls.${kind}`) });
  if (band) {
    const garment = t(`outfit.${kind === "colder" ? "take" : "short"}.${band.id}`);
    return t(`outfit.line.${kind}`, { ...values, garment, temp: temp(finding.feelsLikeC) });
  }
  if (kind === "wind") values.wind = wind(peak.windKph);
  if (kind === "sun") values.uv = number(peak.uvIndex);
  return t(`outfit.line.${kind}`, values);
}

/** The short lines under the headline, as `{icon, text}`. */
export function outfitLines({ findings, tomorrow }, locale) {
  const lines = findings.map((finding) => ({
    icon: FINDING_ICONS[finding.kind],
    text: capitalise(findingLine(finding, locale)),
  }));
  if (!tomorrow) return lines;
  const text = locale.t("outfit.line.tomorrow", {
    outfit: listOutfit(tomorrow, locale),
    hour: locale.hour(tomorrow.hour.wall),
    temp: locale.temp(tomorrow.feelsLikeC),
  });
  return [...lines, { icon: "briefing", text }];
}

/** What a screen reader says of the figure. */
export function figureLabel(advice, locale) {
  if (!advice) return locale.t("outfit.figureWaiting");
  const outfit = listOutfit({ band: advice.band, items: advice.extras }, locale);
  return locale.t("outfit.figure", { outfit });
}
