import { conditionKind } from "../../../../contract/conditions";
import { DAY, HOUR } from "../../../../contract/time";
import { highest, lowest } from "./figures";
import { fallsAs, outlookOf, OVERCAST } from "./precipitation";
import { sizesOf } from "./spells";

const FREEZING_RAIN = 67;
const THUNDERSTORM = 95;
const PLAIN_CODE = { rain: 63, snow: 73 };
const CODE_FOR = {
  rain: { drops: 61, showers: 80, steady: 63, heavy: 65 },
  snow: { light: 71, steady: 73, heavy: 75 },
};

/** The form that the day's icon and chance speak of: the likelier, else the longer. */
function mainForm(outlook, hours) {
  const leadOfSnow = (field) =>
    hours.reduce((lead, hour) => lead + (hour[field] === "snow") - (hour[field] === "rain"), 0);
  const lead =
    outlook.snow.chancePct - outlook.rain.chancePct ||
    leadOfSnow("wet") ||
    leadOfSnow("possible") ||
    leadOfSnow("form");
  return lead > 0 ? "snow" : "rain";
}

/** The sky of most of the daylight, so that one foggy hour does not make a foggy day. */
function prevailingSky(hours) {
  const coded = hours.filter((hour) => conditionKind(hour.conditionCode) !== "unknown");
  const daylight = coded.filter((hour) => hour.isDay !== false);
  const codes = (daylight.length ? daylight : coded).map((hour) => hour.conditionCode);
  if (!codes.length) return null;
  const fog = codes.filter((code) => conditionKind(code) === "fog");
  if (fog.length * 2 > codes.length) return fog[0];
  // The four dry codes are steps of cloud, from 0 to overcast.
  const cloud = codes.reduce((sum, code) => sum + Math.min(code, OVERCAST), 0);
  return Math.round(cloud / codes.length);
}

function dayCode(row, hours, { form, size, isLikely }) {
  const storm = hours.find((hour) => hour.isStorm && hour.wet === form);
  if (storm) return Math.max(storm.conditionCode, THUNDERSTORM);
  if (!isLikely)
    return prevailingSky(hours) ?? (fallsAs(row.conditionCode) ? OVERCAST : row.conditionCode);
  if (size?.isFreezing) return FREEZING_RAIN;
  if (size?.strength) return CODE_FOR[form][size.strength];
  return fallsAs(row.conditionCode) === form ? row.conditionCode : PLAIN_CODE[form];
}

/**
 * One day of the forecast: the source's `row`, with its range, sky, chance and amount all taken
 * from the same `hours`. Today has `current`, and its hours are those that are left.
 */
export function readDay({ row, wall, hours, current }) {
  const outlook = outlookOf(row, hours, current?.isForecast ? null : current?.falls);
  const form = mainForm(outlook, hours);
  const sizes = sizesOf(hours).sort((a, b) => (b.form === form) - (a.form === form));
  const size = sizes.find((each) => each.form === form) ?? null;
  const isLikely = outlook[form].likely;

  const isCovered = hours.at(-1)?.wall >= wall + DAY - HOUR;
  const isRestOfDay = Boolean(current) && isCovered;
  const served = isRestOfDay ? [] : [{ tempC: row.minC }, { tempC: row.maxC }];
  const temps = [...served, ...hours, ...(current ? [current] : [])];

  return {
    ...row,
    ...outlook,
    wall,
    hours,
    isCovered,
    isRestOfDay,
    minC: lowest(temps, "tempC"),
    maxC: highest(temps, "tempC"),
    conditionCode: dayCode(row, hours, { form, size, isLikely }),
    isDay: !hours.length || hours.some((hour) => hour.isDay !== false),
    form,
    chancePct: outlook[form].chancePct,
    isLikely,
    size,
    sizes,
    gustKph: highest(hours, "gustKph"),
  };
}
