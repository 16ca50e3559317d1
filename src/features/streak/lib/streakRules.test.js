import * as fc from "fast-check";
import { DAY, HOUR } from "../../../../contract/time";
import { advanceStreak, newlyEarned, rewardsOf } from "./streakRules";

const NEW = { current: 0, best: 0, lastOpenDate: null, utcOffset: null };
const open = (streak, time, offset = 0) => advanceStreak(streak, Date.parse(time), offset);
const FIVE = { current: 5, best: 6, lastOpenDate: "2027-02-28", utcOffset: 0 };

test("the first open starts at 1", () => {
  expect(open(NEW, "2027-03-01T08:00Z")).toMatchObject({
    current: 1,
    best: 1,
    lastOpenDate: "2027-03-01",
  });
});

test.each([
  ["the same day", "2027-02-28T23:59Z", 5, "2027-02-28"],
  ["the next day", "2027-03-01T00:00Z", 6, "2027-03-01"],
  ["the end of the next day", "2027-03-01T23:59Z", 6, "2027-03-01"],
  ["a day missed", "2027-03-02T00:00Z", 1, "2027-03-02"],
  ["a clock set back", "2027-02-20T08:00Z", 5, "2027-02-28"],
])("%s", (_name, time, current, lastOpenDate) => {
  expect(open(FIVE, time)).toMatchObject({ current, best: 6, lastOpenDate });
});

test("a 25-hour day is one day", () => {
  const before = open(NEW, "2027-10-31T00:10+02:00", 120);
  expect(open(before, "2027-10-31T23:50+01:00", 60).current).toBe(1);
  expect(open(before, "2027-11-01T23:50+01:00", 60).current).toBe(2);
});

test("the hour lost in spring excuses no missed day", () => {
  const saturday = open(NEW, "2027-03-27T09:00+01:00", 60);
  expect(open(saturday, "2027-03-28T00:30+01:00", 60).current).toBe(2);
  expect(open(saturday, "2027-03-29T00:30+02:00", 120).current).toBe(1);
});

test.each([
  ["a year set ahead, then corrected", ["2028-03-01", "2027-03-01", "2027-03-02"], [1, 1, 2]],
  ["the same, with a day missed", ["2028-03-01", "2027-03-01", "2027-03-03"], [1, 1, 1]],
  ["a clock reset, then corrected", ["2000-01-01", "2000-01-01", "2027-03-01"], [5, 5, 6]],
  ["a clock that stays far back", ["2027-01-10", "2027-01-11", "2027-01-12"], [5, 6, 7]],
  ["a clock set back twice", ["2027-01-10", "2026-01-10", "2026-01-11"], [5, 5, 6]],
  ["two resets, each corrected", ["2000-01-01", "2027-02-28", "2000-01-05"], [5, 5, 5]],
  ["a clock a week back", ["2027-02-21", "2027-02-22", "2027-03-01"], [5, 5, 6]],
])("%s", (_name, dates, expected) => {
  let streak = FIVE;
  const counts = dates.map((date) => (streak = open(streak, `${date}T08:00Z`)).current);
  expect(counts).toEqual(expected);
});

test("a date lost to the date line breaks nothing, and one lived twice counts once", () => {
  const honolulu = open(NEW, "2027-03-01T21:00-10:00", -600);
  const auckland = open(honolulu, "2027-03-03T08:00+13:00", 780);
  expect(auckland.current).toBe(2);
  expect(open(auckland, "2027-03-03T08:00-10:00", -600).current).toBe(2);
});

test("the streak is the run of consecutive days opened, and the best is the longest run", () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: 0, max: 60 }), { minLength: 1, maxLength: 40 }),
      (gaps) => {
        let [now, streak] = [Date.UTC(2027, 0, 1), NEW];
        const opened = Array(120).fill(" ");
        for (const hours of gaps) {
          now += hours * HOUR;
          streak = advanceStreak(streak, now, 0);
          opened[Math.floor((now - Date.UTC(2027, 0, 1)) / DAY)] = "x";
        }
        const runs = opened
          .join("")
          .trim()
          .split(/ +/)
          .map((run) => run.length);
        expect([streak.current, streak.best]).toEqual([runs.at(-1), Math.max(...runs)]);
      },
    ),
    { seed: 3 },
  );
});

test("the operator moves a threshold but cannot add or remove a reward", () => {
  const rewards = rewardsOf({
    streakRewards: [
      { themeId: "goldLuxury", days: 2 },
      { themeId: "blue", days: 1 },
    ],
  });
  expect(rewards.map(({ themeId, days }) => `${themeId} ${days}`)).toEqual([
    "goldLuxury 2",
    "cyberpunk 3",
    "neonLime 7",
  ]);
  expect(newlyEarned(rewards, 3, [{ themeId: "goldLuxury" }])).toEqual([
    { themeId: "cyberpunk", days: 3 },
  ]);
});
