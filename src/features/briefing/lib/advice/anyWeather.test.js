import * as fc from "fast-check";
import { CONDITION_CODES } from "../../../../../contract/conditions";
import { HOUR } from "../../../../../contract/time";
import { advise, wordsOf } from "../../../../../test/adviceDays";
import { localeOf } from "../../../../../test/builders";
import { findingWithoutDigits } from "../../../outfit/lib/describeFindings";
import { figureLabel, occasionWords, shortOutfit } from "../../../outfit/lib/describeOutfit";
import { describeStop } from "../../../outfit/lib/describeStop";
import { explainOutfit } from "../../../outfit/lib/explainOutfit";
import { lookOf } from "../../../outfit/lib/look";
import { itemOf, OPTIONAL_ITEMS } from "../../../outfit/lib/wardrobe";

const tenths = (min, max) => fc.integer({ min: min * 10, max: max * 10 }).map((n) => n / 10);
const maybe = (value) => fc.option(value, { freq: 4 });
const twoDigits = (max) => fc.integer({ min: 0, max }).map((n) => String(n).padStart(2, "0"));
const clockTime = fc.tuple(twoDigits(23), twoDigits(59)).map((parts) => parts.join(":"));
const outings = fc.array(fc.record({ from: clockTime, to: clockTime }), { maxLength: 3 });

const anyHour = fc.record({
  tempC: tenths(-45, 50),
  feelsLikeC: maybe(tenths(-55, 55)),
  conditionCode: maybe(fc.constantFrom(...CONDITION_CODES, 1234)),
  rainChancePct: maybe(fc.integer({ min: 0, max: 100 })),
  precipMm: maybe(fc.oneof(fc.constant(0), tenths(0, 8))),
  windKph: maybe(tenths(0, 60)),
  gustKph: maybe(tenths(0, 90)),
  uvIndex: maybe(tenths(0, 11)),
  isDay: maybe(fc.boolean()),
});

const anyDay = fc.record({
  hours: fc.array(anyHour, { minLength: 1, maxLength: 9 }),
  dailyChance: maybe(fc.integer({ min: 0, max: 100 })),
  at: fc.integer({ min: 0, max: 1439 }).map((minute) => minute / 60),
  offset: fc.constantFrom(-600, 0, 330, 345, 780),
  isTomorrow: fc.boolean(),
  reader: fc.record({
    outings: maybe(fc.record({ workday: outings, dayOff: outings })),
    workdays: fc.subarray([2, 3, 4], { minLength: 1 }),
    travel: fc.constantFrom("foot", "bike"),
    rainGear: fc.constantFrom("umbrella", "raincoat"),
    comfort: fc.constantFrom("runsCold", "neutral", "runsWarm"),
    learnedC: fc.integer({ min: -6, max: 6 }),
    itemsOff: fc.subarray(OPTIONAL_ITEMS, { maxLength: 2 }),
  }),
});

/** Checks each advice, with the weather of the hours that its outings touch. */
function forAnyDay(seed, check) {
  const property = fc.property(anyDay, ({ hours, dailyChance, ...options }) => {
    const hour = (n) => hours[(n + 24) % hours.length];
    const advice = advise(hour, { ...options, day: () => ({ rainChancePct: dailyChance }) });
    const midnight = advice.day - (options.isTomorrow ? 24 * HOUR : 0);
    const hoursOut = Array.from({ length: 96 }, (_, n) => n).filter((n) =>
      advice.outings.some(
        ({ start, end }) => start < midnight + (n + 1) * HOUR && end > midnight + n * HOUR,
      ),
    );
    check(advice, options.reader, hoursOut.map(hour));
  });
  fc.assert(property, { seed, numRuns: 250 });
}

test("there are whole sentences in both languages, and words with no digit", () => {
  forAnyDay(2, (advice) => {
    for (const locale of [localeOf("en"), localeOf("ru")]) {
      const vague = [...advice.warnings, ...advice.notes]
        .filter(({ kind }) => kind !== "dodge")
        .map((finding) => findingWithoutDigits(finding, advice, locale));
      const reasons = explainOutfit(advice, locale);
      const text = [
        ...wordsOf(advice, locale),
        ...vague,
        ...reasons.flatMap(({ title, figure, rule }) => [title, figure, rule]),
        ...advice.stops.map((stop) => describeStop(stop, locale).spoken),
        ...[occasionWords(advice, locale)].filter(Boolean),
        shortOutfit(advice, locale),
        figureLabel(lookOf(advice), locale),
      ].join("\n");
      expect(text).not.toMatch(/NaN|undefined|null|false|Infinity|\{\{|outfit\.|−0°|^ ?$| $/m);
      expect(vague.join()).not.toMatch(/\d/);
      expect(new Set(reasons.map(({ id }) => id)).size).toBe(reasons.length);
      if (locale.language === "ru") expect(text).not.toMatch(/[a-z]/i);
    }
  });
});

test("the outfit can be worn, and is the reader's", () => {
  forAnyDay(3, (advice, reader, hoursOut) => {
    const { items } = lookOf(advice);
    const wears = (...ids) => ids.some((id) => items.includes(id));
    expect(new Set(items.map((id) => itemOf(id).layer)).size).toBe(items.length);
    expect(wears(...reader.itemsOff)).toBe(false);
    expect(wears("umbrella") && (reader.travel === "bike" || wears("raincoat"))).toBe(false);
    const isDark = hoursOut.every((hour) => hour.isDay === false);
    expect(wears("sunglasses", "sunHat") && (isDark || wears("umbrella", "raincoat"))).toBe(false);
  });
});

test("gusts while out are never left unsaid, nor said for other hours", () => {
  forAnyDay(4, (advice, { travel }, hoursOut) => {
    const limit = travel === "bike" ? 45 : 55;
    const isGusty = hoursOut.some(({ gustKph, windKph }) => Math.max(gustKph, windKph) >= limit);
    expect(wordsOf(advice).some((line) => line.startsWith("Gusts"))).toBe(isGusty);
  });
});

test("the picture's stops are few, in order, and within the outings", () => {
  forAnyDay(5, ({ stops, outings }) => {
    const walls = stops.map(({ wall }) => wall);
    expect([0, 2, 3, 4]).toContain(walls.length);
    expect(walls).toEqual([...new Set(walls)].sort((a, b) => a - b));
    expect(
      walls.filter((wall) => !outings.some(({ start, end }) => start <= wall && wall <= end)),
    ).toEqual([]);
  });
});
