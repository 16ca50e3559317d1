// An hour's code, chance and amount come from different models and often disagree.
// They are settled here, once, so that no word or icon has to choose between them.
import { conditionKind, SNOW_CM_PER_MM } from "../../../../contract/conditions";

export const LIKELY_PCT = 40;
export const POSSIBLE_PCT = 25;
/** The least that forecasts count as precipitation. */
const MEASURABLE_MM = 0.1;
const SNOW_AT_OR_BELOW_C = 0;
export const OVERCAST = 3;
const LIGHTEST_CODE = { rain: 61, snow: 71 };

export const FORMS = ["rain", "snow"];

const FALLS_AS = {
  drizzle: "rain",
  rain: "rain",
  showers: "rain",
  freezingRain: "rain",
  thunderstorm: "rain",
  snow: "snow",
  snowShowers: "snow",
};

export const fallsAs = (code) => FALLS_AS[conditionKind(code)] ?? null;
const isThunder = (code) => conditionKind(code) === "thunderstorm";
const isFreezing = (code) => conditionKind(code) === "freezingRain";

function formOf({ precipMm, snowCm, tempC }, code, nextCode) {
  // The source gives a snow code for a trace of it, so the amounts have the last word.
  if (snowCm !== null && precipMm >= MEASURABLE_MM && !isFreezing(code)) {
    return snowCm / SNOW_CM_PER_MM >= precipMm / 2 ? "snow" : "rain";
  }
  return fallsAs(code) ?? fallsAs(nextCode) ?? (tempC <= SNOW_AT_OR_BELOW_C ? "snow" : "rain");
}

/**
 * Adds to an hour its `form` (what would fall), and that form again as `wet` (it is likely),
 * `possible` (it is at least possible) and `falls` (the forecast gives an amount). Its code then
 * shows rain or snow exactly when the hour is wet, and thunder only where rain is possible.
 */
export function settleHour(row, nextRow) {
  const { rainChancePct: chance, precipMm, conditionCode: ownCode } = row;
  const hasAmount = precipMm >= MEASURABLE_MM;
  const isCoded = fallsAs(ownCode) !== null;
  const falls = hasAmount || (isCoded && precipMm === null && chance !== 0);
  const isWet = chance === null ? falls : chance >= LIKELY_PCT;
  const isPossible = isWet || falls || chance >= POSSIBLE_PCT;

  // A backend that sends no gusts stamps the code at its hour's end, so an amount borrows the next.
  const isCodeLate = hasAmount && !isCoded && row.gustKph === null;
  const code = isCodeLate ? (nextRow?.conditionCode ?? null) : ownCode;
  const form = formOf(row, code, nextRow?.conditionCode);
  const isStorm = isPossible && isThunder(code);

  let conditionCode = isCoded ? OVERCAST : ownCode;
  if (isWet) conditionCode = fallsAs(code) === form ? code : LIGHTEST_CODE[form];
  if (isStorm) conditionCode = code;

  return {
    ...row,
    conditionCode,
    snowCm: row.snowCm ?? (precipMm && (form === "snow" ? precipMm * SNOW_CM_PER_MM : 0)),
    form,
    falls: falls ? form : null,
    wet: isWet ? form : null,
    possible: isPossible ? form : null,
    isStorm,
    isFreezingRain: isPossible && isFreezing(code),
    isKnown: chance !== null || precipMm !== null || ownCode !== null,
  };
}

/** The present's code, less thunder in an hour that has no rain and no chance of it. */
export const settlePresentCode = (code, hour) =>
  isThunder(code) && hour?.isKnown && !hour.possible ? OVERCAST : code;

/** The present hour, given what is seen now: whatever is falling is certain. */
export function withPresent(hour, current) {
  const { conditionCode, falls, isForecast } = current;
  const present = { ...hour, ...current, falls: falls ?? hour.falls, isNow: true };
  if (!falls || isForecast) return present;
  return {
    ...present,
    rainChancePct: 100,
    form: falls,
    wet: falls,
    possible: falls,
    isStorm: hour.isStorm || isThunder(conditionCode),
    isFreezingRain: hour.isFreezingRain || isFreezing(conditionCode),
  };
}

/**
 * A day's `{rain, snow}`, each `{chancePct, likely}`: from the hours given where their chance is
 * known, else from the day's own figure, else by amount and code. `seen` is what is falling now.
 */
export function outlookOf(day, hours, seen = null) {
  const known = hours.filter((hour) => hour.rainChancePct !== null && !(seen && hour.isNow));
  const dailyPct =
    known.length || (seen && hours.length === 1) ? null : (day?.rainChancePct ?? null);
  const dailyForm = fallsAs(day?.conditionCode) ?? "rain";

  const outlook = (form) => {
    if (form === seen) return { chancePct: 100, likely: true };
    if (dailyPct !== null) {
      const chancePct = form === dailyForm ? dailyPct : 0;
      return { chancePct, likely: chancePct >= LIKELY_PCT };
    }
    const chances = known.map((hour) => (hour.form === form ? hour.rainChancePct : 0));
    return {
      chancePct: chances.length ? Math.max(...chances) : null,
      likely: hours.some((hour) => hour.wet === form),
    };
  };
  return { rain: outlook("rain"), snow: outlook("snow"), likelyPct: LIKELY_PCT };
}
