import { DAY, HOUR, MINUTE } from "../../../contract/time";
import { localeOf } from "../../../test/builders";
import english from "./en";
import russian from "./ru";

const [en, ru] = [localeOf("en"), localeOf("ru")];
const plain = (text) => text.replaceAll("\u00a0", " ");
const MONDAY = Date.UTC(2025, 2, 3, 17, 5);

const entries = (tree, path = "") =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === "string" ? [[path + key, value]] : entries(value, `${path}${key}.`),
  );

test("both languages have the same keys, with the same placeholders", () => {
  const shapes = (tree) =>
    new Set(
      entries(tree).map(([key, text]) =>
        [
          key.replace(/_(one|few|many|other)$/, "_count"),
          ...new Set(text.match(/{{\w+}}/g)?.sort()),
        ].join(" "),
      ),
    );
  expect(shapes(russian)).toEqual(shapes(english));
});

test("Russian holds no English words", () => {
  const NAMES = /{{\w+}}|RSS|Atom|GeoNames, CC BY|https?:|°[CF]|Android|iOS/g;
  const latin = entries(russian).filter(([, text]) => /[a-z]/i.test(text.replace(NAMES, "")));
  expect(latin.map(([key]) => key).sort()).toEqual(["choices.language.en", "formats.date"]);
});

test("Russian counts are right without the engine's plural rules", () => {
  const days = [1, 2, 5, 11, 21, 22].map((count) => ru.t("streak.days", { count }));
  expect(days).toEqual(["1 день", "2 дня", "5 дней", "11 дней", "21 день", "22 дня"]);
});

test("dates follow the language, and hours the device", () => {
  expect([en.date(MONDAY), ru.date(MONDAY)]).toEqual(["Mon, Mar 3", "пн, 3 мар."]);
  expect([en.time(MONDAY), ru.time(MONDAY)]).toEqual(["17:05", "17:05"]);
  const twelve = (language) => plain(localeOf(language, { uses24Hours: false }).time(MONDAY));
  expect([twelve("en"), twelve("ru")]).toEqual(["5:05 PM", "5:05 вечера"]);
});

test("a moment names its date unless that is today", () => {
  const at = new Date(2025, 2, 3, 8, 12).getTime();
  expect([en.moment(at, at + HOUR), en.moment(at, at + DAY)]).toEqual([
    "08:12",
    "Mon, Mar 3, 08:12",
  ]);
});

const imperial = localeOf("en", { tempUnit: "F" });

test("temperatures have no minus zero, and Russian signs both sides of it", () => {
  const temps = (locale) => [-0.4, -0.5, 0.4, 0.5, 10].map((value) => locale.temp(value));
  expect(temps(en)).toEqual(["0°", "−1°", "0°", "1°", "10°"]);
  expect(temps(ru)).toEqual(["0°", "−1°", "0°", "+1°", "+10°"]);
  expect([imperial.temp(-17.9), imperial.temp(20)]).toEqual(["0°", "68°"]);
});

test("wind has a unit of its own", () => {
  const winds = [
    imperial,
    localeOf("en", { windUnit: "mph" }),
    localeOf("ru", { windUnit: "mps" }),
  ];
  expect(winds.map((locale) => plain(locale.wind(40)))).toEqual(["40 km/h", "25 mph", "11 м/с"]);
});

test("amounts follow the temperature's unit, and never round to nothing", () => {
  const rain = (locale) => [0.1, 2.4, 67].map((mm) => plain(locale.rain(mm)));
  expect(rain(ru)).toEqual(["0,1 мм", "2 мм", "67 мм"]);
  expect(rain(imperial)).toEqual(["0.01 in", "0.09 in", "2.6 in"]);
  expect([en.snow(12.4), imperial.snow(12.4)].map(plain)).toEqual(["12 cm", "5 in"]);
});

test("prices read well at every size", () => {
  const prices = [0.00001234, 0.5, 0.52341, 1, 3120.5, 123456.2];
  expect(prices.map(en.price)).toEqual([
    "$0.00001234",
    "$0.50",
    "$0.5234",
    "$1.00",
    "$3,120.50",
    "$123,456",
  ]);
  expect(plain(ru.price(3120.5))).toBe("3 120,50 $");
});

test("a change carries its sign, unless it rounds to nothing", () => {
  expect([2.14, -4.26, -0.04, 0.04].map(en.change)).toEqual(["+2.1%", "−4.3%", "0.0%", "0.0%"]);
});

test("ages are short", () => {
  const ages = [-5, 5 * MINUTE, 2.9 * HOUR, 3 * DAY].map((age) => en.age(MONDAY - age, MONDAY));
  expect(ages).toEqual(["just now", "5 min", "2 h", "3 d"]);
});

test("a feed's name stays text inside a sentence", () => {
  const name = "$t(common.ad) {{name}} <b>";
  expect(en.t("feeds.delete", { name })).toBe(`Delete ${name}`);
});
