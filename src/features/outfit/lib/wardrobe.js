import { conditionKind } from "../../../../contract/conditions";
import { highest } from "./exposure";
import { amountOf } from "./wetness";

export const WINDY_OVER_KPH = { foot: 40, bike: 25 };
const LYING_SNOW_CM = 1;
const PUDDLES_FROM_MM = 5;
const CLEAR_SKIES = ["clear", "mostlyClear", "partlyCloudy"];

// A rule is handed the day (see adviseOutfit) and returns its reason, `{why, …figures}`, or nothing.

const coldest = ({ exposure }) => highest(exposure.moments, (moment) => -moment.feelsC);
const warmest = ({ exposure }) => highest(exposure.moments, (moment) => moment.feelsC);

const colderThan =
  (footC, bikeC = footC) =>
  (day) => {
    const limitC = (day.record.travel === "bike" ? bikeC : footC) + day.shiftC;
    const at = coldest(day);
    return at.feelsC < limitC && { why: "cold", at, limitC };
  };

const neverBelow = (usualC) => (day) => {
  const limitC = usualC + day.shiftC;
  const at = coldest(day);
  return at.feelsC >= limitC && { why: "warm", at, limitC };
};

const inRain = ({ rain }) => rain && { why: "rain", fall: rain };
const inSnow = ({ snow }) => snow && { why: "snow", fall: snow };

const onLyingSnow = ({ lyingSnowCm }) =>
  lyingSnowCm >= LYING_SNOW_CM && { why: "lyingSnow", lyingSnowCm, limitCm: LYING_SNOW_CM };

function inPuddles({ exposure, warnings }) {
  const amountMm = amountOf(exposure.hours.filter((hour) => hour.wet === "rain"));
  const isDeep = amountMm >= PUDDLES_FROM_MM || warnings.some(({ kind }) => kind === "heavyRain");
  return isDeep && { why: "puddles", amountMm, limitMm: PUDDLES_FROM_MM };
}

function inWind({ exposure, record }) {
  const limitKph = WINDY_OVER_KPH[record.travel];
  const at = highest(exposure.moments, (moment) => moment.windKph ?? 0);
  return at.windKph > limitKph && { why: "wind", at, limitKph };
}

/** With no hours stated the umbrella stays, and the warning of gusts speaks against it. */
function suitsUmbrella({ record, plan, warnings }) {
  const isBlownOut = plan.occasion !== "usual" && warnings.some(({ isInRain }) => isInRain);
  return record.travel === "foot" && record.rainGear === "umbrella" && !isBlownOut;
}

const dryDaylight = ({ exposure }) =>
  exposure.hours.filter((hour) => hour.isDay !== false && !hour.wet && !hour.falls);

const inSunOf = (limitUv) => (day) => {
  const at = highest(dryDaylight(day), (hour) => hour.uvIndex ?? 0);
  return at?.uvIndex >= limitUv && { why: "sun", at, limitUv };
};

/** Where the source gives no UV, a clear sky on a warm day stands for it. */
const inGlareOf = (limitUv) => (day) => {
  const clear = dryDaylight(day).filter(
    (hour) => hour.isDay && CLEAR_SKIES.includes(conditionKind(hour.conditionCode)),
  );
  const at = highest(clear, (hour) => hour.uvIndex ?? 0);
  if (at?.uvIndex >= limitUv) return { why: "sun", at, limitUv };
  return at?.uvIndex === null && warmest(day).feelsC >= day.edges.at(-2) && { why: "clear", at };
};

const isDry = ({ rain, snow }) => !rain && !snow;
const isHot = (day) => warmest(day).feelsC > day.edges.at(-1);
const leavesDry = ({ exposure, warnings }) =>
  !exposure.hours[0]?.wet && !warnings.some(({ kind }) => kind === "heavyRain");

const either =
  (...rules) =>
  (day) =>
    rules.map((rule) => rule(day)).find(Boolean);
const when = (holds, rule) => (day) => holds(day) && rule(day);

/**
 * Everything that can be advised. A row gives:
 *
 * - `layer`: its place on the figure. Of two items for one layer, the earlier row is worn.
 * - `band` (a garment: its rank, coldest first) or `rule` (any other item).
 * - `en` and `ru`: its `name`, and where they differ, its `short` one, the form after "take", and
 *   its name over a t-shirt (`light`).
 * - `leads`: it stands in the headline. `comesWith`: items that a garment's headline names.
 */
export const WARDROBE = [
  {
    id: "heavyCoat",
    layer: "body",
    band: 0,
    comesWith: ["hat", "gloves"],
    en: { name: "heavy coat", take: "a heavy coat" },
    ru: { name: "пуховик" },
  },
  {
    id: "warmCoat",
    layer: "body",
    band: 1,
    en: { name: "warm coat", take: "a warm coat" },
    ru: { name: "тёплое пальто", short: "пальто" },
  },
  {
    id: "jacket",
    layer: "body",
    band: 2,
    en: { name: "jacket", take: "a jacket" },
    ru: { name: "куртка", take: "куртку" },
  },
  {
    id: "lightJacket",
    layer: "body",
    band: 3,
    en: { name: "light jacket or sweater", short: "sweater", take: "a sweater" },
    ru: { name: "лёгкая куртка или свитер", short: "свитер", take: "свитер" },
  },
  {
    id: "tShirt",
    layer: "body",
    band: 4,
    en: { name: "t-shirt", take: "a t-shirt" },
    ru: { name: "футболка", take: "футболку" },
  },
  {
    id: "lightClothing",
    layer: "body",
    band: 5,
    en: { name: "light clothing" },
    ru: { name: "лёгкая одежда" },
  },
  {
    id: "umbrella",
    layer: "overhead",
    leads: true,
    rule: when(suitsUmbrella, inRain),
    en: { name: "umbrella" },
    ru: { name: "зонт" },
  },
  {
    id: "raincoat",
    layer: "shell",
    leads: true,
    rule: when((day) => !suitsUmbrella(day), inRain),
    en: { name: "raincoat" },
    ru: { name: "дождевик" },
  },
  {
    id: "windproof",
    layer: "shell",
    // The clothing rule asks about the wind now; wind later in the day goes in the line below.
    leads: ({ plan, exposure, record }) =>
      plan.occasion !== "usual" || exposure.departure.windKph > WINDY_OVER_KPH[record.travel],
    rule: inWind,
    en: { name: "windproof layer", short: "windproof" },
    ru: { name: "непродуваемая одежда", short: "защита от ветра", light: "ветровка" },
  },
  {
    id: "hat",
    layer: "head",
    rule: colderThan(0),
    en: { name: "hat" },
    ru: { name: "шапка" },
  },
  {
    id: "gloves",
    layer: "hands",
    rule: colderThan(0, 7),
    en: { name: "gloves" },
    ru: { name: "перчатки" },
  },
  {
    id: "scarf",
    layer: "neck",
    rule: colderThan(-5),
    en: { name: "scarf" },
    ru: { name: "шарф" },
  },
  {
    id: "boots",
    layer: "feet",
    rule: either(inSnow, onLyingSnow, colderThan(-10)),
    en: { name: "boots" },
    ru: { name: "зимняя обувь" },
  },
  {
    id: "hood",
    layer: "hood",
    rule: when(({ snow }) => snow?.isMet, inSnow),
    en: { name: "hood" },
    ru: { name: "капюшон" },
  },
  {
    id: "waterproofShoes",
    layer: "feet",
    rule: inPuddles,
    en: { name: "waterproof shoes" },
    ru: { name: "непромокаемая обувь" },
  },
  {
    id: "shorts",
    layer: "legs",
    rule: when(isHot, neverBelow(18)),
    en: { name: "shorts" },
    ru: { name: "шорты" },
  },
  {
    id: "sunglasses",
    layer: "eyes",
    rule: when(isDry, inGlareOf(3)),
    en: { name: "sunglasses" },
    ru: { name: "тёмные очки" },
  },
  {
    id: "sunHat",
    layer: "head",
    rule: when((day) => isDry(day) && isHot(day), inGlareOf(6)),
    en: { name: "sun hat" },
    ru: { name: "панама" },
  },
  {
    id: "sunscreen",
    layer: "skin",
    rule: when(leavesDry, inSunOf(6)),
    en: { name: "sunscreen" },
    ru: { name: "крем от солнца" },
  },
];

const BY_ID = Object.fromEntries(WARDROBE.map((item) => [item.id, item]));

export const itemOf = (id) => BY_ID[id];

/** The garments' ids, by band. */
export const GARMENTS = WARDROBE.filter((item) => !item.rule).map(({ id }) => id);

/** What the reader can switch off. Rain gear is chosen instead. */
export const OPTIONAL_ITEMS = WARDROBE.filter((item) => item.rule && item.leads !== true).map(
  ({ id }) => id,
);

/** What to wear besides `garment`, as `{id, place, reason}`; `place` is "garment", "headline" or "kit". */
export function itemsFor(garment, day) {
  const taken = new Set();
  return WARDROBE.flatMap(({ id, layer, rule, leads }) => {
    if (!rule || taken.has(layer) || day.record.itemsOff.includes(id)) return [];
    const isPart = itemOf(garment).comesWith?.includes(id);
    const reason = rule(day) || null;
    if (!reason && !isPart) return [];
    taken.add(layer);
    const isLeading = typeof leads === "function" ? leads(day) : leads;
    return { id, reason, place: isPart ? "garment" : isLeading ? "headline" : "kit" };
  });
}
