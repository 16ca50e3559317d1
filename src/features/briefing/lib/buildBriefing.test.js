import { buildBriefing } from "./buildBriefing";
import { mottoFor } from "./mottoFor";

const NOTHING = { snapshot: null, assets: [], quotes: [], feeds: [] };
const at = (...parts) => buildBriefing(NOTHING, new Date(...parts).getTime());

test("the greeting follows the device's hour", () => {
  const parts = [3, 4, 11, 12, 16, 17, 23].map((hour) => at(2027, 2, 3, hour, 59).partOfDay);
  expect(parts).toEqual([
    "night",
    "morning",
    "morning",
    "afternoon",
    "afternoon",
    "evening",
    "evening",
  ]);
});

test.each(["en", "ru"])("60 days in a row have 60 different lines in %s", (language) => {
  const days = Array.from({ length: 61 }, (_, n) => at(2027, 0, 1 + n).dayOfYear);
  const lines = days.map((day) => mottoFor(day, language));
  expect(days[0]).toBe(1);
  expect(new Set(lines.slice(0, 60)).size).toBe(60);
  expect(lines[60]).toBe(lines[0]);
});
