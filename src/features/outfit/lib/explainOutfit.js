import { capitalise } from "../../../shared/i18n/createLocale";
import { FINDING_ICONS, listOutfit } from "./describeOutfit";
import { SUNSCREEN_FROM_UV, WINDY_OVER_KPH } from "./findings";

function bandReason({ band, feelsLikeC, hour }, locale) {
  const { t, temp } = locale;
  const shape = band.from === -Infinity ? "below" : band.to === Infinity ? "above" : "between";
  return {
    title: t(`outfit.band.${band.id}`),
    figure: t("outfit.why.feels", { temp: temp(feelsLikeC, 1), when: whenOf(hour, locale) }),
    rule: t(`outfit.why.${shape}`, { from: temp(band.from), to: temp(band.to) }),
  };
}

const whenOf = (hour, locale) =>
  !hour || hour.isNow
    ? locale.t("outfit.when.now")
    : locale.t("outfit.when.at", { hour: locale.hour(hour.wall) });

function wetFigure(form, peak, advice, locale) {
  const { t, percent, number } = locale;
  const chancePct = peak ? peak.rainChancePct : advice.outlook[form].chancePct;
  const when = peak ? whenOf(peak, locale) : t("outfit.when.today");
  if (chancePct !== null) return t(`outfit.why.${form}`, { chance: percent(chancePct), when });
  const what = t(`outfit.falls.${form}`);
  if (!peak.precipMm) return t("outfit.why.forecast", { what, when });
  return t("outfit.why.amount", { what, when, amount: number(peak.precipMm, 1) });
}

function findingReason(finding, advice, locale) {
  const { t, wind, number, temp, percent } = locale;
  const { kind, peak } = finding;
  if (finding.band) return bandReason(finding, locale);
  const when = whenOf(peak, locale);
  const wet = () => ({
    figure: wetFigure(kind, peak, advice, locale),
    rule:
      peak?.rainChancePct === null
        ? t("outfit.why.amountRule")
        : t("outfit.why.chanceRule", { chance: percent(advice.outlook.likelyPct) }),
  });
  const reasons = {
    rain: () => ({ title: t("outfit.item.umbrella"), ...wet() }),
    snow: () => ({ title: t("outfit.item.snow"), ...wet() }),
    wind: () => ({
      title: t("outfit.item.windproof"),
      figure: t("outfit.why.wind", { wind: wind(peak?.windKph ?? advice.windKph, 1), when }),
      rule: t("outfit.why.windRule", { wind: wind(WINDY_OVER_KPH) }),
    }),
    sun: () => ({
      title: t("outfit.item.sunscreen"),
      figure: t("outfit.why.sun", { uv: number(peak.uvIndex, 1), when }),
      rule: t("outfit.why.sunRule", { uv: SUNSCREEN_FROM_UV }),
    }),
    ice: () => ({
      title: t("outfit.item.ice"),
      figure: t("outfit.why.ice", { temp: temp(peak.tempC, 1), when }),
      rule: t("outfit.why.iceRule", { temp: temp(0) }),
    }),
    thunder: () => ({
      title: t("outfit.item.thunder"),
      figure: t("outfit.why.thunder", { when }),
      rule: t("outfit.why.thunderRule"),
    }),
  };
  return reasons[kind]();
}

const HEADLINE_KINDS = { umbrella: "rain", snow: "snow", windproof: "wind" };

/** Each item's figure, hour and threshold, as `{icon, title, figure, rule}`. */
export function explainOutfit(advice, locale) {
  // The headline can hold an item for which the forecast gives no hour.
  const untimed = advice.items
    .map((item) => ({ kind: HEADLINE_KINDS[item] }))
    .filter(({ kind }) => !advice.findings.some((finding) => finding.kind === kind));
  const reasons = [
    { icon: "shirt", ...bandReason(advice, locale) },
    ...[...untimed, ...advice.findings].map((finding) => ({
      icon: FINDING_ICONS[finding.kind],
      ...findingReason(finding, advice, locale),
    })),
  ];
  if (advice.tomorrow) {
    const title = locale.t("outfit.why.tomorrow", { outfit: listOutfit(advice.tomorrow, locale) });
    reasons.push({ icon: "briefing", ...bandReason(advice.tomorrow, locale), title });
  }
  return reasons.map((reason) => ({
    ...reason,
    title: capitalise(reason.title),
    figure: capitalise(reason.figure),
  }));
}
