import { bandFor } from "./bands";
import { findingsFor, WINDY_OVER_KPH } from "./findings";
import { dayAfter, hoursOf, outingAt, USUAL_HOURS } from "./hoursOut";

const EXTRA_FOR = {
  rain: "umbrella",
  snow: "snow",
  wind: "windproof",
  ice: "ice",
  thunder: "thunder",
  sun: "sunscreen",
};
const WET_FORMS = ["rain", "snow"];

const extrasOf = (kinds) => [...new Set(kinds.map((kind) => EXTRA_FOR[kind]).filter(Boolean))];

function tomorrowMorning(outing, reading, context) {
  const hours = hoursOf(dayAfter(outing), reading.hours);
  const [first] = hours.moments;
  if (!first) return null;
  const feelsLikeC = first.feelsLikeC ?? first.tempC;
  const band = bandFor(feelsLikeC, context.comfort);
  const kinds = findingsFor(hours, band, context).map(({ kind }) => kind);
  const carried = kinds.filter((kind) => [...WET_FORMS, "wind"].includes(kind));
  return { band, feelsLikeC, hour: first, items: extrasOf(carried) };
}

/** Rain that is due today, though not while the reader is out. */
function whileIndoors(form, { hoursLeft }, outing, isOver) {
  const wet = hoursLeft.filter((hour) => hour.wet === form);
  if (!wet.length) return [];
  const later = wet.find((hour) => hour.wall >= outing.end);
  const timing = isOver ? "tonight" : later ? "afterOuting" : "beforeOuting";
  return { kind: form, hour: later ?? wet[0], peak: later ?? wet[0], timing };
}

/**
 * What to wear, from a weather reading. `band` and `items` are the headline: the feels-like now,
 * the rest of today's rain, the wind now. `findings` carry it through the reader's hours out.
 */
export function adviseOutfit(reading, { hoursOut, comfort }) {
  const { current, outlook } = reading;
  const feelsLikeC = current.feelsLikeC ?? current.tempC;
  const band = bandFor(feelsLikeC, comfort);
  const context = {
    comfort,
    timeline: [...reading.earlierHours, ...reading.hours],
    // Air temperature stands in only for a source with no feels-like, so like is compared with like.
    feelsOf: (hour) => (current.feelsLikeC === null ? hour.tempC : hour.feelsLikeC),
  };

  const outing = outingAt(reading.wall, hoursOut ?? USUAL_HOURS);
  const isOver = reading.wall >= outing.end;
  const found = isOver ? [] : findingsFor(hoursOf(outing, reading.hours), band, context);
  const isFound = (form) => found.some(({ kind }) => kind === form);
  const forms = WET_FORMS.filter((form) => outlook[form].likely || isFound(form));
  const indoors = forms
    .filter((form) => !isFound(form))
    .flatMap((form) => whileIndoors(form, reading, outing, isOver));
  const headline = [...forms, ...(current.windKph > WINDY_OVER_KPH ? ["wind"] : [])];

  return {
    band,
    feelsLikeC,
    windKph: current.windKph,
    outlook,
    items: extrasOf(headline),
    findings: [...found, ...indoors],
    extras: extrasOf([...headline, ...found.map(({ kind }) => kind)]),
    tomorrow: isOver ? tomorrowMorning(outing, reading, context) : null,
  };
}
