import { conditionKind } from "../../../../contract/conditions";

const LIKELY_PCT = 40;
/** The least that forecasts count as precipitation. */
const MEASURABLE_MM = 0.1;
const SNOW_AT_OR_BELOW_C = 0;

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

/**
 * Adds to an hour `form` (what would fall), `falls` (the form, if the forecast has it falling) and
 * `wet` (the form, if it is likely). A code describes an instant, so the next hour's can tell the form.
 */
export function withPrecipitation(hour, nextHour) {
  const form =
    fallsAs(hour.conditionCode) ??
    fallsAs(nextHour?.conditionCode) ??
    (hour.tempC <= SNOW_AT_OR_BELOW_C ? "snow" : "rain");
  const falls = hour.precipMm >= MEASURABLE_MM || fallsAs(hour.conditionCode) !== null;
  const isWet = hour.rainChancePct === null ? falls : hour.rainChancePct >= LIKELY_PCT;
  return { ...hour, form, falls: falls ? form : null, wet: isWet ? form : null };
}

/**
 * A day's `{rain, snow}`, each `{chancePct, likely}`: from the hours given where their chance is
 * known, else from the day's own figure, else by amount and code.
 */
export function outlookOf(day, hours) {
  const known = hours.filter((hour) => hour.rainChancePct !== null);
  const dailyPct = known.length ? null : (day?.rainChancePct ?? null);
  const dailyForm = fallsAs(day?.conditionCode) ?? "rain";

  const outlook = (form) => {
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
