import { conditionKind } from "../../../../contract/conditions";
import { HOUR } from "../../../../contract/time";
import { bandFor } from "./bands";

export const WINDY_OVER_KPH = 40;
export const SUNSCREEN_FROM_UV = 6;
const BAND_MARGIN_C = 2;
const WET_GROUND_LASTS_MS = 12 * HOUR;

// A finding is `{kind, hour, peak}`: the hour it starts to matter, and its strongest hour.

const highest = (hours, figure) =>
  hours.reduce((best, hour) => (figure(hour) > figure(best) ? hour : best));

function finding(kind, hours, figure = () => 0) {
  return hours.length ? { kind, hour: hours[0], peak: highest(hours, figure) } : null;
}

/** The farthest band reached in one direction; layers cover those in between. */
function bandChange(kind, moments, band, { comfort, feelsOf }) {
  const sign = kind === "warmer" ? 1 : -1;
  const beyond = moments.filter((hour) => {
    const feels = feelsOf(hour);
    if (feels === null) return false;
    return sign > 0 ? feels >= band.to + BAND_MARGIN_C : feels <= band.from - BAND_MARGIN_C;
  });
  if (!beyond.length) return null;
  const peak = highest(beyond, (hour) => sign * feelsOf(hour));
  const reached = bandFor(feelsOf(peak), comfort);
  const hour = beyond.find((each) => bandFor(feelsOf(each), comfort).id === reached.id);
  return { kind, hour, peak, band: reached, feelsLikeC: feelsOf(hour) };
}

function wetSpell(form, spans) {
  const wet = spans.filter((hour) => hour.wet === form);
  const found = finding(form, wet, (hour) => hour.rainChancePct ?? hour.precipMm);
  return found && { ...found, until: spans.find((hour) => hour.at > wet.at(-1).at) ?? null };
}

function isIcy(hour, timeline) {
  if (conditionKind(hour.conditionCode) === "freezingRain") return true;
  const isRecent = ({ at }) => at <= hour.at && hour.at - at <= WET_GROUND_LASTS_MS;
  return hour.tempC <= 0 && timeline.some((each) => each.falls === "rain" && isRecent(each));
}

/** All that an outing asks for beyond `band`, most important first. */
export function findingsFor({ moments, spans }, band, context) {
  const isStormy = (hour) => conditionKind(hour.conditionCode) === "thunderstorm";
  return [
    finding("thunder", moments.filter(isStormy)),
    finding(
      "ice",
      moments.filter((hour) => isIcy(hour, context.timeline)),
    ),
    wetSpell("rain", spans),
    wetSpell("snow", spans),
    bandChange("colder", moments, band, context),
    finding(
      "wind",
      moments.filter((hour) => hour.windKph > WINDY_OVER_KPH),
      (hour) => hour.windKph,
    ),
    bandChange("warmer", moments, band, context),
    finding(
      "sun",
      spans.filter((hour) => hour.uvIndex >= SUNSCREEN_FROM_UV),
      (hour) => hour.uvIndex,
    ),
  ].filter(Boolean);
}
