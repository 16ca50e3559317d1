import { capitalise } from "../../../shared/i18n/createLocale";
import { findingName } from "./describeFindings";
import { garmentWords, nameOf } from "./describeOutfit";
import { momentWords } from "./describeTime";
import { FROSTBITE_FROM_C, HEAT_FROM_C, HEAVY_FROM_MM, HEAVY_FROM_MM_AN_HOUR } from "./warnings";
import { POSSIBLE_FROM_MM, POSSIBLE_FROM_PCT } from "./wetness";

// Each explanation is `{figure, rule}`: what the forecast gives, and the threshold that it meets.

function feels(at, locale) {
  const isRiding = at.feelsC !== at.airFeelsC;
  return locale.t(isRiding ? "outfit.why.feelsRiding" : "outfit.why.feels", {
    when: momentWords(at, locale),
    temp: locale.temp(at.airFeelsC, 1),
    riding: locale.temp(at.feelsC, 1),
  });
}

function explainBand({ band, at }, locale) {
  const shape = band.from === -Infinity ? "below" : band.to === Infinity ? "above" : "between";
  const [from, to] = [band.from, band.to].map((edge) => isFinite(edge) && locale.temp(edge));
  return { figure: feels(at, locale), rule: locale.t(`outfit.why.${shape}`, { from, to }) };
}

function fallFigure({ kind, peak, chancePct = peak.rainChancePct, amountMm }, locale) {
  const { t, percent } = locale;
  const form = kind === "snow" || kind === "flurries" ? "snow" : "rain";
  const when = peak ? momentWords(peak, locale) : t("outfit.when.inTheDay");
  const isSeen = peak?.isNow && chancePct === 100;
  const figure =
    chancePct === null || isSeen
      ? t(`outfit.why.${isSeen ? "falling" : "forecast"}.${form}`, { when })
      : t(`outfit.why.chance.${form}`, { chance: percent(chancePct), when });
  if (form === "snow" || !amountMm) return figure;
  return t("outfit.why.withAmount", { figure, amount: locale.rain(amountMm) });
}

/** By a reason's `why` or a finding's `kind`. Each gives the values for `outfit.why.NAME`. */
function explainers(advice, locale) {
  const { t, temp, wind, rain, snow, number, percent } = locale;
  const pair = (name, values) => ({
    figure: values.figure ?? t(`outfit.why.${name}.figure`, values),
    rule: t(`outfit.why.${name}.rule`, values),
  });
  const when = (at) => momentWords(at, locale);
  const band = (change) => explainBand(change, locale);
  const likely = ({ fall }) =>
    pair(fall.peak?.rainChancePct === null ? "unknownChance" : "likely", {
      figure: fallFigure(fall, locale),
      limit: percent(advice.likelyPct),
    });
  const possible = (fall) =>
    pair("possible", {
      figure: fallFigure(fall, locale),
      chance: percent(POSSIBLE_FROM_PCT),
      amount: rain(POSSIBLE_FROM_MM),
    });
  const heavy = ({ amountMm, mmAnHour }) =>
    pair("heavy", {
      amount: rain(amountMm),
      rate: rain(mmAnHour),
      limit: rain(HEAVY_FROM_MM),
      rateLimit: rain(HEAVY_FROM_MM_AN_HOUR),
    });
  const byFeels = (name, at, limitC) =>
    pair(name, { figure: feels(at, locale), limit: temp(limitC) });

  return {
    cold: ({ at, limitC }) => byFeels("cold", at, limitC),
    warm: ({ at, limitC }) => byFeels("warm", at, limitC),
    heat: ({ at }) => byFeels("heat", at, HEAT_FROM_C),
    frostbite: ({ at }) => byFeels("frostbite", at, FROSTBITE_FROM_C),
    colder: band,
    warmer: band,
    hotter: band,
    rain: likely,
    snow: likely,
    showers: possible,
    flurries: possible,
    heavyRain: heavy,
    heavyShowers: heavy,
    lyingSnow: ({ lyingSnowCm, limitCm }) =>
      pair("lyingSnow", { depth: snow(lyingSnowCm), limit: snow(limitCm) }),
    puddles: ({ amountMm, limitMm }) =>
      pair("puddles", { amount: rain(amountMm), limit: rain(limitMm) }),
    wind: ({ at, limitKph }) =>
      pair("wind", { wind: wind(at.windKph, 1), when: when(at), limit: wind(limitKph) }),
    gusts: ({ at, gustKph, limitKph }) =>
      pair("gusts", { wind: wind(gustKph), when: when(at), limit: wind(limitKph) }),
    sun: ({ at, limitUv }) =>
      pair("sun", { uv: number(at.uvIndex, 1), when: when(at), limit: limitUv }),
    clear: ({ at }) => pair("clear", { when: when(at) }),
    ice: ({ at }) => pair("ice", { temp: temp(at.tempC, 1), when: when(at), limit: temp(0) }),
    glaze: ({ at }) => pair("glaze", { when: when(at) }),
    storm: ({ spells: [{ start, isNow }] }) =>
      pair("storm", { when: momentWords({ wall: start, isNow }, locale, "from") }),
  };
}

/** Each warning's and item's figure, hour and threshold, as `{id, title, figure, rule}`. */
export function explainOutfit(advice, locale) {
  const explain = explainers(advice, locale);
  const ofFinding = (finding) => ({
    id: finding.garment ?? finding.kind,
    title: finding.garment ? nameOf(finding.garment, locale) : findingName(finding, advice, locale),
    ...explain[finding.kind](finding),
  });
  const ofItem = ({ id, reason }) => ({
    id,
    title: nameOf(id, locale),
    ...explain[reason.why](reason),
  });
  // Likely rain and snow are explained by what is worn for them.
  const notes = advice.notes.filter(({ kind }) => !["rain", "snow", "dodge"].includes(kind));

  return [
    ...advice.warnings.map(ofFinding),
    {
      id: advice.garment,
      title: garmentWords(advice, locale),
      ...explainBand({ band: advice.band, at: advice.departure }, locale),
    },
    ...advice.wear.filter(({ place }) => place !== "garment").map(ofItem),
    ...notes.map(ofFinding),
  ].map((reason) => ({
    ...reason,
    title: capitalise(reason.title),
    figure: capitalise(reason.figure),
  }));
}
