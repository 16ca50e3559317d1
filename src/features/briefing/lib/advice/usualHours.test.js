import * as v from "valibot";
import { weatherSnapshot } from "../../../../../contract/records/weather";
import { HOUR } from "../../../../../contract/time";
import {
  advise,
  during,
  plain,
  recordOf,
  SNOW,
  together,
  WET,
  wordsOf,
} from "../../../../../test/adviceDays";
import { localeOf } from "../../../../../test/builders";
import { adviseOutfit } from "../../../outfit/lib/adviseOutfit";
import { findingWithoutDigits, unpicturedNotes } from "../../../outfit/lib/describeFindings";
import { explainOutfit } from "../../../outfit/lib/explainOutfit";
import { lookOf } from "../../../outfit/lib/look";
import { readWeather } from "../../../weather/lib/readWeather";

const [en, ru] = [localeOf("en"), localeOf("ru")];
const always = (values) => () => values;
const SUNNY = { conditionCode: 0, uvIndex: 7 };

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
    expect(wordsOf(advise(always({ feelsLikeC })))[0]).toBe(headline);
  });

  test.each([
    [{ rainChancePct: 39 }, "Jacket"],
    [{ rainChancePct: 40 }, "Jacket and umbrella"],
    [{ windKph: 40 }, "Jacket"],
    [{ windKph: 40.1 }, "Jacket and windproof layer"],
    [{ windKph: 50, rainChancePct: 90 }, "Jacket, umbrella and windproof layer"],
    [{ gustKph: 70, rainChancePct: 90 }, "Jacket and umbrella"],
    [{ feelsLikeC: 12, rainChancePct: 90 }, "Light jacket or sweater, plus umbrella"],
    [SNOW, "Jacket"],
  ])("with %o is %s", (values, headline) => {
    expect(wordsOf(advise(always(values)))[0]).toBe(headline);
  });

  test("has an umbrella in rain that is falling, whatever the hour's chance", () => {
    const advice = advise(during(8, 9, { conditionCode: 63, rainChancePct: 20 }), { at: 8.3 });
    expect(wordsOf(advice)).toEqual(["Jacket and umbrella", "Showers until 09:00"]);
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
    const advice = adviseOutfit(readWeather(snapshot, now), recordOf());
    expect(wordsOf(advice)).toEqual(["Jacket and umbrella"]);
    expect(advice.stops).toEqual([]);
    expect(explainOutfit(advice, en)[1].figure).toBe("60% chance of rain during the day");
  });
});

describe("rain and snow", () => {
  test.each([
    ["to come", during(17, 24, WET), ["Jacket and umbrella", "Rain from 17:00"]],
    ["for a while", during(13, 15, WET), ["Jacket and umbrella", "Showers from 13:00 to 15:00"]],
    ["ending", during(5, 12, WET), ["Jacket and umbrella", "Rain until 12:00"]],
    ["over", during(3, 4, WET), ["Jacket"]],
    ["tomorrow", during(24, 30, WET), ["Jacket"]],
    [
      "twice",
      together(during(9, 10, WET), during(18, 19, WET)),
      ["Jacket and umbrella", "Showers from 09:00 to 10:00 and from 18:00 to 19:00"],
    ],
    [
      "three times",
      (n) => ([9, 12, 18].includes(n) ? WET : {}),
      ["Jacket and umbrella", "Showers on and off from 09:00 to 19:00"],
    ],
    [
      "a few drops",
      during(13, 14, { ...WET, precipMm: 0.1 }),
      ["Jacket and umbrella", "Light rain from 13:00 to 14:00"],
    ],
    [
      "one after the other",
      together(during(5, 12, WET), during(12, 24, SNOW)),
      ["Jacket and umbrella", "boots and hood", "Rain until 12:00", "Snow from 12:00"],
    ],
    [
      "at 25 %",
      during(13, 15, { rainChancePct: 25 }),
      ["Jacket", "Showers possible from 13:00 to 15:00"],
    ],
    ["at 24 %", during(13, 15, { rainChancePct: 24, precipMm: 0.2 }), ["Jacket"]],
    [
      "unlikely, but 0.5 mm",
      during(13, 14, { rainChancePct: 10, precipMm: 0.5 }),
      ["Jacket", "Showers possible from 13:00 to 14:00"],
    ],
  ])("%s", (_name, hour, expected) => {
    expect(wordsOf(advise(hour))).toEqual(expected);
  });

  test("go by amount and code where the chance is unknown", () => {
    const unknown = (values) =>
      lookOf(
        advise((n) => ({ rainChancePct: null, ...(n === 12 && values) }), {
          day: () => ({ rainChancePct: null }),
        }),
      ).items;
    expect(unknown({ precipMm: 0.4 })).toEqual(["umbrella"]);
    expect(unknown({ precipMm: null, conditionCode: 80 })).toEqual(["umbrella"]);
    expect(unknown({ precipMm: 0.4, snowCm: 0.3, tempC: -4 })).toEqual(["boots", "hood"]);
    expect(unknown({})).toEqual([]);
  });
});

describe("warnings", () => {
  const warnings = (hour, options) => {
    const advice = advise(hour, options);
    return wordsOf(advice).slice(1, 1 + advice.warnings.length);
  };

  test.each([
    [{ feelsLikeC: 35 }, "Dangerous heat: feels like 35° around 14:00. Take water"],
    [{ feelsLikeC: -27 }, "Frostbite risk: feels like −27° around 14:00. Cover your face"],
    [{ gustKph: 55 }, "Gusts up to 55 km/h around 14:00"],
    [{ ...WET, gustKph: 55 }, "Gusts up to 55 km/h around 14:00: too strong for an umbrella"],
    [{ ...WET, precipMm: 4 }, "Heavy rain from 14:00 to 15:00: 4 mm an hour"],
    [{ rainChancePct: 30, precipMm: 6 }, "Downpour possible around 14:00: 6 mm an hour"],
    [{ ...WET, conditionCode: 95 }, "Thunderstorm from 14:00 to 15:00: stay near shelter"],
    [{ ...WET, conditionCode: 66 }, "Freezing rain and ice from 14:00"],
  ])("%o at 14:00: %s", (values, warning) => {
    expect(warnings(during(14, 15, values))).toEqual([warning]);
  });

  test.each([
    { feelsLikeC: 34.9 },
    { feelsLikeC: -26.9 },
    { gustKph: 54.9 },
    { ...WET, precipMm: 3.9 },
    { conditionCode: 95 },
    { tempC: -1 },
  ])("none for %o", (values) => {
    expect(warnings(during(14, 15, values))).toEqual([]);
  });

  test("15 mm while out is heavy, and is said once", () => {
    expect(wordsOf(advise(during(10, 15, { ...WET, precipMm: 3 })))).toEqual([
      "Jacket and umbrella",
      "Heavy rain from 10:00 to 15:00: 15 mm",
      "waterproof shoes",
    ]);
  });

  test("frost after rain is ice, which Russian tells from freezing rain", () => {
    const advice = advise(together(during(2, 3, WET), during(8, 9, { tempC: -1 })));
    expect([wordsOf(advice)[1], wordsOf(advice, ru)[1]]).toEqual([
      "Ice underfoot now",
      "Гололедица сейчас",
    ]);
  });

  test("still come in the evening, for the next hours", () => {
    expect(warnings(during(22, 23, { gustKph: 70 }), { at: 21 })).toHaveLength(1);
    expect(warnings(during(22, 23, { gustKph: 70 }), { at: 8 })).toEqual([]);
  });

  test("gusts that are warned of are not told again by the weather sentence", () => {
    const { toldSpells } = advise(during(18, 23, { gustKph: 70 }));
    expect(toldSpells.map(({ kind }) => kind)).toEqual(["wind"]);
  });

  test("the gravest is first", () => {
    const all = { ...WET, precipMm: 9, conditionCode: 95, gustKph: 80, feelsLikeC: 36 };
    const kinds = advise(during(14, 15, all)).warnings.map(({ kind }) => kind);
    expect(kinds).toEqual(["storm", "heat", "gusts", "heavyRain"]);
  });
});

describe("head to toe", () => {
  test("the figure with sunscreen carries the evening's umbrella under a dry sky", () => {
    const day = together(during(10, 15, { uvIndex: 8, conditionCode: 0 }), during(18, 20, WET));
    expect(lookOf(advise(day))).toMatchObject({ items: ["umbrella", "sunscreen"], signs: [] });
  });

  test.each([
    ["−7°", always({ feelsLikeC: -7 }), "hat gloves scarf"],
    ["−15°", always({ feelsLikeC: -15 }), "hat gloves scarf boots"],
    ["0°", always({ feelsLikeC: 0 }), ""],
    ["last night's snow", together(always({ tempC: 0 }), during(-3, 2, SNOW)), "boots"],
    ["last night's snow, thawed", during(-3, 2, SNOW), ""],
    ["a long rain", during(10, 15, WET), "umbrella waterproofShoes"],
    ["hot sun", always({ ...SUNNY, feelsLikeC: 28 }), "shorts sunglasses sunHat sunscreen"],
    ["mild sun", always({ ...SUNNY, uvIndex: 4, feelsLikeC: 15 }), "sunglasses"],
    [
      "hot rain",
      always({ ...WET, precipMm: 6, uvIndex: 7, feelsLikeC: 28 }),
      "umbrella waterproofShoes shorts",
    ],
    ["a hot night", always({ conditionCode: 0, isDay: false, feelsLikeC: 28 }), "shorts"],
    ["wind later", during(15, 17, { windKph: 46 }), "windproof"],
  ])("in %s", (_name, hour, items) => {
    expect(lookOf(advise(hour)).items.join(" ")).toBe(items);
  });

  test("the line leaves out what the headline names", () => {
    expect(wordsOf(advise(always({ feelsLikeC: -15 })))).toEqual([
      "Heavy coat, hat and gloves",
      "scarf and boots",
    ]);
  });

  test("an item that is switched off leaves the headline too", () => {
    const reader = { itemsOff: ["hat", "scarf"] };
    expect(wordsOf(advise(always({ feelsLikeC: -15 }), { reader }))).toEqual([
      "Heavy coat and gloves",
      "boots",
    ]);
  });

  test("Russian has a ветровка only over a t-shirt", () => {
    const headline = (feelsLikeC) => wordsOf(advise(always({ feelsLikeC, windKph: 45 })), ru)[0];
    expect([headline(20), headline(-3)]).toEqual([
      "Футболка и ветровка",
      "Тёплое пальто и непродуваемая одежда",
    ]);
  });
});

describe("a change of garment", () => {
  test("upward is left to the picture", () => {
    const advice = advise((n) => ({ feelsLikeC: n < 11 ? 4 : n < 14 ? 13 : 19 }));
    expect(wordsOf(advice)).toEqual(["Jacket", "Feels like 19° by 14:00, so wear layers"]);
    expect(advice.stops.map(({ garment }) => garment)).toEqual([
      "jacket",
      "lightJacket",
      "tShirt",
      "tShirt",
    ]);
    expect(unpicturedNotes(advice)).toEqual([]);
  });

  test("never asks for layers from a t-shirt upward", () => {
    const advice = advise((n) => ({ feelsLikeC: n < 14 ? 20 : 32 }));
    expect(wordsOf(advice).at(-1)).toBe("Hot by 14:00: feels like 32°");
    expect(wordsOf(advice, ru).at(-1)).toBe("К 14:00 станет жарко: по ощущениям +32°");
    expect(advise((n) => ({ feelsLikeC: n < 14 ? 30 : 20 })).notes).toEqual([]);
  });

  test("downward names what to take, from 2° past the edge", () => {
    const evening = (feelsLikeC) => advise(during(19, 24, { feelsLikeC }));
    expect(wordsOf(evening(-3)).at(-1)).toBe("Take a warm coat: feels like −3° by 19:00");
    expect(wordsOf(evening(-3), ru).at(-1)).toBe(
      "Возьмите тёплое пальто: к 19:00 по ощущениям −3°",
    );
    expect(unpicturedNotes(evening(-2))).toHaveLength(1);
    expect(evening(-1.9).notes).toEqual([]);
  });
});

test("tomorrow has all that today has", () => {
  const front = together(
    during(24, 39, { feelsLikeC: 19 }),
    during(36, 38, { ...WET, conditionCode: 95 }),
    during(39, 48, { tempC: -1, feelsLikeC: -2 }),
  );
  const advice = advise(front, { at: 10, isTomorrow: true });
  expect(wordsOf(advice)).toEqual([
    "T-shirt and umbrella",
    "Thunderstorm from 12:00 to 14:00: stay near shelter",
    "Ice underfoot from 15:00",
    "hat and gloves",
    "Take a warm coat: feels like −2° by 15:00",
  ]);
  const vague = [...advice.warnings, ...advice.notes].map((finding) =>
    findingWithoutDigits(finding, advice, en),
  );
  expect(vague).toEqual([
    "Thunderstorm in the afternoon",
    "Ice underfoot in the afternoon",
    "Colder in the afternoon, so take a warm coat",
  ]);
});

test("there is no tomorrow past the forecast's end", () => {
  expect(advise(always({}), { isTomorrow: true, hourly: [] })).toBeNull();
});

test("Why gives each item's figure, hour and threshold, in the reader's units", () => {
  const advice = advise(during(15, 17, { ...WET, precipMm: 2.54, windKph: 48.3 }));
  const locale = localeOf("en", { tempUnit: "F", windUnit: "mph", uses24Hours: false });
  const reasons = explainOutfit(advice, locale);
  expect(reasons.map(({ title, figure, rule }) => plain(`${title}. ${figure}. ${rule}`))).toEqual([
    "Jacket. Feels like 41° now. Worn from 32° to 50°",
    "Umbrella. 70% chance of rain at 3 PM, 0.20 in altogether. Advised from 40%",
    "Windproof layer. Wind 30 mph at 3 PM. Advised above 25 mph",
    "Waterproof shoes. 0.20 in of rain while you're out. Advised from 0.20 in, or in heavy rain",
  ]);
});

test("rain has the size of its day, as the weather gives it", () => {
  const heavyAfterMidnight = together(during(21, 24, WET), during(24, 30, { ...WET, precipMm: 9 }));
  expect(wordsOf(advise(heavyAfterMidnight)).at(-1)).toBe("Showers from 21:00");
  const dropsThatAddUp = (n) => ([12, 15].includes(n) ? { ...WET, precipMm: 0.6 } : {});
  expect(wordsOf(advise(dropsThatAddUp)).at(-1)).toMatch(/^Showers from 12:00/);
});

test("unlikely downpours add nothing to the likely rain's amount", () => {
  const day = together(during(11, 12, WET), during(14, 17, { rainChancePct: 1, precipMm: 5 }));
  expect(wordsOf(advise(day))).toEqual([
    "Jacket and umbrella",
    "Downpour possible around 14:00: 5 mm an hour",
    "Showers from 11:00 to 12:00",
  ]);
});
