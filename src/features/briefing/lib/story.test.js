import * as fc from "fast-check";
import { HOUR, MINUTE } from "../../../../contract/time";
import { buildSnapshot } from "../../../../test/builders";
import { checkStory } from "../../../../test/storyChecker";
import { storyTeller } from "../../../../test/storyChecker/storyTeller";

const MIDNIGHT = Date.parse("2027-03-03T00:00:00Z");
const storiesAt = storyTeller((path) => require(`../../../${path}`));

const tenths = (min, max) => fc.integer({ min: min * 10, max: max * 10 }).map((n) => n / 10);
const DRY_CODES = [0, 1, 2, 3, 45];
const WET_CODES = [51, 61, 63, 65, 66, 71, 73, 80, 95];

// Code, chance and amount are drawn apart, since a source's own often disagree.
const stretch = fc.record({
  length: fc.integer({ min: 1, max: 8 }),
  warming: tenths(-1.5, 1.5),
  chill: tenths(-2, 8),
  sky: fc.oneof(
    fc.record({ conditionCode: fc.constantFrom(...DRY_CODES), rainChancePct: fc.nat(30) }),
    fc.record({
      conditionCode: fc.constantFrom(...DRY_CODES, ...WET_CODES),
      rainChancePct: fc.nat(100),
      precipMm: fc.constantFrom(0, 0.1, 0.4, 1.5, 5),
    }),
  ),
  snowShare: fc.constantFrom(0, 0, 0, 1),
  windKph: fc.nat(45),
  gustsAboveKph: fc.nat(30),
});

const madeUpDay = fc.record({
  startC: tenths(-30, 35),
  stretches: fc.array(stretch, { minLength: 6, maxLength: 14 }),
  minute: fc.nat(24 * 60 - 1),
  seenCode: fc.option(fc.constantFrom(...DRY_CODES, ...WET_CODES), { freq: 2 }),
});

function snapshotOf({ startC, stretches, minute, seenCode }) {
  const pattern = stretches.flatMap((each) => Array(each.length).fill(each));
  let airC = startC;
  const hours = Array.from({ length: 120 }, (_, index) => {
    const { warming, chill, sky, snowShare, windKph, gustsAboveKph } =
      pattern[index % pattern.length];
    airC = airC + warming - (airC - startC) / 20;
    return {
      ...sky,
      tempC: Number(airC.toFixed(1)),
      feelsLikeC: Number((airC - chill).toFixed(1)),
      snowCm: (sky.precipMm ?? 0) * snowShare * 0.7,
      windKph,
      gustKph: windKph + gustsAboveKph,
      isDay: index % 24 >= 7 && index % 24 < 17,
    };
  });
  const day = (n) => {
    const temps = hours.slice((n + 1) * 24, (n + 2) * 24).map(({ tempC }) => tempC);
    return { minC: Math.min(...temps), maxC: Math.max(...temps) };
  };
  const now = MIDNIGHT + minute * MINUTE;
  const seen = seenCode !== null && { conditionCode: seenCode };
  return [buildSnapshot({ now, hour: (n) => hours[n + 24], day, ...seen }), now];
}

test("on any day the advice, the sentence and the rows agree with the forecast and each other", () => {
  const holds = (day) => {
    const [snapshot, now] = snapshotOf(day);
    for (const story of storiesAt(snapshot, now)) {
      expect({ ...story, ...checkStory(story, snapshot, now) }).toMatchObject({ faults: [] });
    }
  };
  fc.assert(fc.property(madeUpDay, holds), { seed: 11, numRuns: 300 });
});

describe("the checker", () => {
  const now = MIDNIGHT + 7 * HOUR;
  const RAIN = { conditionCode: 61, rainChancePct: 80, precipMm: 1 };
  const hour = (n) => (n === 8 || n === 18 ? RAIN : {});
  const snapshot = buildSnapshot({ now, hour });
  const [, story] = storiesAt(snapshot, now);

  test.each([
    { headline: "Jacket" },
    { headline: "T-shirt and umbrella" },
    { lines: ["Rain from 08:00 to 19:00"] },
    { lines: ["Thunderstorm from 08:00 to 09:00: stay near shelter"] },
    { sentence: "A dry day ahead." },
    { sentence: "Heavy rain around 08:00." },
    { sentence: "Showers around 08:00 (9 mm)." },
    { sentence: "Showers around 08:00. Warming to 9° by 14:00." },
    { sentence: "Showers around 08:00. It's 4° warmer than yesterday." },
    { sentence: "Showers around 08:00. Lovely." },
    { rows: ["Today, sunny, 7°, 80% chance of rain, showers"] },
    { rows: ["Today, 7°, 0% chance of rain, showers"] },
  ])("catches %j", (falsehood) => {
    expect(checkStory(story, snapshot, now).faults).toEqual([]);
    expect(checkStory({ ...story, ...falsehood }, snapshot, now).faults).not.toEqual([]);
  });
});
