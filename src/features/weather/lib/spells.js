import { conditionKind } from "../../../../contract/conditions";
import { HOUR } from "../../../../contract/time";
import { highest, total } from "./figures";
import { FORMS } from "./precipitation";

const WINDY_OVER_KPH = 40;
export const GUSTY_FROM_KPH = 55;
const GALE_FROM_KPH = 75;
const HEAVY_RAIN = { codes: [65, 82], inAnHour: 4, inAll: 15 };
const HEAVY_SNOW = { codes: [86], inAnHour: 2, inAll: 10 };
/** Millimetres of rain, or centimetres of snow. */
export const LIGHT_BELOW = 1;
const LIGHT_RAIN_CODE = 61;
export const SHOWER_LASTS_HOURS = 3;
const STEADY_FROM_MM_AN_HOUR = 0.5;
const STRONG_STORM_FROM_CODE = 96;

function isHeavy(hours, field, { codes, inAnHour, inAll }) {
  const isCodedHeavy = (hour) =>
    (hour.isNow || hour[field] === null) && codes.includes(hour.conditionCode);
  return (
    highest(hours, field) >= inAnHour || total(hours, field) >= inAll || hours.some(isCodedHeavy)
  );
}

function rainStrength(hours) {
  if (isHeavy(hours, "precipMm", HEAVY_RAIN)) return "heavy";
  const totalMm = total(hours, "precipMm");
  if (totalMm === null) return null;
  const isMoreThanDropsNow = hours[0].isNow && hours[0].conditionCode > LIGHT_RAIN_CODE;
  if (totalMm < LIGHT_BELOW && !isMoreThanDropsNow) return "drops";
  const showery = hours.filter((hour) => conditionKind(hour.conditionCode) === "showers");
  const outlastsShower = (hour, index) =>
    hours[index + SHOWER_LASTS_HOURS]?.at === hour.at + SHOWER_LASTS_HOURS * HOUR;
  const isSteady = hours.some(outlastsShower) && totalMm >= STEADY_FROM_MM_AN_HOUR * hours.length;
  return isSteady && showery.length * 2 <= hours.length ? "steady" : "showers";
}

function snowStrength(hours) {
  if (isHeavy(hours, "snowCm", HEAVY_SNOW)) return "heavy";
  const snowCm = total(hours, "snowCm");
  if (snowCm === null) return null;
  return snowCm < LIGHT_BELOW ? "light" : "steady";
}

const KINDS = {
  rain: { holds: (hour) => hour.wet === "rain", strength: rainStrength },
  snow: { holds: (hour) => hour.wet === "snow", strength: snowStrength },
  storm: {
    holds: (hour) => hour.isStorm,
    strength: (hours) =>
      highest(hours, "conditionCode") >= STRONG_STORM_FROM_CODE ? "strong" : "ordinary",
  },
  wind: {
    holds: (hour) => hour.windKph > WINDY_OVER_KPH || hour.gustKph >= GUSTY_FROM_KPH,
    strength: (hours) => (highest(hours, "gustKph") >= GALE_FROM_KPH ? "gale" : "strong"),
  },
};

/** How much of a `kind` of weather some of its hours bring. */
export const sizeOf = (kind, hours) => ({
  strength: KINDS[kind].strength(hours),
  isFreezing: kind === "rain" && hours.some((hour) => hour.isFreezingRain),
  chancePct: highest(hours, "rainChancePct"),
  totalMm: total(hours, "precipMm"),
  snowCm: total(hours, "snowCm"),
  gustKph: highest(hours, "gustKph"),
});

/** The size of the rain and of the snow in some hours, each with its `form`, where there is any. */
export const sizesOf = (hours) =>
  FORMS.flatMap((form) => {
    const wet = hours.filter((hour) => hour.wet === form);
    return wet.length ? { form, ...sizeOf(form, wet) } : [];
  });

function spellsOfKind(kind, hours) {
  const spells = [];
  let run = [];
  hours.forEach((hour, index) => {
    if (!KINDS[kind].holds(hour)) return;
    run.push(hour);
    const next = hours[index + 1]?.at === hour.at + HOUR ? hours[index + 1] : null;
    if (next && KINDS[kind].holds(next)) return;
    spells.push({
      kind,
      start: run[0].wall,
      // The next hour's own reading, as the clocks may change.
      end: next?.wall ?? hour.wall + HOUR,
      isNow: run[0].isNow === true,
      isOpenEnded: kind === "wind" ? !next : !next?.isKnown,
      ...sizeOf(kind, run),
      hours: run,
    });
    run = [];
  });
  return spells;
}

/**
 * Each unbroken run of rain, snow, storm or wind, earliest first. `start` and `end` are wall
 * values; a spell `isOpenEnded` where the forecast stops before it does.
 */
export const spellsOf = (hours) =>
  Object.keys(KINDS)
    .flatMap((kind) => spellsOfKind(kind, hours))
    .sort((a, b) => a.start - b.start);
