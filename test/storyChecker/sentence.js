// Each rule is a pattern of the weather sentence, and whether what it caught is true.
import { least, most, numberIn, reads } from "./facts.js";
import { chanceIsTrue, clockAt, fallIsTrue, formIn, sizeIsTrue, stormIsTrue } from "./falls.js";

const WET_WORDS = /rain|drizzle|shower|snow|storm/i;

/** In the evening the sentence looks ahead to 08:00. */
const horizonOf = ({ clock }) => (clock >= 18 ? 32 : 24);
const ahead = (facts) => facts.between(0, horizonOf(facts));

function presentIsTrue([, condition, temp, feels], { present }) {
  const gap = present.feelsLikeC === null ? 0 : Math.abs(present.feelsLikeC - present.tempC);
  return (
    reads(temp, present.tempC) &&
    (feels ? reads(feels, present.feelsLikeC) && gap >= 2.95 : gap < 3) &&
    (!condition || WET_WORDS.test(condition) === Boolean(present.isFalling))
  );
}

function trendIsTrue([, way, temp, time], facts) {
  const clock = clockAt(time, facts.clock);
  const isThen = facts.between(clock, clock + 1).some((hour) => reads(temp, hour.tempC));
  const tillThen = facts.between(0, clock + 1);
  if (way === "Falling") {
    return isThen && numberIn(temp) < facts.present.tempC && reads(temp, least(tillThen, "tempC"));
  }
  return isThen && numberIn(temp) > facts.present.tempC && reads(temp, most(ahead(facts), "tempC"));
}

function gustIsTrue([, gust, time], facts) {
  const clock = time ? clockAt(time, facts.clock) : facts.present.clock;
  return facts.between(clock, clock + 1).some((hour) => reads(gust, hour.gustKph));
}

function comparisonIsTrue([, gap, way], facts) {
  const today = facts.between(8, 20);
  const isSameHour = ({ clock }) => today.some((hour) => hour.clock === clock + 24);
  const warmer = most(today, "tempC") - most(facts.all.filter(isSameHour), "tempC");
  // One of the hours may be missing, on a day that the clocks change or the station was silent.
  return Math.abs((way === "warmer" ? warmer : -warmer) - gap) <= 1.5;
}

/** The sizes of spells whose hours the advice gave. Others may follow, so amounts are bounds. */
function expectedIsTrue([, sizes], facts) {
  return sizes.split(" and ").every((size) => {
    const hours = ahead(facts);
    return hours.some((_, count) =>
      hours.some((__, from) => sizeIsTrue(size, formIn(size), hours.slice(from, count + 1))),
    );
  });
}

export const SENTENCE_RULES = [
  [/^(?:It's|(.+) and) (\S+)° now(?:, but it feels like (\S+)°)?$/, presentIsTrue],
  [/^(Warming|Falling) to (\S+)° by (\S+)$/, trendIsTrue],
  [
    /^It gets no warmer today$/,
    (_, facts) => most(facts.between(0, 24), "tempC") < facts.present.tempC + 1,
  ],
  [/^It's (\d+)° (warmer|colder) than yesterday$/, comparisonIsTrue],
  [
    /^(A dry (day|night) ahead|Dry for the rest of the day)$/,
    (_, facts) => ahead(facts).every((hour) => !hour.isPossible && hour.rainChancePct !== null),
  ],
  [
    /^A small chance of (rain|snow)$/,
    ([, form], facts) =>
      most(ahead(facts), "rainChancePct") < 25 &&
      ahead(facts).some((hour) => hour.isPossible && hour.forms.includes(form)),
  ],
  [
    /^A (\d+)% chance of (rain|snow) to(day|night)$/,
    ([, chance, form], facts) => chance < 40 && chanceIsTrue(chance, form, ahead(facts)),
  ],
  [/^Gusts to (\d+) km\/h(?: around (\S+))?$/, gustIsTrue],
  [/^Expect (.+)$/, expectedIsTrue],
  [/^(Strong t|T)hunderstorms/, ({ input }, facts) => stormIsTrue(input, facts, horizonOf(facts))],
  [
    /rain|drops|showers|snow/i,
    ({ input }, facts) =>
      input.split(", then ").every((clause) => fallIsTrue(clause, facts, horizonOf(facts))),
  ],
];
