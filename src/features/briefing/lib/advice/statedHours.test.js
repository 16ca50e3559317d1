import {
  advise,
  during,
  outAt,
  plain,
  together,
  WET,
  wordsOf,
} from "../../../../../test/adviceDays";
import { localeOf } from "../../../../../test/builders";
import { occasionWords } from "../../../outfit/lib/describeOutfit";
import { describeStop } from "../../../outfit/lib/describeStop";
import { explainOutfit } from "../../../outfit/lib/explainOutfit";

const en = localeOf("en");
const COMMUTER = outAt("08:00-09:00", "17:30-18:30");
const CYCLIST = { ...COMMUTER, travel: "bike" };
const NIGHT = outAt("22:00-06:00");

const told = (hour, reader, at = 7) => wordsOf(advise(hour, { reader, at }));

describe("the headline dresses for going out", () => {
  const warming = (n) => ({ feelsLikeC: n <= 8 ? 7 : n === 9 ? 11 : 19 });

  test("not for the moment of reading", () => {
    const advice = advise(warming, { reader: outAt("11:00-17:00") });
    expect([wordsOf(advice), occasionWords(advice, en)]).toEqual([
      ["T-shirt"],
      "For going out at 11:00",
    ]);
  });

  test("to the minute", () => {
    expect(told(warming, outAt("08:00-08:10"))).toEqual(["Jacket"]);
    expect(told(warming, outAt("08:50-09:00"))).toEqual(["Light jacket or sweater"]);
  });

  test("or for now, once out", () => {
    const advice = advise(warming, { reader: outAt("06:00-20:00"), at: 12 });
    expect([wordsOf(advice), occasionWords(advice, en)]).toEqual([["T-shirt"], null]);
  });

  test("with no sun protection for a hot night", () => {
    expect(told((n) => ({ feelsLikeC: 28, isDay: n % 24 > 6 && n % 24 < 20 }), NIGHT)).toEqual([
      "Light clothing",
      "shorts",
    ]);
  });

  test("with a windproof layer for wind on any outing", () => {
    expect(told(during(18, 19, { windKph: 45 }), COMMUTER)).toEqual(["Jacket and windproof layer"]);
  });
});

describe("weather outside the outings asks for nothing", () => {
  test.each([
    ["between them", during(9, 17, { ...WET, precipMm: 9, gustKph: 90 })],
    ["before them, even now", during(0, 8, WET)],
    ["after them", during(19, 24, { ...WET, conditionCode: 95 })],
  ])("%s", (_name, hour) => {
    expect(told(hour, COMMUTER)).toEqual(["Jacket"]);
  });

  test("but ten minutes of it count", () => {
    expect(told(during(9, 12, WET), outAt("06:00-09:10"))[0]).toBe("Jacket and umbrella");
  });
});

test("an outing across midnight is followed from either side of it", () => {
  const expected = ["Jacket and umbrella", "Showers from 03:00 to 04:00"];
  const windyDay = during(15, 16, { windKph: 70 });
  expect(told(together(during(27, 28, WET), windyDay), NIGHT, 12)).toEqual(expected);
  expect(told(together(during(3, 4, WET), during(23, 24, { gustKph: 70 })), NIGHT, 1)).toEqual(
    expected,
  );
});

test("workdays and days off have their own outings, and a day may have none", () => {
  const reader = { workdays: [3], outings: { workday: COMMUTER.outings.workday, dayOff: [] } };
  const occasion = (options) =>
    occasionWords(
      advise(() => ({}), { reader, ...options }),
      en,
    );
  expect([occasion({ at: 12 }), occasion({ at: 18.5 }), occasion({ isTomorrow: true })]).toEqual([
    "For going out at 17:30",
    "If you step out again now",
    "A day at home. If you step out at 12:00",
  ]);
});

describe("rain gear", () => {
  const rain = during(0, 24, WET);

  test.each([
    ["by bike", rain, CYCLIST],
    ["for whoever prefers one", rain, { rainGear: "raincoat" }],
    ["in gusts", together(rain, during(8, 9, { gustKph: 55 })), COMMUTER],
  ])("is a raincoat %s", (_name, hour, reader) => {
    expect(told(hour, reader)[0]).toBe("Jacket and raincoat");
  });
});

describe("by bike", () => {
  test("it feels colder, and Why says by how much", () => {
    const advice = advise(() => ({ feelsLikeC: 11 }), { reader: CYCLIST, at: 7 });
    expect(explainOutfit(advice, en)[0]).toMatchObject({
      title: "Jacket",
      figure: "Feels like 11° at 08:00, or 9.4° on the bike",
    });
  });

  test("wind counts sooner", () => {
    const breeze = () => ({ feelsLikeC: 15, windKph: 26, gustKph: 45 });
    expect(told(breeze, COMMUTER)).toEqual(["Light jacket or sweater"]);
    expect(told(breeze, CYCLIST)).toEqual([
      "Light jacket or sweater, plus windproof layer",
      "Gusts up to 45 km/h around 08:00: ride with care",
    ]);
  });
});

describe("dodging the rain", () => {
  const dodge = (...day) => told(...day).find((line) => line.startsWith("Leave"));

  test("gives the nearest dry time", () => {
    expect(dodge(during(18, 22, WET), COMMUTER)).toBe(
      "Leave at 17:00 instead of 17:30 to miss the rain",
    );
    expect(dodge(during(6, 9, WET), outAt("08:50-09:20"))).toBe(
      "Leave at 09:00 instead of 08:50 to miss the rain",
    );
  });

  test.each([
    ["more than an hour away", during(16, 20, WET), COMMUTER, 7],
    ["already past", during(18, 22, WET), COMMUTER, 17.2],
    [
      "only less wet",
      together(during(16, 18, { rainChancePct: 35 }), during(18, 22, WET)),
      COMMUTER,
      7,
    ],
    ["for a long outing", during(8, 9, WET), outAt("08:00-17:00"), 7],
  ])("gives none that is %s", (_name, ...day) => {
    expect(dodge(...day)).toBeUndefined();
  });
});

describe("the picture of the day", () => {
  const stops = (hour, reader) =>
    advise(hour, { reader, at: 7 }).stops.map((stop) => plain(describeStop(stop, en).spoken));

  test("has a stop for each trip, with the rain of all of it", () => {
    expect(
      stops(together(during(12, 24, { feelsLikeC: 14 }), during(18, 19, WET)), COMMUTER),
    ).toEqual([
      "08:00: jacket, feels like 5°, dry",
      "17:30: sweater, feels like 14°, 70% chance of rain",
    ]);
  });

  test("stops at the rain and the way home on a long outing", () => {
    expect(stops(during(25, 26, WET), NIGHT).map((stop) => stop.replace(/: .*°/, ""))).toEqual([
      "22:00, dry",
      "01:00, 70% chance of rain",
      "03:00, dry",
      "06:00, dry",
    ]);
  });
});

test("the reader's own edges and what was learned move the garment", () => {
  const headline = (feelsLikeC, reader) => told(() => ({ feelsLikeC }), reader)[0];
  expect(headline(12.9, { comfort: "runsCold" })).toBe("Jacket");
  expect(headline(13, { comfort: "runsCold" })).toBe("Light jacket or sweater");
  expect(headline(13, { comfort: "runsCold", learnedC: 1 })).toBe("Jacket");
  expect(headline(7, { comfort: "runsWarm" })).toBe("Light jacket or sweater");
  expect(headline(16, { edges: [-10, 0, 10, 16, 25] })).toBe("T-shirt");
});
