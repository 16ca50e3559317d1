import { HOUR } from "../../../../contract/time";
import { highest } from "./exposure";
import { amountOf, spellsWithin } from "./wetness";

export const HEAT_FROM_C = 35;
export const FROSTBITE_FROM_C = -27;
const GUSTS_FROM_KPH = { foot: 55, bike: 45 };
export const HEAVY_FROM_MM_AN_HOUR = 4;
export const HEAVY_FROM_MM = 15;

const WET_GROUND_LASTS_MS = 12 * HOUR;

/** An hour's moment for the reader: its start, or their going out if that is later. */
function metAt(hour, { plan, reading }) {
  const { start } = plan.outings.find(({ end }) => end > hour.wall);
  const wall = Math.max(hour.wall, start);
  return { wall, isNow: wall === reading.wall };
}

function storm({ plan, reading }) {
  const spells = spellsWithin("storm", plan.outings, reading);
  if (!spells.length) return null;
  const isLikely = spells.some(({ hours }) => hours.some((hour) => hour.wet));
  return { kind: "storm", periods: spells, spells, isLikely };
}

function frostbite({ exposure }) {
  const at = highest(exposure.moments, (moment) => -moment.feelsC);
  return at.feelsC <= FROSTBITE_FROM_C ? { kind: "frostbite", at, feelsC: at.feelsC } : null;
}

function heat({ exposure }) {
  const at = highest(exposure.moments, (moment) => moment.airFeelsC);
  return at.airFeelsC >= HEAT_FROM_C ? { kind: "heat", at, feelsC: at.airFeelsC } : null;
}

function ice(day) {
  const { exposure, reading } = day;
  const rainy = [...reading.earlierHours, ...reading.hours].filter(({ falls }) => falls === "rain");
  const followsRain = ({ wall }) =>
    rainy.some((hour) => hour.wall <= wall && wall - hour.wall <= WET_GROUND_LASTS_MS);
  const glazed = exposure.hours.find((hour) => hour.isFreezingRain);
  if (glazed) return { kind: "glaze", at: metAt(glazed, day) };
  const at = exposure.moments.find((moment) => moment.tempC <= 0 && followsRain(moment));
  return at ? { kind: "ice", at } : null;
}

const gustOf = (hour) => Math.max(hour.gustKph ?? 0, hour.windKph ?? 0);

function gusts(day) {
  const limitKph = GUSTS_FROM_KPH[day.record.travel];
  const gusty = day.exposure.hours.filter((hour) => gustOf(hour) >= limitKph);
  if (!gusty.length) return null;
  const peak = highest(gusty, gustOf);
  return {
    kind: "gusts",
    at: metAt(peak, day),
    gustKph: gustOf(peak),
    limitKph,
    spells: spellsWithin("wind", day.plan.outings, day.reading),
    isInRain: gusty.some((hour) => hour.wet === "rain"),
  };
}

/** Given by its spells where they are heavy as a whole, else by its worst hour. */
function heavyRain(day) {
  const { plan, reading, exposure } = day;
  const rainy = exposure.hours.filter((hour) => hour.form === "rain" && hour.precipMm > 0);
  const isHeavy = (hour) => hour.precipMm >= HEAVY_FROM_MM_AN_HOUR;
  const likelyMm = amountOf(rainy.filter((hour) => hour.wet));
  const isSoaking = likelyMm >= HEAVY_FROM_MM;
  if (!isSoaking && !rainy.some(isHeavy)) return null;

  const isLikely = isSoaking || rainy.some((hour) => hour.wet && isHeavy(hour));
  const peak = highest(
    isLikely ? rainy.filter((hour) => hour.wet) : rainy,
    (hour) => hour.precipMm,
  );
  const spells = spellsWithin("rain", plan.outings, reading);
  const isWhole = isLikely && (isSoaking || spells.every(({ hours }) => hours.every(isHeavy)));
  return {
    kind: isLikely ? "heavyRain" : "heavyShowers",
    ...(isWhole ? { periods: spells, spells } : { at: metAt(peak, day) }),
    amountMm: isLikely ? likelyMm : amountOf(rainy),
    isSoaking,
    mmAnHour: peak.precipMm,
  };
}

/** The dangers that the reader meets while out, the gravest first. */
export const warningsFor = (day) =>
  [storm, frostbite, heat, ice, gusts, heavyRain].map((warning) => warning(day)).filter(Boolean);
