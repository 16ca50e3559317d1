import { CONDITION_CODES, conditionText } from "../../../../contract/conditions";
import { DAY, HOUR, MINUTE } from "../../../../contract/time";
import { buildSnapshot, localeOf } from "../../../../test/builders";
import { describeWeather } from "./describeWeather";
import { readWeather } from "./readWeather";

const MIDNIGHT = Date.parse("2027-03-03T00:00:00Z");
const at = (hour) => MIDNIGHT + hour * HOUR;
const [en, ru] = [localeOf("en"), localeOf("ru")];
const hoursOf = (reading, count) => reading.hours.slice(0, count).map(({ wall }) => en.hour(wall));

describe("time", () => {
  const night = buildSnapshot({
    now: at(3),
    hour: (n) => ({ tempC: n }),
    day: (n) => ({ maxC: 20 + n }),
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

  test("after midnight the days move on, and today becomes yesterday", () => {
    const { days, yesterday } = readWeather(night, at(24));
    expect(days.map(({ date }) => date)).toEqual(["2027-03-04", "2027-03-05", "2027-03-06"]);
    expect(yesterday.maxC).toBe(20);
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

describe("the sentence", () => {
  const say = (options, locale = en, hour = 8) =>
    describeWeather(
      readWeather(buildSnapshot({ now: at(hour), ...options }), at(hour)),
      locale,
    ).replaceAll("*", "");
  const wetWhen = (test) => ({
    hour: (n) => (test(n) ? { rainChancePct: 80, conditionCode: 61 } : {}),
  });

  test("gives conditions, the high and the start of rain", () => {
    const options = {
      hour: (n) => (n === 14 ? { tempC: 9 } : wetWhen((each) => each >= 17).hour(n)),
    };
    expect(say(options)).toBe("Overcast and 7° now, warming to 9°. Rain arrives around 17:00.");
    expect(say(options, ru)).toBe(
      "Сейчас 7° и пасмурно, потеплеет до 9°. Дождь начнётся около 17:00.",
    );
  });

  test("says when rain stops, pauses or stays", () => {
    expect(say(wetWhen((n) => n < 11))).toContain("The rain should be over by 11:00.");
    expect(say(wetWhen((n) => n < 11 || n > 15))).toContain("takes a break from 11:00 to 16:00");
    expect(say(wetWhen(() => true))).toContain("stays for the rest of the day");
  });

  test("promises a dry day only where the chance is known", () => {
    expect(say({})).toContain("A dry day ahead.");
    const unknown = () => ({ rainChancePct: null });
    expect(say({ hour: unknown, day: unknown })).not.toContain("dry");
  });

  test("compares with yesterday from 3° up", () => {
    const after = (maxC) => ({ day: (n) => ({ maxC: n < 0 ? maxC : 8.2 }) });
    expect(say(after(12.2))).toContain("4° colder than yesterday");
    expect(say(after(5.2))).toContain("3° warmer than yesterday");
    expect(say(after(5.3))).not.toContain("yesterday");
    expect(say(after(13.2), localeOf("en", { tempUnit: "F" }))).toContain("9° colder");
  });

  test("has no sun at night", () => {
    const clear = (isDay) => ({ hour: () => ({ conditionCode: 0, isDay }) });
    expect(say(clear(true))).toMatch(/^Sunny/);
    expect(say(clear(false), en, 23)).toMatch(/^Clear/);
    expect(say(clear(false), ru, 23)).toContain("ясно");
  });
});

test.each(["en", "ru"])(
  "all 28 codes and an unknown one have their own words in %s",
  (language) => {
    const texts = [...CONDITION_CODES, 1234].map((code) => conditionText(code, language, true));
    expect(new Set(texts).size).toBe(29);
  },
);
