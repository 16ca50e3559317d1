import { HOUR, MINUTE } from "../../../../contract/time";
import { buildSnapshot, localeOf } from "../../../../test/builders";
import { comparisonWords, describeDay, describeWeather, trendWords } from "./describeWeather";
import { readWeather } from "./readWeather";
import { unmarked } from "./words";

const MIDNIGHT = Date.parse("2027-03-03T00:00:00Z");
const [en, ru] = [localeOf("en"), localeOf("ru")];
const RAIN = { conditionCode: 61, rainChancePct: 80, precipMm: 1 };
const SNOW = { conditionCode: 73, rainChancePct: 80, precipMm: 1, snowCm: 0.7 };

/** Weather from rows of `[from, to, values]`, in hours from midnight. */
function read(rows, { at = 8, ...more } = {}) {
  const now = MIDNIGHT + Math.round((at * HOUR) / MINUTE) * MINUTE;
  const hour = (n) => rows.find(([from, to]) => n >= from && n < to)?.[2] ?? {};
  return readWeather(buildSnapshot({ now, hour, ...more }), now);
}
const plain = (text) => unmarked(text).replaceAll("\u00a0", " ");
const say = (rows, options, locale = en) => plain(describeWeather(read(rows, options), locale));

test("gives the present, where the temperature heads, and the rain with its size", () => {
  const rows = [
    [14, 15, { tempC: 9 }],
    [17, 22, RAIN],
  ];
  expect(say(rows)).toBe(
    "Overcast and 7° now. Warming to 9° by 14:00. Steady rain from 17:00 to 22:00 (5 mm).",
  );
  expect(say(rows, {}, ru)).toBe(
    "Сейчас +7°, пасмурно. К 14:00 потеплеет до +9°. Умеренный дождь с 17:00 до 22:00 (5 мм).",
  );
  expect(say(rows, {}, localeOf("en", { tempUnit: "F" }))).toContain("(0.20 in)");
});

test.each([
  ["the night's rain, in the evening", [[24, 28, RAIN]], 21, "Steady rain from 00:00 to 04:00"],
  [
    "rain and then snow",
    [
      [0, 12, RAIN],
      [12, 16, SNOW],
    ],
    8,
    "Rain until 12:00 (4 mm), then snow from 12:00 to 16:00 (3 cm).",
  ],
  [
    "two showers",
    [
      [8, 9, RAIN],
      [18, 19, RAIN],
    ],
    7,
    "Showers around 08:00 and again around 18:00",
  ],
  [
    "many showers",
    [
      [9, 10, RAIN],
      [12, 13, RAIN],
      [15, 16, RAIN],
    ],
    7,
    "Rain on and off from 09:00 to 16:00",
  ],
  ["rain that has begun", [[6, 10, RAIN]], 7 + 1 / 3, "Rain until 10:00"],
  ["rain that stays", [[6, 30, RAIN]], 13, "Rain for the rest of the day"],
  [
    "rain that is only likely",
    [[10, 11, { rainChancePct: 50 }]],
    8,
    "A few drops likely around 10:00",
  ],
  ["a small chance", [[10, 11, { rainChancePct: 30 }]], 8, "A 30% chance of rain today."],
  ["rain that is over", [[3, 4, RAIN]], 8, "A dry day ahead."],
  ["freezing rain", [[10, 12, { ...RAIN, conditionCode: 66 }]], 8, "Freezing rain from 10:00"],
  ["a storm", [[15, 16, { ...RAIN, conditionCode: 95 }]], 8, "Thunderstorms likely around 15:00."],
  ["gusts", [[15, 16, { gustKph: 70 }]], 8, "Gusts to 70 km/h around 15:00."],
])("tells of %s", (_, rows, at, words) => {
  expect(say(rows, { at })).toContain(words);
});

test("rain now is never followed by a dry day", () => {
  const text = say([[8, 9, { rainChancePct: 20 }]], { conditionCode: 63 });
  expect(text).toMatch(/^Rain and 7° now\..* Rain until 09:00\.$/);
});

test("a dry day is promised only where every chance is known", () => {
  const unknown = { rainChancePct: null };
  expect(say([[0, 96, unknown]], { day: () => unknown })).not.toMatch(/dry/i);
  expect(say([[0, 96, unknown]], { day: () => ({ rainChancePct: 60 }) })).toContain(
    "Rain is likely today.",
  );
});

test("hours that the advice has given are left out", () => {
  const reading = read([[17, 22, RAIN]]);
  const text = plain(describeWeather(reading, en, reading.spells));
  expect(text).toContain("Expect steady rain (5 mm).");
  expect(text).not.toMatch(/\d:\d/);
});

test("rain that the advice leaves out is told in its turn", () => {
  const reading = read([
    [9, 11, RAIN],
    [17, 22, RAIN],
  ]);
  const text = plain(describeWeather(reading, en, reading.spells.slice(1)));
  expect(text).toMatch(/from 09:00 to 11:00.*Expect steady rain/);
});

test("a warm midnight does not crown a freezing day", () => {
  const rows = [
    [-24, 1, { tempC: 3 }],
    [1, 24, { tempC: -11 }],
  ];
  const options = { at: 0, tempC: 4, feelsLikeC: 4, day: (n) => ({ maxC: n < 0 ? 0 : 4 }) };
  expect(say(rows, options)).toContain("Falling to −11° by 01:00.");
  const reading = read(rows, options);
  expect([trendWords(reading, en), comparisonWords(reading, en)]).toEqual([
    "falling to −11°",
    "14° colder than yesterday",
  ]);
});

test("compares with yesterday from 3° up", () => {
  const after = (tempC, locale) =>
    say(
      [
        [-24, 0, { tempC }],
        [0, 24, { tempC: 8.2 }],
      ],
      {},
      locale,
    );
  expect(after(5.2)).toContain("3° warmer than yesterday");
  expect(after(5.3)).not.toContain("yesterday");
  expect(after(13.2, localeOf("en", { tempUnit: "F" }))).toContain("9° colder");
});

test("gives the feels-like by name from 3° off", () => {
  expect(say([], { feelsLikeC: 4 })).toContain("7° now, but it feels like 4°.");
  expect(say([], { feelsLikeC: 4.1 })).not.toContain("feels");
  const frost = { ...SNOW, tempC: -12, feelsLikeC: -13 };
  expect(say([[-24, 96, frost]], {}, ru)).toMatch(/^Сейчас −12°, снег\. Теплее сегодня не будет\./);
});

test("has no sun at night", () => {
  const clear = (isDay) => [[0, 96, { conditionCode: 0, isDay }]];
  expect(say(clear(true))).toMatch(/^Sunny/);
  expect(say(clear(false), { at: 23 })).toMatch(/^Clear/);
  expect(say(clear(false), { at: 23 }, ru)).toContain("ясно");
});

test("another day is told within its own midnights", () => {
  const reading = read([
    [20, 30, RAIN],
    [46, 80, RAIN],
  ]);
  const told = reading.days.slice(1).map((day) => plain(describeDay(day, reading, en)));
  expect(told).toEqual([
    "Steady rain until 06:00 and again from 22:00 on (8 mm).",
    "Rain, heavy at times, all day (24 mm).",
  ]);
});
