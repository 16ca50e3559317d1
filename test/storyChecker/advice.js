// The same for the advice of a reader who has set nothing.
import { mayBe, most, numberIn, reads, sum, surely } from "./facts.js";
import { clockAt, fallIsTrue, spansAreTrue, stormIsTrue } from "./falls.js";

const DAY_END = 24;
// The spec's bands, by the feels-like that each is worn between.
const BANDS = [
  [/^Heavy coat/, -Infinity, -10],
  [/^Warm coat/, -10, 0],
  [/^Jacket/, 0, 10],
  [/^Light jacket/, 10, 18],
  [/^T-shirt/, 18, 25],
  [/^Light clothing/, 25, Infinity],
];

const feelsOf = (hour) => hour.feelsLikeC ?? hour.tempC;
const today = (facts) => facts.between(0, DAY_END);

export function headlineIsTrue(headline, facts) {
  const [, from, to] = BANDS.find(([words]) => words.test(headline)) ?? [];
  const feels = feelsOf(facts.present);
  const isUmbrellaRight = /umbrella/.test(headline)
    ? today(facts).some(mayBe("rain"))
    : !today(facts).some(surely("rain"));
  const isWindRight = !/windproof/.test(headline) || most(facts.between(0, 25), "windKph") > 40;
  return feels >= from && feels <= to && isUmbrellaRight && isWindRight;
}

/** The hours on either side of the moment that a line names. */
function hoursAtMoment(line, facts) {
  const time = /\d\d:\d\d/.exec(line)?.[0];
  if (!time) return [facts.present];
  const clock = clockAt(time, facts.present.clock);
  return facts.between(clock, Math.ceil(clock) + 1);
}

function feelsIsTrue({ input, 1: feels }, facts) {
  const around = hoursAtMoment(input, facts).map(feelsOf);
  const value = numberIn(feels);
  return value >= Math.min(...around) - 0.55 && value <= Math.max(...around) + 0.55;
}

function iceIsTrue({ input }, facts) {
  const hours = hoursAtMoment(input, facts);
  const isWetGround = (hour) =>
    hour.clock <= hours.at(-1).clock &&
    hour.clock >= hours[0].clock - 13 &&
    hour.isPossible &&
    hour.forms.includes("rain");
  return hours.some((hour) => hour.tempC <= 0) && facts.all.some(isWetGround);
}

function heavyRainIsTrue({ input, 1: amount, 2: isHourly }, facts) {
  const isTimeRight = /around|(now|this hour):/.test(input)
    ? hoursAtMoment(input, facts).some((hour) => hour.precipMm > 0)
    : spansAreTrue(input.split(": ")[0], facts, DAY_END, mayBe("rain"), surely("rain"));
  const hours = today(facts);
  if (isHourly) return isTimeRight && hours.some((hour) => reads(amount, hour.precipMm));
  return isTimeRight && amount >= 15 && amount <= sum(hours, "precipMm") + 0.5;
}

const isDoubtful = (hour) => !hour.isLikely && (hour.isPossible || hour.precipMm > 0);
const gustOf = (hour) => Math.max(hour.gustKph, hour.windKph);

export const ADVICE_RULES = [
  [/^Thunderstorm/, ({ input }, facts) => stormIsTrue(input, facts, DAY_END)],
  [/eels like (\S+)°/, feelsIsTrue],
  [/^(Cover your face|Take water)$/, () => true],
  [/^Ice underfoot/, iceIsTrue],
  [
    /^Freezing rain and ice/,
    ({ input }, facts) => hoursAtMoment(input, facts).some((hour) => hour.isGlazed),
  ],
  [
    /^Gusts up to (\d+) km\/h/,
    ({ input, 1: gust }, facts) =>
      hoursAtMoment(input, facts).some((hour) => reads(gust, gustOf(hour))),
  ],
  [/: ([\d.]+) mm( an hour)?$/, heavyRainIsTrue],
  [
    /^(Showers|Snow) possible/,
    ({ input }, facts) => spansAreTrue(input, facts, DAY_END, isDoubtful, () => false),
  ],
  [/rain|showers|snow/i, ({ input }, facts) => fallIsTrue(input, facts, DAY_END)],
];
