import * as fc from "fast-check";
import * as v from "valibot";
import { CONDITION_CODES } from "../../../../contract/conditions";
import { HOUR } from "../../../../contract/time";
import { weatherSnapshot } from "../../../../contract/records/weather";
import { buildSnapshot, localeOf } from "../../../../test/builders";
import { describeWeather } from "../../weather/lib/describeWeather";
import { readWeather } from "../../weather/lib/readWeather";
import { adviseOutfit } from "../../outfit/lib/adviseOutfit";
import { bandFor, BANDS } from "../../outfit/lib/bands";
import { figureLabel, outfitHeadline, outfitLines } from "../../outfit/lib/describeOutfit";
import { explainOutfit } from "../../outfit/lib/explainOutfit";

const MIDNIGHT = Date.parse("2027-03-03T00:00:00Z");
const DEFAULTS = { hoursOut: { from: "08:00", to: "20:00" }, comfort: "neutral" };
const en = localeOf("en");

function advise(hour, { at = 8, settings, ...more } = {}) {
  const now = MIDNIGHT + at * HOUR;
  const reading = readWeather(buildSnapshot({ now, hour, ...more }), now);
  return adviseOutfit(reading, { ...DEFAULTS, ...settings });
}
const words = (advice, locale = en) => [
  outfitHeadline(advice, locale),
  ...outfitLines(advice, locale).map(({ text }) => text.replaceAll("*", "")),
];
const during = (from, to, values) => (n) => (n >= from && n < to ? values : {});
const WET = { rainChancePct: 70, conditionCode: 61, precipMm: 1 };

describe("the headline", () => {
  test.each([
    [-10.1, "Heavy coat, hat and gloves"],
    [-10, "Warm coat"],
    [-0.1, "Warm coat"],
    [0, "Jacket"],
    [9.9, "Jacket"],
    [10, "Light jacket or sweater"],
    [17.9, "Light jacket or sweater"],
    [18, "T-shirt"],
    [25, "T-shirt"],
    [25.1, "Light clothing and sun protection"],
  ])("at a feels-like of %d is %s", (feelsLikeC, headline) => {
    expect(words(advise(() => ({ feelsLikeC })))).toEqual([headline]);
  });

  test.each([
    [{ rainChancePct: 39 }, "Jacket"],
    [{ rainChancePct: 40 }, "Jacket and umbrella"],
    [{ windKph: 40 }, "Jacket"],
    [{ windKph: 40.1 }, "Jacket and windproof layer"],
    [{ windKph: 50, rainChancePct: 90 }, "Jacket, umbrella and windproof layer"],
    [{ feelsLikeC: 12, rainChancePct: 90 }, "Light jacket or sweater, plus umbrella"],
  ])("with %o is %s", (values, headline) => {
    expect(words(advise(() => values))[0]).toBe(headline);
  });

  test("is all that a snapshot with only the basic fields gives", () => {
    const now = new Date(2027, 2, 3, 8).getTime();
    const snapshot = v.parse(weatherSnapshot, {
      tempC: 8,
      feelsLikeC: 5,
      windKph: 12,
      hourly: [8, 14, 22].map((tempC, n) => ({
        time: new Date(now + n * HOUR).toISOString(),
        tempC,
      })),
      daily: [{ date: "2027-03-03", minC: 2, maxC: 22, rainChancePct: 60 }],
      fetchedAt: new Date(now).toISOString(),
    });
    const advice = adviseOutfit(readWeather(snapshot, now), DEFAULTS);
    expect(words(advice)).toEqual(["Jacket and umbrella"]);
    expect(explainOutfit(advice, en)[1].figure).toBe("60% chance of rain today");
  });

  test("moves a band for a reader who runs cold or warm", () => {
    const headline = (feelsLikeC, comfort) =>
      words(advise(() => ({ feelsLikeC }), { settings: { comfort } }))[0];
    expect(headline(12.9, "runsCold")).toBe("Jacket");
    expect(headline(13, "runsCold")).toBe("Light jacket or sweater");
    expect(headline(7, "runsWarm")).toBe("Light jacket or sweater");
    expect(headline(6.9, "runsWarm")).toBe("Jacket");
  });
});

describe("the rest of the day", () => {
  test("names the lighter garment and its hour", () => {
    const advice = advise((n) => ({ feelsLikeC: n < 11 ? 4 : n < 14 ? 13 : 19 }));
    expect(words(advice)).toEqual(["Jacket", "T-shirt by 14:00, so wear layers"]);
    expect(words(advice, localeOf("ru"))).toEqual([
      "Куртка",
      "К 14:00 хватит футболки — одевайтесь слоями",
    ]);
  });

  test("names the warmer garment to take, from 2° past the edge", () => {
    const evening = (feelsLikeC) => advise(during(19, 24, { feelsLikeC }));
    expect(words(evening(-3))).toEqual(["Jacket", "Take a warm coat: −3° by 19:00"]);
    expect(words(evening(-3), localeOf("ru"))[1]).toBe("Возьмите тёплое пальто: к 19:00 будет −3°");
    expect(words(evening(-2))).toHaveLength(2);
    expect(words(evening(-1.9))).toEqual(["Jacket"]);
  });

  test.each([
    ["rain to come", during(17, 24, WET), ["Jacket and umbrella", "Rain from 17:00"]],
    ["a shower", during(13, 15, WET), ["Jacket and umbrella", "Rain from 13:00 to 15:00"]],
    ["rain that is ending", during(5, 10, WET), ["Jacket and umbrella", "Rain until 10:00"]],
    ["rain that is over", during(3, 4, { ...WET, rainChancePct: 90 }), ["Jacket"]],
    [
      "rain after the hours out",
      during(22, 24, WET),
      ["Jacket and umbrella", "Rain only from 22:00, once you're back"],
    ],
    ["tomorrow's rain", during(24, 30, WET), ["Jacket"]],
    [
      "snow",
      during(12, 24, { ...WET, conditionCode: 73 }),
      ["Jacket, boots and hood", "Snow from 12:00"],
    ],
    [
      "wind later",
      during(15, 17, { windKph: 46 }),
      ["Jacket", "Windproof layer from 15:00: up to 46\u00a0km/h"],
    ],
    ["wind at night", during(21, 24, { windKph: 60 }), ["Jacket"]],
    ["strong sun", during(11, 15, { uvIndex: 6 }), ["Jacket", "Sunscreen from 11:00: UV 6"]],
    ["weaker sun", during(11, 15, { uvIndex: 5.9 }), ["Jacket"]],
    [
      "frost after rain",
      (n) => (n === 2 ? WET : n === 8 ? { tempC: -1 } : {}),
      ["Jacket", "Ice underfoot now"],
    ],
    ["dry frost", during(0, 24, { tempC: -1 }), ["Jacket"]],
    [
      "a thunderstorm",
      during(16, 24, { ...WET, conditionCode: 95 }),
      ["Jacket and umbrella", "Thunderstorm from 16:00: stay near shelter", "Rain from 16:00"],
    ],
  ])("with %s", (_name, hour, expected) => {
    expect(words(advise(hour, { day: () => ({ rainChancePct: 90 }) }))).toEqual(expected);
  });

  test("goes by amount and code where the chance is unknown", () => {
    const unknown = (values) =>
      advise((n) => ({ rainChancePct: null, ...(n === 12 && values) }), {
        day: () => ({ rainChancePct: null }),
      });
    expect(unknown({ precipMm: 0.4 }).items).toEqual(["umbrella"]);
    expect(unknown({ precipMm: null, conditionCode: 80 }).items).toEqual(["umbrella"]);
    expect(unknown({ precipMm: 0.4, tempC: -4 }).items).toEqual(["snow"]);
    expect(unknown({}).items).toEqual([]);
  });

  test("follows hours out that cross midnight, on either side of it", () => {
    const settings = { hoursOut: { from: "22:00", to: "06:00" } };
    const weather = (n) => (n === 27 ? WET : n === 15 ? { windKph: 70 } : {});
    const expected = ["Jacket and umbrella", "Rain from 03:00 to 04:00"];
    expect(words(advise(weather, { at: 12, settings }))).toEqual(expected);
    expect(words(advise(during(3, 4, WET), { at: 1, settings }))).toEqual(expected);
  });

  test("adds tomorrow morning once the hours out are over", () => {
    const tomorrow = (n) => (n < 24 ? {} : { feelsLikeC: -4, ...(n === 40 && WET) });
    expect(words(advise(tomorrow, { at: 19.9 }))).toEqual(["Jacket"]);
    expect(words(advise(tomorrow, { at: 20 }))).toEqual([
      "Jacket",
      "Tomorrow at 08:00: warm coat and umbrella, feels like −4°",
    ]);
  });

  test("explains each item by figure, hour and threshold, in the reader's units", () => {
    const advice = advise(during(15, 17, { ...WET, windKph: 48.3 }));
    const reasons = explainOutfit(advice, localeOf("en", { tempUnit: "F", uses24Hours: false }));
    expect(
      reasons.map(({ title, figure, rule }) =>
        `${title}. ${figure}. ${rule}`.replaceAll("\u00a0", " "),
      ),
    ).toEqual([
      "Jacket. Feels like 41° now. Worn from 32° to 50°",
      "Umbrella. 70% chance of rain at 3 PM. Advised from 40%",
      "Windproof layer. Wind 30 mph at 3 PM. Advised above 25 mph",
    ]);
  });
});

describe("for any weather", () => {
  const tenths = (min, max) => fc.integer({ min: min * 10, max: max * 10 }).map((n) => n / 10);
  const comfort = fc.constantFrom("runsCold", "neutral", "runsWarm");
  const clockTime = fc
    .integer({ min: 0, max: 47 })
    .map((n) => `${String(n >> 1).padStart(2, "0")}:${n % 2 ? 30 : "00"}`);
  const maybe = (value) => fc.option(value, { freq: 3 });
  const anyHour = fc.record({
    tempC: tenths(-45, 50),
    feelsLikeC: maybe(tenths(-55, 55)),
    conditionCode: maybe(fc.constantFrom(...CONDITION_CODES, 1234)),
    rainChancePct: maybe(fc.integer({ min: 0, max: 100 })),
    precipMm: maybe(tenths(0, 3)),
    windKph: maybe(tenths(0, 70)),
    uvIndex: maybe(tenths(0, 11)),
    isDay: maybe(fc.boolean()),
  });

  test("colder never means lighter", () => {
    const rank = (feels, who) => BANDS.findIndex(({ id }) => id === bandFor(feels, who).id);
    fc.assert(
      fc.property(tenths(-50, 50), tenths(0, 30), comfort, (feels, drop, who) => {
        expect(rank(feels - drop, who)).toBeLessThanOrEqual(rank(feels, who));
        expect(rank(feels, "runsCold")).toBeLessThanOrEqual(rank(feels, "runsWarm"));
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  test("there are whole sentences in both languages", () => {
    const day = fc.record({
      hours: fc.array(anyHour, { minLength: 1, maxLength: 9 }),
      dailyChance: maybe(fc.integer({ min: 0, max: 100 })),
      minute: fc.integer({ min: 0, max: 1439 }),
      offset: fc.constantFrom(-600, 0, 330, 345, 780),
      settings: fc.record({ comfort, hoursOut: fc.record({ from: clockTime, to: clockTime }) }),
    });
    fc.assert(
      fc.property(day, ({ hours, dailyChance, minute, offset, settings }) => {
        const now = MIDNIGHT + minute * 60_000;
        const hour = (n) => hours[(n + 24) % hours.length];
        const snapshot = buildSnapshot({
          now,
          offset,
          hour,
          day: () => ({ rainChancePct: dailyChance }),
        });
        const reading = readWeather(snapshot, now);
        const advice = adviseOutfit(reading, settings);
        for (const locale of [en, localeOf("ru")]) {
          const text = [
            ...words(advice, locale),
            ...explainOutfit(advice, locale).flatMap(({ title, figure, rule }) => [
              title,
              figure,
              rule,
            ]),
            figureLabel(advice, locale),
            describeWeather(reading, locale),
          ].join("\n");
          expect(text).not.toMatch(/NaN|undefined|null|Infinity|\{\{|outfit\.|weather\.|−0°|^$/m);
          if (locale.language === "ru") expect(text).not.toMatch(/[a-z]/i);
        }
      }),
      { seed: 2, numRuns: 300 },
    );
  });
});
