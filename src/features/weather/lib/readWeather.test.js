import * as v from "valibot";
import { weatherSnapshot } from "../../../../contract/records/weather";
import { DAY, HOUR, MINUTE } from "../../../../contract/time";
import { buildSnapshot, localeOf } from "../../../../test/builders";
import { readWeather, readWeek } from "./readWeather";
import { unlessPoorer } from "./unlessPoorer";

const MIDNIGHT = Date.parse("2027-03-03T00:00:00Z");
const at = (hour) => MIDNIGHT + hour * HOUR;
const en = localeOf("en");
const hoursOf = (reading, count) => reading.hours.slice(0, count).map(({ wall }) => en.hour(wall));

describe("time", () => {
  const night = buildSnapshot({
    now: at(3),
    hour: (n) => ({ tempC: n }),
  });

  test("a recent answer gives its observation", () => {
    const { current } = readWeather({ ...night, tempC: 3.4 }, at(3.5));
    expect(current).toMatchObject({ tempC: 3.4, isForecast: false });
  });

  test("an old answer gives this hour's forecast, marked as such", () => {
    expect(readWeather(night, at(15.2)).current).toMatchObject({ tempC: 15, isForecast: true });
  });

  test("past its last hour an answer gives nothing", () => {
    expect(readWeather(night, at(96) - 1)).not.toBeNull();
    expect(readWeather(night, at(96))).toBeNull();
  });

  test("after midnight the days move on", () => {
    const { days } = readWeather(night, at(24));
    expect(days.map(({ date }) => date)).toEqual(["2027-03-04", "2027-03-05", "2027-03-06"]);
  });

  test("a far city has its own hours and its own day", () => {
    const now = at(20);
    const reading = readWeather(buildSnapshot({ now, offset: 13 * 60 }), now);
    expect(hoursOf(reading, 2)).toEqual(["09:00", "10:00"]);
    expect(reading.today.date).toBe("2027-03-04");
    expect(en.time(reading.today.sunrise)).toBe("07:00");
  });

  test("a half-hour zone has whole local hours", () => {
    const now = at(18) + 40 * MINUTE;
    const reading = readWeather(buildSnapshot({ now, offset: 330 }), now);
    expect([en.time(reading.wall), ...hoursOf(reading, 2)]).toEqual(["00:10", "00:00", "01:00"]);
    expect(reading.today.date).toBe("2027-03-04");
  });

  test.each([
    [120, ["00:00", "01:00", "03:00", "04:00"]],
    [0, ["00:00", "01:00", "01:00", "02:00"]],
  ])("a clock change to offset %d skips or repeats an hour", (minutes, expected) => {
    const now = at(-1);
    const utcOffsets = [
      { from: new Date(now - DAY).toISOString(), minutes: 60 },
      { from: new Date(at(1)).toISOString(), minutes },
    ];
    expect(hoursOf(readWeather(buildSnapshot({ now, offset: 60, utcOffsets }), now), 4)).toEqual(
      expected,
    );
  });

  test("polar night has no sunrise", () => {
    const day = () => ({ polar: "night", sunrise: null, sunset: null });
    expect(readWeather(buildSnapshot({ now: at(8), day }), at(8)).today).toMatchObject(day());
  });
});

test("today's chance of rain is the highest in the hours left, and snow is not rain", () => {
  const hours = {
    3: { rainChancePct: 90 },
    12: { rainChancePct: 30 },
    18: { rainChancePct: 80, conditionCode: 73 },
  };
  const snapshot = buildSnapshot({
    now: at(8),
    hour: (n) => hours[n] ?? {},
    day: () => ({ rainChancePct: 90 }),
  });
  const { today, outlook } = readWeather(snapshot, at(8));
  expect(outlook).toMatchObject({
    rain: { chancePct: 30, likely: false },
    snow: { chancePct: 80, likely: true },
  });
  expect(today.rain).toEqual(outlook.rain);
});

const RAIN = { conditionCode: 61, rainChancePct: 80, precipMm: 1 };
const SNOW = { conditionCode: 73, rainChancePct: 95, precipMm: 1, snowCm: 0.7 };
const SUN = { conditionCode: 0 };
const during =
  (from, to, values, otherwise = {}) =>
  (n) =>
    n >= from && n < to ? values : otherwise;
const read = (hour, { when = 8, ...more } = {}) =>
  readWeather(buildSnapshot({ now: at(when), hour, ...more }), at(when));
const spellsIn = ({ spells }) =>
  spells.map(({ kind, start, end }) => `${kind} ${en.hour(start)}-${en.hour(end)}`);

describe("the present", () => {
  test("rain that is falling is certain, whatever the hour's chance", () => {
    const { outlook, spells } = read(() => ({ rainChancePct: 20 }), { conditionCode: 61 });
    expect(outlook.rain).toEqual({ chancePct: 100, likely: true });
    expect(spells).toMatchObject([{ kind: "rain", isNow: true, end: at(9) }]);
  });

  test("what was seen at 08:58 still holds at 09:01", () => {
    const seen = { tempC: 3, conditionCode: 65 };
    const snapshot = buildSnapshot({
      now: at(9) - 2 * MINUTE,
      hour: () => ({ tempC: 9 }),
      ...seen,
    });
    const { current, spells } = readWeather(snapshot, at(9) + MINUTE);
    expect(current).toMatchObject({ ...seen, isForecast: false });
    expect(spells[0].strength).toBe("heavy");
  });

  test("today's range holds the present, with hours or without", () => {
    expect(read(() => ({}), { tempC: 9.5 }).today).toMatchObject({ minC: 7, maxC: 9.5 });
    const { today } = read(() => ({}), { tempC: 9.5, hourly: [] });
    expect(today).toMatchObject({ minC: 3, maxC: 9.5, isRestOfDay: false });
  });
});

describe("spells", () => {
  test("each unbroken run is one, across midnight too", () => {
    const hours = { 9: RAIN, 10: RAIN, 11: SNOW, 23: RAIN, 24: { ...RAIN, conditionCode: 95 } };
    const reading = read((n) => hours[n] ?? (n === 15 ? { gustKph: 55 } : {}));
    expect(spellsIn(reading)).toEqual([
      "rain 09:00-11:00",
      "snow 11:00-12:00",
      "wind 15:00-16:00",
      "rain 23:00-01:00",
      "storm 00:00-01:00",
    ]);
  });

  test.each([
    ["drops", 3, 0.2],
    ["showers", 3, 1],
    ["showers", 8, 0.3],
    ["steady", 4, 1],
    ["heavy", 1, 4],
    ["heavy", 10, 1.5],
  ])("rain is %s for %d hours of %d mm", (strength, length, precipMm) => {
    const [spell] = read(during(10, 10 + length, { ...RAIN, precipMm })).spells;
    expect(spell.strength).toBe(strength);
    expect(spell.totalMm).toBeCloseTo(length * precipMm);
  });

  test("a snow code on a trace of snow in much rain is rain", () => {
    const reading = read(during(10, 11, { ...SNOW, precipMm: 3, snowCm: 0.1 }));
    expect([spellsIn(reading), reading.hours[2].conditionCode]).toEqual([["rain 10:00-11:00"], 61]);
  });

  test("a storm code with no rain and no chance of it is no storm, now or later", () => {
    const { spells, current, hours, today } = read(() => ({ conditionCode: 95 }));
    expect(spells).toEqual([]);
    expect([current, hours[3], today].map(({ conditionCode }) => conditionCode)).toEqual([3, 3, 3]);
  });

  test("codes stamped at the end of their hour, as in an older cache, give the same spells", () => {
    const hours = { 14: { ...RAIN, conditionCode: 3 }, 15: { conditionCode: 95 } };
    expect(spellsIn(read((n) => hours[n] ?? {}))).toEqual([
      "rain 14:00-15:00",
      "storm 14:00-15:00",
    ]);
  });
});

describe("a day", () => {
  test.each([
    ["fog", { conditionCode: 45 }],
    ["rain", RAIN],
  ])("is sunny after %s at 04:00", (_, early) => {
    const { today } = read(during(4, 5, early, SUN), { day: () => early });
    expect(today).toMatchObject({ conditionCode: 0, chancePct: 0, isRestOfDay: true });
  });

  test("ahead is not foggy for one foggy hour", () => {
    const { days } = read(during(28, 29, { conditionCode: 45 }, SUN), {
      day: () => ({ conditionCode: 45 }),
    });
    expect(days[1].conditionCode).toBe(0);
  });

  test("of snow at 95 % and then rain at 40 % shows the snow and its chance", () => {
    const mixed = read((n) =>
      n === 38 ? { ...RAIN, rainChancePct: 40 } : during(30, 34, SNOW)(n),
    );
    expect(mixed.days[1]).toMatchObject({ form: "snow", chancePct: 95, conditionCode: 73 });
    expect(mixed.days[1].sizes).toMatchObject([{ form: "snow", snowCm: 2.8 }, { form: "rain" }]);
  });
});

test("a snapshot with only the spec's fields goes by its daily figures", () => {
  const snapshot = v.parse(weatherSnapshot, {
    tempC: 7,
    conditionCode: 3,
    hourly: [{ time: new Date(at(12)).toISOString(), tempC: 7 }],
    daily: [3, 4].map((date) => ({
      date: `2027-03-0${date}`,
      minC: 3,
      maxC: 9,
      rainChancePct: 60,
    })),
    fetchedAt: new Date(at(12)).toISOString(),
  });
  const { today, outlook, spells } = readWeather(snapshot, at(12));
  expect([outlook.rain, spells]).toEqual([{ chancePct: 60, likely: true }, []]);
  expect(today).toMatchObject({ minC: 3, maxC: 9, chancePct: 60 });
});

test("the week adds the later hours, and does without them where they are damaged", () => {
  const snapshot = buildSnapshot({ now: at(8) });
  const hoursWith = (laterHours) => readWeek({ ...snapshot, laterHours }, at(8)).hours.length;
  const later = { time: new Date(at(96)).toISOString(), tempC: 1 };
  expect([hoursWith([later]), hoursWith([{ tempC: "warm" }])]).toEqual([89, 88]);
});

test("an answer without hours leaves the saved forecast, until that runs out", () => {
  const saved = buildSnapshot({ now: at(8) });
  const bare = (hour) => buildSnapshot({ now: at(hour), hourly: [] });
  expect(unlessPoorer(bare(9), saved)).toEqual({ ...saved, stale: true });
  expect(unlessPoorer(bare(100), saved)).toEqual(bare(100));
  expect(unlessPoorer(saved, bare(7))).toBe(saved);
});
